import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTint, useTheme, type Tone } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'primary', icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: getTint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
