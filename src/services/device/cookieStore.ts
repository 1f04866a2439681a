import CookieManager, { type Cookie } from '@preeternal/react-native-cookie-manager';
import { Platform } from 'react-native';

import type { CookieStore } from '../marketplace/types';

/** On iOS, expo/fetch uses Foundation's store and the web view uses WebKit's. On Android they share one. */
const FETCH_STORE = { iosCookieStore: 'foundation' } as const;
const WEB_VIEW_STORE = { iosCookieStore: 'webKit' } as const;

function getExpiryTime(cookie: Cookie): number {
  return cookie.expires === undefined ? 0 : Date.parse(cookie.expires);
}

/** Either side can renew a cookie. The copy that expires later is the newer one, and the web view wins a tie. */
async function synchronizeIosStores(origin: string): Promise<void> {
  const [fetchCookies, webViewCookies] = await Promise.all([
    CookieManager.get(origin, FETCH_STORE),
    CookieManager.get(origin, WEB_VIEW_STORE),
  ]);
  for (const name of Object.keys({ ...fetchCookies, ...webViewCookies })) {
    const fetchCookie = fetchCookies[name];
    const webViewCookie = webViewCookies[name];
    if (fetchCookie && (!webViewCookie || getExpiryTime(fetchCookie) > getExpiryTime(webViewCookie))) {
      await CookieManager.set(origin, fetchCookie, WEB_VIEW_STORE);
    } else if (webViewCookie) {
      await CookieManager.set(origin, webViewCookie, FETCH_STORE);
    }
  }
}

export const cookieStore: CookieStore = {
  async getCookie(origin, name) {
    const cookies = await CookieManager.get(origin, FETCH_STORE);
    return cookies[name]?.value;
  },
  // Android writes the web view's cookies to disk lazily; without the flush, a killed app loses a fresh sign-in.
  synchronizeCookies: (origin) => (Platform.OS === 'ios' ? synchronizeIosStores(origin) : CookieManager.flush()),
  // Only marketplace pages set cookies in this app, and their sign-in can span several domains.
  async clearCookies() {
    await CookieManager.clearAllStores();
  },
};
