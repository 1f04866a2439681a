import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, openTab } from './support/locators';
import type { MarketplaceControls } from './support/marketplaceControls';
import { openThread, runSearchCheck } from './support/messageSteps';
import { connectMarketplace } from './support/signIn';

const BUYER_NAME = 'thrift.magpie';

/** Returns the messages after the buyer's opening question. */
async function listReplies(marketplace: MarketplaceControls) {
  const { threads } = await marketplace.getState();
  return threads.find(({ otherLogin }) => otherLogin === BUYER_NAME)!.messages.slice(1);
}

test('Reply is never auto-sent', async ({ app, marketplace }) => {
  await openThread(app, BUYER_NAME);
  await getButton(app, 'Show all 3').click();

  await getButton(app.getByRole('dialog'), "Hi! Yes, it's still available.").click();

  await expect(app.getByLabel('Your reply')).toHaveValue("Hi! Yes, it's still available.");
  await expect(app.getByRole('dialog')).toBeHidden();
  expect(await listReplies(marketplace)).toEqual([]);

  await getButton(app, 'Send').dblclick();

  await expect(getVisibleText(app, '49 of 50 replies left today')).toBeVisible();
  expect(await listReplies(marketplace)).toMatchObject([{ sender: 'seller', text: "Hi! Yes, it's still available." }]);
});

test('Expired session reconnects', async ({ app, seller }) => {
  // The badge shows that the first inbox request has finished.
  await expect(app.getByRole('tab', { name: 'Messages' })).toContainText('4');
  await app.context().clearCookies();

  await openTab(app, 'Messages');

  await expect(app.getByRole('heading', { name: 'Connect Loopstall' })).toBeVisible();
  await expect(getVisibleText(app, /expired/)).toBeVisible();
  await connectMarketplace(app, seller.marketplaceLogin);
  await expect(getVisibleText(app, BUYER_NAME)).toBeVisible();
});

test('A reply whose response is lost is shown as sent, once', { tag: '@fault' }, async ({ app, marketplace }) => {
  await openThread(app, BUYER_NAME);
  await app.getByLabel('Your reply').fill('It is!');
  await marketplace.injectFault('lostResponse');

  await getButton(app, 'Send').click();

  await expect(app.getByLabel('Your reply')).toHaveValue('');
  await expect(getVisibleText(app, 'It is!')).toBeVisible();
  expect(await listReplies(marketplace)).toMatchObject([{ text: 'It is!' }]);
});

test(
  'A session that expires during a send returns to the unsent reply',
  { tag: '@fault' },
  async ({ app, seller, marketplace }) => {
    await openThread(app, BUYER_NAME);
    await app.getByLabel('Your reply').fill('It is!');
    await marketplace.expireSession();

    await getButton(app, 'Send').click();
    await connectMarketplace(app, seller.marketplaceLogin);

    await expect(getVisibleText(app, 'Not sent')).toBeVisible();
    await expect(app.getByLabel('Your reply')).toHaveValue('It is!');
    expect(await listReplies(marketplace)).toEqual([]);
  },
);

test('A saved search notifies a new match, which opens in the marketplace', async ({ app, apiToken, marketplace }) => {
  await getButton(app, 'Search alerts').click();
  await getButton(app, 'Add a search').click();
  await app.getByLabel('Keywords').fill('duffle coat');
  await app.getByLabel('Max. price').fill('60,50');
  await getButton(app, 'Save search').click();
  await expect(getVisibleText(app, 'Nothing matches yet')).toBeVisible();

  await marketplace.addMarketListing({ title: 'Navy duffle coat', priceCents: 4500 });
  await marketplace.addMarketListing({ title: 'Camel duffle coat', priceCents: 9000 });
  await runSearchCheck(app, apiToken);

  await expect(getButton(app, /New match/)).toHaveText(['New match for “duffle coat” Navy duffle coat · €45.00']);
  await getButton(app, /New match/).click();
  await expect(app.frameLocator('iframe').getByRole('heading', { name: 'Navy duffle coat' })).toBeVisible();
});
