import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { version } from '../../package.json';
import { isTransientApiError } from './api/errors';
import type { KeyValueStorage } from './device/keyValueStorage';

const STORAGE_KEY = 'query-cache';
/** How long unused data stays available offline. */
const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 15_000;
/** After a change of network, the event stream can stall without an error. Screens that wait for work also poll. */
export const WORK_POLL_INTERVAL_MS = 10_000;

/** Queries whose key starts with this hold marketplace data, such as buyer messages, and are never written to disk. */
export const MARKETPLACE_QUERY_SCOPE = 'marketplace';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: RETENTION_MS,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientApiError(error),
      },
      // The default would hold a write while offline and send it later, when the seller no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
}

export function createPersistOptions(storage: KeyValueStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
    maxAge: RETENTION_MS,
    // The cache holds only copies of server data, so a new app version starts with an empty one.
    buster: version,
    dehydrateOptions: {
      // By default, a mutation that waits in its scope is stored, and would block that scope after a restart.
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && queryKey[0] !== MARKETPLACE_QUERY_SCOPE,
    },
  };
}

export async function clearQueryCache(queryClient: QueryClient, storage: KeyValueStorage): Promise<void> {
  queryClient.getQueryCache().clear();
  await storage.removeItem(STORAGE_KEY);
}
