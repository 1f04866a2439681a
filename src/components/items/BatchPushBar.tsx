import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage } from '../../hooks/items/useDraft';
import { usePush } from '../../hooks/items/usePush';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuota } from '../../hooks/useQuota';
import { useServices } from '../../hooks/useServices';
import type { Batch } from '../../services/api/types';
import { subscribeToItemStates } from '../../store/items/liveItemState';
import {
  listPushableItems,
  pushBatch,
  stopBatchPush,
  useBatchPushStore,
  type BatchPush,
} from '../../store/items/pushBatch';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { ProgressBar } from '../ProgressBar';
import { WakeLock } from '../WakeLock';
import { ShopGate } from './ShopGate';

function BatchPushProgress({ batchId, batchPush }: { batchId: string; batchPush: BatchPush }): ReactElement {
  const { t } = useTranslation('items');
  const { itemIndex, itemCount, isStopping } = batchPush;
  const label = t('push.batchProgress', { number: itemIndex + 1, total: itemCount });
  return (
    <Row gap="lg">
      <WakeLock />
      <Column fill gap="sm">
        <AppText variant="bodyStrong" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label={label} value={itemIndex} max={itemCount} />
      </Column>
      <Button variant="outline" label={t('push.stop')} onPress={() => stopBatchPush(batchId)} isBusy={isStopping} />
    </Row>
  );
}

function BatchPushButton({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation(['items', 'plans']);
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const quota = useQuota().data;
  const openDraftPage = useDraftPage();
  const startPush = usePush((services, shop) => pushBatch(services, batch, shop), useErrorToast());
  const pushableCount = useSyncExternalStore(subscribeToItemStates, () => listPushableItems(batch).length);

  if (pushableCount === 0 && batch.itemCounts.pushed > 0) {
    return (
      <Button
        icon="open-outline"
        label={t('push.openDrafts', { marketplace })}
        onPress={() => openDraftPage(null)}
        disabled={!isOnline}
      />
    );
  }
  return (
    <ShopGate>
      {quota?.plan === 'free' && (
        <AppText variant="caption" color={quota.remaining < pushableCount ? 'warning' : 'secondaryText'} align="center">
          {t('plans:quota.free', { remaining: quota.remaining, limit: quota.limit })}
        </AppText>
      )}
      <Button
        icon="cloud-upload-outline"
        label={t('push.saveAll')}
        onPress={startPush}
        disabled={!isOnline || pushableCount === 0}
      />
    </ShopGate>
  );
}

export function BatchPushBar({ batch }: { batch: Batch }): ReactElement {
  const batchPush = useBatchPushStore((batchPushes) => batchPushes[batch.id]);
  return (
    <BottomBar>
      <OfflineNotice />
      {batchPush ? <BatchPushProgress batchId={batch.id} batchPush={batchPush} /> : <BatchPushButton batch={batch} />}
    </BottomBar>
  );
}
