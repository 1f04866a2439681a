import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useDisplaySettingsStore } from '../store/displaySettingsStore';
import { createTheme, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const paletteName = useDisplaySettingsStore((state) => state.paletteName);
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(paletteName, isDark), [paletteName, isDark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
