import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { getTint, useTheme, type ColorRole } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'danger' | 'outline' | 'tinted' | 'plain';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends ButtonAction {
  variant?: Variant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and refuses presses. */
  isBusy?: boolean;
  busyLabel?: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export type ButtonAppearance = Pick<Props, 'variant' | 'size' | 'fill'>;

const CONTENT_COLORS: Record<Variant, ColorRole> = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'text',
  tinted: 'primary',
  plain: 'primary',
};

export function Button({
  label,
  onPress,
  disabled = false,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  busyLabel = label,
  fill,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[size], styles[variant], fill && styles.fill]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={size === 'small' ? 16 : 18} color={color} />}
      <AppText
        variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {isBusy ? busyLabel : label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: 72, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.divider },
  tinted: { backgroundColor: getTint(colors.primary) },
  plain: {},
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
