import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '../../src/services/config';
import type { Device } from '../../src/services/device/device';
import { previewBackgroundTask } from './backgroundTask';
import { previewCookieStore } from './cookieStore';
import { previewNotifications } from './notifications';
import { previewPhotoFiles } from './photoFiles';
import { previewPhotoPicker } from './photoPicker';
import { previewPhotoSharing } from './photoSharing';
import { PreviewWebPage } from './PreviewWebPage';
import './browserSetup';

export const previewDevice: Device = {
  appleSignIn: { isAvailable: () => Promise.resolve(false), requestCredential: () => Promise.resolve(null) },
  backgroundTask: previewBackgroundTask,
  cookieStore: previewCookieStore,
  fileStorage: AsyncStorage,
  notifications: previewNotifications,
  openSystemSettings() {
    window.alert('On a phone, the system settings open here.');
    return Promise.resolve();
  },
  photoFiles: previewPhotoFiles,
  photoPicker: previewPhotoPicker,
  photoSharing: previewPhotoSharing,
  prefetchPhoto: ({ uri, headers }) =>
    fetch(uri, { headers }).then(
      (response) => response.ok,
      () => false,
    ),
  secureStorage: AsyncStorage,
  WebPage: PreviewWebPage,
};

function replaceHostname(origin: string): string {
  const url = new URL(origin);
  url.hostname = window.location.hostname;
  return url.href.replace(/\/$/, '');
}

/** Addresses both servers by the page's own host name, which makes the fake marketplace's cookies first-party. */
export function getPreviewConfig({ apiUrl, marketplace }: AppConfig): AppConfig {
  return {
    apiUrl: replaceHostname(apiUrl),
    marketplace: { ...marketplace, origin: replaceHostname(marketplace.origin) },
  };
}
