import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** Short enough to look immediate, and long enough to merge the events of one request for 20 items. */
const COALESCING_DELAY_MS = 100;

export interface InvalidationQueue {
  enqueueKey: (queryKey: QueryKey) => void;
  clearQueue: () => void;
}

/** Invalidates a key once for a burst of changes. */
export function createInvalidationQueue(queryClient: QueryClient): InvalidationQueue {
  const timersByHash = new Map<string, ReturnType<typeof setTimeout>>();

  function enqueueKey(queryKey: QueryKey): void {
    const hash = hashKey(queryKey);
    if (timersByHash.has(hash)) return;
    const timer = setTimeout(() => {
      timersByHash.delete(hash);
      // A running fetch may predate the change. Invalidating now would join it if it is the query's first, and miss
      // the change. It would cancel any later one, so that a steady stream of events lets no response through.
      if (queryClient.isFetching({ queryKey }) > 0) enqueueKey(queryKey);
      else void queryClient.invalidateQueries({ queryKey });
    }, COALESCING_DELAY_MS);
    timersByHash.set(hash, timer);
  }

  return { enqueueKey, clearQueue: () => timersByHash.forEach((timer) => clearTimeout(timer)) };
}
