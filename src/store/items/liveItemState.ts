/** Reads an item's state from the stores that it depends on. */
import { isUploadPending } from '../../domain/uploads';
import type { Item } from '../../services/api/types';
import { selectItemUploads, useUploadStore } from '../batches/uploadStore';
import { useMarketplaceLinkStore } from '../marketplaceLinkStore';
import { findUnsentEdits, useEditStore } from './editStore';
import { applyEdits } from './itemEdits';
import { getItemState, type ItemState } from './itemState';
import { usePushActivityStore } from './pushActivityStore';
import { findPushRecord, usePushRecordStore } from './pushRecordStore';

const STORES = [useEditStore, useMarketplaceLinkStore, usePushActivityStore, usePushRecordStore, useUploadStore];

export function readItemState(item: Item): ItemState {
  const unsentEdits = findUnsentEdits(item.id);
  return getItemState(applyEdits(item, unsentEdits?.edits), {
    shop: useMarketplaceLinkStore.getState().shop,
    pushRecord: findPushRecord(item.id),
    isPushRunning: usePushActivityStore.getState()[item.id]?.progress !== undefined,
    hasRefusedEdits: !!unsentEdits?.refusedFields.length,
    hasQueuedPhotos: selectItemUploads(useUploadStore.getState(), item.id).some(isUploadPending),
  });
}

export function subscribeToItemStates(onChange: () => void): () => void {
  const unsubscribers = STORES.map((store) => store.subscribe(onChange));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
