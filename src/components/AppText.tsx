import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme, type ColorRole } from '../theme/theme';
import type { TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props): ReactElement {
  const { colors, typography } = useTheme();
  return <Text style={[typography[variant], { color: colors[color], textAlign: align }, style]} {...textProps} />;
}
