import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ItemsScreen } from '../../../src/screens/items/ItemsScreen';
import { queryKeys } from '../../../src/services/api/queryKeys';
import type { Services } from '../../../src/services/services';
import { editItem } from '../../../src/store/items/editStore';
import { fetchEditableItems } from '../../../src/store/items/itemLists';
import { installFakeTimers, pressButton, pressRadio, typeText } from '../../support/interactions';
import { createItemServices } from '../../support/itemRoutes';
import { createItem } from '../../support/items';
import { renderScreen } from '../../support/renderScreen';

const JEANS = createItem();
const DRESS = createItem({ id: 'item-2', title: 'Robe d’été', status: 'pushed' });

async function renderItems(services: Services) {
  await renderScreen(ItemsScreen, services);
  await screen.findByText(JEANS.title);
}

async function openItems() {
  const context = await createItemServices([JEANS, DRESS]);
  await renderItems(context.services);
  return context;
}

beforeEach(installFakeTimers);

test('opens the editor of an item', async () => {
  await openItems();

  await pressButton(/Robe/);

  expect(await screen.findByText('{"itemId":"item-2"}')).toBeVisible();
});

test('shows unsent edits', async () => {
  await openItems();

  act(() => editItem('item-1', { title: 'Edited title' }));

  expect(screen.getByText('Edited title')).toBeVisible();
});

test('asks the server for the search and the status', async () => {
  const { server } = await openItems();
  server.setHandler('GET /items', (_body, url) => ({
    results: url.search === '?search=robe&status=pushed' ? [] : [JEANS],
    nextCursor: null,
  }));

  typeText('Search your items', ' robe ');
  await pressRadio('Drafts');

  expect(await screen.findByText('No matching items')).toBeVisible();
});

test('loads the next page at the end of the list', async () => {
  const { services, server } = await createItemServices();
  server.setHandler('GET /items', (_body, url) =>
    url.searchParams.has('cursor') ? { results: [DRESS], nextCursor: null } : { results: [JEANS], nextCursor: 'next' },
  );

  await renderItems(services);

  expect(await screen.findByText(DRESS.title)).toBeVisible();
});

test('searches the items on the phone when offline', async () => {
  await openItems();
  act(() => onlineManager.setOnline(false));

  typeText('Search your items', 'ETE');

  await waitFor(() => expect(screen.queryByText(JEANS.title)).toBeNull());
  expect(screen.getByText(DRESS.title)).toBeVisible();
});

test('lists prefetched items when it first opens offline', async () => {
  const { services } = await createItemServices();
  services.queryClient.setQueryData(queryKeys.editableItems, await fetchEditableItems(services));
  onlineManager.setOnline(false);

  await renderScreen(ItemsScreen, services);

  expect(await screen.findByText(JEANS.title)).toBeVisible();
});

test('offers a new batch when there is no item', async () => {
  const { services } = await createItemServices([]);
  await renderScreen(ItemsScreen, services);

  await pressButton('New batch');

  expect(await screen.findByText('Opened PhotoPicker')).toBeVisible();
});
