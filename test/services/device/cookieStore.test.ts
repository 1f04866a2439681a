import CookieManager, { type Cookie, type Cookies, type IOSCookieStore } from '@preeternal/react-native-cookie-manager';
import { Platform } from 'react-native';

import { cookieStore } from '../../../src/services/device/cookieStore';

const ORIGIN = 'https://marketplace.example';
const OLD_COOKIE = { name: 'token', value: 'old', expires: '2030-01-01T10:00:00.000Z' };
const NEW_COOKIE = { name: 'token', value: 'new', expires: '2030-01-01T12:30:00.000+01:00' };

interface StoreOptions {
  iosCookieStore: IOSCookieStore;
}

let mockStores: Record<IOSCookieStore, Cookies>;

jest.mock('@preeternal/react-native-cookie-manager', () => ({
  get: (_url: string, options: StoreOptions) => Promise.resolve({ ...mockStores[options.iosCookieStore] }),
  set(_url: string, cookie: Cookie, options: StoreOptions) {
    mockStores[options.iosCookieStore][cookie.name] = cookie;
  },
  clearAllStores() {
    mockStores = { foundation: {}, webKit: {} };
  },
  flush: jest.fn(),
}));

test('clearCookies empties every store', async () => {
  mockStores = { foundation: { token: NEW_COOKIE }, webKit: { token: NEW_COOKIE } };
  await cookieStore.clearCookies(ORIGIN);
  expect(mockStores).toEqual({ foundation: {}, webKit: {} });
});

if (Platform.OS === 'ios') {
  test.each<[string, typeof mockStores]>([
    ['a sign-in in the web view', { foundation: {}, webKit: { token: NEW_COOKIE } }],
    ['a renewal in the web view', { foundation: { token: OLD_COOKIE }, webKit: { token: NEW_COOKIE } }],
    ['a renewal through fetch', { foundation: { token: NEW_COOKIE }, webKit: { token: OLD_COOKIE } }],
  ])('both stores hold the newer cookie after %s', async (_event, stores) => {
    mockStores = stores;
    await cookieStore.synchronizeCookies(ORIGIN);
    expect(mockStores).toEqual({ foundation: { token: NEW_COOKIE }, webKit: { token: NEW_COOKIE } });
  });
} else {
  test('synchronizeCookies writes the shared store to disk', async () => {
    await cookieStore.synchronizeCookies(ORIGIN);
    expect(CookieManager.flush).toHaveBeenCalled();
  });
}
