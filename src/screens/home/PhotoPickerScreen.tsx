import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { PickerIntro } from '../../components/batches/PickerIntro';
import { PickerSourceButtons } from '../../components/batches/PickerSourceButtons';
import { UploadBar } from '../../components/batches/UploadBar';
import { UploadGrid } from '../../components/batches/UploadGrid';
import { UploadProblems } from '../../components/batches/UploadProblems';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_PHOTOS_PER_BATCH } from '../../domain/batchLimits';
import { filterUsable } from '../../domain/uploads';
import { usePhotoPicker } from '../../hooks/batches/usePhotoPicker';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { submitBatch } from '../../store/batches/batchActions';
import { selectBatchUploads, useUploadStore } from '../../store/batches/uploadStore';

export function PhotoPickerScreen({ navigation, route }: ScreenProps<'PhotoPicker'>): ReactElement {
  const { t } = useTranslation('batches');
  const [batchId] = useState(() => route.params?.batchId ?? randomUUID());
  const uploads = useUploadStore(useShallow((state) => selectBatchUploads(state, batchId)));
  const photoCount = filterUsable(uploads).length;
  const picker = usePhotoPicker({ target: { batchId, itemId: null }, limit: MAX_PHOTOS_PER_BATCH - photoCount });
  const submission = useAction((services) => submitBatch(services, batchId));
  // The uploads are gone a moment before the next screen covers this one.
  const isSubmitting = submission.isPending || submission.data === true;

  function handleSubmit(): void {
    submission.mutate(undefined, {
      onSuccess(isSubmitted) {
        if (isSubmitted) navigation.replace('Grouping', { batchId });
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('picker.title')}
        subtitle={photoCount > 0 ? t('picker.subtitle', { count: photoCount, limit: MAX_PHOTOS_PER_BATCH }) : undefined}
      />
      {uploads.length === 0 && (isSubmitting ? <LoadingState /> : <PickerIntro picker={picker} />)}
      {uploads.length > 0 && (
        <>
          <UploadGrid uploads={uploads}>
            {photoCount < MAX_PHOTOS_PER_BATCH ? (
              <PickerSourceButtons picker={picker} layout="more" disabled={isSubmitting} />
            ) : (
              <Notice message={t('picker.full', { limit: MAX_PHOTOS_PER_BATCH })} />
            )}
            <UploadProblems uploads={uploads} />
          </UploadGrid>
          <UploadBar uploads={uploads} isSubmitting={isSubmitting} onSubmit={handleSubmit} />
        </>
      )}
    </Screen>
  );
}
