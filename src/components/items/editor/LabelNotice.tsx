import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUploadPending } from '../../../domain/uploads';
import { useItemUploads } from '../../../hooks/batches/useItemUploads';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Item } from '../../../services/api/types';
import { Notice } from '../../Notice';
import { AddPhotosSheet } from '../photos/AddPhotosSheet';

/** Offers to add a label photo when none was legible, and says when one is being read. */
export function LabelNotice({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const isReading = useItemUploads(item.id).some(isUploadPending) || item.isReadingLabels;

  return (
    <>
      {isReading && <Notice icon="scan-outline" message={t(isOnline ? 'labels.reading' : 'labels.readingOffline')} />}
      {!isReading && !item.labelReadings.some((reading) => reading.isCertain) && (
        <Notice
          icon="scan-outline"
          title={t('labels.missing')}
          message={t('labels.missingHint')}
          actions={[{ label: t('labels.add'), onPress: () => setIsAdding(true) }]}
        />
      )}
      <AddPhotosSheet item={item} title={t('labels.add')} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
