import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type Theme } from './theme';

/** Returns a hook that gives a component its style sheet for the current theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles() {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(getStyles(theme)), [theme]);
  };
}
