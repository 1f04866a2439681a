import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCropLayout } from '../../../domain/cropLayout';
import type { Item, Schemas } from '../../../services/api/types';
import { defineStyles } from '../../../theme/defineStyles';
import { PhotoViewer } from '../../PhotoViewer';
import { Touchable } from '../../Touchable';
import { FullPhoto } from '../photos/FullPhoto';

const FRAME_SIZE = { width: 96, height: 47 };
const SIDEWAYS_FRAME_SIZE = { width: FRAME_SIZE.height, height: FRAME_SIZE.width };

/** The part of a photo from which a value was read, rotated so that its text is upright. A press shows the whole photo. */
export function LabelCrop({ item, reading }: { item: Item; reading: Schemas['LabelReading'] }): ReactElement | null {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photo = item.photos.find(({ id }) => id === reading.photoId);
  if (!photo) return null;

  // A reading from the persisted query cache can lack the rotation.
  const textQuarterTurns = reading.region.textQuarterTurns || 0;
  const cropSize = textQuarterTurns % 2 === 0 ? FRAME_SIZE : SIDEWAYS_FRAME_SIZE;
  return (
    <>
      <Touchable
        aria-label={t('labels.crop', { value: reading.value })}
        onPress={() => setViewerIndex(0)}
        style={styles.frame}
      >
        <View testID="label-crop" style={[cropSize, { transform: [{ rotate: `${-90 * textQuarterTurns}deg` }] }]}>
          <View style={[styles.photo, getCropLayout(photo, reading.region, cropSize)]}>
            <FullPhoto photoId={photo.id} />
          </View>
        </View>
      </Touchable>
      <PhotoViewer photos={[{ id: photo.id }]} index={viewerIndex} onIndexChange={setViewerIndex} />
    </>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  frame: {
    ...FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.mutedFill,
  },
  photo: { position: 'absolute' },
}));
