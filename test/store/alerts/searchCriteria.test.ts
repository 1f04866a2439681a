import type { Listing, SearchQuery } from '../../../src/services/marketplace/types';
import { meetsSearch } from '../../../src/store/alerts/searchCriteria';
import { createListing } from '../../support/pricing';
import { SHOP } from '../../support/testServices';

type SearchCase = [Partial<SearchQuery>, Partial<Listing>];

function isMatch(query: Partial<SearchQuery>, listing: Partial<Listing>) {
  return meetsSearch(createListing({ sellerId: 'other-shop', ...listing }), { keywords: '', ...query }, SHOP);
}

test.each<SearchCase>([
  [{ keywords: 'JUMPER, wool' }, { title: 'Wool jumper' }],
  [{ keywords: 'dresses' }, { title: 'Red dress' }],
  [{ keywords: 'mantel' }, { title: 'Wollmantel' }],
  [{ keywords: 'straight leg' }, { title: 'Straight-leg jeans' }],
  [{ keywords: 'tshirt' }, { title: 'T-shirt' }],
  [{ keywords: 'merino' }, { description: '100% merino' }],
  [{ brand: 'sezane' }, { brand: 'Sézane' }],
  [{ brand: 'levis' }, { brand: "Levi's" }],
  [{ brand: 'H & M' }, { brand: 'H&M' }],
  [{ brand: 'Ralph Lauren' }, { brand: 'Polo Ralph Lauren' }],
  [{ brand: 'COS' }, { brand: null, title: 'COS jumper' }],
  [{ size: 'medium' }, { size: 'M / 38 / 10' }],
  [{ maxPriceCents: 1000 }, { priceCents: 1000 }],
])('the search %j keeps the result %j', (query, listing) => {
  expect(isMatch(query, listing)).toBe(true);
});

test.each<SearchCase>([
  [{ keywords: 'wool coat' }, { title: 'Wool jumper' }],
  [{ keywords: 'red' }, { title: 'Flared jeans' }],
  [{ brand: 'COS' }, { brand: 'Lacoste' }],
  [{ brand: 'COS' }, { brand: 'Zara', title: 'COS style jumper' }],
  [{ size: 'S' }, { size: 'XS / 34 / 6' }],
  [{ size: 'S' }, { size: null }],
  [{ maxPriceCents: 999 }, { priceCents: 1000 }],
  [{ maxPriceCents: 1000 }, { currency: 'GBP' }],
  [{}, { status: 'sold' }],
  [{}, { sellerId: SHOP.id }],
])('the search %j drops the result %j', (query, listing) => {
  expect(isMatch(query, listing)).toBe(false);
});
