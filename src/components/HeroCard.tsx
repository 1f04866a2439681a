import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

/** The gradient card of a screen's main action. Its content uses the `onPrimary` colour. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primary, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.lg } });
