import type { Route } from '@playwright/test';

import { readData } from '../src/services/api/client';
import type { Schemas } from '../src/services/api/types';
import {
  createReadyItem,
  EDGE_CASE_TEXT,
  enterPairingCode,
  openPairedPopup,
  openPopup,
  signInToWebsite,
  test,
} from './support/extension';
import { captureScreen } from './support/screenshots';
import { API_URL } from './support/stack';

const VARIANTS = [
  { language: 'en', colorScheme: 'light' },
  { language: 'de', colorScheme: 'dark' },
  { language: 'fr', colorScheme: 'light' },
] as const;

async function addForeignPushes(route: Route) {
  const json = (await (await route.fetch()).json()) as Schemas['PaginatedItemList'];
  const results = json.results.map((item, index) => ({
    ...item,
    push: { id: item.id, owner: 'extension', leaseExpiresAt: item.updatedAt, isLeaseExpired: index === 0 },
  }));
  await route.fulfill({ json: { ...json, results } });
}

for (const { language, colorScheme } of VARIANTS) {
  test.describe(language, () => {
    test.use({ locale: language, colorScheme });

    test('Extension', async ({ api, computer, marketplace, seller }) => {
      await readData(api.PATCH('/account', { body: { interfaceLanguage: language } }));
      let popup = await openPopup(computer);
      const capturePopup = (name: string) => captureScreen(popup, `extension/${language}-${name}`);

      await enterPairingCode(popup, 'k7m 4xp');
      await capturePopup('pairing');
      popup = await openPairedPopup(computer, api);
      await capturePopup('empty');

      await createReadyItem(api, {}, ['10-dress-front.jpg']);
      await createReadyItem(api, {}, ['04-jeans-front.jpg']);
      await createReadyItem(api);
      await popup.reload();
      await popup.locator('article img').nth(2).waitFor();
      await capturePopup('ready');
      const firstCard = popup.getByRole('article').first();
      await firstCard.getByRole('button').click();
      await capturePopup('signed-out');

      await signInToWebsite(computer, seller.marketplaceLogin);
      const queueButton = popup.getByRole('contentinfo').getByRole('button');
      await computer.route(
        '**/api/v1/photos',
        async (route) => {
          await capturePopup('saving');
          await queueButton.click();
          await route.continue();
        },
        { times: 1 },
      );
      await queueButton.click();
      await firstCard.locator('a[href*="/drafts/"]').waitFor();
      await popup.reload();
      await capturePopup('saved');

      await createReadyItem(api, { title: EDGE_CASE_TEXT });
      await popup.getByRole('main').getByRole('button').first().click();
      await marketplace.injectFault('refusal', { message: EDGE_CASE_TEXT });
      await popup.getByRole('article', { name: EDGE_CASE_TEXT }).getByRole('button').click();
      await popup.getByRole('alert').waitFor();
      await capturePopup('refused');

      await popup.route(`${API_URL}/extension/items`, addForeignPushes);
      await popup.reload();
      await capturePopup('other-browser');

      await popup.route(`${API_URL}/**`, (route) => route.abort());
      await popup.reload();
      await capturePopup('unreachable');
      await popup.getByRole('banner').getByRole('button').click();
      await capturePopup('unpair');

      await popup.unrouteAll();
      await popup.getByRole('dialog').getByRole('button').last().click();
      await popup.getByRole('textbox').waitFor();
      await capturePopup('unpaired');
    });
  });
}
