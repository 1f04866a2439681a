import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { MarketplaceClient } from '../../services/marketplace/types';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { getMarketplaceKey } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

/** Reads from the connected shop, and again whenever the screen gains focus. The data outlasts an expired session. */
export function useMarketplaceQuery<Data>(
  key: QueryKey,
  fetchData: (marketplace: MarketplaceClient) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'staleTime' | 'refetchInterval'>,
): UseQueryResult<Data> {
  const { marketplace } = useServices();
  const { status, shop } = useMarketplaceLinkStore();

  return useQuery({
    queryKey: getMarketplaceKey(shop?.id, key),
    queryFn: () => fetchData(marketplace),
    enabled: status === 'connected',
    subscribed: useIsFocused(),
    staleTime: 0,
    ...options,
  });
}
