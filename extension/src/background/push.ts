import type { Item } from '../../../src/services/api/types';
import { getDraftFields } from '../../../src/services/marketplace/draftFields';
import { assertNoPendingCreate, resumePush } from '../../../src/services/marketplace/drafts';
import { isMarketplaceError, isResponseError, isWriteUncertain } from '../../../src/services/marketplace/errors';
import { findOwnListing, getShop } from '../../../src/services/marketplace/listings';
import { createSession } from '../../../src/services/marketplace/session';
import type { PushResult, Shop } from '../../../src/services/marketplace/types';
import { getDraftsUrl } from '../../../src/services/marketplace/urls';
import { reportPush, reservePush } from '../api';
import { config } from '../config';
import { storedPushRecords, type PushRecord, type PushStep, type SavedDraft } from '../storage';
import { createDraftThroughForm } from './formDraft';

const session = createSession({ config: config.marketplace, cookieStore: null, fetch });

async function getRecord(itemId: string): Promise<PushRecord | undefined> {
  return (await storedPushRecords.getValue())[itemId];
}

async function setRecord(itemId: string, record: PushRecord | undefined): Promise<void> {
  await storedPushRecords.setValue({ ...(await storedPushRecords.getValue()), [itemId]: record });
}

async function getSignedInShop(): Promise<Shop> {
  try {
    return await getShop(session);
  } catch (error) {
    if (!isMarketplaceError(error, 'sessionExpired')) throw error;
    // A page load renews an expired access cookie, which spares the extension the `cookies` permission.
    await fetch(getDraftsUrl(config.marketplace), { credentials: 'include', redirect: 'manual' });
    return getShop(session);
  }
}

async function completePush(item: Item, pushId: string, result: PushResult): Promise<SavedDraft> {
  const draft = await findOwnListing(session, result.draftId);
  await reportPush(item.id, { pushId, outcome: 'pushed', marketplaceDraftId: result.draftId });
  await setRecord(item.id, undefined);
  return { ...result, item, photoUrl: draft?.photoUrl ?? null };
}

/**
 * Saves the item as a draft. When an error leaves it unknown whether a draft exists, the push stays unreported: the
 * server then refuses any other push of the item until `reconcilePush` or a retry has settled it.
 */
export async function pushItem(itemId: string, setStep: (step: PushStep) => Promise<void>): Promise<SavedDraft> {
  const { currency } = await getSignedInShop();
  const record: PushRecord = (await getRecord(itemId)) ?? { pushId: crypto.randomUUID(), photoIds: [] };
  const { pushId } = record;
  await setRecord(itemId, record);
  const item = await reservePush(itemId, { pushId, currency });

  const earlierResult = await resumePush(session, getDraftFields(item), record.photoIds);
  if (earlierResult) return completePush(item, pushId, earlierResult);
  assertNoPendingCreate(record.unansweredCreateTime);

  let submittedPhotoIds: string[] = [];

  async function prepareSave(photoIds: string[]): Promise<void> {
    await setStep('saving');
    // Renews the lease, and rejects if the app settled the push during a slow upload.
    await reservePush(itemId, { pushId, currency });
    await setRecord(itemId, { pushId, photoIds, unansweredCreateTime: Date.now() });
    submittedPhotoIds = photoIds;
  }

  async function recoverFromError(error: unknown): Promise<PushResult> {
    const isSubmitted = submittedPhotoIds.length > 0;
    if (isSubmitted && isResponseError(error)) await setRecord(itemId, { pushId, photoIds: submittedPhotoIds });

    const isRefused = isMarketplaceError(error, 'refused');
    if (isRefused || isWriteUncertain(error)) {
      // The website also displays an error when it stored the draft and lost the response.
      const result = await resumePush(session, getDraftFields(item), submittedPhotoIds);
      if (result) return result;
    }
    if (isRefused) await reportPush(itemId, { pushId, outcome: 'failed', errorMessage: error.sellerMessage });
    else if (!isSubmitted) await reportPush(itemId, { pushId, outcome: 'cancelled' });
    throw error;
  }

  await setStep('filling');
  const result = await createDraftThroughForm(session, item, prepareSave).catch(recoverFromError);
  return completePush(item, pushId, result);
}

/** Settles an unreported push of this browser without creating a draft. Returns the draft if there is one. */
export async function reconcilePush(item: Item): Promise<SavedDraft | undefined> {
  const record = await getRecord(item.id);
  if (!record) return undefined;
  await getSignedInShop();
  const result = await resumePush(session, getDraftFields(item), record.photoIds);
  if (result) return completePush(item, record.pushId, result);
  // A submitted form can still be stored, so a missing draft proves nothing while the lease lasts.
  const maySaveLater = record.photoIds.length > 0 && !item.push?.isLeaseExpired;
  if (!maySaveLater) await reportPush(item.id, { pushId: record.pushId, outcome: 'cancelled' });
  return undefined;
}
