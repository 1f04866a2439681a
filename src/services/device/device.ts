import type { ComponentType } from 'react';

import type { PhotoSource } from '../api/photoSource';
import type { CookieStore } from '../marketplace/types';
import type { AppleSignIn } from './appleSignIn';
import type { BackgroundTask } from './backgroundTask';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifications } from './notifications';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { PhotoSharing } from './photoSharing';
import type { WebPageProps } from './WebPage';

/** The adapters around native modules. */
export interface Device {
  appleSignIn: AppleSignIn;
  backgroundTask: BackgroundTask;
  cookieStore: CookieStore;
  fileStorage: KeyValueStorage;
  notifications: Notifications;
  openSystemSettings: () => Promise<void>;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  photoSharing: PhotoSharing;
  /** Keeps a photo on the device for offline use. Returns whether it succeeded. */
  prefetchPhoto: (source: PhotoSource) => Promise<boolean>;
  secureStorage: KeyValueStorage;
  WebPage: ComponentType<WebPageProps>;
}
