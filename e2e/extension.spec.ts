import type { BrowserContext, Page, Route } from '@playwright/test';

import { getAuthorizationHeaders, readData } from '../src/services/api/client';
import {
  createReadyItem,
  EDGE_CASE_TEXT,
  enterPairingCode,
  openPairedPopup,
  openPopup,
  signInToWebsite,
  test,
} from './support/extension';
import { expect } from './support/fixtures';
import { BLANK_PHOTOS, fetchItem, JUMPER_PHOTOS } from './support/items';
import { getButton } from './support/locators';
import { signIn } from './support/signIn';
import { API_URL, MARKETPLACE_URL } from './support/stack';

const JUMPER = {
  title: 'Green wool jumper',
  description: 'Warm and <b>soft</b>.',
  hashtags: ['wool'] as string[],
  category: 'sweater',
  brand: 'uniqlo',
  size: 'EU 38',
  colour: 'dark_green',
  condition: 'veryGood',
  currency: 'EUR',
  priceChoice: null,
  priceChosen: '12.50',
} as const;

/** Takes the path of a seller who never connects the marketplace in the app. */
async function readCodeFromApp(page: Page, email: string) {
  await signIn(page, email);
  await getButton(page, 'Use browser extension instead').click();
  await expect(page.getByTestId('pairing-code')).toHaveText(/^\w{6}$/);
  return page.getByTestId('pairing-code').innerText();
}

/** Pauses the next request for `url`, and resolves when it is sent. */
function pauseRequest(computer: BrowserContext, url: string) {
  return new Promise<Route>((resolve) => void computer.route(url, resolve, { times: 1 }));
}

test('Pairing code expires', async ({ page, seller, apiToken, computer }) => {
  const code = await readCodeFromApp(page, seller.email);
  const headers = getAuthorizationHeaders(apiToken);
  await page.request.post(`${API_URL}/dev/pairing-code/age`, {
    headers,
    data: { minutes: 11 },
    failOnStatusCode: true,
  });

  const popup = await openPopup(computer);
  await enterPairingCode(popup, code);

  await expect(popup.getByRole('alert')).toContainText('That code is invalid');
});

test('From pairing to a saved draft, with the popup closed on the way', async ({
  page,
  seller,
  api,
  computer,
  marketplace,
}) => {
  const item = await createReadyItem(api, JUMPER, JUMPER_PHOTOS);
  const code = await readCodeFromApp(page, seller.email);
  await signInToWebsite(computer, seller.marketplaceLogin);
  // The seller last visited the website over an hour ago.
  await computer.clearCookies({ name: 'access_token' });
  const popup = await openPopup(computer);
  await enterPairingCode(popup, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(page.getByText('Your browser is paired')).toBeVisible();
  await expect(popup.getByRole('article', { name: JUMPER.title })).toContainText('€12.50');

  const firstUpload = pauseRequest(computer, `${MARKETPLACE_URL}/api/v1/photos`);
  await getButton(popup, 'Save as draft').dblclick();
  const pausedUpload = await firstUpload;
  await popup.close();
  await pausedUpload.continue();

  await expect.poll(() => fetchItem(api, item)).toMatchObject({ status: 'pushed' });
  expect(await readData(api.GET('/quota'))).toMatchObject({ remaining: 2 });
  expect(await marketplace.getState()).toMatchObject({
    publishCallCount: 0,
    // The form stored every field itself: no repair was needed.
    requestLog: expect.not.arrayContaining([expect.stringContaining('PUT')]),
    drafts: [
      {
        id: (await fetchItem(api, item)).marketplaceDraftId,
        title: JUMPER.title,
        description: 'Warm and <b>soft</b>.\n\n#wool',
        priceCents: 1250,
        photoIds: Array(3).fill(expect.any(String)),
        category: 'Women › Jumpers',
        brand: 'Uniqlo',
        size: 'M / 38 / 10',
        colour: 'Dark green',
        condition: 'Very good',
      },
    ],
  });
  await expect((await openPopup(computer)).getByText('Every field is filled in.')).toBeVisible();
});

test('The extension asks for the website sign-in before it reserves a listing', async ({ api, computer }) => {
  const item = await createReadyItem(api, JUMPER);
  const popup = await openPairedPopup(computer, api);

  await getButton(popup, 'Save as draft').click();

  await expect(popup.getByRole('alert')).toHaveText('Sign in to Loopstall in this browser first.');
  expect(await fetchItem(api, item)).toMatchObject({ status: 'ready' });
});

test('The failure of a deleted item leaves the toolbar badge', async ({ api, computer }) => {
  const { id } = await createReadyItem(api, JUMPER);
  const popup = await openPairedPopup(computer, api);
  const getBadgeText = () => popup.evaluate('chrome.action.getBadgeText({})');
  await getButton(popup, 'Save as draft').click();
  await expect.poll(getBadgeText).toBe('!');

  await readData(api.DELETE('/items/{id}', { params: { path: { id } } }));
  await popup.reload();

  await expect.poll(getBadgeText).toBe('');
});

test('Unpairing in the popup revokes its token', async ({ api, computer }) => {
  const popup = await openPairedPopup(computer, api);
  await getButton(popup, 'Unpair').click();

  await getButton(popup.getByRole('dialog'), 'Unpair').click();

  await expect(popup.getByLabel('Pairing code')).toBeVisible();
  expect((await readData(api.GET('/pairing/extensions'))).results).toEqual([]);
});

test.describe('The extension, signed in to the website,', () => {
  test.beforeEach(({ computer, seller }) => signInToWebsite(computer, seller.marketplaceLogin));

  test(
    "shows the website's refusal, and ends with one complete draft after a faulty retry",
    { tag: '@fault' },
    async ({ api, computer, marketplace }) => {
      const item = await createReadyItem(api, JUMPER);
      const popup = await openPairedPopup(computer, api);
      await marketplace.injectFault('refusal', { message: 'Confirm your phone number.' });

      await getButton(popup, 'Save as draft').click();
      await expect(popup.getByRole('alert')).toHaveText('Confirm your phone number.');
      expect(await fetchItem(api, item)).toMatchObject({ status: 'pushFailed' });

      await marketplace.injectFault('emptyDraft');
      await marketplace.injectFault('lostResponse');
      await getButton(popup, 'Retry').click();
      await expect(popup.getByText('Draft saved')).toBeVisible();
      expect((await marketplace.getState()).drafts).toMatchObject([
        { priceCents: 1250, photoIds: [expect.any(String)] },
      ]);
    },
  );

  test(
    'finds the draft of a form that was closed while it saved',
    { tag: '@fault' },
    async ({ api, computer, marketplace }) => {
      const item = await createReadyItem(api, JUMPER);
      const popup = await openPairedPopup(computer, api);
      const navigation = pauseRequest(computer, `${MARKETPLACE_URL}/drafts`);
      await getButton(popup, 'Save as draft').click();
      await (await navigation).request().frame().page().close();
      await expect(popup.getByRole('alert')).toContainText('was closed');

      await popup.reload();

      await expect.poll(() => fetchItem(api, item)).toMatchObject({ status: 'pushed' });
      expect((await marketplace.getState()).drafts).toHaveLength(1);
    },
  );

  test(
    'waits for a save that timed out instead of repeating it',
    { tag: '@fault' },
    async ({ api, computer, marketplace }) => {
      await createReadyItem(api, JUMPER);
      const popup = await openPairedPopup(computer, api);
      await marketplace.injectFault('delayedChange');
      await getButton(popup, 'Save as draft').click();
      await getButton(popup, 'Retry').click();
      await expect(popup.getByRole('alert')).toContainText('may still be saving this draft');

      await marketplace.clearFaults();
      await getButton(popup, 'Retry').click();

      await expect(popup.getByText('Draft saved')).toBeVisible();
      expect((await marketplace.getState()).drafts).toHaveLength(1);
    },
  );

  test('drops the waiting items at a rate limit', { tag: '@fault' }, async ({ api, computer, marketplace }) => {
    await Promise.all([createReadyItem(api, JUMPER), createReadyItem(api, JUMPER)]);
    const popup = await openPairedPopup(computer, api);
    await marketplace.injectFault('rateLimit');

    await getButton(popup, 'Save 2 items as drafts').click();

    await expect(popup.getByRole('alert')).toContainText('asked for a pause');
    await expect(getButton(popup, 'Save 2 items as drafts')).toBeVisible();
    expect((await marketplace.getState()).requestLog.filter((line) => line.startsWith('POST'))).toHaveLength(1);
  });

  test('leaves an item without a garment out of the queue', async ({ api, computer }) => {
    await Promise.all([createReadyItem(api, JUMPER), createReadyItem(api, JUMPER)]);
    await createReadyItem(api, {}, BLANK_PHOTOS);

    const popup = await openPairedPopup(computer, api);

    await expect(popup.getByRole('article', { name: 'New item' })).toContainText('needs a title and a price');
    await expect(getButton(popup, 'Save 2 items as drafts')).toBeVisible();
  });

  test('finishes only the current item after Stop', async ({ api, computer, marketplace }) => {
    await Promise.all([createReadyItem(api, JUMPER), createReadyItem(api, JUMPER)]);
    const popup = await openPairedPopup(computer, api);
    const firstUpload = pauseRequest(computer, `${MARKETPLACE_URL}/api/v1/photos`);
    await getButton(popup, 'Save 2 items as drafts').click();
    const pausedUpload = await firstUpload;

    await getButton(popup, 'Stop').click();
    await pausedUpload.continue();

    await expect(popup.getByText('Hemlist only saves drafts')).toBeVisible();
    expect((await marketplace.getState()).drafts).toHaveLength(1);
  });

  test('shows markup, emoji, long and right-to-left text as text', async ({ api, computer, marketplace }) => {
    await createReadyItem(api, { ...JUMPER, title: EDGE_CASE_TEXT });
    const popup = await openPairedPopup(computer, api);
    await marketplace.injectFault('refusal', { message: EDGE_CASE_TEXT });

    await getButton(popup, 'Save as draft').click();

    for (const element of [popup.getByRole('alert'), popup.getByRole('heading', { level: 3 })]) {
      await expect(element).toHaveText(EDGE_CASE_TEXT);
      await expect(element).toHaveCSS('direction', 'rtl');
    }
    await expect(popup.locator('body')).toHaveJSProperty('scrollWidth', 380);
  });

  test('reports a refusal of any length', async ({ api, computer, marketplace }) => {
    const item = await createReadyItem(api, JUMPER);
    const popup = await openPairedPopup(computer, api);
    await marketplace.injectFault('refusal', { message: `Not\0 allowed ${'🚫'.repeat(3000)}` });

    await getButton(popup, 'Save as draft').click();

    await expect(popup.getByRole('alert')).toContainText('Not allowed 🚫');
    expect(await fetchItem(api, item)).toMatchObject({ status: 'pushFailed' });
  });

  test('stops at the free quota', async ({ api, computer, marketplace }) => {
    await Promise.all(Array.from({ length: 4 }, () => createReadyItem(api, JUMPER)));
    const popup = await openPairedPopup(computer, api);

    await getButton(popup, 'Save 4 items as drafts').click();

    await expect(popup.getByRole('alert')).toContainText('You have used your free listings', { timeout: 90_000 });
    await popup.getByRole('link', { name: "1 item wasn't saved" }).click();
    await expect(popup.getByRole('alert')).toBeInViewport();
    expect((await marketplace.getState()).drafts).toHaveLength(3);
  });

  test.describe('in a German browser,', () => {
    test.use({ locale: 'de-DE' });

    test('enters a decimal comma and names the fields that remain', async ({ api, computer, marketplace }) => {
      await createReadyItem(api, { ...JUMPER, priceChosen: '1250.50', brand: 'Small Knitting Mill', size: 'S/M' });
      const popup = await openPairedPopup(computer, api);

      await getButton(popup, 'Save as draft').click();

      await expect(popup.getByText('Still to fill in: Brand, Size')).toBeVisible();
      expect((await marketplace.getState()).drafts).toMatchObject([{ priceCents: 125_050 }]);
    });
  });
});
