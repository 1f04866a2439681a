import type { Schemas } from '../../src/services/api/types';
import type { Listing } from '../../src/services/marketplace/types';
import type { PriceChange, PriceRule } from '../../src/store/shop/shopQueries';
import { createTestServices, SHOP } from './testServices';

export const SHOP_PATH = `/shops/${SHOP.id}`;

export const PRICE_RULE: PriceRule = {
  id: 'rule-1',
  listingId: 'jumper',
  enabled: true,
  dropPercent: 10,
  floorPrice: '7.00',
  lastLikeCount: 3,
  lastDropAt: null,
  lastCheckedAt: null,
};

export const LIKE_DROP: PriceChange = {
  id: 'change-1',
  listingId: 'jumper',
  oldPrice: '10.00',
  newPrice: '9.00',
  source: 'like',
  result: 'pending',
  at: '2027-01-05T12:00:00Z',
};

export function createListing(fields: Partial<Listing> = {}): Listing {
  return {
    id: 'jumper',
    sellerId: SHOP.id,
    status: 'active',
    title: 'Wool jumper',
    description: '',
    priceCents: 1000,
    currency: 'EUR',
    likeCount: 3,
    photoUrl: null,
    photoIds: [],
    brand: null,
    size: null,
    colour: null,
    condition: null,
    createdAt: '2027-01-01T10:00:00Z',
    ...fields,
  };
}

export function createUsage(bulkPriceCount = 0): Schemas['Usage'] {
  const resetsAt = '2027-01-06T00:00:00Z';
  return {
    bulkPrice: { count: bulkPriceCount, limit: 100, resetsAt },
    likeDrop: { count: 0, limit: 30, resetsAt },
    replySend: { count: 0, limit: 50, resetsAt },
    alertCheck: { count: 0, limit: 600, resetsAt },
    savedSearches: { count: 0, limit: 10 },
  };
}

/** A shop with an active jumper and jeans and a sold coat. The server permits every change, and every write applies. */
export async function createPricingServices(options?: Parameters<typeof createTestServices>[0]) {
  const context = await createTestServices(options);
  const { server, marketplace } = context;
  /** The latest reported `isApplied` of each listing. */
  const reportedResults: Record<string, boolean> = {};

  function permitChange<Change extends Pick<PriceChange, 'id' | 'listingId'>>(change: Change) {
    server.setHandler(`POST /price-changes/${change.id}/result`, ({ isApplied }: { isApplied: boolean }) => {
      reportedResults[change.listingId] = isApplied;
    });
    return { ...change, result: 'pending' };
  }

  marketplace.listListings.mockResolvedValue([
    createListing(),
    createListing({ id: 'jeans', title: 'Blue jeans', priceCents: 2000 }),
    createListing({ id: 'coat', title: 'Sold coat', status: 'sold' }),
  ]);
  marketplace.findListing.mockResolvedValue(createListing());
  marketplace.setPrice.mockResolvedValue({ outcome: 'applied' });
  server.setHandler('GET /usage', () => createUsage());
  server.setHandler(`GET ${SHOP_PATH}/recent-reductions`, () => ({ listingIds: [] }));
  server.setHandler(`GET ${SHOP_PATH}/price-changes`, () => ({ results: [], nextCursor: null }));
  server.setHandler(`POST ${SHOP_PATH}/price-changes`, permitChange);

  function setRules(rules: PriceRule[]) {
    server.setHandler(`GET ${SHOP_PATH}/price-rules`, () => ({ results: rules, nextCursor: null }));
  }
  setRules([]);

  return { ...context, reportedResults, permitChange, setRules };
}
