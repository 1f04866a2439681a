import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Batch } from '../../services/api/types';
import { requestGrouping } from '../../store/batches/batchActions';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { OfflineNotice } from '../OfflineNotice';

/** For a batch whose grouping failed, or whose photos another phone uploaded without grouping them. */
export function UngroupedState({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation(['batches', 'common']);
  const isOnline = useIsOnline();
  const grouping = useAction((services) => requestGrouping(services, batch.id));
  const hasFailed = batch.status === 'failed';

  return (
    <EmptyState
      icon={hasFailed ? 'alert-circle-outline' : 'images-outline'}
      tone={hasFailed ? 'danger' : 'primary'}
      title={t(hasFailed ? 'grouping.failedTitle' : 'grouping.ungroupedTitle')}
      message={t('grouping.photosKept', { count: batch.photoCount })}
    >
      <OfflineNotice />
      <Button
        label={t(hasFailed ? 'common:retry' : 'picker.group')}
        disabled={!isOnline}
        isBusy={grouping.isPending}
        onPress={() => grouping.mutate()}
      />
    </EmptyState>
  );
}
