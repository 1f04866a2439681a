import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchItemPage, getItemListKey, listCachedItemIds, type ItemFilter } from '../../store/items/itemLists';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Search results outlast a visit to the editor, but do not accumulate on disk. */
const SEARCH_RETENTION_MS = 30 * 60_000;

interface ItemList {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has loaded. */
  itemIds: string[] | undefined;
}

export function useItemList(filter: ItemFilter): ItemList {
  const services = useServices();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: getItemListKey(filter),
    queryFn: ({ pageParam }) => fetchItemPage(services, filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Each edit invalidates the list, and a refetch loads all its pages. That waits until the list is on screen.
    subscribed: useIsFocused(),
    ...(filter.search !== '' && { gcTime: SEARCH_RETENTION_MS }),
  });

  const itemIds = isOnline
    ? query.data?.pages.flatMap((page) => page.itemIds)
    : listCachedItemIds(services.queryClient, filter);
  return { query, itemIds };
}
