import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { useTheme, type Tone } from '../theme/theme';

interface Props {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone = 'primary' }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round((100 * Math.min(value, max)) / max) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.mutedFill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
}));
