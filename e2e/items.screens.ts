import type { Item } from '../src/services/api/types';
import { createBatch } from '../test/support/items';
import { expect, test } from './support/fixtures';
import {
  BLANK_PHOTOS,
  createReadyItems,
  DRESS_PHOTOS,
  getField,
  JEANS_PHOTOS,
  JUMPER_PHOTOS,
  markStudioSkip,
  openItem,
  overrideItem,
  T_SHIRT_PHOTOS,
} from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';
import { overrideResponses } from './support/responses';
import { captureEnlarged, captureScreen, scrollToCard, SMALL_DARK_GERMAN } from './support/screenshots';
import { signIn } from './support/signIn';
import { API_URL } from './support/stack';

const GARMENTS = [DRESS_PHOTOS, JEANS_PHOTOS, JUMPER_PHOTOS, T_SHIRT_PHOTOS];

test('Items and editor', async ({ app, api }) => {
  await openTab(app, 'Items');
  await expect(app.getByText('No items yet')).toBeVisible();
  await captureScreen(app, 'items/list-empty');

  const [dress] = await createReadyItems(api, GARMENTS);
  await expect(app.getByText(dress.title)).toBeVisible();
  await captureScreen(app, 'items/list');
  await getField(app, 'Search your items').fill('tuxedo');
  await expect(app.getByText('No matching items')).toBeVisible();
  await captureScreen(app, 'items/list-no-match');
  await app.route(`${API_URL}/items?search=tuxedos`, (route) => route.abort());
  await getField(app, 'Search your items').fill('tuxedos');
  await expect(getButton(app, 'Retry')).toBeVisible();
  await captureScreen(app, 'items/list-error');
  await getButton(app, 'Clear search').click();

  await openItem(app, dress.title);
  await captureScreen(app, 'items/editor-photos');
  for (const card of ['Listing', 'Details', 'Condition']) {
    await scrollToCard(app, card);
    await captureScreen(app, `items/editor-${card.toLowerCase()}`);
  }

  await getButton(app, /^Remove #/)
    .first()
    .click();
  await scrollToCard(app, 'Listing');
  await captureScreen(app, 'items/editor-hashtags');
  await getButton(app, 'Add a hashtag').click();
  await getField(app, 'New hashtag').fill('summer');
  await captureScreen(app, 'items/editor-new-hashtag');

  await getButton(app, 'Add photos').click();
  await captureScreen(app, 'items/editor-add-photos');
  await getButton(app, 'Close').click();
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
  await scrollToCard(app, 'Price');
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
  for (const index of [0, 1, 2]) await app.getByRole('checkbox').nth(index).click();
  await captureScreen(app, 'items/batch-free-choice');
  await getButton(app, 'Save 3 as drafts').click();
  await expect(app.getByText('Saving draft 2 of 3')).toBeVisible();
  await captureScreen(app, 'items/batch-pushing');
  await expect(app.getByText('2 of 4 saved as drafts')).toBeVisible();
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
    { ...item, department: null },
    { ...blankItem, id: 'generating', status: 'generating' },
    { ...blankItem, id: 'failed', status: 'failed', generationError: 'timeout' },
    { ...blankItem, id: 'ungenerated', status: 'draftLocal' },
  ];
  await overrideResponses(page, `/batches/${item.batchId}`, () => createBatch(batchItems, { id: item.batchId }));
  await page.goto(`/batches/${item.batchId}`);
  await expect(page.getByText('Writing your listings')).toBeVisible();
  await captureScreen(page, 'items/batch-generating');
  await getVisibleText(page, 'Not generated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'items/batch-failed');

  await openItem(page, item.title);
  await showItem({
    photos: [markStudioSkip(item.photos[0]!, 'colourGuard')],
    labelReadings: [],
    brand: null,
    size: null,
    material: null,
  });
  await expect(page.getByText('Studio skipped to protect colour')).toBeVisible();
  await captureScreen(page, 'items/editor-studio-skipped');
  await scrollToCard(page, 'Details');
  await captureScreen(page, 'items/editor-no-label');

  const skipReasons = ['noGarment', 'shapeGuard', 'failure'] as const;
  await showItem({ photos: skipReasons.map((reason, index) => markStudioSkip(item.photos[index]!, reason)) });
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'items/editor-studio-notices');

  await showItem({
    brand: null,
    labelReadings: item.labelReadings.map((reading) => ({ ...reading, isCertain: reading.field !== 'brand' })),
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

  await page.goto(`/items/${crypto.randomUUID()}`);
  await expect(page.getByText('This item is gone')).toBeVisible();
  await captureScreen(page, 'items/editor-deleted');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Items on a small phone', async ({ app, api }) => {
    const [dress] = await createReadyItems(api, GARMENTS);
    await openTab(app, 'Artikel');
    await expect(app.getByText(dress.title)).toBeVisible();
    await captureEnlarged(app, 'items/small-list');

    await app.goto(`/batches/${dress.batchId}`);
    await expect(app.getByText(dress.title)).toBeVisible();
    await captureEnlarged(app, 'items/small-batch');
    await getButton(app, 'Alle als Entwurf speichern').click();
    await app.getByRole('checkbox').first().click();
    await captureEnlarged(app, 'items/small-free-choice');
    await getButton(app, 'Schließen').click();

    await openItem(app, dress.title);
    await captureEnlarged(app, 'items/small-photos');
    for (const [card, name] of Object.entries({ Anzeige: 'listing', Details: 'details', Preis: 'price' })) {
      await scrollToCard(app, card);
      await captureEnlarged(app, `items/small-${name}`);
    }

    await getButton(app, /^Kategorie/).click();
    await captureEnlarged(app, 'items/small-category');
    await getButton(app, 'Schließen').click();

    await getButton(app, 'Entwurf speichern').click();
    await expect(getButton(app, 'Bei Loopstall öffnen')).toBeVisible();
    await captureEnlarged(app, 'items/small-pushed');
  });

  test('An item without a garment', async ({ app, api }) => {
    const [item] = await createReadyItems(api, [BLANK_PHOTOS]);
    await app.goto(`/batches/${item.batchId}`);
    await getVisibleText(app, 'Keine Kleidung erkannt').scrollIntoViewIfNeeded();
    await captureEnlarged(app, 'items/small-batch-no-garment');

    await openItem(app, 'Neuer Artikel');
    await captureEnlarged(app, 'items/small-editor-no-garment');
  });
});

test.describe(() => {
  test.use({ viewport: { width: 430, height: 932 } });

  test('Items on a large phone, in another palette', async ({ app, api }) => {
    const [dress] = await createReadyItems(api, GARMENTS);
    await openTab(app, 'Settings');
    await app.getByRole('radio', { name: 'Sage' }).click();
    await openTab(app, 'Home');
    await captureScreen(app, 'items/large-home');

    await getButton(app, /Ready to review/).click();
    await captureScreen(app, 'items/large-batch');

    await openItem(app, dress.title);
    await captureScreen(app, 'items/large-editor');
  });
});
