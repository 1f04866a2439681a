import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: Props): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({ style, ...columnProps }: Props): ReactElement {
  return <Column style={[styles.row, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
