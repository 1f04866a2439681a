import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useShopChecks } from '../../../src/hooks/shop/useShopChecks';
import type { Schemas } from '../../../src/services/api/types';
import { createAlertServices, createSearch } from '../../support/alerts';
import { failNetwork } from '../../support/fakeServer';
import { PRICE_RULE } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';

function ShopChecks() {
  useShopChecks();
  return null;
}

async function setUpChecks(searches: Schemas['SavedSearch'][] = []) {
  const context = await createAlertServices(searches);
  const { services, device } = context;
  device.notifications.addPressListener.mockReturnValue(() => undefined);

  async function startChecks() {
    await renderScreen(ShopChecks, services);
    await waitFor(() => expect(services.queryClient.getQueryState(['priceRules', 'shop-1'])?.status).toBe('success'));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  }
  return { ...context, backgroundTask: device.backgroundTask, startChecks };
}

test('checks at launch, and on each return to the foreground', async () => {
  const { server, startChecks } = await setUpChecks();
  await startChecks();

  act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  await waitFor(() => expect(server.getRequestBodies('POST /saved-searches/claim')).toHaveLength(2));
});

test.each([
  ['a search', [createSearch()], []],
  ['a like drop', [], [PRICE_RULE]],
])('registers the background task while %s is on', async (_name, searches, rules) => {
  const { backgroundTask, setRules, startChecks } = await setUpChecks(searches);
  setRules(rules);

  await startChecks();

  await waitFor(() => expect(backgroundTask.registerTask).toHaveBeenCalled());
});

test('unregisters the background task when everything is off', async () => {
  const { backgroundTask, startChecks } = await setUpChecks([createSearch({ enabled: false })]);

  await startChecks();

  await waitFor(() => expect(backgroundTask.unregisterTask).toHaveBeenCalled());
  expect(backgroundTask.registerTask).not.toHaveBeenCalled();
});

test('keeps the registration when the searches cannot be read', async () => {
  const { server, backgroundTask, startChecks } = await setUpChecks();
  server.setHandler('GET /saved-searches', failNetwork);

  await startChecks();

  expect(backgroundTask.unregisterTask).not.toHaveBeenCalled();
});

test.each([
  [{ listingId: '7', title: 'Coat' }, '{"url":"https://marketplace.example/items/7","title":"Coat"}'],
  [{}, 'Opened SearchAlerts'],
])('a launch from a notification with the data %j shows %s', async (data, expectedText) => {
  const { device, startChecks } = await setUpChecks();
  device.notifications.addPressListener.mockImplementationOnce((onPress) => {
    onPress(data);
    return () => undefined;
  });

  await startChecks();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
