import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Photo } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { buildPhotoMoveEdits } from '../../../store/items/itemEdits';
import { AppText } from '../../AppText';
import { ConfirmDialog } from '../../ConfirmDialog';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';

/** Reorders or removes the selected photo of an item that has several. */
export function PhotoToolbar({ item, photo }: { item: Item; photo: Photo }): ReactElement {
  const { t } = useTranslation('editor');
  const [isConfirming, setIsConfirming] = useState(false);
  const index = item.photos.indexOf(photo);
  const total = item.photos.length;

  function movePhoto(targetIndex: number): void {
    editItem(item.id, buildPhotoMoveEdits(item, photo.id, targetIndex));
  }

  function removePhoto(): void {
    setIsConfirming(false);
    editItem(item.id, { removedPhotoIds: [photo.id] });
  }

  return (
    <Row>
      <Column fill>
        <AppText variant="smallStrong">{t('photos.position', { number: index + 1, total })}</AppText>
        {photo.isCover && (
          <AppText variant="caption" color="secondaryText">
            {t('photos.cover')}
          </AppText>
        )}
      </Column>
      <IconButton
        icon="star-outline"
        label={t('photos.makeCover')}
        onPress={() => movePhoto(0)}
        disabled={index === 0}
      />
      <IconButton
        icon="arrow-up"
        label={t('photos.moveUp')}
        onPress={() => movePhoto(index - 1)}
        disabled={index === 0}
      />
      <IconButton
        icon="arrow-down"
        label={t('photos.moveDown')}
        onPress={() => movePhoto(index + 1)}
        disabled={index === total - 1}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('photos.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="image-outline"
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('photos.removeConfirm')}
        onConfirm={removePhoto}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}
