import type { Route } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, openTab } from './support/locators';
import {
  applyPreview,
  checkLikes,
  previewFirstListings,
  selectFirstListings,
  switchOnLikeDrop,
} from './support/pricingSteps';
import { captureEnlarged, captureScreen, SMALL_DARK_GERMAN } from './support/screenshots';
import { signIn } from './support/signIn';

test('Shop without a connection', async ({ page, seller }) => {
  await signIn(page, seller.email);
  await getButton(page, 'Back').click();
  await openTab(page, 'Shop');
  await captureScreen(page, 'shop/not-connected');
});

test('Shop', async ({ app, context, marketplace }) => {
  await context.setOffline(true);
  await getButton(app, 'Bulk price').click();
  await captureScreen(app, 'shop/bulk-offline');

  await marketplace.injectFault('pageFailure');
  await context.setOffline(false);
  await getButton(app, 'Retry').waitFor();
  await captureScreen(app, 'shop/bulk-error');

  await getButton(app, 'Back').click();
  await openTab(app, 'Shop');
  await getVisibleText(app, 'Most liked').waitFor();
  await captureScreen(app, 'shop/shop');
  await getVisibleText(app, /Daily limits reset/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'shop/shop-end');

  await marketplace.expireSession();
  await openTab(app, 'Messages');
  await app.locator('iframe').waitFor();
  await getButton(app, 'Back').click();
  await openTab(app, 'Shop');
  await captureScreen(app, 'shop/expired');
});

test('Shop without listings', async ({ app, marketplace }) => {
  await marketplace.resetShop(0);
  await openTab(app, 'Shop');
  await captureScreen(app, 'shop/shop-empty');

  await getButton(app, /^Bulk price Change/).click();
  await captureScreen(app, 'shop/bulk-empty');
  await getButton(app, 'Back').click();

  await getButton(app, /^Like drop Lower/).click();
  await captureScreen(app, 'shop/like-drop-empty');
  await app.getByRole('radio', { name: 'History' }).click();
  await captureScreen(app, 'shop/like-drop-history-empty');
});

test('Shop while loading, failing and offline', async ({ app, context }) => {
  const listingRequest = new Promise<Route>((resolve) => void app.route('**/users/current/items?*', resolve));
  await openTab(app, 'Shop');
  await captureScreen(app, 'shop/shop-loading');
  await (await listingRequest).abort();
  await captureScreen(app, 'shop/shop-error');
  await context.setOffline(true);
  await captureScreen(app, 'shop/shop-offline');
});

test('Bulk price filters', async ({ app }) => {
  await getButton(app, 'Bulk price').click();
  await app.getByLabel('Search your listings').fill('tuxedo');
  await captureScreen(app, 'shop/bulk-no-match');
  await getButton(app, 'Show all listings').click();

  await app.getByRole('radio', { name: 'No likes' }).click();
  await getButton(app, /^Select all/).click();
  await captureScreen(app, 'shop/bulk-filter');
  await getButton(app, 'Preview').click();
  await applyPreview(app);
  await getButton(app, 'Done').waitFor();
  await captureScreen(app, 'shop/bulk-done');
});

test('Bulk price', async ({ app, marketplace }) => {
  await previewFirstListings(app, 5);
  await captureScreen(app, 'shop/bulk-preview');
  await getButton(app, 'Back').click();
  await captureScreen(app, 'shop/bulk-selection');
  await getButton(app, 'Preview').click();

  const { listings } = await marketplace.getState();
  await marketplace.updateListing(listings[3]!.id, { priceCents: 777 });
  await marketplace.injectFault('refusal', { skipCount: 1, message: 'This item has an open offer.' });
  await getButton(app, 'Apply').click();
  await captureScreen(app, 'shop/bulk-confirmation');
  await getButton(app, 'Change prices').click();
  await getButton(app, 'Retry 1 failed').waitFor();
  await captureScreen(app, 'shop/bulk-failure');
  await getButton(app, 'Retry 1 failed').click();
  await getButton(app, 'Done').click();

  await getButton(app, 'Select all 120').click();
  await getButton(app, /^Price change/).click();
  await captureScreen(app, 'shop/bulk-rule');
  await app.getByRole('radio', { name: 'Amount off' }).click();
  await app.getByLabel('Lower each price by').fill('8,50');
  await getButton(app, 'Use this change').click();
  await getButton(app, 'Preview').click();
  await captureScreen(app, 'shop/bulk-preview-flags');

  await applyPreview(app);
  await captureScreen(app, 'shop/bulk-running');
  await expect(getVisibleText(app, /You've used today's 100/)).toBeVisible({ timeout: 90_000 });
  await captureScreen(app, 'shop/bulk-limit');
});

test('Like drop', async ({ app, context, marketplace }) => {
  await getButton(app, 'Like drop').click();
  await app.getByRole('switch').first().waitFor();
  await captureScreen(app, 'shop/like-drop-first-visit');

  await app.getByRole('radio', { name: 'On (0)' }).click();
  await captureScreen(app, 'shop/like-drop-none-on');
  await app.getByRole('radio', { name: 'All' }).click();

  await switchOnLikeDrop(app, 0, '9');
  await switchOnLikeDrop(app, 1, '4');
  const { listings } = await marketplace.getState();
  for (const { id } of listings.slice(0, 2)) await marketplace.addLike(id);
  await checkLikes(app);
  await captureScreen(app, 'shop/like-drop');

  await getVisibleText(app, listings[1]!.title).first().click();
  await captureScreen(app, 'shop/like-drop-rule');
  await getButton(app, 'Close').click();

  await app.getByRole('radio', { name: 'History' }).click();
  await captureScreen(app, 'shop/like-drop-history');

  await app.getByRole('radio', { name: 'On (2)' }).click();
  await marketplace.injectFault('block', { count: 10 });
  await getButton(app, 'Check now').click();
  await getButton(app, 'Resume checks').waitFor();
  await captureScreen(app, 'shop/like-drop-blocked');
  await marketplace.clearFaults();
  await getButton(app, 'Resume checks').click();

  await context.setOffline(true);
  await captureScreen(app, 'shop/like-drop-offline');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Shop tools on a small phone', async ({ app, marketplace }) => {
    await openTab(app, 'Shop');
    await captureEnlarged(app, 'shop/shop-small');

    await getButton(app, /^Like-Rabatt/).click();
    await app.getByRole('switch').first().click();
    await app.getByLabel('Untergrenze').fill('6');
    await captureEnlarged(app, 'shop/like-drop-rule-small');
    await getButton(app, 'Einschalten').click();
    await captureEnlarged(app, 'shop/like-drop-small');
    await getButton(app, 'Zurück').click();

    await getButton(app, /^Sammelpreis/).click();
    await selectFirstListings(app, 3);
    await captureEnlarged(app, 'shop/bulk-selection-small');
    await getButton(app, /^Preisänderung/).click();
    await app.getByRole('radio', { name: 'Betrag' }).click();
    await app.getByRole('radio', { name: '−5,00' }).click();
    await captureEnlarged(app, 'shop/bulk-rule-small');
    await getButton(app, 'Übernehmen').click();
    await getButton(app, 'Vorschau').click();
    await captureEnlarged(app, 'shop/bulk-preview-small');

    await marketplace.injectFault('serverError');
    await marketplace.injectFault('rateLimit', { skipCount: 2, retryAfterSeconds: 600 });
    await getButton(app, 'Anwenden').click();
    await getButton(app, 'Preise ändern').click();
    await getButton(app, 'Fortsetzen').waitFor();
    await captureEnlarged(app, 'shop/bulk-paused-small');
  });
});
