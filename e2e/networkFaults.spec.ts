import type { Page } from '@playwright/test';

import { readData } from '../src/services/api/client';
import { getSamplePhotos, pickPhotos } from './support/batchSteps';
import { expect, test } from './support/fixtures';
import { createReadyItems, JUMPER_PHOTOS, openItem } from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';
import { applyPreview, getFirstPrices, listPriceChanges, previewFirstListings } from './support/pricingSteps';
import { API_URL, MARKETPLACE_URL } from './support/stack';

/** Runs `action`, drops the network between its first request to `url` and the response, and then reconnects. */
async function interruptNetwork(page: Page, url: string, action: () => Promise<void>) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  await action();
  await expect(getVisibleText(page, /You're offline/).first()).toBeVisible();
  await page.context().setOffline(false);
}

test('Going offline during an upload stores each photo once', { tag: '@fault' }, async ({ app, api }) => {
  await getButton(app, 'New batch').click();

  await interruptNetwork(app, `${API_URL}/photos/*`, () => pickPhotos(app, getSamplePhotos(4)));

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

    await interruptNetwork(app, `${MARKETPLACE_URL}/api/v1/drafts`, () => getButton(app, 'Save as draft').click());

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

    await interruptNetwork(app, `${MARKETPLACE_URL}/api/v1/**/price`, () => applyPreview(app));
    await getButton(app, 'Resume').click();

    await expect(getVisibleText(app, '3 of 3 prices changed')).toBeVisible();
    expect(await getFirstPrices(marketplace, 3)).toEqual(oldPrices.map((cents) => Math.round(cents * 0.9)));
    expect((await listPriceChanges(api, marketplace)).map(({ result }) => result)).toEqual(['ok', 'ok', 'ok']);
    expect(await readData(api.GET('/usage'))).toMatchObject({ bulkPrice: { count: 3 } });
  },
);
