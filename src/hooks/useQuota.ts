import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import { queryKeys } from '../services/api/queryKeys';
import type { Quota } from '../services/api/types';
import { useServices } from './useServices';

export function useQuota(): UseQueryResult<Quota> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.quota, queryFn: () => readData(api.GET('/quota')) });
}
