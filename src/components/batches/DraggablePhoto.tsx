import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragControls } from '../../hooks/batches/usePhotoDrag';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { Touchable } from '../Touchable';

/** A shorter press scrolls the list or opens the photo's actions. */
const DRAG_DELAY_MS = 250;

interface Props {
  photoId: string;
  label: string;
  isCover: boolean;
  isDragged: boolean;
  dragControls: DragControls;
  onPress: (photoId: string) => void;
}

export const DraggablePhoto = memo(function DraggablePhoto({
  photoId,
  label,
  isCover,
  isDragged,
  dragControls: { pointer, startDrag, endDrag },
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(DRAG_DELAY_MS)
        .onStart(({ absoluteX, absoluteY }) => {
          pointer.set({ x: absoluteX, y: absoluteY });
          scheduleOnRN(startDrag, photoId);
        })
        .onUpdate(({ absoluteX, absoluteY }) => pointer.set({ x: absoluteX, y: absoluteY }))
        .onEnd(({ absoluteY }, isCompleted) => scheduleOnRN(endDrag, photoId, isCompleted ? absoluteY : null)),
    [photoId, pointer, startDrag, endDrag],
  );

  return (
    <GestureDetector gesture={drag}>
      <Touchable aria-label={label} onPress={() => onPress(photoId)}>
        <View style={[styles.photo, isDragged && styles.dragged]}>
          <PhotoThumbnail photoId={photoId} size="100%">
            {isCover && (
              <View style={styles.coverBadge}>
                <AppText variant="badge" color="onScrim" numberOfLines={1}>
                  {t('grouping.cover')}
                </AppText>
              </View>
            )}
          </PhotoThumbnail>
        </View>
      </Touchable>
    </GestureDetector>
  );
});

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  photo: { pointerEvents: 'none' },
  dragged: { opacity: 0.25 },
  coverBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
