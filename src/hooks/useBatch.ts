import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import { queryKeys } from '../services/api/queryKeys';
import type { Batch } from '../services/api/types';
import { cacheItem } from '../store/items/itemCache';
import { useServices } from './useServices';

export function useBatch(batchId: string): UseQueryResult<Batch> {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.getBatchKey(batchId),
    async queryFn() {
      const batch = await readData(api.GET('/batches/{id}', { params: { path: { id: batchId } } }));
      for (const item of batch.items) cacheItem(queryClient, item);
      return batch;
    },
  });
}
