import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** Keeps the focused field and its error text clear of a `BottomBar` that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = 130;

type Props = PropsWithChildren<Pick<ScrollViewProps, 'refreshControl'>>;

export function ScreenScrollView({ children, refreshControl }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + insets.bottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg } });
