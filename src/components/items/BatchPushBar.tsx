import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Batch } from '../../services/api/types';
import { stopBatchPush, useBatchPushStore, type BatchPush } from '../../store/items/pushBatch';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { ProgressBar } from '../ProgressBar';
import { WakeLock } from '../WakeLock';
import { BatchPushButton } from './BatchPushButton';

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

export function BatchPushBar({ batch }: { batch: Batch }): ReactElement {
  const batchPush = useBatchPushStore((batchPushes) => batchPushes[batch.id]);
  return (
    <BottomBar>
      <OfflineNotice />
      {batchPush ? <BatchPushProgress batchId={batch.id} batchPush={batchPush} /> : <BatchPushButton batch={batch} />}
    </BottomBar>
  );
}
