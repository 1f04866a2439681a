import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '../services/api/events';
import { queryKeys } from '../services/api/queryKeys';
import type { ServerEvent } from '../services/api/types';
import { createInvalidationQueue } from '../services/invalidationQueue';
import { MARKETPLACE_QUERY_SCOPE } from '../services/queryCache';
import { getCachedItem } from '../store/items/itemCache';
import { isItemGenerated } from '../store/items/itemState';
import { useSessionStore } from '../store/sessionStore';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Short enough to look immediate, and long enough to merge the events of one request for 20 items. */
const SCREEN_DELAY_MS = 100;
const PREFETCH_DELAY_MS = 3000;

function getStaleKeys(event: ServerEvent): QueryKey[] {
  switch (event.type) {
    case 'photoAnalysed':
      return [queryKeys.getBatchKey(event.batchId)];
    case 'batchChanged':
      return [queryKeys.getBatchKey(event.batchId), queryKeys.batchList, queryKeys.itemLists];
    case 'itemChanged':
      return [
        queryKeys.getItemKey(event.itemId),
        queryKeys.getBatchKey(event.batchId),
        queryKeys.batchList,
        queryKeys.itemLists,
      ];
    case 'quotaChanged':
      return [queryKeys.quota, queryKeys.entitlement];
    case 'extensionPaired':
      return [queryKeys.pairedExtensions];
    // A newer server can send a type that this build does not know.
    default:
      return [];
  }
}

function listServerKeyPrefixes(queryClient: QueryClient): QueryKey[] {
  const queries = queryClient.getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey.slice(0, 1)).filter(([scope]) => scope !== MARKETPLACE_QUERY_SCOPE);
}

function mayAddOrRemoveListings(queryClient: QueryClient, event: ServerEvent): boolean {
  if (event.type !== 'itemChanged') return event.type === 'batchChanged';
  const item = getCachedItem(queryClient, event.itemId);
  return !item || !isItemGenerated(item);
}

/** Refetches what the server reports as changed, and all server data after each reconnection. */
export function useLiveUpdates(): void {
  const { config, queryClient } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return;
    const screenQueue = createInvalidationQueue(queryClient, SCREEN_DELAY_MS);
    const prefetchQueue = createInvalidationQueue(queryClient, PREFETCH_DELAY_MS);
    const unsubscribe = subscribeToEvents({
      baseUrl: config.apiUrl,
      token,
      onOpen: () => listServerKeyPrefixes(queryClient).forEach(screenQueue.enqueueKey),
      onEvent(event) {
        getStaleKeys(event).forEach(screenQueue.enqueueKey);
        if (mayAddOrRemoveListings(queryClient, event)) prefetchQueue.enqueueKey(queryKeys.editableItems);
      },
    });
    return () => {
      unsubscribe();
      screenQueue.clearQueue();
      prefetchQueue.clearQueue();
    };
  }, [config, queryClient, token, isOnline]);
}
