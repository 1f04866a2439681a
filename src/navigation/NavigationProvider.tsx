import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../theme/theme';
import { linking } from './routes';

/** Hosts the screens, and the sheets and toasts above them. */
export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
