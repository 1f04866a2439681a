import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './hooks/useServices';
import { i18n } from './locales/i18n';
import { NavigationProvider } from './navigation/NavigationProvider';
import { createPersistOptions } from './services/queryCache';
import type { Services } from './services/services';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const [persistOptions] = useState(() => createPersistOptions(services.device.fileStorage));

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={services.queryClient} persistOptions={persistOptions}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <NavigationProvider>{children}</NavigationProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
