import { z } from 'zod';

import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '../locales/languages';
import { PALETTE_NAMES, type PaletteName } from '../theme/palettes';
import { createPersistedStore } from './persistedStore';

export const useDisplaySettingsStore = createPersistedStore({
  name: 'display-settings',
  version: 1,
  // A null `interfaceLanguage` follows the device.
  schema: z.object({ paletteName: z.enum(PALETTE_NAMES), interfaceLanguage: z.enum(INTERFACE_LANGUAGES).nullable() }),
  initialState: { paletteName: 'linen', interfaceLanguage: null },
});

export function setPaletteName(paletteName: PaletteName): void {
  useDisplaySettingsStore.setState({ paletteName });
}

export function setInterfaceLanguage(interfaceLanguage: InterfaceLanguage): void {
  useDisplaySettingsStore.setState({ interfaceLanguage });
}
