import type { PropsWithChildren, ReactElement } from 'react';

import { defineStyles } from '../theme/defineStyles';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props extends ButtonAction, PropsWithChildren {
  /** Makes the chip a radio button. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** `children` appear before the label. */
export function Chip({
  label,
  onPress,
  disabled,
  isSelected,
  icon,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {children}
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onPrimary' : 'primary'} />}
        <AppText variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
