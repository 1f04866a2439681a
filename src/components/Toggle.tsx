import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch in the theme's colours. Only screen readers get `label`. */
export function Toggle({ label, value, onChange, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.onScrim}
      trackColor={{ false: colors.divider, true: colors.primary }}
    />
  );
}
