import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SearchAlertsScreen } from '../../../src/screens/shop/SearchAlertsScreen';
import type { Schemas } from '../../../src/services/api/types';
import type { NotificationPermission } from '../../../src/services/device/notifications';
import { createAlertServices, createMatch, createSearch } from '../../support/alerts';
import { failNetwork } from '../../support/fakeServer';
import { installFakeTimers } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

installFakeTimers();

jest.mock('expo-crypto', () => ({ randomUUID: () => 's-1' }));

const SAVE_ROUTE = 'PUT /saved-searches/s-1';

async function renderAlerts(searches: Schemas['SavedSearch'][], permission: NotificationPermission = 'granted') {
  const context = await createAlertServices(searches);
  context.server.setHandler(SAVE_ROUTE, createSearch);
  context.device.notifications.getPermission.mockResolvedValue(permission);
  await renderScreen(SearchAlertsScreen, context.services);
  await screen.findByText('Add a search');
  return context;
}

async function enterNewSearch(values: Record<string, string>) {
  await userEvent.press(screen.getByText('Add a search'));
  for (const [label, text] of Object.entries(values)) await userEvent.paste(screen.getByLabelText(label), text);
}

test('saves a search as typed, and checks it at once', async () => {
  const { server } = await renderAlerts([]);
  await enterNewSearch({ Keywords: ' wool coat ', Brand: 'COS', 'Max. price': '49,5' });

  await userEvent.press(screen.getByText('Save search'));

  await screen.findByText('COS wool coat');
  expect(server.getRequestBodies(SAVE_ROUTE)).toEqual([
    { keywords: 'wool coat', brand: 'COS', size: null, maxPrice: '49.50', enabled: true },
  ]);
  expect(server.getRequestBodies('POST /saved-searches/claim')).toHaveLength(1);
});

test('asks for the notification permission only when the first search is saved', async () => {
  const { requestPermission } = (await renderAlerts([], 'requestable')).device.notifications;
  await enterNewSearch({ Keywords: 'coat' });
  expect(requestPermission).not.toHaveBeenCalled();

  await userEvent.press(screen.getByText('Save search'));

  await screen.findByText('Notifications are off');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a search needs keywords or a brand', async () => {
  await renderAlerts([]);
  await enterNewSearch({ Size: 'M' });

  await userEvent.press(screen.getByText('Save search'));

  expect(screen.getByText('Enter keywords or a brand.')).toBeOnTheScreen();
});

test('closing the editor asks before it discards typed text', async () => {
  await renderAlerts([]);
  await enterNewSearch({ Keywords: 'coat' });

  await userEvent.press(screen.getByLabelText('Close'));
  await userEvent.press(screen.getByText('Keep editing'));

  expect(screen.getByLabelText('Keywords')).toHaveDisplayValue('coat');
});

test('shows a search as on when switching it off fails', async () => {
  const { server } = await renderAlerts([createSearch()]);
  server.setHandler(SAVE_ROUTE, failNetwork);

  fireEvent(screen.getByLabelText('Alerts for coat'), 'valueChange', false);

  await screen.findByText(/can't be reached/);
  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});

test('deletes a search after a confirmation', async () => {
  const { server } = await renderAlerts([createSearch()]);
  server.setHandler('DELETE /saved-searches/s-1', () => null);
  await userEvent.press(screen.getByLabelText('Edit coat'));
  await userEvent.press(screen.getByText('Delete search'));

  await userEvent.press(screen.getByText('Delete search'));

  expect(await screen.findByText('Looking for something?')).toBeOnTheScreen();
});

test('marks only the matches that arrived since the last visit as new', async () => {
  await renderAlerts([createSearch({ matches: [createMatch('1')] })]);
  screen.unmount();

  await renderAlerts([createSearch({ matches: ['2', '1'].map(createMatch) })]);

  expect(await screen.findByRole('button', { name: /New/ })).toHaveTextContent(/Coat 2/);
});

test('explains a denied permission, and leads to the system settings', async () => {
  const { device } = await renderAlerts([createSearch()], 'blocked');

  await userEvent.press(await screen.findByText('Open settings'));

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('an eleventh search cannot be added', async () => {
  await renderAlerts(Array.from({ length: 10 }, (_, index) => createSearch({ id: `s-${index}` })));

  await screen.findByText('10 of 10 searches');

  expect(screen.getByRole('button', { name: 'Add a search' })).toBeDisabled();
});

test('is disabled offline', async () => {
  await renderAlerts([createSearch()]);

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a search' })).toBeDisabled();
});
