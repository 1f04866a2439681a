import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** Leaves the end of an earlier chip in view, which shows that the row scrolls. */
const SCROLL_INSET = 28;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = choices.findIndex((choice) => choice.value === value);
  const firstVisibleIndex = Math.max(0, selectedIndex - 1);

  function scrollToChip(event: LayoutChangeEvent): void {
    const x = Math.max(0, event.nativeEvent.layout.x - SCROLL_INSET);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[layout]]}>
      {choices.map((choice, index) => (
        <View key={choice.value} onLayout={index === firstVisibleIndex ? scrollToChip : undefined}>
          <Chip
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
            disabled={disabled}
          >
            {choice.icon}
          </Chip>
        </View>
      ))}
    </View>
  );

  if (layout === 'wrap') return group;
  return (
    <ScrollView
      ref={scrollViewRef}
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
