/** A push releases its quota only when no draft can exist. In doubt it stays open, for a retry or `reconcilePushes`. */
import { randomUUID } from 'expo-crypto';

import { readData } from '../../services/api/client';
import { ApiError } from '../../services/api/errors';
import type { Item } from '../../services/api/types';
import { getDraftFields } from '../../services/marketplace/draftFields';
import { isMarketplaceError, isResponseError, isWriteUncertain } from '../../services/marketplace/errors';
import type { PushResult, Shop } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { findUnsentEdits } from './editStore';
import { cacheStatusChange, getItemParams } from './itemCache';
import { getDraftPhoto } from './itemPhotos';
import { runWithPushLock, setPushActivity } from './pushActivityStore';
import { findPushRecord, getPushRecord, savePushRecord, updatePushRecord } from './pushRecordStore';
import { reportOwnPush } from './pushReports';
import { sendItemEdits } from './sendEdits';

/** An open record is reused, because the server may hold a reservation under its `pushId`. */
async function openPushRecord(itemId: string, shop: Shop): Promise<void> {
  const record = findPushRecord(itemId);
  if (record?.stage === 'creating') {
    if (record.shopId === shop.id) return;
    throw new ApiError('pushInProgress', `Item ${itemId} may have a draft in shop ${record.shopId}`);
  }
  await savePushRecord({
    itemId,
    pushId: record?.stage === 'started' ? record.pushId : randomUUID(),
    shopId: shop.id,
    stage: 'started',
    photoIds: record?.photoIds ?? [],
    draftId: null,
    unfilledFields: [],
  });
}

async function reservePush({ api, queryClient }: Services, itemId: string, shop: Shop): Promise<Item> {
  const body = { pushId: getPushRecord(itemId).pushId, currency: shop.currency };
  const item = await readData(api.POST('/items/{id}/push', { params: getItemParams(itemId), body }));
  return cacheStatusChange(queryClient, item);
}

async function createDraft(services: Services, item: Item, shop: Shop): Promise<PushResult> {
  const { marketplace } = services;
  const fields = getDraftFields(item);
  const { photoIds: previousPhotoIds, unansweredCreateTime } = getPushRecord(item.id);
  try {
    return await marketplace.pushDraft({
      fields,
      photos: item.photos.map((photo) => getDraftPhoto(services, photo)),
      previousPhotoIds,
      unansweredCreateTime,
      onProgress: (progress) => setPushActivity(item.id, { progress }),
      async onPhotosUploaded(photoIds) {
        // The app may have been suspended past its lease. This fails if another device has pushed the item since.
        await reservePush(services, item.id, shop);
        await updatePushRecord(item.id, { stage: 'creating', photoIds, unansweredCreateTime: Date.now() });
      },
    });
  } catch (error) {
    const { stage, photoIds } = getPushRecord(item.id);
    const isCreateSent = photoIds !== previousPhotoIds;
    if (isCreateSent && isResponseError(error)) await updatePushRecord(item.id, { unansweredCreateTime: undefined });
    // After any other error, the marketplace would also reject a look-up, or is rate limiting.
    const isVerifiable = isWriteUncertain(error) || isMarketplaceError(error, 'refused');
    const draftId = stage === 'creating' && isVerifiable ? await marketplace.findDraftId(photoIds) : null;
    if (draftId === null) throw error;
    await updatePushRecord(item.id, { draftId });
    return marketplace.updateDraft(draftId, fields, photoIds);
  }
}

async function releasePushIfSafe(services: Services, itemId: string, error: unknown): Promise<void> {
  const { stage, draftId } = getPushRecord(itemId);
  if (isMarketplaceError(error, 'refused') && draftId === null) {
    await reportOwnPush(services, itemId, { outcome: 'failed', errorMessage: error.sellerMessage });
  } else if (stage === 'started') {
    await reportOwnPush(services, itemId, { outcome: 'cancelled' });
  }
}

/** Saves the item as a draft in `shop`, or resumes this phone's interrupted push of it. */
export function pushItem(services: Services, itemId: string, shop: Shop): Promise<void> {
  return runWithPushLock(itemId, async () => {
    await sendItemEdits(services, itemId);
    if (findUnsentEdits(itemId)?.refusedFields.length) {
      throw new ApiError('invalidRequest', `Item ${itemId} has refused edits`);
    }

    await openPushRecord(itemId, shop);
    const item = await reservePush(services, itemId, shop);
    try {
      if (getPushRecord(itemId).draftId === null)
        await updatePushRecord(itemId, await createDraft(services, item, shop));
    } catch (error) {
      await releasePushIfSafe(services, itemId, error);
      throw error;
    }
    await reportOwnPush(services, itemId, { outcome: 'pushed', marketplaceDraftId: getPushRecord(itemId).draftId });
  });
}
