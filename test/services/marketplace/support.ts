import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sharp from 'sharp';
import { CookieJar } from 'tough-cookie';

import { createFakeMarketplace } from '../../../dev/marketplace/app';
import { BASE_PATH, LOGIN_PATH, MARKETPLACE_NAME, TEST_PASSWORD } from '../../../dev/marketplace/constants';
import { createMarketplaceControls } from '../../../e2e/support/marketplaceControls';
import { createMarketplaceClient } from '../../../src/services/marketplace/client';
import type { Fetch } from '../../../src/services/marketplace/http';
import type { CookieStore, DraftFields, PushRequest } from '../../../src/services/marketplace/types';

export const DRAFT_FIELDS: DraftFields = {
  title: 'Zara navy striped T-shirt',
  description: 'Soft cotton, worn twice.',
  hashtags: ['zara', '#striped'],
  priceCents: 1250,
  currency: 'EUR',
  brand: 'ZARA',
  size: 'M',
  category: 't_shirt',
  colour: 'navy',
  condition: 'veryGood',
  department: 'women',
};

let server: Server;
let deviceCount = 0;

beforeAll(async () => {
  server = createFakeMarketplace().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

/** A device that has not signed in, with a cookie jar and a shop of its own. */
export function createDevice() {
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}${BASE_PATH}`;
  const login = `shop.${++deviceCount}`;
  const jar = new CookieJar();

  const fetchWithCookies: Fetch = async (url, init) => {
    const headers = new Headers(init.headers);
    if (init.credentials === 'include') headers.set('Cookie', await jar.getCookieString(url));
    const response = await globalThis.fetch(url, { ...init, headers });
    // The jar counts Max-Age from the real clock, whereas Expires follows a mocked Date.now.
    for (const cookie of response.headers.getSetCookie()) await jar.setCookie(cookie.replace(/Max-Age=\d+;/, ''), url);
    return response;
  };
  const cookieStore = {
    getCookie: async (url, name) => (await jar.getCookies(url)).find(({ key }) => key === name)?.value,
    synchronizeCookies: jest.fn(() => Promise.resolve()),
    clearCookies: () => jar.removeAllCookies(),
  } satisfies CookieStore;

  const fetch = jest.fn(fetchWithCookies);
  const onSessionExpired = jest.fn();
  const config = { name: MARKETPLACE_NAME, origin, loginPath: LOGIN_PATH };
  const controls = createMarketplaceControls(origin, login);

  return {
    client: createMarketplaceClient({ config, cookieStore, fetch, onSessionExpired }),
    config,
    login,
    jar,
    cookieStore,
    fetch,
    fetchWithCookies,
    onSessionExpired,
    controls,
    async signIn() {
      const body = new URLSearchParams({ login, password: TEST_PASSWORD });
      await fetchWithCookies(origin + LOGIN_PATH, { method: 'POST', body, redirect: 'manual' });
    },
    async countRequests(requestLine: string) {
      return (await controls.getState()).requestLog.filter((line) => line === requestLine).length;
    },
  };
}

export async function createSignedInDevice() {
  const device = createDevice();
  await device.signIn();
  return device;
}

/** The photo at index N is N + 1 pixels wide. */
export function createPhotos(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    async loadBlob() {
      const image = sharp({ create: { width: index + 1, height: 1, channels: 3, background: 'navy' } });
      return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
    },
  }));
}

/** The request stores the uploaded photo ids in itself, so passing it a second time is a retry. */
export function createPushRequest(fields: Partial<DraftFields> = {}): PushRequest {
  const request: PushRequest = {
    fields: { ...DRAFT_FIELDS, ...fields },
    photos: createPhotos(2),
    previousPhotoIds: [],
    onPhotosUploaded(photoIds) {
      request.previousPhotoIds = photoIds;
      return Promise.resolve();
    },
  };
  return request;
}
