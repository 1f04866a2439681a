import type { Locator, Page } from '@playwright/test';

import { readData } from '../src/services/api/client';
import { getSamplePhotos, pickPhotos } from './support/batchSteps';
import { expect, test } from './support/fixtures';
import { createReadyItems, JUMPER_PHOTOS, openItem } from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';
import { applyPreview, getFirstPrices, listPriceChanges, previewFirstListings } from './support/pricingSteps';
import { API_URL, MARKETPLACE_URL } from './support/stack';

/** Takes `page` offline between its next request to `url` and the response. */
async function disconnectAtNextRequest(page: Page, url: string) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
}

/** The offline notice can appear before the request fails, so this also waits for the operation's `interruptedState`. */
async function reconnectAfter(page: Page, interruptedState: Locator) {
  await expect(getVisibleText(page, /You're offline/).first()).toBeVisible();
  await expect(interruptedState).toBeVisible();
  await page.context().setOffline(false);
}

test('Going offline during an upload stores each photo once', { tag: '@fault' }, async ({ app, api }) => {
  await getButton(app, 'New batch').click();
  await disconnectAtNextRequest(app, `${API_URL}/photos/*`);

  await pickPhotos(app, getSamplePhotos(4));
  await reconnectAfter(app, app.getByRole('img', { name: /Waiting/ }).first());

  await expect(getVisibleText(app, '4 of 4 photos uploaded')).toBeVisible();
  expect((await readData(api.GET('/batches'))).results).toMatchObject([{ photoCount: 4 }]);
});

test(
  'Going offline during a push yields one draft and uses one listing',
  { tag: '@fault' },
  async ({ app, api, marketplace }) => {
    const [item] = await createReadyItems(api, [JUMPER_PHOTOS.slice(0, 1)]);
    await openTab(app, 'Items');
    await openItem(app, item.title);
    await disconnectAtNextRequest(app, `${MARKETPLACE_URL}/api/v1/drafts`);

    await getButton(app, 'Save as draft').click();
    await reconnectAfter(app, getButton(app, 'Retry'));

    await expect(app.getByText('Saved as a draft on Loopstall')).toBeVisible();
    expect((await marketplace.getState()).drafts).toHaveLength(1);
    expect(await readData(api.GET('/quota'))).toMatchObject({ remaining: 2 });
  },
);

test(
  'Going offline during a bulk run changes and counts each price once',
  { tag: '@fault' },
  async ({ app, api, marketplace }) => {
    const oldPrices = await getFirstPrices(marketplace, 3);
    await previewFirstListings(app, 3);
    await disconnectAtNextRequest(app, `${MARKETPLACE_URL}/api/v1/**/price`);

    await applyPreview(app);
    await reconnectAfter(app, getButton(app, 'Resume'));
    await getButton(app, 'Resume').click();

    await expect(getVisibleText(app, '3 of 3 prices changed')).toBeVisible();
    expect(await getFirstPrices(marketplace, 3)).toEqual(oldPrices.map((cents) => Math.round(cents * 0.9)));
    expect((await listPriceChanges(api, marketplace)).map(({ result }) => result)).toEqual(['ok', 'ok', 'ok']);
    expect(await readData(api.GET('/usage'))).toMatchObject({ bulkPrice: { count: 3 } });
  },
);
