import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { readData, type ApiClient } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Listing } from '../../services/marketplace/types';
import { MARKETPLACE_QUERY_SCOPE } from '../../services/queryCache';

export type PriceRule = Schemas['PriceRule'];
export type PriceChange = Schemas['PriceChange'];

const MAX_PAGE_SIZE = 100;

export function getMarketplaceKey(shopId: string | undefined, key: QueryKey): QueryKey {
  return [MARKETPLACE_QUERY_SCOPE, shopId, ...key];
}

export const shopKeys = {
  usage: ['usage'],
  /** For `getMarketplaceKey`. */
  listings: ['listings'],
  getPriceRulesKey: (shopId: string) => ['priceRules', shopId],
  /** The prefix of every query that a price change makes stale. */
  getPriceChangesKey: (shopId: string) => ['priceChanges', shopId],
} as const;

export async function fetchPriceRules(api: ApiClient, shopId: string, cursor?: string): Promise<PriceRule[]> {
  const params = { path: { shop_id: shopId }, query: { cursor, limit: MAX_PAGE_SIZE } };
  const { results, nextCursor } = await readData(api.GET('/shops/{shop_id}/price-rules', { params }));
  return nextCursor ? [...results, ...(await fetchPriceRules(api, shopId, nextCursor))] : results;
}

export function getPriceRulesQuery(
  api: ApiClient,
  shopId: string,
): { queryKey: QueryKey; queryFn: () => Promise<PriceRule[]> } {
  return { queryKey: shopKeys.getPriceRulesKey(shopId), queryFn: () => fetchPriceRules(api, shopId) };
}

/** Shows a change to one listing without reading every page of the shop again. */
export function updateCachedListing(
  queryClient: QueryClient,
  shopId: string,
  listingId: string,
  changes: Partial<Listing>,
): void {
  queryClient.setQueryData<Listing[]>(getMarketplaceKey(shopId, shopKeys.listings), (listings) =>
    listings?.map((listing) => (listing.id === listingId ? { ...listing, ...changes } : listing)),
  );
}

export function invalidateListings(queryClient: QueryClient, shopId: string | undefined): void {
  void queryClient.invalidateQueries({ queryKey: getMarketplaceKey(shopId, shopKeys.listings) });
}

/** Refetches the server data that price changes affect. */
export function invalidatePricingQueries(queryClient: QueryClient, shopId: string): void {
  for (const queryKey of [shopKeys.usage, shopKeys.getPriceRulesKey(shopId), shopKeys.getPriceChangesKey(shopId)]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
