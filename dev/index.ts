/** The development entry point. A phone gets every native adapter, and the browser preview gets stand-ins. */
import { Platform } from 'react-native';

import { startApp } from '../App';
import { createServices } from '../src/createServices';
import { readConfig } from '../src/services/config';
import { fakeStorefront } from './fakeStorefront';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws on import on the other platform. */
if (Platform.OS === 'web') {
  const { previewDevice, getPreviewConfig } = require('./preview') as typeof import('./preview');
  startApp(
    createServices({
      config: getPreviewConfig(readConfig()),
      device: previewDevice,
      fetch,
      storefront: fakeStorefront,
    }),
  );
} else {
  const { nativeDevice } =
    require('../src/services/device/nativeDevice') as typeof import('../src/services/device/nativeDevice');
  startApp(createServices({ config: readConfig(), device: nativeDevice, fetch, storefront: fakeStorefront }));
}
