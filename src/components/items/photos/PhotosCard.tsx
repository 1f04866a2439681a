import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PHOTOS_PER_ITEM } from '../../../domain/batchLimits';
import type { Item } from '../../../services/api/types';
import { isItemReadOnly } from '../../../store/items/itemEdits';
import { isAwaitingPush } from '../../../store/items/itemState';
import { defineStyles } from '../../../theme/defineStyles';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { PhotoViewer } from '../../PhotoViewer';
import { AddPhotosSheet } from './AddPhotosSheet';
import { BeforeAfter } from './BeforeAfter';
import { FullPhoto } from './FullPhoto';
import { PhotoToolbar } from './PhotoToolbar';
import { PhotoPill } from './PhotoPill';
import { PhotoRail } from './PhotoRail';
import { QueuedPhotos } from './QueuedPhotos';
import { StudioControls } from './StudioControls';

export function PhotosCard({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { photos } = item;
  const [selectedPhotoId, setSelectedPhotoId] = useState(photos[0]?.id);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const photo = photos.find(({ id }) => id === selectedPhotoId) ?? photos[0];
  if (!photo) return null;
  // After a removal the cover is selected, and the selection must follow that photo when it moves.
  if (photo.id !== selectedPhotoId) setSelectedPhotoId(photo.id);
  const isEditable = !isItemReadOnly(item);

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <View key={photo.id} style={styles.frame}>
            {isEditable && photo.isStudioShown ? (
              <BeforeAfter photoId={photo.id} />
            ) : (
              <FullPhoto photoId={photo.id} isStudioShown={photo.isStudioShown} />
            )}
            <PhotoPill
              corner="bottomRight"
              icon="expand"
              label={t('photos.enlarge')}
              onPress={() => setViewerIndex(photos.indexOf(photo))}
            />
          </View>
        </Column>
        <PhotoRail
          photos={photos}
          selectedPhotoId={photo.id}
          onSelect={setSelectedPhotoId}
          onAdd={isEditable && photos.length < MAX_PHOTOS_PER_ITEM ? () => setIsAdding(true) : undefined}
        />
      </Row>
      <QueuedPhotos item={item} />
      {isEditable && photos.length > 1 && <PhotoToolbar item={item} photo={photo} />}
      {isAwaitingPush(item) && (
        <>
          <Divider />
          <StudioControls item={item} photo={photo} />
        </>
      )}
      <PhotoViewer photos={photos} index={viewerIndex} onIndexChange={setViewerIndex} />
      <AddPhotosSheet item={item} title={t('photos.add')} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Card>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  frame: {
    width: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.mutedFill,
  },
}));
