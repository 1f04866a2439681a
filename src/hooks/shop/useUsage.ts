import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { shopKeys } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

/** Returns today's use of each shop tool. */
export function useUsage(): UseQueryResult<Schemas['Usage']> {
  const { api } = useServices();
  return useQuery({
    queryKey: shopKeys.usage,
    queryFn: () => readData(api.GET('/usage')),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}

export function getRemainingCount({ count, limit }: Schemas['UsageCounter']): number {
  return Math.max(limit - count, 0);
}
