import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { DragControls } from '../../hooks/batches/usePhotoDrag';
import { defineStyles } from '../../theme/defineStyles';
import { PhotoThumbnail } from '../PhotoThumbnail';

const PREVIEW_SIZE = 92;
/** Most of the photo stays above the finger, where the seller can see it. */
const POINTER_OFFSET_Y = 72;

interface Props extends Pick<DragControls, 'pointer'> {
  photoId: string;
}

/** The copy of a dragged photo that follows the finger. Its parent must fill the window. */
export function DragPreview({ photoId, pointer }: Props): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return {
      transform: [{ translateX: x - PREVIEW_SIZE / 2 }, { translateY: y - POINTER_OFFSET_Y }, { rotate: '-4deg' }],
    };
  });

  return (
    <Animated.View testID="drag-preview" style={[styles.preview, positionStyle]}>
      <PhotoThumbnail photoId={photoId} size={PREVIEW_SIZE} />
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.large,
  },
}));
