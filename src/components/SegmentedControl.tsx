import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { getTint } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'text' : 'secondaryText'} align="center">
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.sm, backgroundColor: colors.mutedFill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  // The selected segment is lighter than its track, which the dark card colour is not.
  selected: { backgroundColor: isDark ? getTint(colors.text) : colors.card, ...shadows.small },
}));
