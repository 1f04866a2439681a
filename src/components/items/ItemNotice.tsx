import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../hooks/items/useItem';
import { useItemMessage } from '../../hooks/items/useItemMessage';
import type { PushActivity } from '../../store/items/pushActivityStore';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';

/** The preparation counts as one more photo. */
function getProgressRatio(progress: Required<PushActivity>['progress']): number {
  if (progress.step === 'uploading') return (progress.uploadedCount + 1) / (progress.photoCount + 1);
  return progress.step === 'saving' ? 1 : 0;
}

/** Shows the progress of the item's push, or what stands in its way. */
export function ItemNotice({ view }: { view: ItemView }): ReactElement | null {
  const { t } = useTranslation('items');
  const message = useItemMessage(view);
  const progress = view.pushActivity?.progress;
  if (view.state !== 'pushing' || !progress) return message ? <Notice {...message} /> : null;

  const label =
    progress.step === 'uploading'
      ? t('push.steps.uploading', { number: progress.uploadedCount + 1, total: progress.photoCount })
      : t(`push.steps.${progress.step}`);
  return (
    <Column gap="xs">
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <ProgressBar label={label} value={getProgressRatio(progress)} max={1} />
    </Column>
  );
}
