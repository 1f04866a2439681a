import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { defineStyles } from '../../../theme/defineStyles';
import { Icon } from '../../Icon';
import { FullPhoto } from './FullPhoto';
import { PhotoPill } from './PhotoPill';

const HANDLE_SIZE = 36;
/** A drag moves the divider after this horizontal distance, so that a vertical one still scrolls the screen. */
const DRAG_THRESHOLD = 6;

/** Shows the original left of a draggable divider, and the studio version right of it. */
export function BeforeAfter({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const dividerRatio = useSharedValue(0.5);

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => dividerRatio.set(clamp(x / width, 0, 1)));

  // The clipping view and its content move in opposite directions, which needs no layout pass during the drag.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (dividerRatio.get() - 1) * width }] }));
  const originalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - dividerRatio.get()) * width }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dividerRatio.get() * width }] }));

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="img"
          aria-label={t('studio.comparison')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={StyleSheet.absoluteFill}
        >
          <View style={[StyleSheet.absoluteFill, styles.layers]}>
            <FullPhoto photoId={photoId} isStudioShown />
            <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
              <Animated.View style={[StyleSheet.absoluteFill, originalStyle]}>
                <FullPhoto photoId={photoId} />
              </Animated.View>
            </Animated.View>
            <Animated.View testID="before-after-divider" style={[styles.divider, dividerStyle]}>
              <View style={styles.handle}>
                <Icon name="code" size={18} color="viewer" />
              </View>
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <PhotoPill corner="topLeft" label={t('studio.before')} onPress={() => dividerRatio.set(withTiming(1))} />
      <PhotoPill corner="topRight" label={t('studio.after')} onPress={() => dividerRatio.set(withTiming(0))} />
    </>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows }) => ({
  layers: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onScrim,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onScrim,
    ...shadows.medium,
  },
}));
