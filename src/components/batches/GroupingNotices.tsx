import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ITEMS_PER_BATCH } from '../../domain/batchLimits';
import { useQuota } from '../../hooks/useQuota';
import type { Batch } from '../../services/api/types';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Notice } from '../Notice';

interface Props {
  batch: Batch;
  groupCount: number;
  uncertainCount: number;
}

/** What the seller should know before checking the groups. */
export function GroupingNotices({ batch, groupCount, uncertainCount }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const quota = useQuota().data;
  const hasTooFewFreePushes = quota?.plan === 'free' && quota.remaining > 0 && quota.remaining < groupCount;

  return (
    <>
      {batch.overflowBatchIds.length > 0 && (
        <Notice icon="albums-outline" message={t('grouping.overflowed', { limit: MAX_ITEMS_PER_BATCH })} />
      )}
      {hasTooFewFreePushes && <Notice message={t('quota.freePushes', { count: quota.remaining })} />}
      <Column>
        {uncertainCount > 0 && (
          <AppText variant="smallStrong" color="warning">
            {t('grouping.uncertainCount', { count: uncertainCount })}
          </AppText>
        )}
        <AppText variant="small" color="secondaryText">
          {t('grouping.hint')}
        </AppText>
      </Column>
    </>
  );
}
