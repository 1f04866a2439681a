import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import {
  applyPreview,
  checkLikes,
  getFirstPrices,
  listPriceChanges,
  previewFirstListings,
  switchOnLikeDrop,
} from './support/pricingSteps';
import { connectMarketplace } from './support/signIn';

function reduceByTenPercent(priceCents: number) {
  return Math.round((priceCents * 9) / 10);
}

test('Bulk price previews', async ({ app, api, marketplace }) => {
  const oldPrices = [1000, 1225, 999, 4500, 250];
  const { listings } = await marketplace.getState();
  for (const [index, priceCents] of oldPrices.entries()) {
    await marketplace.updateListing(listings[index]!.id, { priceCents });
  }

  await previewFirstListings(app, 5);

  for (const prices of ['10.00 to €9.00', '12.25 to €11.03', '9.99 to €8.99', '45.00 to €40.50', '2.50 to €2.25']) {
    await expect(app.getByLabel(`From €${prices}`)).toBeVisible();
  }
  expect(await getFirstPrices(marketplace, 5)).toEqual(oldPrices);

  await applyPreview(app);

  await expect(getVisibleText(app, '5 of 5 prices changed')).toBeVisible();
  expect(await getFirstPrices(marketplace, 5)).toEqual([900, 1103, 899, 4050, 225]);
  expect(await listPriceChanges(api, marketplace)).toMatchObject(Array(5).fill({ source: 'bulk', result: 'ok' }));
});

test('Like drop respects the floor', async ({ app, api, marketplace }) => {
  const listing = (await marketplace.getState()).listings[0]!;
  expect(listing.priceCents).toBe(1000);
  await getButton(app, 'Like drop').click();
  await switchOnLikeDrop(app, 0, '9.00');

  await marketplace.addLike(listing.id);
  await checkLikes(app);

  expect(await getFirstPrices(marketplace, 1)).toEqual([900]);
  await expect(getVisibleText(app, 'Floor reached')).toBeVisible();

  await marketplace.addLike(listing.id);
  await checkLikes(app);

  expect(await getFirstPrices(marketplace, 1)).toEqual([900]);
  expect(await listPriceChanges(api, marketplace)).toMatchObject([{ source: 'like', result: 'ok' }]);
});

test('Offline disables tools', async ({ app, context }) => {
  await context.setOffline(true);

  await getButton(app, 'Bulk price').click();

  await expect(getButton(app, 'Apply')).toBeDisabled();
  await expect(getVisibleText(app, "You're offline")).toBeVisible();
});

test(
  'A bulk run that the app was closed in resumes without lowering a price twice',
  { tag: '@fault' },
  async ({ app, marketplace }) => {
    const oldPrices = await getFirstPrices(marketplace, 3);
    await previewFirstListings(app, 3);
    // The first price is written, and the app closes before the server hears of it.
    const resultUrl = /\/price-changes\/.+\/result$/;
    await app.route(resultUrl, () => undefined, { times: 1 });
    await Promise.all([app.waitForRequest(resultUrl), applyPreview(app)]);
    await app.goto('/');

    await getButton(app, 'Bulk price').click();
    await getButton(app, 'Resume').click();

    await expect(getVisibleText(app, '3 of 3 prices changed')).toBeVisible();
    expect(await getFirstPrices(marketplace, 3)).toEqual(oldPrices.map(reduceByTenPercent));
  },
);

test('A like drop keeps its typed floor while the seller signs in again', async ({ app, marketplace, seller }) => {
  await getButton(app, 'Like drop').click();
  await app.getByRole('switch').first().waitFor();
  await marketplace.expireSession();
  await switchOnLikeDrop(app, 0, '7,50');

  await connectMarketplace(app, seller.marketplaceLogin);

  await expect(app.getByLabel('Floor price')).toHaveValue('7,50');
});

test('A shop of 2,000 listings previews with only the visible rows mounted', async ({ app, marketplace }) => {
  await marketplace.resetShop(2000);
  await getButton(app, 'Bulk price').click();
  await getButton(app, 'Select all 2000').click();

  await getButton(app, 'Preview').click();

  await expect(getVisibleText(app, "1900 are beyond today's limit")).toBeVisible();
  expect(await app.getByLabel(/^From €/).count()).toBeLessThan(50);
});
