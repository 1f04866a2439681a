import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { BulkPriceScreen } from '../../../src/screens/shop/BulkPriceScreen';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import type { SetPriceResult } from '../../../src/services/marketplace/types';
import { connectShop, expireMarketplaceLink } from '../../../src/store/marketplaceLinkStore';
import { installFakeTimers, pressButton } from '../../support/interactions';
import { createListing, createPricingServices, createUsage, SHOP_PATH } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';
import { SHOP } from '../../support/testServices';

installFakeTimers();

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

test('selects only the listings that match the search', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);
  await userEvent.paste(await screen.findByLabelText('Search your listings'), 'JEANS');

  await pressButtons('Select all 1', 'Preview');

  expect(await screen.findByText('€2.00 less in total')).toBeVisible();
});

test.each([
  ['Over 30 days old', 'Old jumper'],
  ['No likes', 'Old jumper'],
  ['Liked', 'New jeans'],
  ['Last 7 days', 'New jeans'],
])('the filter "%s" shows only "%s"', async (name, expectedTitle) => {
  const { services, marketplace } = await createPricingServices();
  marketplace.listListings.mockResolvedValue([
    createListing({ title: 'Old jumper', likeCount: 0, createdAt: '2020-01-01T10:00:00Z' }),
    createListing({ id: 'jeans', title: 'New jeans', createdAt: new Date().toISOString() }),
  ]);
  await renderScreen(BulkPriceScreen, services);

  await userEvent.press(await screen.findByRole('radio', { name }));

  expect(screen.getByRole('checkbox')).toHaveTextContent(expectedTitle, { exact: false });
});

test('leads to the drafts when the shop has no listing', async () => {
  const { services, marketplace } = await createPricingServices();
  marketplace.listListings.mockResolvedValue([]);
  await renderScreen(BulkPriceScreen, services);

  await pressButtons('Open my drafts');

  expect(screen.getByText(/marketplace.example\/drafts/)).toBeVisible();
});

test('leaves one listing out of the preview', async () => {
  const { services } = await createPricingServices();
  await renderScreen(BulkPriceScreen, services);

  await pressButtons('Select all 2', 'Preview', 'Leave out Wool jumper');

  expect(screen.getByText('€2.00 less in total')).toBeVisible();
});

test('keeps the screen on during a run', async () => {
  const { services, marketplace } = await createPricingServices();
  let finishWrite!: (result: SetPriceResult) => void;
  marketplace.setPrice.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  await renderScreen(BulkPriceScreen, services);
  jest.mocked(useKeepAwake).mockClear();

  await pressButtons('Select all 2', 'Preview', 'Apply', 'Change prices');

  expect(useKeepAwake).toHaveBeenCalled();
  finishWrite({ outcome: 'applied' });
  await screen.findByText('All done');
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
