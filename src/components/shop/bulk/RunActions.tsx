import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingCount, useUsage } from '../../../hooks/shop/useUsage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { closeBulkRun, resumeBulkRun, stopBulkRun, useBulkActivityStore } from '../../../store/shop/bulkRun';
import { filterEntries, type BulkEntry } from '../../../store/shop/bulkRunStore';
import { Button } from '../../Button';
import { ConfirmDialog } from '../../ConfirmDialog';
import { Row } from '../../Layout';

interface Props {
  shopId: string;
  entries: BulkEntry[];
}

function StopButton({ isStopping }: { isStopping: boolean }): ReactElement {
  const { t } = useTranslation('shop');
  // A locked screen would suspend the app in the middle of the run.
  useKeepAwake('bulk-run', { suppressDeactivateWarnings: true });
  return (
    <Button
      variant="outline"
      icon="stop-circle-outline"
      label={t('bulk.run.stop')}
      isBusy={isStopping}
      busyLabel={t('bulk.run.stopping')}
      onPress={stopBulkRun}
    />
  );
}

export function RunActions({ shopId, entries }: Props): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const services = useServices();
  const isOnline = useIsOnline();
  const phase = useBulkActivityStore((activity) => activity.phase);
  const usage = useUsage().data?.bulkPrice;
  const [isDiscarding, setIsDiscarding] = useState(false);
  // The server enforces the limit, so an unknown usage holds nothing back.
  const remainingCount = usage ? getRemainingCount(usage) : entries.length;
  const waitingCount = filterEntries(entries, 'waiting').length;
  const failedCount = filterEntries(entries, 'failed').length;

  if (phase !== 'idle') return <StopButton isStopping={phase === 'stopping'} />;
  if (waitingCount + failedCount === 0) {
    return <Button label={t('common:done')} onPress={() => void closeBulkRun(shopId)} />;
  }

  const disabled = !isOnline || remainingCount === 0;
  const retryAction = {
    label: t('bulk.run.retry', { count: failedCount }),
    disabled,
    onPress: () => void resumeBulkRun(services, shopId, 'failed', remainingCount),
  };
  const resumeAction = {
    label: t('bulk.run.resume'),
    disabled,
    onPress: () => void resumeBulkRun(services, shopId, 'waiting', remainingCount),
  };

  return (
    <>
      {failedCount > 0 && waitingCount > 0 && <Button variant="tinted" size="small" icon="refresh" {...retryAction} />}
      <Row gap="sm">
        <Button variant="outline" label={t('bulk.run.discard')} onPress={() => setIsDiscarding(true)} />
        <Button fill {...(waitingCount > 0 ? resumeAction : retryAction)} />
      </Row>
      <ConfirmDialog
        isOpen={isDiscarding}
        icon="close-circle-outline"
        title={t('bulk.run.discardTitle', { count: waitingCount + failedCount })}
        message={t('bulk.run.discardMessage')}
        confirmLabel={t('bulk.run.discard')}
        onConfirm={() => void closeBulkRun(shopId)}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
