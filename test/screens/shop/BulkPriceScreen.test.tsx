import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { BulkPriceScreen } from '../../../src/screens/shop/BulkPriceScreen';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { connectShop, expireMarketplaceLink } from '../../../src/store/marketplaceLinkStore';
import { createPricingServices, createUsage, SHOP_PATH } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';
import { SHOP } from '../../support/testServices';

// FlashList updates its state from timers, which would otherwise fire outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('selects only the listings that match the search', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);
  await userEvent.paste(await screen.findByLabelText('Search your listings'), 'JEANS');

  await pressButtons('Select all 1', 'Preview');

  expect(await screen.findByText('€2.00 less in total')).toBeVisible();
});

test('previews a fixed price that was typed with a comma', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);
  await pressButtons('Select all 2', 'Preview', 'Price change: −10%');

  await userEvent.press(screen.getByRole('radio', { name: 'Set price' }));
  await userEvent.paste(screen.getByLabelText('Set each price to'), '12,50');
  await pressButtons('Use this change');

  expect(screen.getByLabelText('From €30.00 to €25.00')).toBeVisible();
});

test('leaves the flagged listings out', async () => {
  const { services, server } = await createPricingServices();
  server.setHandler(`GET ${SHOP_PATH}/recent-reductions`, () => ({ listingIds: ['jeans'] }));
  await renderScreen(BulkPriceScreen, services);

  await pressButtons('Select all 2', 'Preview', 'Leave it out');

  expect(screen.getByText('€1.00 less in total')).toBeVisible();
});

test("keeps the listings beyond today's limit", async () => {
  const { services, server } = await createPricingServices();
  server.setHandler('GET /usage', () => createUsage(99));
  await renderScreen(BulkPriceScreen, services);
  await pressButtons('Select all 2', 'Preview', 'Apply');
  server.setHandler('GET /usage', () => createUsage(100));

  await pressButtons('Change prices');

  expect(await screen.findByText(/you can resume after midnight/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
});

test("shows the marketplace's reason for a failure, and retries it", async () => {
  const { services, marketplace } = await createPricingServices();
  const fieldMessages = [{ field: 'price', message: 'This item has an open offer.' }];
  marketplace.setPrice.mockRejectedValueOnce(new MarketplaceError('refused', 'Status 400', { fieldMessages }));
  await renderScreen(BulkPriceScreen, services);
  await pressButtons('Select all 2', 'Preview', 'Apply', 'Change prices');
  await screen.findByText('This item has an open offer.');

  await pressButtons('Retry 1 failed');

  expect(await screen.findByText('2 of 2 prices changed')).toBeVisible();
});

test('disables Apply when the connection drops during the preview', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);
  await pressButtons('Select all 2', 'Preview');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('keeps the selection through an expired session', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);
  await pressButtons('Select all 2');
  act(expireMarketplaceLink);
  await screen.findByText('Your sign-in has expired');

  act(() => connectShop(SHOP));

  expect(await screen.findByText('2 of 2 selected')).toBeVisible();
});
