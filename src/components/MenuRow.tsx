import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/theme';
import { DISABLED_OPACITY, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  tone?: Tone;
  /** Makes the row a button. */
  onPress?: () => void;
  /** False for a button that runs an action instead of opening a screen or a list. */
  hasChevron?: boolean;
  disabled?: boolean;
}

/** An icon, a label and a description. `value` and `children` appear at the right. */
export function MenuRow({
  icon,
  label,
  description,
  value,
  tone,
  onPress,
  hasChevron = true,
  disabled,
  children,
}: Props): ReactElement {
  const row = (
    <Row gap="md" style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </AppText>
        {!!description && (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
      {!!value && (
        <AppText variant="small" color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Row>
  );

  if (!onPress) return <View style={disabled && styles.disabled}>{row}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  value: { maxWidth: '32%' },
  disabled: { opacity: DISABLED_OPACITY },
});
