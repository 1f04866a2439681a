import pLimit from 'p-limit';

import { readData } from '../../services/api/client';
import { isApiError } from '../../services/api/errors';
import type { Batch } from '../../services/api/types';
import type { Services } from '../../services/services';
import { cacheBatch, deleteBatch, fetchBatch } from './batchActions';
import { discardLayout, getGroups, getLayout, useGroupLayoutStore } from './groupLayoutStore';
import { useItemDefaultsStore } from './itemDefaultsStore';

/** One request at a time, so that an older layout cannot overwrite a newer one. */
const enqueueRequest = pLimit(1);

async function putLayout(services: Services, batch: Batch): Promise<void> {
  const layout = getLayout(batch.id);
  if (!layout) return;

  const options = { params: { path: { id: batch.id } }, body: { groups: getGroups(batch, layout) } };
  const savedBatch = await readData(services.api.PUT('/batches/{id}/groups', options)).catch((error: unknown) => {
    // Another phone has generated one of these groups, so the server would refuse this layout every time.
    if (isApiError(error, 'itemAlreadyGenerated')) discardLayout(batch.id);
    throw error;
  });
  cacheBatch(services, savedBatch);

  const hasNewerEdits = getLayout(batch.id) !== layout;
  if (hasNewerEdits) return;
  discardLayout(batch.id);
  if (savedBatch.photoCount === 0) await deleteBatch(services, batch.id);
}

/** Sends the group edits that the phone holds for `batch`, if any. */
export function sendLayout(services: Services, batch: Batch): Promise<void> {
  return enqueueRequest(() => putLayout(services, batch));
}

/** Never rejects: a layout that could not be sent stays in the store for the next call. */
export async function sendAllLayouts(services: Services): Promise<void> {
  for (const batchId of Object.keys(useGroupLayoutStore.getState().layouts)) {
    try {
      await sendLayout(services, await fetchBatch(services, batchId));
    } catch (error) {
      if (isApiError(error, 'notFound')) discardLayout(batchId);
    }
  }
}

export async function generateItems(services: Services, batch: Batch, itemIds: string[]): Promise<void> {
  await sendLayout(services, batch);
  const options = { params: { path: { id: batch.id } }, body: { itemIds, ...useItemDefaultsStore.getState() } };
  cacheBatch(services, await readData(services.api.POST('/batches/{id}/generate', options)));
}
