/** Every response that holds an item updates that item's own query, which is the only copy that screens render. */
import type { QueryClient } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import type { Item } from '../../services/api/types';
import type { Services } from '../../services/services';

export function getItemParams(itemId: string): { path: { id: string } } {
  return { path: { id: itemId } };
}

export function getCachedItem(queryClient: QueryClient, itemId: string): Item | undefined {
  return queryClient.getQueryData<Item>(queryKeys.getItemKey(itemId));
}

/** Responses can arrive out of order, so an older copy never replaces a newer one. Returns the newer one. */
export function cacheItem(queryClient: QueryClient, item: Item): Item {
  const cachedItem = getCachedItem(queryClient, item.id);
  if (cachedItem && Date.parse(cachedItem.updatedAt) > Date.parse(item.updatedAt)) return cachedItem;
  queryClient.setQueryData(queryKeys.getItemKey(item.id), item);
  return item;
}

export async function fetchItem({ api, queryClient }: Services, itemId: string): Promise<Item> {
  return cacheItem(queryClient, await readData(api.GET('/items/{id}', { params: getItemParams(itemId) })));
}

/** Marks as stale what depends on the status or the existence of an item in `batchId`. */
export function invalidateItemAggregates(queryClient: QueryClient, batchId: string): void {
  for (const queryKey of [queryKeys.getBatchKey(batchId), queryKeys.batchList, queryKeys.itemLists, queryKeys.quota]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function cacheStatusChange(queryClient: QueryClient, item: Item): Item {
  invalidateItemAggregates(queryClient, item.batchId);
  return cacheItem(queryClient, item);
}
