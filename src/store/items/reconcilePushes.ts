import { isApiError } from '../../services/api/errors';
import { getDraftFields } from '../../services/marketplace/draftFields';
import { isMarketplaceError } from '../../services/marketplace/errors';
import type { Shop } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { fetchItem } from './itemCache';
import { runWithPushLock } from './pushActivityStore';
import { closePushRecord, getPushRecord, usePushRecordStore } from './pushRecordStore';
import { reportOwnPush } from './pushReports';

async function reconcilePush(services: Services, itemId: string, shop: Shop | null): Promise<void> {
  const item = await fetchItem(services, itemId);
  const { pushId, shopId, stage, photoIds, draftId } = getPushRecord(itemId);
  if (item.push?.id !== pushId) return closePushRecord(itemId);
  if (stage === 'started') return reportOwnPush(services, itemId, { outcome: 'cancelled' });
  // Only the session of the same shop can look for the draft. Until it connects, the editor asks the seller.
  if (draftId === null && shop?.id !== shopId) return;

  const marketplaceDraftId = draftId ?? (await services.marketplace.findDraftId(photoIds));
  if (marketplaceDraftId !== null) return reportOwnPush(services, itemId, { outcome: 'pushed', marketplaceDraftId });
  // A create call that timed out can still be applied, so a missing draft proves nothing while the lease lasts.
  if (!item.push.isLeaseExpired) return;
  // Only this phone's retry repairs an empty draft. The open push keeps any other device from creating a second one.
  const emptyDraftId = await services.marketplace.findEmptyDraftId(getDraftFields(item));
  if (emptyDraftId === null) return reportOwnPush(services, itemId, { outcome: 'cancelled' });
}

/** Reports each interrupted push of this phone whose outcome can be established. It never writes to the marketplace. */
export async function reconcilePushes(services: Services, shop: Shop | null): Promise<void> {
  const openRecords = usePushRecordStore.getState().records.filter(({ stage }) => stage !== 'closed');
  for (const { itemId } of openRecords) {
    try {
      await runWithPushLock(itemId, () => reconcilePush(services, itemId, shop));
    } catch (error) {
      if (isMarketplaceError(error)) return;
      if (isApiError(error, 'notFound')) await closePushRecord(itemId);
    }
  }
}
