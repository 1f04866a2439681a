import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    ...shadows.small,
  },
}));
