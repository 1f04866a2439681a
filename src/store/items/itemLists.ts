import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { matchesSearch } from '../../domain/textSearch';
import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import type { paths } from '../../services/api/schema.generated';
import type { Batch, Item } from '../../services/api/types';
import type { Services } from '../../services/services';
import { cacheItem, getCachedItem } from './itemCache';

/** Three full batches. */
const PREFETCHED_ITEM_COUNT = 60;

export const STATUS_FILTERS = ['all', 'ready', 'pushed', 'failed', 'ungenerated'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

const STATUSES_BY_FILTER: Record<StatusFilter, Item['status'][] | undefined> = {
  all: undefined,
  ready: ['ready'],
  pushed: ['pushed'],
  failed: ['failed', 'pushFailed', 'pushing'],
  ungenerated: ['draftLocal', 'generating'],
};

export interface ItemFilter {
  search: string;
  status: StatusFilter;
}

const NO_ITEM_FILTER: ItemFilter = { search: '', status: 'all' };

export interface ItemPage {
  itemIds: string[];
  nextCursor: string | null;
}

export function getItemListKey(filter: ItemFilter): QueryKey {
  return [...queryKeys.itemLists, filter];
}

async function fetchItems(
  { api, queryClient }: Services,
  query: paths['/items']['get']['parameters']['query'],
): Promise<ItemPage> {
  const { results, nextCursor } = await readData(api.GET('/items', { params: { query } }));
  for (const item of results) cacheItem(queryClient, item);
  return { itemIds: results.map(({ id }) => id), nextCursor };
}

export function fetchItemPage(services: Services, filter: ItemFilter, cursor?: string): Promise<ItemPage> {
  return fetchItems(services, { search: filter.search, status: STATUSES_BY_FILTER[filter.status], cursor });
}

/** Loads the newest items that the seller can edit, so that they are on the phone when it goes offline. */
export function fetchEditableItems(services: Services): Promise<ItemPage> {
  return fetchItems(services, { status: ['ready', 'pushFailed'], limit: PREFETCHED_ITEM_COUNT });
}

function matchesFilter(item: Item, { search, status }: ItemFilter): boolean {
  const text = [item.title, item.brand, item.description, ...item.hashtags].join(' ');
  return (STATUSES_BY_FILTER[status]?.includes(item.status) ?? true) && matchesSearch(text, search);
}

/** The offline counterpart of `fetchItemPage`: searches the pages and batches that this phone has loaded. */
export function listCachedItemIds(queryClient: QueryClient, filter: ItemFilter): string[] {
  const pages = queryClient.getQueryData<InfiniteData<ItemPage>>(getItemListKey(NO_ITEM_FILTER))?.pages ?? [];
  const batchItems = queryClient
    .getQueriesData<Batch>({ queryKey: queryKeys.batches })
    .flatMap(([, batch]) => batch?.items ?? []);
  const editableItemIds = queryClient.getQueryData<ItemPage>(queryKeys.editableItems)?.itemIds ?? [];
  const itemIds = new Set([
    ...editableItemIds,
    ...pages.flatMap((page) => page.itemIds),
    ...batchItems.map(({ id }) => id),
  ]);

  return [...itemIds]
    .flatMap((itemId) => getCachedItem(queryClient, itemId) ?? [])
    .filter((item) => matchesFilter(item, filter))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map(({ id }) => id);
}
