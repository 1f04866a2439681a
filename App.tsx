import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from './src/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { trackAppActivity } from './src/services/device/appActivity';
import type { Services } from './src/services/services';
import { runShopChecks } from './src/store/shop/shopChecks';
import { loadStoredState } from './src/store/startup';

interface Props {
  services: Services;
  storedStateLoad: Promise<void>;
}

function App({ services, storedStateLoad }: Props): ReactElement | null {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => trackAppActivity(), []);

  useEffect(() => {
    void storedStateLoad.then(() => {
      setIsLoaded(true);
      SplashScreen.hide();
    });
  }, [storedStateLoad]);

  if (!isLoaded) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}

/** Call this while the entry module loads: the system can launch the background task without mounting any component. */
export function startApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const storedStateLoad = loadStoredState(services);

  services.device.backgroundTask.defineTask(async () => {
    await storedStateLoad;
    await runShopChecks(services);
  });
  registerRootComponent(() => <App services={services} storedStateLoad={storedStateLoad} />);
}
