import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import { queryKeys } from '../services/api/queryKeys';
import type { Batch } from '../services/api/types';
import { useServices } from './useServices';

export function useBatch(batchId: string): UseQueryResult<Batch> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.getBatchKey(batchId),
    queryFn: () => readData(api.GET('/batches/{id}', { params: { path: { id: batchId } } })),
  });
}
