import type { PropsWithChildren, ReactElement } from 'react';

import { defineStyles } from '../theme/defineStyles';
import { getTint } from '../theme/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface Props extends ButtonAction, PropsWithChildren {
  description?: string;
  /** Makes the row a radio button. Without it, the row is a button. */
  isSelected?: boolean;
}

/** One option in a sheet. `children` appear at the left. */
export function OptionRow({ label, description, isSelected, onPress, disabled, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.row, isSelected && styles.selected]}
    >
      {children}
      <Column fill>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={22} />}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
}));
