import type { Page } from '@playwright/test';

import type { Item } from '../src/services/api/types';
import { createBatch } from '../test/support/items';
import { expect, test } from './support/fixtures';
import {
  createReadyItems,
  DRESS_PHOTOS,
  getField,
  JEANS_PHOTOS,
  JUMPER_PHOTOS,
  markColourGuardSkip,
  openItem,
  overrideItem,
  overrideResponse,
  T_SHIRT_PHOTOS,
} from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';
import { captureScreen, enlargeText, SMALL_DARK_GERMAN } from './support/screenshots';
import { signIn } from './support/signIn';

const GARMENTS = [DRESS_PHOTOS, JEANS_PHOTOS, JUMPER_PHOTOS, T_SHIRT_PHOTOS];

async function scrollToCard(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading: HTMLElement) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}

test('Items and editor', async ({ app, api }) => {
  await openTab(app, 'Items');
  await expect(app.getByText('No items yet')).toBeVisible();
  await captureScreen(app, 'items/list-empty');

  const [dress] = await createReadyItems(api, GARMENTS);
  await expect(app.getByText(dress.title)).toBeVisible();
  await captureScreen(app, 'items/list');

  await openItem(app, dress.title);
  await captureScreen(app, 'items/editor-photos');
  for (const card of ['Listing', 'Details', 'Condition']) {
    await scrollToCard(app, card);
    await captureScreen(app, `items/editor-${card.toLowerCase()}`);
  }

  await getButton(app, /^Colour/).click();
  await captureScreen(app, 'items/editor-colour');
  await getButton(app, 'Close').click();
  await getButton(app, 'Copy and share').click();
  await captureScreen(app, 'items/editor-export');
  await getButton(app, 'Close').click();

  await getButton(app, /^Price/).click();
  await captureScreen(app, 'items/editor-price');
  await getButton(app, 'Close').click();

  await getField(app, 'Title').fill('STUNNING DRESS');
  await scrollToCard(app, 'Listing');
  await captureScreen(app, 'items/editor-invalid-title');

  await app.context().setOffline(true);
  await getField(app, 'Your own price').fill('0,50');
  await captureScreen(app, 'items/editor-offline');
  await getButton(app, 'Back').click();
  await captureScreen(app, 'items/list-offline');
});

test('Batch review and pushes', async ({ app, api, marketplace }) => {
  const [dress, jeans] = await createReadyItems(api, GARMENTS);
  await app.goto(`/batches/${dress.batchId}`);
  await expect(app.getByText(dress.title)).toBeVisible();
  await captureScreen(app, 'items/batch');

  await marketplace.injectFault('refusal', { skipCount: 1 });
  await marketplace.injectFault('rateLimit', { skipCount: 5, retryAfterSeconds: 4 });
  await getButton(app, 'Save all as drafts').click();
  await expect(app.getByText('Saving draft 2 of 4')).toBeVisible();
  await captureScreen(app, 'items/batch-pushing');
  await expect(app.getByText('3 of 4 saved as drafts')).toBeVisible();
  await captureScreen(app, 'items/batch-refused');

  await openItem(app, jeans!.title);
  await captureScreen(app, 'items/editor-refused');
  await getButton(app, 'Back').click();
  await openItem(app, dress.title);
  await captureScreen(app, 'items/editor-pushed');

  await getButton(app, 'Open on Loopstall').click();
  await captureScreen(app, 'items/draft-page');
  for (const draft of (await marketplace.getState()).drafts) await marketplace.deleteListing(draft.id);
  await getButton(app, 'Back').click();
  await expect(getButton(app, 'Edit and save again')).toBeVisible();
  await captureScreen(app, 'items/editor-draft-gone');
});

test('Uncommon item states, without a shop', async ({ page, api, seller }) => {
  const [item] = await createReadyItems(api, [JEANS_PHOTOS]);
  await signIn(page, seller.email);
  await page.locator('iframe').waitFor();

  const showItem = (changes: Partial<Item>) => overrideItem(page, api, item, changes);

  const blankItem = { ...item, title: '', priceChosen: null };
  const batchItems: Item[] = [
    item,
    { ...blankItem, id: 'generating', status: 'generating' },
    { ...blankItem, id: 'failed', status: 'failed', generationError: 'timeout' },
    { ...blankItem, id: 'ungenerated', status: 'draftLocal' },
  ];
  await overrideResponse(page, `/batches/${item.batchId}`, createBatch(batchItems, { id: item.batchId }));
  await page.goto(`/batches/${item.batchId}`);
  await expect(page.getByText('Writing your listings')).toBeVisible();
  await captureScreen(page, 'items/batch-generating');
  await getVisibleText(page, 'Not generated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'items/batch-failed');

  await openItem(page, item.title);
  await showItem({
    photos: [markColourGuardSkip(item.photos[0]!)],
    labelReadings: [],
    brand: null,
    size: null,
    material: null,
  });
  await expect(page.getByText('Studio skipped to protect colour')).toBeVisible();
  await captureScreen(page, 'items/editor-studio-skipped');
  await scrollToCard(page, 'Details');
  await captureScreen(page, 'items/editor-no-label');

  await showItem({
    brand: null,
    labelReadings: item.labelReadings.map((reading) => ({ ...reading, isCertain: false })),
  });
  await expect(page.getByText('The label might say')).toBeVisible();
  await scrollToCard(page, 'Details');
  await captureScreen(page, 'items/editor-suggestion');

  await showItem({ hasHangTag: true, currency: 'PLN', priceBasis: null, priceChosen: null });
  await scrollToCard(page, 'Condition');
  await captureScreen(page, 'items/editor-currency');

  await showItem({
    status: 'pushing',
    push: { id: 'push', owner: 'extension', leaseExpiresAt: item.updatedAt, isLeaseExpired: true },
  });
  await expect(getButton(page, "Yes, it's there")).toBeVisible();
  await captureScreen(page, 'items/editor-unconfirmed');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Items on a small phone', async ({ app, api }) => {
    async function captureEnlarged(name: string) {
      await enlargeText(app);
      await captureScreen(app, `items/small-${name}`);
    }

    const [dress] = await createReadyItems(api, GARMENTS.slice(0, 2));
    await openTab(app, 'Artikel');
    await expect(app.getByText(dress.title)).toBeVisible();
    await captureEnlarged('list');

    await app.goto(`/batches/${dress.batchId}`);
    await expect(app.getByText(dress.title)).toBeVisible();
    await captureEnlarged('batch');

    await openItem(app, dress.title);
    await captureEnlarged('photos');
    for (const [card, name] of Object.entries({ Anzeige: 'listing', Details: 'details', Preis: 'price' })) {
      await scrollToCard(app, card);
      await captureEnlarged(name);
    }

    await getButton(app, 'Entwurf speichern').click();
    await expect(getButton(app, 'Bei Loopstall öffnen')).toBeVisible();
    await captureEnlarged('pushed');
  });
});
