import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Item, Schemas } from '../../../src/services/api/types';
import { MIN_TITLE_LENGTH } from '../../../src/services/marketplace/draftText';
import { listItems } from '../api';
import { setPushState } from '../pushStates';
import { storedPushRecords, storedPushStates, type PushStatesByItemId } from '../storage';
import { sendCommand } from './sendCommand';

export const ITEMS_QUERY_KEY = ['items'];

export interface ItemEntry {
  item: Item;
  /** An unreported push that this browser has no record of, and so cannot reconcile. */
  foreignPush: Schemas['Push'] | null;
}

/** The server refuses to push an item without a title or a price, such as a photo of no garment. */
export function isItemComplete({ title, priceChosen }: Item): boolean {
  return title.length >= MIN_TITLE_LENGTH && priceChosen !== null;
}

/** The failure of an item that was since deleted or pushed in the app would keep the toolbar badge on. */
async function removeStaleFailures(states: PushStatesByItemId, allItems: Item[]): Promise<void> {
  for (const [itemId, state] of Object.entries(states)) {
    if (state?.status === 'failed' && !allItems.some(({ id }) => id === itemId)) await setPushState(itemId, undefined);
  }
}

/** Also has the service worker settle this browser's interrupted pushes. */
async function loadPage(cursor: string | undefined): Promise<{ entries: ItemEntry[]; nextCursor: string | null }> {
  // Read before the list, in which a push that is about to finish looks like an interrupted one.
  const states = await storedPushStates.getValue();
  const [{ results, nextCursor }, records] = await Promise.all([listItems(cursor), storedPushRecords.getValue()]);
  const hasOwnPush = (item: Item): boolean => item.push !== null && item.push.id === records[item.id]?.pushId;

  if (!cursor && !nextCursor) await removeStaleFailures(states, results);
  for (const item of results) {
    const status = states[item.id]?.status;
    // A saved item is listed again when its draft is gone and the seller has reopened it in the app.
    if (status === 'saved') await setPushState(item.id, undefined);
    if (status !== 'running' && hasOwnPush(item)) sendCommand({ type: 'reconcilePush', item });
  }
  return { entries: results.map((item) => ({ item, foreignPush: hasOwnPush(item) ? null : item.push })), nextCursor };
}

export function useItems(): UseInfiniteQueryResult<ItemEntry[]> {
  return useInfiniteQuery({
    queryKey: ITEMS_QUERY_KEY,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    // The next pairing can belong to another account.
    gcTime: 0,
  });
}
