/** Pure functions that combine an item's status with what only this phone knows about it. */
import type { Item, Photo } from '../../services/api/types';
import { findTitleError } from '../../services/marketplace/draftText';
import type { Shop } from '../../services/marketplace/types';
import type { PushRecord } from './pushRecordStore';

export interface ItemContext {
  /** The linked shop, even if its session has expired. */
  shop: Shop | null;
  pushRecord: PushRecord | undefined;
  isPushRunning: boolean;
  hasRefusedEdits: boolean;
  hasQueuedPhotos: boolean;
}

export type ItemState =
  | 'draftLocal'
  | 'generating'
  | 'failed'
  | 'refusedEdits'
  | 'noGarment'
  | 'missingTitle'
  | 'invalidTitle'
  | 'otherCurrency'
  | 'missingPrice'
  | 'preparingPhotos'
  | 'ready'
  | 'pushFailed'
  | 'pushing'
  /** This phone's own push, which it can resume. */
  | 'pushInterrupted'
  /** The extension or another phone holds the lease. */
  | 'pushingElsewhere'
  /** Only the seller can say whether the draft exists. */
  | 'pushUnconfirmed'
  | 'pushed';

export function isAwaitingPush({ status }: Item): boolean {
  return status === 'ready' || status === 'pushFailed';
}

/** Searches `items` from the one after `itemId`, and wraps around. */
export function findNextUnpushedItem(items: Item[], itemId: string): Item | undefined {
  const index = items.findIndex(({ id }) => id === itemId);
  return [...items.slice(index + 1), ...items.slice(0, index)].find(isAwaitingPush);
}

export function isPushable(state: ItemState): boolean {
  return state === 'ready' || state === 'pushFailed' || state === 'pushInterrupted';
}

/** Without any of these facts, the server writes no text and suggests no price. */
export function hasGarmentFacts({ category, colour, brand, size, material }: Item): boolean {
  return [category, colour, brand, size, material].some(Boolean);
}

function getOpenPushState({ push }: Item, { shop, pushRecord }: ItemContext): ItemState {
  if (pushRecord && pushRecord.pushId === push?.id) {
    return pushRecord.shopId === shop?.id ? 'pushInterrupted' : 'pushUnconfirmed';
  }
  return push?.isLeaseExpired ? 'pushUnconfirmed' : 'pushingElsewhere';
}

/** `item` must include the unsent edits. */
export function getItemState(item: Item, context: ItemContext): ItemState {
  if (context.isPushRunning && item.status !== 'pushed') return 'pushing';
  if (item.status === 'pushing') return getOpenPushState(item, context);
  if (!isAwaitingPush(item)) return item.status;

  const hasUnreadPhotos = context.hasQueuedPhotos || item.isReadingLabels;
  if (context.hasRefusedEdits) return 'refusedEdits';
  if (item.title === '' && !hasGarmentFacts(item)) return hasUnreadPhotos ? 'preparingPhotos' : 'noGarment';
  if (item.title === '') return 'missingTitle';
  if (findTitleError(item.title)) return 'invalidTitle';
  if (context.shop && context.shop.currency !== item.currency) return 'otherCurrency';
  if (item.priceChosen === null) return 'missingPrice';

  const isStudioPending = item.isStudioEnabled && item.photos.some(isStudioUnrendered);
  if (hasUnreadPhotos || isStudioPending) return 'preparingPhotos';
  return item.status;
}

/** The status is `none` until the server has the edit that turned the studio on. */
export function isStudioUnrendered({ studioStatus }: Photo): boolean {
  return studioStatus === 'none' || studioStatus === 'pending';
}

export function isItemGenerated({ status }: Item): boolean {
  return status !== 'draftLocal' && status !== 'generating' && status !== 'failed';
}

/** Returns whether the item will change without the seller: a task ends, or the lease of a push expires. */
export function hasRunningWork({ status, isReadingLabels, photos }: Item): boolean {
  const isStudioPending = photos.some(({ studioStatus }) => studioStatus === 'pending');
  return status === 'generating' || status === 'pushing' || isReadingLabels || isStudioPending;
}
