import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SettingsScreen } from '../../../src/screens/account/SettingsScreen';
import { queryKeys } from '../../../src/services/api/queryKeys';
import { setInterfaceLanguage } from '../../../src/store/displaySettingsStore';
import { loadStoredState } from '../../../src/store/startup';
import { ACCOUNT, failNetwork } from '../../support/fakeServer';
import { pressButton, pressRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices } from '../../support/testServices';

async function renderSettings() {
  const context = await createTestServices();
  context.server.setHandler('PATCH /account', (changes: object) => ({ ...ACCOUNT, ...changes }));
  await loadStoredState(context.services);
  await renderScreen(SettingsScreen, context.services);
  await screen.findByText('New listings');
  return context;
}

async function chooseOption(setting: string, option: string) {
  await userEvent.press(screen.getByText(setting));
  await pressRadio(option);
}

afterEach(() => act(() => setInterfaceLanguage('en')));

test('saves the default price', async () => {
  const { server } = await renderSettings();

  await chooseOption('Default price', 'Maximum');

  await waitFor(() => expect(server.getRequestBodies('PATCH /account')).toEqual([{ defaultPriceChoice: 'max' }]));
});

test('shows the previous value again when a save fails', async () => {
  const { server } = await renderSettings();
  server.setHandler('PATCH /account', failNetwork);

  await chooseOption('Default price', 'Maximum');

  await screen.findByText(/can't be reached/);
  expect(screen.getByText('Fair')).toBeVisible();
});

test('switches the interface language', async () => {
  await renderSettings();

  await chooseOption('App language', 'Deutsch');

  expect(await screen.findByText('Neue Anzeigen')).toBeVisible();
});

test('asks before it deletes the account', async () => {
  const { server } = await renderSettings();

  await userEvent.press(screen.getByText('Delete account'));

  await screen.findByText('Delete your account?');
  expect(server.getRequestBodies('DELETE /account')).toEqual([]);
});

test('shows why a deletion failed', async () => {
  const { server } = await renderSettings();
  server.setHandler('DELETE /account', failNetwork);

  await userEvent.press(screen.getByText('Delete account'));
  await pressButton('Delete for good');

  expect(await screen.findByText(/can't be reached/)).toBeVisible();
});

test("a failed save does not replace another account's cached settings", async () => {
  const { services, server } = await renderSettings();
  const otherAccount = { ...ACCOUNT, id: 'account-2' };
  server.setHandler('PATCH /account', () => {
    services.queryClient.setQueryData(queryKeys.account, otherAccount);
    failNetwork();
  });

  await chooseOption('Default price', 'Maximum');

  await screen.findByText(/can't be reached/);
  expect(services.queryClient.getQueryData(queryKeys.account)).toEqual(otherAccount);
});
