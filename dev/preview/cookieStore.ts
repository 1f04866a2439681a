import type { CookieStore } from '../../src/services/marketplace/types';

/** Cookies ignore ports, so the preview sees the fake marketplace's when both are opened under one host name. */
export const previewCookieStore: CookieStore = {
  getCookie(_origin, name) {
    const cookie = document.cookie.split('; ').find((pair) => pair.startsWith(`${name}=`));
    return Promise.resolve(cookie?.slice(name.length + 1));
  },
  synchronizeCookies: () => Promise.resolve(),
  // A page cannot delete HttpOnly cookies itself.
  async clearCookies(origin) {
    await fetch(`${origin}/logout`, { method: 'POST', credentials: 'include', redirect: 'manual' });
  },
};
