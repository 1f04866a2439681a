import { Image, type ImageSource } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { getTint } from '../theme/theme';
import { Icon } from './Icon';

const FADE_IN_MS = 220;

interface Props extends PropsWithChildren {
  source: ImageSource | null;
  size: DimensionValue;
  aspectRatio?: number;
}

/** A rounded picture over a placeholder. `children` are badges, positioned over it. */
export function Thumbnail({ source, size, aspectRatio = 1, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, aspectRatio }]}>
      <Icon name="shirt-outline" color="secondaryText" />
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          transition={FADE_IN_MS}
          cachePolicy="memory-disk"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {children}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.mutedFill,
  },
  // Gives a white photo an edge on a white card.
  outline: { borderWidth: 1, borderColor: getTint(colors.text), borderRadius: radii.thumbnail, pointerEvents: 'none' },
}));
