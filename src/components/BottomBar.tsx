import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme/defineStyles';
import { Column } from './Layout';

interface Props extends PropsWithChildren {
  followsKeyboard?: boolean;
}

/** Holds a screen's main action above the home indicator and the keyboard. */
export function BottomBar({ followsKeyboard = true, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
