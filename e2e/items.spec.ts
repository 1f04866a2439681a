import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { readData } from '../src/services/api/client';
import { generateListings, getSamplePhotos, pickPhotos } from './support/batchSteps';
import { expect, test } from './support/fixtures';
import {
  createReadyItems,
  fetchItem,
  getField,
  JEANS_PHOTOS,
  JUMPER_PHOTOS,
  markStudioSkip,
  openItem,
  overrideItem,
} from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';
import { API_URL, MARKETPLACE_URL } from './support/stack';

const JUMPER_FRONT = JUMPER_PHOTOS.slice(0, 1);

async function openFromItemsTab(page: Page, name: string | RegExp) {
  await openTab(page, 'Items');
  await openItem(page, name);
}

async function saveAsDraft(page: Page) {
  await getButton(page, 'Save as draft').click();
  await expect(page.getByText('Saved as a draft on Loopstall')).toBeVisible();
}

/** Returns the mean CIELAB colour of a 16 pixel square, whose centre is given in fractions of the image. */
async function measureColour(image: Buffer, x: number, y: number) {
  const { width, height } = await sharp(image).metadata();
  const square = { left: Math.round(x * width) - 8, top: Math.round(y * height) - 8, width: 16, height: 16 };
  const pixel = sharp(image).removeAlpha().extract(square).resize(1, 1);
  const bytes = await pixel.toColourspace('lab').raw({ depth: 'float' }).toBuffer();
  return [0, 4, 8].map((offset) => bytes.readFloatLE(offset));
}

async function measureDeltaE(before: Buffer, after: Buffer, x: number, y: number) {
  const [beforeColour, afterColour] = await Promise.all([measureColour(before, x, y), measureColour(after, x, y)]);
  return Math.hypot(...beforeColour.map((value, index) => value - afterColour[index]!));
}

/** Drags the before/after divider to `ratio` of the photo's width, and returns a screenshot of the photo. */
async function captureComparison(page: Page, ratio: number) {
  const comparison = page.getByRole('img', { name: 'The photo before and after Studio' });
  const { x, y, width, height } = (await comparison.boundingBox())!;
  await comparison.hover();
  await page.mouse.down();
  await page.mouse.move(x + ratio * width, y + height / 2, { steps: 8 });
  await page.mouse.up();
  return comparison.screenshot();
}

test('Free quota runs out', async ({ app, api, marketplace }) => {
  await createReadyItems(api, [JUMPER_FRONT, JUMPER_FRONT, JUMPER_FRONT, JUMPER_FRONT]);
  await openTab(app, 'Items');
  const readyItems = getButton(app, /Ready$/);

  for (let readyCount = 4; readyCount > 1; readyCount--) {
    await expect(readyItems).toHaveCount(readyCount);
    await readyItems.first().click();
    await saveAsDraft(app);
    await getButton(app, 'Back').click();
  }
  await expect(readyItems).toHaveCount(1);
  await readyItems.click();
  await getButton(app, 'Save as draft').click();

  await expect(app.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await getButton(app, 'Back').click();
  await getButton(app, 'Back').click();
  await openTab(app, 'Home');
  await expect(getVisibleText(app, '0 of 3 free listings left')).toBeVisible();
  expect((await marketplace.getState()).drafts).toHaveLength(3);
});

test('A label is read', async ({ app }) => {
  await generateListings(app, getSamplePhotos(3));
  await openItem(app, /Ready$/);

  await expect(getField(app, 'Brand')).toHaveValue('Alderwick');
  await expect(getField(app, 'Size')).toHaveValue('M');
  const chipTexts = await app.getByRole('radiogroup', { name: 'Suggested prices' }).getByText('€').allTextContents();
  const [quick, fair, max] = chipTexts.map((text) => Number(text.replace('€', '')));
  expect(quick).toBeLessThanOrEqual(fair!);
  expect(fair).toBeLessThanOrEqual(max!);
});

test('Language applies', async ({ app, api }) => {
  await openTab(app, 'Settings');
  await getButton(app, /Listing language/).click();
  await app.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(() => readData(api.GET('/account'))).toMatchObject({ listingLanguage: 'fr' });

  await openTab(app, 'Home');
  await generateListings(app, getSamplePhotos(3));
  await openItem(app, /Ready$/);

  await expect(getField(app, 'Title')).toHaveValue(/taille M/i);
  await expect(getField(app, 'Description')).toHaveValue(/laine/i);
});

test('Studio keeps colour', async ({ app, api }) => {
  await readData(api.PATCH('/account', { body: { isStudioDefault: true } }));
  const [jumper] = await createReadyItems(api, [JUMPER_FRONT]);
  await openFromItemsTab(app, jumper.title);

  await expect(async () => {
    const before = await captureComparison(app, 1);
    const after = await captureComparison(app, 0);
    expect(await measureDeltaE(before, after, 0.5, 0.95), 'background').toBeGreaterThan(10);
    expect(await measureDeltaE(before, after, 0.5, 0.5), 'garment').toBeLessThan(5);
  }).toPass({ timeout: 30_000 });

  // The server's tests cover the colour guard itself. No sample photo fails it, so the app gets its verdict here.
  await overrideItem(app, api, jumper, { photos: [markStudioSkip(jumper.photos[0]!, 'colourGuard')] });
  await expect(app.getByText('Studio skipped to protect colour')).toBeVisible();
  await expect(getButton(app, 'After')).toBeHidden();
});

test('Draft push succeeds', async ({ app, api, marketplace }) => {
  const [item] = await createReadyItems(api, [JEANS_PHOTOS]);
  await openFromItemsTab(app, item.title);
  await getField(app, 'Title').fill('Straight blue jeans');
  await getField(app, 'Your own price').fill('12,50');

  await saveAsDraft(app);

  const { drafts, listings, publishCallCount } = await marketplace.getState();
  expect(drafts).toMatchObject([{ title: 'Straight blue jeans', priceCents: 1250 }]);
  expect(drafts[0]!.photoIds).toHaveLength(3);
  expect(await fetchItem(api, item)).toMatchObject({ status: 'pushed', marketplaceDraftId: drafts[0]!.id });
  expect(listings.map(({ id }) => id)).not.toContain(drafts[0]!.id);
  expect(publishCallCount).toBe(0);
});

test('A push uploads the version of each photo that the seller sees', async ({ app, api, marketplace }) => {
  const [item] = await createReadyItems(api, [[...JUMPER_FRONT, ...JUMPER_FRONT]]);
  await openFromItemsTab(app, item.title);
  await app.getByRole('switch', { name: 'Use for this photo' }).click();

  await saveAsDraft(app);

  const { photoIds } = (await marketplace.getState()).drafts[0]!;
  for (const [index, variant] of (['original', 'studio'] as const).entries()) {
    const params = { path: { id: item.photos[index]!.id }, query: { variant } };
    const expectedBytes = await readData(api.GET('/photos/{id}', { params, parseAs: 'arrayBuffer' }));
    const upload = await app.request.get(new URL(`/photos/${photoIds[index]!}`, MARKETPLACE_URL).href);
    expect((await upload.body()).equals(Buffer.from(expectedBytes)), variant).toBe(true);
  }
});

test(
  'Closing the app during a push yields one draft and uses one listing',
  { tag: '@fault' },
  async ({ app, api, marketplace }) => {
    const [item] = await createReadyItems(api, [JUMPER_FRONT]);
    await openFromItemsTab(app, item.title);
    // The marketplace gets the create call, and the app never gets the response.
    await app.route(`${MARKETPLACE_URL}/api/v1/drafts`, (route) => route.fetch(), { times: 1 });
    await getButton(app, 'Save as draft').click();
    await expect.poll(async () => (await marketplace.getState()).drafts).toHaveLength(1);

    await app.reload();

    await expect(app.getByText('Saved as a draft on Loopstall')).toBeVisible();
    expect((await marketplace.getState()).drafts).toHaveLength(1);
    expect(await readData(api.GET('/quota'))).toMatchObject({ remaining: 2 });
  },
);

test('An offline edit survives a restart and reaches the server', { tag: '@fault' }, async ({ app, api }) => {
  const [item] = await createReadyItems(api, [JUMPER_FRONT]);
  await openFromItemsTab(app, item.title);
  await app.waitForFunction((title) => localStorage.getItem('query-cache')?.includes(title), item.title);
  // The preview cannot reload in the browser's offline mode, so only the API is cut off.
  await app.route(`${API_URL}/**`, (route) => route.abort());

  await getField(app, 'Your note').fill('Small pull on the left cuff.');
  await app.reload();
  await expect(getField(app, 'Your note')).toHaveValue('Small pull on the left cuff.');
  await app.unrouteAll();

  await expect(getField(app, 'Description')).toHaveValue(/Small pull on the left cuff/);
});

test('An added label photo is read', async ({ app, api }) => {
  const [item] = await createReadyItems(api, [JUMPER_PHOTOS.slice(1, 2)]);
  await openFromItemsTab(app, item.title);

  await getButton(app, 'Add a label photo').click();
  await pickPhotos(app, getSamplePhotos(3).slice(2));

  await expect(getField(app, 'Brand')).toHaveValue('Alderwick');
  await expect(getField(app, 'Title')).toHaveValue(/Alderwick/);
});
