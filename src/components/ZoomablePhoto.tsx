import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePhotoSource } from '../hooks/usePhotoSource';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  photoId: string;
  isStudioShown?: boolean;
  label: string;
  /** `step` is 1 for a swipe towards the next photo, and -1 towards the previous one. */
  onSwipe: (step: number) => void;
}

/** Fills its parent. A pinch or a double tap zooms; a drag pans a zoomed photo and swipes any other. */
export function ZoomablePhoto({ photoId, isStudioShown, label, onSwipe }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const { width, height } = useWindowDimensions();
  const source = usePhotoSource(photoId, isStudioShown ? 'studio' : 'original');
  const thumbnailSource = usePhotoSource(photoId, isStudioShown ? 'studioThumbnail' : 'thumbnail');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleOffsets(finalScale: number): void {
    'worklet';
    const overflowRatio = (finalScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)));
  }

  function toggleZoom(): void {
    'worklet';
    const finalScale = scale.get() > 1 ? 1 : TOGGLED_SCALE;
    scale.set(withTiming(finalScale));
    settleOffsets(finalScale);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleOffsets(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      settleOffsets(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => toggleZoom());

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  const imageProps = { contentFit: 'contain', alt: '', style: StyleSheet.absoluteFill } as const;

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.photo, transformStyle]}>
            {/* The cached thumbnail shows at once, and offline. */}
            <Image source={thumbnailSource} {...imageProps} />
            <Image source={source} allowDownscaling={false} {...imageProps} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton icon="search" label={t('viewer.zoom')} color="onScrim" background="scrim" onPress={toggleZoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
