import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '../services/api/events';
import { queryKeys } from '../services/api/queryKeys';
import type { ServerEvent } from '../services/api/types';
import { useSessionStore } from '../store/sessionStore';
import { MARKETPLACE_QUERY_SCOPE } from '../services/queryCache';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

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
  }
}

/** Refetches what the server reports as changed, and all server data after each reconnection. */
export function useLiveUpdates(): void {
  const { config, queryClient } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return;
    return subscribeToEvents({
      baseUrl: config.apiUrl,
      token,
      onOpen: () =>
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== MARKETPLACE_QUERY_SCOPE }),
      onEvent(event) {
        for (const queryKey of getStaleKeys(event)) void queryClient.invalidateQueries({ queryKey });
      },
    });
  }, [config, queryClient, token, isOnline]);
}
