import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { queryKeys } from '../../services/api/queryKeys';
import type { Item } from '../../services/api/types';
import { WORK_POLL_INTERVAL_MS } from '../../services/queryCache';
import type { Services } from '../../services/services';
import { findUnsentEdits, useEditStore, type UnsentEdits } from '../../store/items/editStore';
import { fetchItem } from '../../store/items/itemCache';
import { applyEdits } from '../../store/items/itemEdits';
import { hasRunningWork, type ItemState } from '../../store/items/itemState';
import { readItemState, subscribeToItemStates } from '../../store/items/liveItemState';
import { usePushActivityStore, type PushActivity } from '../../store/items/pushActivityStore';
import { useServices } from '../useServices';

export interface ItemView {
  /** Includes the unsent edits. */
  item: Item;
  state: ItemState;
  unsentEdits: UnsentEdits | undefined;
  pushActivity: PushActivity | undefined;
}

function getQueryOptions(services: Services, itemId: string): UseQueryOptions<Item> {
  return { queryKey: queryKeys.getItemKey(itemId), queryFn: () => fetchItem(services, itemId) };
}

/** Keeps the cached item up to date. */
export function useItemQuery(itemId: string): UseQueryResult<Item> {
  return useQuery({
    ...getQueryOptions(useServices(), itemId),
    refetchInterval: ({ state }) => !!state.data && hasRunningWork(state.data) && WORK_POLL_INTERVAL_MS,
  });
}

/** Returns the cached item as the seller sees it. It fetches nothing, and renders only when this item changes. */
export function useItemView(itemId: string): ItemView | undefined {
  const savedItem = useQuery({ ...getQueryOptions(useServices(), itemId), enabled: false }).data;
  const unsentEdits = useEditStore((editState) => findUnsentEdits(itemId, editState));
  const pushActivity = usePushActivityStore((activities) => activities[itemId]);
  const state = useSyncExternalStore(subscribeToItemStates, () => savedItem && readItemState(savedItem));
  const item = useMemo(() => savedItem && applyEdits(savedItem, unsentEdits?.edits), [savedItem, unsentEdits]);
  return item && state && { item, state, unsentEdits, pushActivity };
}
