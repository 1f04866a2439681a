import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { Icon } from './Icon';

/** A garment photo over a label photo, drawn for a `HeroCard`. */
export function PhotoStackIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      <View style={[styles.photo, styles.labelPhoto]}>
        <Icon name="pricetag-outline" size={24} color="text" />
      </View>
      <View style={[styles.photo, styles.garmentPhoto]}>
        <Icon name="shirt" size={36} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  illustration: { width: 96, height: 112 },
  photo: {
    position: 'absolute',
    width: 62,
    height: 78,
    borderRadius: radii.thumbnail,
    ...shadows.medium,
  },
  labelPhoto: {
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.accent,
    transform: [{ rotate: '10deg' }],
  },
  garmentPhoto: {
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    transform: [{ rotate: '-8deg' }],
  },
}));
