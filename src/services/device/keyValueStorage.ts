import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The background task reads the session while the phone is locked, which iOS refuses by default. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

/** For values that can exceed the 2 MB that AsyncStorage reads back on Android. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = new File(Paths.document, key);
    return file.exists ? file.text() : null;
  },
  setItem(key, value) {
    new File(Paths.document, key).write(value);
    return Promise.resolve();
  },
  removeItem(key) {
    const file = new File(Paths.document, key);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
