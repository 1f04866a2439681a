import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByStatus, filterUsable, isUploadPending, type Upload } from '../../domain/uploads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { removeUpload, retryFailedUploads } from '../../store/batches/uploadActions';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { OfflineNotice } from '../OfflineNotice';
import { ProgressBar } from '../ProgressBar';
import { WakeLock } from '../WakeLock';

interface Props {
  uploads: Upload[];
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** The progress of a new batch's uploads, and the way on to Grouping. */
export function UploadBar({ uploads, isSubmitting, onSubmit }: Props): ReactElement {
  const { t } = useTranslation(['batches', 'common']);
  const isOnline = useIsOnline();
  const failedUploads = filterByStatus(uploads, 'failed');
  const uploadedCount = filterByStatus(uploads, 'uploaded').length;
  const usableCount = filterUsable(uploads).length;
  const hasPendingUploads = uploads.some(isUploadPending);
  const progress = t('picker.progress', { done: uploadedCount, count: usableCount });

  function submitWithoutFailed(): void {
    for (const { id } of failedUploads) removeUpload(id);
    onSubmit();
  }

  return (
    <BottomBar>
      {isOnline && hasPendingUploads && <WakeLock />}
      <OfflineNotice message={t('picker.offline')} />
      {isOnline && usableCount > 0 && (
        <>
          <AppText variant="smallStrong" color={failedUploads.length > 0 ? 'danger' : 'secondaryText'}>
            {progress}
          </AppText>
          <ProgressBar
            label={progress}
            value={uploadedCount}
            max={usableCount}
            tone={uploadedCount === usableCount ? 'success' : 'primary'}
          />
        </>
      )}
      {isOnline && failedUploads.length > 0 && !hasPendingUploads ? (
        <>
          <Button icon="refresh" label={t('common:retry')} onPress={() => retryFailedUploads(uploads)} />
          {uploadedCount > 0 && (
            <Button variant="outline" label={t('picker.continueWithout')} onPress={submitWithoutFailed} />
          )}
        </>
      ) : (
        <Button
          icon="sparkles"
          label={t('picker.group')}
          busyLabel={t('picker.submitting')}
          isBusy={isSubmitting && isOnline}
          disabled={!isOnline || usableCount === 0}
          onPress={onSubmit}
        />
      )}
    </BottomBar>
  );
}
