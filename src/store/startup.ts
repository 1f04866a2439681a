import { i18n } from '../locales/i18n';
import type { Services } from '../services/services';
import { useDisplaySettingsStore } from './displaySettingsStore';
import { useMarketplaceLinkStore } from './marketplaceLinkStore';
import { restoreSession } from './sessionActions';

/** Loads what the phone has stored. Screens and the background task both wait for it. */
export async function loadStoredState(services: Services): Promise<void> {
  useDisplaySettingsStore.subscribe(({ interfaceLanguage }) => {
    if (interfaceLanguage) void i18n.changeLanguage(interfaceLanguage);
  });
  await useDisplaySettingsStore.persist.rehydrate();
  await useMarketplaceLinkStore.persist.rehydrate();
  // Android's keystore can lose its key. The seller then signs in again, instead of never passing the splash screen.
  await restoreSession(services).catch((error: unknown) => console.warn('Cannot restore the session', error));
}
