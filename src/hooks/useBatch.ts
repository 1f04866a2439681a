import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import type { Batch } from '../services/api/types';
import { WORK_POLL_INTERVAL_MS } from '../services/queryCache';
import { fetchBatch } from '../store/batches/batchActions';
import { useServices } from './useServices';

export function useBatch(batchId: string): UseQueryResult<Batch> {
  const services = useServices();

  return useQuery({
    queryKey: queryKeys.getBatchKey(batchId),
    queryFn: () => fetchBatch(services, batchId),
    refetchInterval({ state }) {
      const status = state.data?.status;
      return (status === 'grouping' || status === 'generating') && WORK_POLL_INTERVAL_MS;
    },
  });
}
