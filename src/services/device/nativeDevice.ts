import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';

import { appleSignIn } from './appleSignIn';
import { backgroundTask } from './backgroundTask';
import { cookieStore } from './cookieStore';
import type { Device } from './device';
import { fileStorage, secureStorage } from './keyValueStorage';
import { notifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { photoSharing } from './photoSharing';
import { WebPage } from './WebPage';

export const nativeDevice: Device = {
  appleSignIn,
  backgroundTask,
  cookieStore,
  fileStorage,
  notifications,
  openSystemSettings: openSettings,
  photoFiles,
  photoPicker,
  photoSharing,
  prefetchPhoto: ({ uri, headers }) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
  secureStorage,
  WebPage,
};
