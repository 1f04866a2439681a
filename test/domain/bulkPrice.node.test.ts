import { buildBulkPreview, parseBulkRule, type BulkRule, type PreviewContext } from '../../src/domain/bulkPrice';

const TEN_PERCENT: BulkRule = { type: 'percent', percent: 10 };

/** Each listing's id is its index. */
function buildPreview(prices: number[], rule: BulkRule, context: Partial<PreviewContext> = {}) {
  const listings = prices.map((priceCents, index) => ({ id: String(index), title: 'Jumper', priceCents }));
  const defaults = { floorCentsByListingId: new Map(), recentlyReducedIds: new Set<string>(), remainingCount: 100 };
  return buildBulkPreview(listings, rule, { ...defaults, ...context });
}

describe('buildBulkPreview', () => {
  test.each<[number, BulkRule, number, string[]]>([
    [1000, TEN_PERCENT, 900, []],
    [1000, { type: 'amount', cents: 250 }, 750, []],
    [1000, { type: 'amount', cents: 900 }, 100, []],
    [1000, { type: 'amount', cents: 1500 }, 100, ['heldAtMinimum']],
    [1000, { type: 'fixed', cents: 500 }, 500, []],
    [1000, { type: 'fixed', cents: 1200 }, 1200, ['increase']],
  ])('%i cents under %j becomes %i with flags %j', (priceCents, rule, newPriceCents, flags) => {
    expect(buildPreview([priceCents], rule).todayRows).toMatchObject([{ newPriceCents, flags }]);
  });

  test.each([
    [901, ['underFloor']],
    [900, []],
  ])('a new price of 900 against a floor of %i has flags %j', (floorCents, flags) => {
    const preview = buildPreview([1000], TEN_PERCENT, { floorCentsByListingId: new Map([['0', floorCents]]) });

    expect(preview.todayRows).toMatchObject([{ flags }]);
  });

  test('flags a second reduction', () => {
    const preview = buildPreview([1000, 1000], TEN_PERCENT, { recentlyReducedIds: new Set(['1']) });

    expect(preview.todayRows.map(({ flags }) => flags)).toEqual([[], ['recentlyReduced']]);
  });

  test('totals the rounded prices', () => {
    expect(buildPreview([1225, 1225], TEN_PERCENT)).toMatchObject({ oldTotalCents: 2450, newTotalCents: 2206 });
  });

  test('defers the rows beyond the limit, which unchanged rows do not use', () => {
    expect(buildPreview([500, 600, 700], { type: 'fixed', cents: 500 }, { remainingCount: 1 })).toMatchObject({
      unchangedRows: [{ listingId: '0' }],
      todayRows: [{ listingId: '1' }],
      deferredRows: [{ listingId: '2' }],
    });
  });
});

describe('parseBulkRule', () => {
  test.each<[string, BulkRule]>([
    ['10', TEN_PERCENT],
    [' -10 % ', TEN_PERCENT],
    ['12,5', { type: 'percent', percent: 12.5 }],
    ['0,50', { type: 'amount', cents: 50 }],
    ['− € 2', { type: 'amount', cents: 200 }],
    ['7.5', { type: 'fixed', cents: 750 }],
  ])('reads "%s" as %j', (text, expected) => {
    expect(parseBulkRule(expected.type, text, 'EUR')).toEqual(expected);
  });

  test.each([
    ['percent', ''],
    ['percent', '0'],
    ['percent', '100'],
    ['percent', '1e1'],
    ['percent', '5 €'],
    ['amount', '0'],
    ['amount', '10%'],
    ['fixed', '0,99'],
    ['fixed', '-5'],
  ] as const)('refuses the %s value "%s"', (type, text) => {
    expect(parseBulkRule(type, text, 'EUR')).toBeNull();
  });
});
