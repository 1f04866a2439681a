import fc from 'fast-check';

import { getNextDropTime, listDropPrices, listFloorPresets, reduceByPercent } from '../../src/domain/priceReduction';

test('reduceByPercent agrees with exact integer arithmetic', () => {
  const property = fc.property(fc.nat(3_000_000), fc.nat(9000), (cents, basisPoints) => {
    const expected = (BigInt(cents) * BigInt(10_000 - basisPoints) + 5000n) / 10_000n;

    expect(reduceByPercent(cents, basisPoints / 100)).toBe(Number(expected));
  });

  fc.assert(property, { seed: 1, examples: [[1225, 1000]] });
});

test.each([
  [750, [900, 810, 750]],
  [900, [900]],
  [1000, []],
  [1200, []],
])('1000 cents at 10 %% with a floor of %i drops to %j', (floorCents, expected) => {
  expect(listDropPrices(1000, 10, floorCents)).toEqual(expected);
});

test.each([
  [null, null],
  ['2027-01-09T12:00:00Z', null],
  ['2027-01-09T12:01:00Z', Date.parse('2027-01-10T12:01:00Z')],
])('at noon on 10 January, a last drop at %s gives the next drop time %s', (lastDropAt, expected) => {
  expect(getNextDropTime(lastDropAt, Date.parse('2027-01-10T12:00:00Z'))).toBe(expected);
});

test.each([
  [990, [850, 700, 500]],
  [150, [100]],
  [100, []],
])('a price of %i cents has the floor presets %j', (priceCents, expected) => {
  expect(listFloorPresets(priceCents)).toEqual(expected);
});
