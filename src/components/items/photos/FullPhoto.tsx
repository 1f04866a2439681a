import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '../../../hooks/usePhotoSource';

interface Props {
  photoId: string;
  isStudioShown?: boolean;
}

/** Fills its parent. The thumbnail shows through while the full size loads, and when the phone is offline. */
export function FullPhoto({ photoId, isStudioShown = false }: Props): ReactElement {
  const thumbnailSource = usePhotoSource(photoId, isStudioShown ? 'studioThumbnail' : 'thumbnail');
  const fullSource = usePhotoSource(photoId, isStudioShown ? 'studio' : 'original');
  return (
    <>
      <Image source={thumbnailSource} contentFit="contain" alt="" style={StyleSheet.absoluteFill} />
      <Image source={fullSource} contentFit="contain" alt="" style={StyleSheet.absoluteFill} />
    </>
  );
}
