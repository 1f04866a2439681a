import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';

import type { Item } from '../../services/api/types';
import { defineStyles } from '../../theme/defineStyles';
import { useTheme } from '../../theme/theme';
import { PhotoThumbnail } from '../PhotoThumbnail';

const COVER_ASPECT_RATIO = 4 / 5;

export function ItemCover({ item, size }: { item: Item; size: DimensionValue }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [cover] = item.photos;
  return (
    <PhotoThumbnail
      photoId={cover?.id}
      isStudioShown={cover?.isStudioShown}
      size={size}
      aspectRatio={COVER_ASPECT_RATIO}
    >
      {item.status === 'generating' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator color={colors.onScrim} aria-hidden />
        </View>
      )}
    </PhotoThumbnail>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: { justifyContent: 'center', backgroundColor: colors.scrim },
}));
