import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { shopKeys, type PriceChange } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

/** Returns the like drops of one listing, or of the whole shop, newest first. */
export function useDropHistory(shopId: string, listingId?: string): UseInfiniteQueryResult<PriceChange[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...shopKeys.getPriceChangesKey(shopId), 'likeDrops', listingId],
    queryFn({ pageParam: cursor }) {
      const params = { path: { shop_id: shopId }, query: { source: 'like', listingId, cursor } } as const;
      return readData(api.GET('/shops/{shop_id}/price-changes', { params }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}
