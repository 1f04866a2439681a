import { filterByStatus, isUploadPending, type Upload } from '../../domain/uploads';
import { readData } from '../../services/api/client';
import { isApiError } from '../../services/api/errors';
import { queryKeys } from '../../services/api/queryKeys';
import type { Batch } from '../../services/api/types';
import type { Services } from '../../services/services';
import { cacheItem } from '../items/itemCache';
import { discardLayout } from './groupLayoutStore';
import { discardUploads } from './uploadActions';
import { getUploads, setUploadStates, useUploadStore } from './uploadStore';

export async function fetchBatch({ api, queryClient }: Services, batchId: string): Promise<Batch> {
  const batch = await readData(api.GET('/batches/{id}', { params: { path: { id: batchId } } }));
  for (const item of batch.items) cacheItem(queryClient, item);
  return batch;
}

/** Caches a batch that a write returned. */
export function cacheBatch({ queryClient }: Services, batch: Batch): void {
  const queryKey = queryKeys.getBatchKey(batch.id);
  for (const item of batch.items) cacheItem(queryClient, item);
  queryClient.setQueryData(queryKey, batch);
  // The event for a later change can arrive before the write's response.
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: queryKeys.batchList });
}

export async function requestGrouping(services: Services, batchId: string): Promise<void> {
  cacheBatch(services, await readData(services.api.POST('/batches/{id}/group', { params: { path: { id: batchId } } })));
}

function listUploads(batchId: string): Upload[] {
  return getUploads().filter((upload) => upload.batchId === batchId);
}

function waitForQueue(batchId: string): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfIdle(): void {
      if (listUploads(batchId).some((upload) => isUploadPending(upload) || upload.state.status === 'removed')) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = useUploadStore.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

/** Has a new batch grouped once its uploads end. Returns false instead if one failed, or none succeeded. */
export async function submitBatch(services: Services, batchId: string): Promise<boolean> {
  await waitForQueue(batchId);
  const uploads = listUploads(batchId);
  const finishedUploads = filterByStatus(uploads, 'uploaded');
  if (finishedUploads.length === 0 || filterByStatus(uploads, 'failed').length > 0) return false;

  // The server deletes a batch that stays ungrouped for weeks, while the phone still has its photos.
  const batch = await readData(services.api.POST('/batches', { body: { id: batchId } }));
  const missingUploads = finishedUploads.filter((upload) => !batch.ungroupedPhotos.some(({ id }) => id === upload.id));
  if (batch.status === 'uploading' && missingUploads.length > 0) {
    setUploadStates(missingUploads, { status: 'queued' });
    return submitBatch(services, batchId);
  }

  await requestGrouping(services, batchId);
  void discardUploads(services, uploads);
  return true;
}

/** Deletes a batch with its items from the server and the phone. Marketplace drafts stay. */
export async function deleteBatch(services: Services, batchId: string): Promise<void> {
  const { api, queryClient } = services;
  await readData(api.DELETE('/batches/{id}', { params: { path: { id: batchId } } })).catch((error: unknown) => {
    if (!isApiError(error, 'notFound')) throw error;
  });
  queryClient.removeQueries({ queryKey: queryKeys.getBatchKey(batchId) });
  discardLayout(batchId);
  await discardUploads(services, listUploads(batchId));
  await queryClient.invalidateQueries({ queryKey: queryKeys.batchList });
}
