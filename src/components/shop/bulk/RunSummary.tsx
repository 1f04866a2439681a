import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingCount, useUsage } from '../../../hooks/shop/useUsage';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isApiError } from '../../../services/api/errors';
import { isMarketplaceError } from '../../../services/marketplace/errors';
import { useBulkActivityStore } from '../../../store/shop/bulkRun';
import { filterEntries, type BulkEntry } from '../../../store/shop/bulkRunStore';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { IconBadge } from '../../IconBadge';
import { Column, Row } from '../../Layout';
import { Notice } from '../../Notice';
import { ProgressBar } from '../../ProgressBar';
import { StatusPill } from '../../StatusPill';
import { PillRow } from '../PillRow';
import { STATUS_APPEARANCES } from './entryStatus';

const STAGE_BADGES = {
  running: { icon: 'sync-outline', tone: 'primary' },
  paused: { icon: 'pause', tone: 'primary' },
  incomplete: { icon: 'alert-circle-outline', tone: 'warning' },
  complete: { icon: 'checkmark', tone: 'success' },
} as const;

const COUNTED_STATUSES = [
  { name: 'applied', statuses: ['applied'] },
  { name: 'failed', statuses: ['failed'] },
  { name: 'skipped', statuses: ['priceChanged', 'notActive'] },
  { name: 'waiting', statuses: ['waiting'] },
] as const;

function getIdleStage(entries: BulkEntry[]): keyof typeof STAGE_BADGES {
  if (entries.some(({ status }) => status === 'waiting')) return 'paused';
  return entries.every(({ status }) => status === 'applied') ? 'complete' : 'incomplete';
}

function PauseNotice(): ReactElement | null {
  const { t } = useTranslation('shop');
  const getErrorMessage = useErrorMessage();
  const error = useBulkActivityStore((activity) => activity.error);
  const usage = useUsage().data?.bulkPrice;
  const isOnline = useIsOnline();

  if (!isOnline) return null;
  if (usage && getRemainingCount(usage) === 0) {
    return <Notice icon="time-outline" message={t('bulk.run.limitReached', { limit: usage.limit })} />;
  }
  // Both are resolved by the time this shows: the limit has reset, or the seller has signed in again.
  if (!error || isApiError(error, 'dailyLimitReached') || isMarketplaceError(error, 'sessionExpired')) return null;
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}

export function RunSummary({ entries }: { entries: BulkEntry[] }): ReactElement {
  const { t } = useTranslation('shop');
  const { phase, doneCount, totalCount } = useBulkActivityStore();
  const stage = phase === 'idle' ? getIdleStage(entries) : 'running';
  const progress =
    stage === 'running'
      ? { done: doneCount, count: totalCount }
      : { done: filterEntries(entries, 'applied').length, count: entries.length };
  const progressText = t(stage === 'running' ? 'bulk.run.progress' : 'bulk.run.result', progress);
  // The progress of a run covers only today's entries, so a count of all waiting ones would contradict it.
  const countedStatuses = COUNTED_STATUSES.filter(({ name }) => name !== 'waiting' || stage !== 'running');

  return (
    <Column gap="sm">
      <Card>
        <Row gap="md">
          <IconBadge {...STAGE_BADGES[stage]} size={44} shape="circle" />
          <Column fill>
            <AppText variant="header" role="heading" aria-live="polite">
              {t(`bulk.run.stages.${stage}`)}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {progressText}
            </AppText>
          </Column>
        </Row>
        {stage !== 'complete' && (
          <>
            <ProgressBar label={progressText} value={progress.done} max={progress.count} />
            <PillRow>
              {countedStatuses.map(({ name, statuses }) => {
                const total = filterEntries(entries, ...statuses).length;
                const label = t(`bulk.run.counts.${name}`, { total });
                return total > 0 && <StatusPill key={name} label={label} {...STATUS_APPEARANCES[statuses[0]]} />;
              })}
            </PillRow>
          </>
        )}
      </Card>
      {stage !== 'running' && filterEntries(entries, 'waiting', 'failed').length > 0 && <PauseNotice />}
    </Column>
  );
}
