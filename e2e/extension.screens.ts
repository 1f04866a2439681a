import type { Route } from '@playwright/test';

import { readData } from '../src/services/api/client';
import type { Schemas } from '../src/services/api/types';
import {
  createReadyItem,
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

    test('Extension', async ({ api, computer, seller }) => {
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
      const firstCard = popup.getByRole('article').first();
      await firstCard.getByRole('button').click();
      await capturePopup('signed-out');

      await signInToWebsite(computer, seller.marketplaceLogin);
      await computer.route('**/api/v1/photos', (route) => capturePopup('saving').then(() => route.continue()));
      await firstCard.getByRole('button').click();
      await firstCard.locator('a[href*="/drafts/"]').waitFor();
      await popup.reload();
      await capturePopup('saved');

      await popup.route(`${API_URL}/extension/items`, addForeignPushes);
      await popup.getByRole('main').getByRole('button').first().click();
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
