import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Listing } from '../../services/marketplace/types';
import { shopKeys } from '../../store/shop/shopQueries';
import { useMarketplaceQuery } from './useMarketplaceQuery';

/** A shop of 2,000 listings takes 21 requests, which a step from one shop screen to the next should not repeat. */
const STALE_TIME_MS = 30_000;

export interface ShopListings {
  query: UseQueryResult<Listing[]>;
  /** The only listings that shop tools act on. */
  activeListings: Listing[];
  /** Includes the reserved, hidden and sold listings. */
  listingsById: ReadonlyMap<string, Listing>;
}

export function useListings(): ShopListings {
  const query = useMarketplaceQuery(
    shopKeys.listings,
    (marketplace) => marketplace.listListings({ includeInactive: true }),
    { staleTime: STALE_TIME_MS },
  );
  const { data } = query;
  const activeListings = useMemo(() => data?.filter(({ status }) => status === 'active') ?? [], [data]);
  const listingsById = useMemo(() => new Map(data?.map((listing) => [listing.id, listing])), [data]);
  return { query, activeListings, listingsById };
}
