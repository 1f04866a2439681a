import { create } from 'zustand';

import type { Batch, Item } from '../../services/api/types';
import { isItemPushError } from '../../services/marketplace/pushErrors';
import type { Shop } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getCachedItem } from './itemCache';
import { isPushable } from './itemState';
import { readItemState } from './liveItemState';
import { pushItem } from './pushItem';

export interface BatchPush {
  itemCount: number;
  /** The index of the item that is being pushed. */
  itemIndex: number;
  isStopping: boolean;
}

/** The running "Save all as drafts" of each batch, by batch id. A run continues when its screen closes. */
export const useBatchPushStore = create<Record<string, BatchPush | undefined>>(() => ({}));

function findBatchPush(batchId: string): BatchPush | undefined {
  return useBatchPushStore.getState()[batchId];
}

export function listPushableItems(batch: Batch): Item[] {
  return batch.items.filter((item) => isPushable(readItemState(item)));
}

/** Pushes the items one at a time. Rejects with the first error that is not specific to an item. */
export async function pushBatch(services: Services, batch: Batch, shop: Shop): Promise<void> {
  const batchId = batch.id;
  if (findBatchPush(batchId)) return;
  const items = listPushableItems(batch);
  try {
    for (const [itemIndex, item] of items.entries()) {
      if (findBatchPush(batchId)?.isStopping) return;
      useBatchPushStore.setState({ [batchId]: { itemCount: items.length, itemIndex, isStopping: false } });
      // The seller can edit or push an item while it waits for its turn.
      if (!isPushable(readItemState(getCachedItem(services.queryClient, item.id) ?? item))) continue;
      await pushItem(services, item.id, shop).catch((error: unknown) => {
        if (!isItemPushError(error)) throw error;
      });
    }
  } finally {
    useBatchPushStore.setState({ [batchId]: undefined });
  }
}

/** The run ends after the current item. */
export function stopBatchPush(batchId: string): void {
  const batchPush = findBatchPush(batchId);
  if (batchPush) useBatchPushStore.setState({ [batchId]: { ...batchPush, isStopping: true } });
}
