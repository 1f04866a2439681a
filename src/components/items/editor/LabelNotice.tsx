import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUploadPending } from '../../../domain/uploads';
import { useItemUploads } from '../../../hooks/batches/useItemUploads';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Item } from '../../../services/api/types';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { AddPhotosSheet } from '../photos/AddPhotosSheet';

/** Brand, size and material. */
const LABEL_FIELD_COUNT = 3;

function LabelPhotoOffer({ item, onAccept }: { item: Item; onAccept: () => void }): ReactElement | null {
  const { t } = useTranslation('editor');
  const action = { label: t('labels.add'), onPress: onAccept };
  const readFieldCount = item.labelReadings.filter((reading) => reading.isCertain).length;

  if (readFieldCount === 0) {
    return (
      <Notice icon="scan-outline" title={t('labels.missing')} message={t('labels.missingHint')} actions={[action]} />
    );
  }
  if (readFieldCount === LABEL_FIELD_COUNT) return null;
  return <Button variant="tinted" size="small" icon="scan-outline" {...action} />;
}

/** Offers to add a label photo when a value could not be read, and says when one is being read. */
export function LabelNotice({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const isReading = useItemUploads(item.id).some(isUploadPending) || item.isReadingLabels;

  return (
    <>
      {isReading ? (
        <Notice icon="scan-outline" message={t(isOnline ? 'labels.reading' : 'labels.readingOffline')} />
      ) : (
        <LabelPhotoOffer item={item} onAccept={() => setIsAdding(true)} />
      )}
      <AddPhotosSheet item={item} title={t('labels.add')} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
