import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Card } from '../../Card';
import type { IconName } from '../../Icon';
import { SectionTitle } from '../../SectionTitle';

export function FormCard({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionTitle icon={icon} title={title} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
