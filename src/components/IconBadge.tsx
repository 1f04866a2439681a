import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, useTheme, type Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

/** An outline icon on a tinted square or circle. */
export function IconBadge({ icon, tone = 'primary', size = 36, shape = 'square' }: Props): ReactElement {
  const { colors } = useTheme();
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.29);
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
