import { CATALOG } from '../../../dev/marketplace/data/catalog';
import { findSizeOptions, matchesSize } from '../../../src/services/marketplace/sizes';
import type { DraftFields } from '../../../src/services/marketplace/types';
import { createPushRequest, createSignedInDevice } from './support';

test.each<[Partial<DraftFields>, object, string[]]>([
  [{ department: 'men' }, { category: 'Men › T-shirts', size: 'M / 48' }, []],
  [{ department: 'children', size: '128' }, { category: 'Kids › T-shirts', size: '8 years / 128 cm' }, []],
  [{ brand: 'LEVIS' }, { brand: "Levi's" }, []],
  [{ brand: 'sezane' }, { brand: 'Sézane' }, []],
  [{ brand: 'Marks and Spencer' }, { brand: 'Marks & Spencer' }, []],
  [{ category: 'bag', size: null }, { category: 'Women › Bags', size: null }, []],
  [{ brand: 'Calvin' }, { brand: null }, ['brand']],
  [{ size: 'S/M' }, { size: null }, ['size']],
  [{ brand: null, colour: null }, { brand: null, colour: null }, ['brand', 'colour']],
  [{ category: 'shoes', size: '38' }, { category: null, size: null }, ['category', 'size']],
])('%j is stored as %j, leaving %j for the seller', async (fields, expectedDraft, expectedUnfilledFields) => {
  const { client, controls } = await createSignedInDevice();

  const { unfilledFields } = await client.pushDraft(createPushRequest(fields));

  expect(unfilledFields).toEqual(expectedUnfilledFields);
  expect((await controls.getState()).drafts).toMatchObject([expectedDraft]);
});

test('look-ups are cached between pushes', async () => {
  const { client, countRequests } = await createSignedInDevice();
  await client.pushDraft(createPushRequest());
  await client.pushDraft(createPushRequest());
  expect([await countRequests('GET /catalog'), await countRequests('GET /brands')]).toEqual([1, 1]);
});

describe('findSizeOptions', () => {
  function findSizeTitles(categoryTitle: string, sizeText: string) {
    const category = CATALOG.categories.find(({ title }) => title === categoryTitle)!;
    const group = CATALOG.size_groups.find(({ id }) => id === category.size_group_id)!;
    return findSizeOptions(group, sizeText).map(({ title }) => title);
  }

  test.each([' m ', 'Medium', 'Size M', '38', 'EU 38', 'eur38', '38 EU', 'UK 10', 'M (38)', 'EU 38 UK 10 US 6'])(
    "reads %j as a women's M",
    (sizeText) => expect(findSizeTitles('Women › Dresses', sizeText)).toEqual(['M / 38 / 10']),
  );

  test.each([
    ['Men › Shirts', '2XL', ['XXL / 54']],
    ['Men › Shirts', 'X-Large', ['XL / 52']],
    ['Men › Jeans', 'W32 L34', ['M / 48 / W32']],
    ['Men › Jeans', 'w32 / l34', ['M / 48 / W32']],
    ['Kids › Dresses', '7-8 years', ['8 years / 128 cm']],
    ['Kids › Bodysuits', '6-9M', ['9 months / 74 cm']],
    ['Kids › Jeans', '10A', ['10 years / 140 cm']],
    ['Women › Jeans', '32', ['XXS / 32 / 4 / W22', 'XL / 42 / 14 / W32']],
  ])('in %s, %j can mean %j', (categoryTitle, sizeText, expectedTitles) => {
    expect(findSizeTitles(categoryTitle, sizeText)).toEqual(expectedTitles);
  });

  test.each(['US 8', 'IT 42', 'FR 40', 'W32', '8Y', 'One size', ''])("finds no women's size for %j", (sizeText) => {
    expect(findSizeTitles('Women › Dresses', sizeText)).toEqual([]);
  });
});

test.each([
  ['medium', true],
  ['EU 38', true],
  ['S', false],
  ['3', false],
])('matchesSize("M / 38 / 10", %j) is %s', (sizeText, expectedResult) => {
  expect(matchesSize('M / 38 / 10', sizeText)).toBe(expectedResult);
});
