import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import type { Batch, Item } from '../../services/api/types';
import type { Services } from '../../services/services';
import { discardUploads } from '../batches/uploadActions';
import { selectItemUploads, useUploadStore } from '../batches/uploadStore';
import { discardEdits } from './editStore';
import { cacheItem, cacheStatusChange, getItemParams, invalidateItemAggregates } from './itemCache';
import { closePushRecord } from './pushRecordStore';
import { sendItemEdits } from './sendEdits';

export async function retryGeneration({ api, queryClient }: Services, itemId: string): Promise<void> {
  const item = await readData(api.POST('/items/{id}/generate', { params: getItemParams(itemId), body: {} }));
  cacheStatusChange(queryClient, item);
}

export async function rewriteText(
  services: Services,
  itemId: string,
  action: 'regenerate' | 'regenerate/undo',
): Promise<void> {
  await sendItemEdits(services, itemId);
  const item = await readData(services.api.POST(`/items/{id}/${action}`, { params: getItemParams(itemId) }));
  cacheItem(services.queryClient, item);
}

/** Makes a pushed item editable again. Its next push uses no quota. */
export async function reopenItem({ api, queryClient }: Services, itemId: string): Promise<void> {
  await closePushRecord(itemId);
  cacheStatusChange(queryClient, await readData(api.POST('/items/{id}/reopen', { params: getItemParams(itemId) })));
}

export async function deleteItem(services: Services, item: Item): Promise<void> {
  const { api, queryClient } = services;
  await readData(api.DELETE('/items/{id}', { params: getItemParams(item.id) }));
  discardEdits(item.id);
  await discardUploads(services, selectItemUploads(useUploadStore.getState(), item.id));
  queryClient.setQueryData<Batch>(
    queryKeys.getBatchKey(item.batchId),
    (batch) => batch && { ...batch, items: batch.items.filter(({ id }) => id !== item.id) },
  );
  invalidateItemAggregates(queryClient, item.batchId);
  void queryClient.invalidateQueries({ queryKey: queryKeys.editableItems });
}
