import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface Props<Value extends string> extends ChoiceProps<Value> {
  /** A scrolling row extends through its parent's 16 dp side padding. */
  layout?: 'wrap' | 'scroll';
  disabled?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  layout = 'wrap',
  disabled,
}: Props<Value>): ReactElement {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[layout]]}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          disabled={disabled}
        />
      ))}
    </View>
  );

  if (layout === 'wrap') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
