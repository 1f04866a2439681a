import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../src/services/api/client';
import { test } from './support/fixtures';
import { getButton, getVisibleText, openTab } from './support/locators';
import { openThread, runSearchCheck } from './support/messageSteps';
import { captureEnlarged, captureScreen, enlargeText, SMALL_DARK_GERMAN } from './support/screenshots';
import { API_URL } from './support/stack';

async function saveSearches(api: ApiClient) {
  for (const body of [
    { keywords: 'linen shorts', enabled: false },
    { keywords: 'waxed jacket', brand: 'Barbour', size: 'M', maxPrice: '80.00', enabled: true },
    { keywords: 'wool coat', maxPrice: '75.00', enabled: true },
  ]) {
    await api.PUT('/saved-searches/{id}', { params: { path: { id: randomUUID() } }, body });
  }
}

test('Inbox and threads', async ({ app, marketplace }) => {
  await marketplace.updateListing((await marketplace.getState()).listings[4]!.id, { status: 'reserved' });
  await openThread(app, 'friperie.du.coin');
  await captureScreen(app, 'messages/thread');

  await getButton(app, 'Show all 3').click();
  await captureScreen(app, 'messages/suggestions');

  await getButton(app.getByRole('dialog'), /Counter-offer/).click();
  await marketplace.injectFault('serverError');
  await getButton(app, 'Send').click();
  await captureScreen(app, 'messages/thread-unconfirmed');

  await getButton(app, 'Send').click();
  await captureScreen(app, 'messages/thread-sent');

  await getButton(app, 'Back').click();
  await captureScreen(app, 'messages/inbox');

  await app.route(`${API_URL}/threads/suggest`, (route) => route.abort());
  await getButton(app, /thrift.magpie/).click();
  await getButton(app, 'Suggested replies').click();
  await getButton(app, 'Retry').waitFor();
  await captureScreen(app, 'messages/suggestions-failed');
  await getButton(app, 'Close').click();

  await app.context().setOffline(true);
  await app.getByLabel('Your reply').fill('Let me check tonight');
  await captureScreen(app, 'messages/thread-offline');
  await getButton(app, 'Back').click();
  await captureScreen(app, 'messages/inbox-offline');
});

test('Reply limit and empty inbox', async ({ app, api, marketplace }) => {
  for (let count = 0; count < 50; count++) {
    await api.PUT('/reply-permits/{id}', { params: { path: { id: randomUUID() } } });
  }
  await marketplace.deleteListing((await marketplace.getState()).listings[3]!.id);
  await openThread(app, 'denim.archive');
  await captureScreen(app, 'messages/thread-limit');

  await app.route('**/conversations?*', async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { entries: [], total_pages: 0, total_entries: 0 } });
  });
  await getButton(app, 'Back').click();
  await captureScreen(app, 'messages/inbox-empty');

  await app.route('**/conversations?*', (route) => route.abort());
  await app.goto('/');
  await openTab(app, 'Messages');
  await getButton(app, 'Retry').waitFor();
  await captureScreen(app, 'messages/inbox-error');
});

test('Search alerts', async ({ app, api, apiToken, marketplace }) => {
  await getButton(app, 'Search alerts').click();
  await captureScreen(app, 'alerts/empty');

  await getButton(app, 'Add a search').click();
  await app.getByLabel('Max. price').fill('0,5');
  await getButton(app, 'Save search').click();
  await captureScreen(app, 'alerts/editor-invalid');
  await getButton(app, 'Close').click();
  await captureScreen(app, 'alerts/editor-discard');

  await saveSearches(api);
  await app.evaluate(() => localStorage.removeItem('query-cache'));
  await app.reload();
  await getButton(app, 'Search alerts').click();
  await getVisibleText(app, 'Nothing matches yet').waitFor();
  await captureScreen(app, 'alerts/permission');

  await getButton(app, 'Allow notifications').click();
  await getButton(app, 'Back').click();
  await marketplace.addMarketListing({ title: 'COS navy belted wool coat', brand: 'COS', size: 'M', priceCents: 4800 });
  await runSearchCheck(app, apiToken);
  await captureScreen(app, 'alerts/notification');
  await getButton(app, /New match/).click();
  await captureScreen(app, 'alerts/match');

  await getButton(app, 'Back').click();
  await getButton(app, 'Search alerts').click();
  await captureScreen(app, 'alerts/list');

  await getButton(app, 'Edit Barbour waxed jacket').click();
  await captureScreen(app, 'alerts/editor');
  await getButton(app, 'Delete search').click();
  await captureScreen(app, 'alerts/editor-deletion');
  await getButton(app, 'Cancel').click();
  await getButton(app, 'Close').click();

  await app.context().setOffline(true);
  await captureScreen(app, 'alerts/offline');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Messages and alerts on a small phone', async ({ app }) => {
    await app.evaluate(() => localStorage.setItem('preview-notification-permission', 'blocked'));
    await getButton(app, /aufträge/).click();
    await getButton(app, 'Suche hinzufügen').click();
    await enlargeText(app);
    await app.getByLabel('Suchbegriffe').fill('floral midi dress');
    await app.getByLabel('Max. Preis').fill('45');
    await captureEnlarged(app, 'alerts/editor-small');
    await getButton(app, 'Suche speichern').click();
    await getVisibleText(app, 'Zuletzt geprüft').waitFor();
    await captureEnlarged(app, 'alerts/list-small');

    await getButton(app, 'Zurück').click();
    await openTab(app, 'Postfach');
    await captureEnlarged(app, 'messages/inbox-small');
    await getButton(app, /friperie/).click();
    await captureEnlarged(app, 'messages/thread-small');
    await getButton(app, 'Alle 3 zeigen').click();
    await captureEnlarged(app, 'messages/suggestions-small');
  });
});
