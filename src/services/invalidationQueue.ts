import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

export interface InvalidationQueue {
  enqueueKey: (queryKey: QueryKey) => void;
  clearQueue: () => void;
}

/** Invalidates a key once for all the changes within `delayMs`. */
export function createInvalidationQueue(queryClient: QueryClient, delayMs: number): InvalidationQueue {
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
    }, delayMs);
    timersByHash.set(hash, timer);
  }

  return { enqueueKey, clearQueue: () => timersByHash.forEach((timer) => clearTimeout(timer)) };
}
