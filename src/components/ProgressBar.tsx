import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { getTint, useTheme, type Tone } from '../theme/theme';

interface Props {
  label: string;
  value: number;
  max: number;
  /** `onPrimary` is for a bar on a `HeroCard`. */
  tone?: Tone | 'onPrimary';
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
      style={[styles.track, tone === 'onPrimary' && styles.heroTrack]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.mutedFill, overflow: 'hidden' },
  heroTrack: { backgroundColor: getTint(colors.onPrimary) },
  fill: { height: '100%', borderRadius: radii.full },
}));
