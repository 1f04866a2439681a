import { randomUUID } from 'node:crypto';

import { test as baseTest, type Page } from '@playwright/test';

import { createApiClient, type ApiClient } from '../../src/services/api/client';
import type { Schemas } from '../../src/services/api/types';
import { createMarketplaceControls, type MarketplaceControls } from './marketplaceControls';
import { connectMarketplace, signIn } from './signIn';
import { API_URL, MARKETPLACE_URL } from './stack';

export { expect } from '@playwright/test';

export interface Seller {
  email: string;
  marketplaceLogin: string;
}

interface Fixtures {
  /** A new account and a new shop for each test. */
  seller: Seller;
  /** The token of a second session of `seller`. */
  apiToken: string;
  api: ApiClient;
  marketplace: MarketplaceControls;
  /** `page` on Home, signed in and connected to the marketplace. */
  app: Page;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    await use(page);
    // A route handler that is still fetching when the page closes would fail the test.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  seller: async ({}, use) => {
    const name = `seller.${randomUUID().slice(0, 6)}`;
    await use({ email: `${name}@example.com`, marketplaceLogin: name });
  },
  apiToken: async ({ request, seller }, use) => {
    const response = await request.post(`${API_URL}/dev/session`, { data: { email: seller.email } });
    await use(((await response.json()) as Schemas['Session']).token);
  },
  api: async ({ apiToken }, use) => {
    await use(
      createApiClient({ baseUrl: API_URL, fetch, getToken: () => apiToken, onUnauthenticated: () => undefined }),
    );
  },
  marketplace: async ({ seller }, use) => {
    await use(createMarketplaceControls(MARKETPLACE_URL, seller.marketplaceLogin));
  },
  app: async ({ page, seller }, use) => {
    await signIn(page, seller.email);
    await connectMarketplace(page, seller.marketplaceLogin);
    await use(page);
  },
});
