import type { UseQueryResult } from '@tanstack/react-query';

import { isMarketplaceError } from '../../services/marketplace/errors';
import type { Thread, ThreadSummary } from '../../services/marketplace/types';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { fetchThread, threadKeys } from '../../store/messages/threads';
import { useMarketplaceQuery } from '../shop/useMarketplaceQuery';
import { useServices } from '../useServices';

// The marketplace pushes nothing, so the visible screen polls.
const INBOX_POLL_INTERVAL_MS = 60_000;
const THREAD_POLL_INTERVAL_MS = 15_000;

/** Polling stops while the marketplace blocks requests. */
function createPollInterval(intervalMs: number): (query: { state: { error: unknown } }) => number | false {
  return ({ state }) => !isMarketplaceError(state.error, 'blocked') && intervalMs;
}

/** With `maxAgeMs`, the inbox is read only when the cached one is older. */
export function useInbox(maxAgeMs = 0): UseQueryResult<ThreadSummary[]> {
  return useMarketplaceQuery(threadKeys.inbox, (marketplace) => marketplace.listThreads(), {
    staleTime: maxAgeMs,
    refetchInterval: createPollInterval(Math.max(maxAgeMs, INBOX_POLL_INTERVAL_MS)),
  });
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  const services = useServices();
  // The query is disabled without a shop.
  const shopId = useMarketplaceLinkStore(({ shop }) => shop?.id ?? '');
  return useMarketplaceQuery(threadKeys.getThreadKey(threadId), () => fetchThread(services, shopId, threadId), {
    refetchInterval: createPollInterval(THREAD_POLL_INTERVAL_MS),
  });
}
