import pLimit from 'p-limit';

import { readData } from '../../services/api/client';
import { ApiError, isApiError } from '../../services/api/errors';
import type { Services } from '../../services/services';
import {
  discardEdits,
  findUnsentEdits,
  partitionEdits,
  saveUnsentEdits,
  useEditStore,
  type UnsentEdits,
} from './editStore';
import { cacheItem, fetchItem, getCachedItem, getItemParams } from './itemCache';
import { isItemReadOnly } from './itemEdits';

/** One request at a time, so that an older value cannot overtake a newer one. */
const enqueueRequest = pLimit(1);

function getRefusedFields(error: unknown): string[] {
  if (!(error instanceof ApiError)) return [];
  if (error.code === 'unsupportedLanguage') return ['language'];
  if (error.code === 'itemNeedsPhoto') return ['removedPhotoIds'];
  // The path of a list element is "hashtags.0".
  return error.fieldErrors.map(({ field }) => field.replace(/\..*/, ''));
}

/** Returns what is left of `entry` after one request. */
async function patchItem({ api, queryClient }: Services, entry: UnsentEdits): Promise<UnsentEdits> {
  const { sendable, refused } = partitionEdits(entry);
  try {
    const params = getItemParams(entry.itemId);
    cacheItem(queryClient, await readData(api.PATCH('/items/{id}', { params, body: sendable })));
    return { ...entry, edits: refused };
  } catch (error) {
    const refusedFields = getRefusedFields(error).filter((field) => field in sendable);
    if (refusedFields.length === 0) throw error;
    return { ...entry, refusedFields: [...new Set([...entry.refusedFields, ...refusedFields])] };
  }
}

/** Resolves when the server has stored or refused every edit of the item. Those of a read-only item wait. */
export function sendItemEdits(services: Services, itemId: string): Promise<void> {
  return enqueueRequest(async () => {
    const item = getCachedItem(services.queryClient, itemId);
    if (item && isItemReadOnly(item)) return;

    let entry = findUnsentEdits(itemId);
    while (entry && Object.keys(partitionEdits(entry).sendable).length > 0) {
      const remainder = await patchItem(services, entry);
      // If the seller typed during the request, the whole entry is sent again: the request is idempotent.
      if (findUnsentEdits(itemId) === entry) saveUnsentEdits(remainder);
      entry = findUnsentEdits(itemId);
    }
  });
}

/** Never rejects: edits that could not be sent stay in the store for the next call. */
export async function sendAllEdits(services: Services): Promise<void> {
  await Promise.allSettled(
    useEditStore.getState().unsentEdits.map(async ({ itemId }) => {
      try {
        await sendItemEdits(services, itemId);
      } catch (error) {
        if (isApiError(error, 'notFound')) discardEdits(itemId);
        if (isApiError(error, 'itemReadOnly')) await fetchItem(services, itemId);
      }
    }),
  );
}
