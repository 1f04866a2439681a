import { MarketplaceError } from './errors';
import type { SendRequest } from './http';
import type { CookieStore } from './types';

/** Holds the access cookie's expiry in Unix seconds, and lasts as long as the refresh cookie. */
const ACCESS_EXPIRY_COOKIE = 'access_expires_at';
/** Covers a slow upload and a device clock that is slightly behind. */
const REFRESH_MARGIN_MS = 5 * 60_000;

/** Returns a function that renews the access cookie when it is near its expiry. Concurrent calls share one request. */
export function createAccessRefresher(
  origin: string,
  cookieStore: CookieStore,
  sendRequest: SendRequest,
): () => Promise<void> {
  let pendingRefresh: Promise<void> | undefined;

  async function getAccessState(): Promise<'valid' | 'expiring' | 'missing'> {
    const expirySeconds = await cookieStore.getCookie(origin, ACCESS_EXPIRY_COOKIE);
    if (expirySeconds === undefined) return 'missing';
    return Number(expirySeconds) * 1000 - Date.now() > REFRESH_MARGIN_MS ? 'valid' : 'expiring';
  }

  async function refreshAccess(): Promise<void> {
    if ((await getAccessState()) === 'valid') return;

    // A refresh token works once, and the web view may have used this one.
    await cookieStore.synchronizeCookies(origin);
    const accessState = await getAccessState();
    if (accessState === 'valid') return;
    if (accessState === 'missing') {
      throw new MarketplaceError('sessionExpired', `No ${ACCESS_EXPIRY_COOKIE} cookie for ${origin}`);
    }
    await sendRequest({ method: 'POST', path: '/session/refresh' });
    await cookieStore.synchronizeCookies(origin);
  }

  return () => {
    pendingRefresh ??= refreshAccess().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  };
}
