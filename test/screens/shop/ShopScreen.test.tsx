import { screen, userEvent } from '@testing-library/react-native';

import { ShopScreen } from '../../../src/screens/shop/ShopScreen';
import { createPricingServices, createUsage } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';

test('totals the active listings only', async () => {
  const { services } = await createPricingServices();

  await renderScreen(ShopScreen, services);

  expect(await screen.findByText('€30.00')).toBeVisible();
});

test("opens a tool from its row, which shows today's usage", async () => {
  const { services, server } = await createPricingServices();
  server.setHandler('GET /usage', () => createUsage(12));
  await renderScreen(ShopScreen, services);

  await userEvent.press(await screen.findByText('12 of 100 prices today'));

  expect(screen.getByText('Opened BulkPrice')).toBeVisible();
});

test('offers to connect when no shop is linked', async () => {
  const { services } = await createPricingServices({ isConnected: false });
  await renderScreen(ShopScreen, services);

  await userEvent.press(screen.getByText('Connect Loopstall'));

  expect(screen.getByText('Opened MarketplaceConnect')).toBeVisible();
});
