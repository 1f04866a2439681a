import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTint, useTheme, type Tone } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: ButtonAction[];
}

/** An inline message on a tinted fill. */
export function Notice({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.notice, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Column fill>
        {!!title && (
          <AppText variant="smallStrong" color={tone}>
            {title}
          </AppText>
        )}
        {!!message && <AppText variant="small">{message}</AppText>}
        {actions.length > 0 && (
          <Row gap="sm" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="outline" size="small" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.sm },
  actions: { flexWrap: 'wrap', marginTop: spacing.sm },
});
