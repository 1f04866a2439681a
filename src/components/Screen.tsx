import type { PropsWithChildren, ReactElement } from 'react';

import { useTheme } from '../theme/theme';
import { Column } from './Layout';

/** The root of every screen: a `ScreenHeader`, then a scroll view or list, then an optional `BottomBar`. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.page }}>
      {children}
    </Column>
  );
}
