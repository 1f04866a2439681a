import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import { listRecentBatches, type RecentBatch } from '../../store/batches/recentBatches';
import { useUploadStore } from '../../store/batches/uploadStore';
import { useServices } from '../useServices';

export function useRecentBatches(): { batches: RecentBatch[]; query: UseInfiniteQueryResult } {
  const { api } = useServices();
  const uploads = useUploadStore(useShallow((state) => state.uploads.filter(({ itemId }) => itemId === null)));
  const query = useInfiniteQuery({
    queryKey: queryKeys.batchList,
    queryFn: ({ pageParam: cursor }) => readData(api.GET('/batches', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

  const summaries = query.data?.pages.flatMap(({ results }) => results) ?? [];
  return { batches: listRecentBatches(summaries, uploads), query };
}
