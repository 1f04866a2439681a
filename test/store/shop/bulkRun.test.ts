import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildBulkPreview } from '../../../src/domain/bulkPrice';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { connectShop } from '../../../src/store/marketplaceLinkStore';
import { resumeBulkRun, startBulkRun, stopBulkRun } from '../../../src/store/shop/bulkRun';
import { getBulkEntries, useBulkRunStore } from '../../../src/store/shop/bulkRunStore';
import { createErrorResponse } from '../../support/fakeServer';
import { createListing, createPricingServices, SHOP_PATH } from '../../support/pricing';
import { SHOP } from '../../support/testServices';

const PERMIT_ROUTE = `POST ${SHOP_PATH}/price-changes`;

/** Takes the jumper and the jeans from 10.00 to 9.00. */
function createPreview(remainingCount = 100) {
  const context = { floorCentsByListingId: new Map(), recentlyReducedIds: new Set<string>(), remainingCount };
  return buildBulkPreview([createListing(), createListing({ id: 'jeans' })], { type: 'percent', percent: 10 }, context);
}

function getStatuses() {
  return getBulkEntries(SHOP.id)?.map(({ status }) => status);
}

test('a double tap writes each price once', async () => {
  const { services, marketplace } = await createPricingServices();

  await Promise.all([1, 2].map(() => startBulkRun(services, SHOP.id, createPreview())));

  expect(marketplace.setPrice.mock.calls.flat()).toEqual([
    { listingId: 'jumper', expectedPriceCents: 1000, newPriceCents: 900 },
    { listingId: 'jeans', expectedPriceCents: 1000, newPriceCents: 900 },
  ]);
});

test('rows beyond the limit are still waiting after a restart', async () => {
  const { services } = await createPricingServices();

  await startBulkRun(services, SHOP.id, createPreview(1));
  await useBulkRunStore.persist.rehydrate();

  expect(getStatuses()).toEqual(['applied', 'waiting']);
});

test('writes nothing when the run cannot be stored', async () => {
  const { services, marketplace } = await createPricingServices();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await startBulkRun(services, SHOP.id, createPreview());

  expect(marketplace.setPrice).not.toHaveBeenCalled();
});

test.each([
  ['refuses the permit', () => createErrorResponse(409, 'dailyLimitReached')],
  ['has already recorded the change', () => ({ result: 'ok' })],
])('writes nothing when the server %s', async (_case, handler) => {
  const { services, server, marketplace } = await createPricingServices();
  server.setHandler(PERMIT_ROUTE, handler);

  await startBulkRun(services, SHOP.id, createPreview());

  expect(marketplace.setPrice).not.toHaveBeenCalled();
});

test.each([
  ['the seller stops it', stopBulkRun],
  ['another shop is connected', () => connectShop({ ...SHOP, id: 'shop-2' })],
])('ends after the current listing when %s', async (_case, interruptRun) => {
  const { services, marketplace } = await createPricingServices();
  marketplace.setPrice.mockImplementationOnce(() => {
    interruptRun();
    return Promise.resolve({ outcome: 'applied' });
  });

  await startBulkRun(services, SHOP.id, createPreview());

  expect(getStatuses()).toEqual(['applied', 'waiting']);
});

test('skips a listing whose price changed after the preview', async () => {
  const { services, marketplace, reportedResults } = await createPricingServices();
  marketplace.setPrice.mockResolvedValueOnce({ outcome: 'priceChanged', currentPriceCents: 1400 });

  await startBulkRun(services, SHOP.id, createPreview());

  expect([getStatuses(), reportedResults]).toEqual([['priceChanged', 'applied'], { jumper: false, jeans: true }]);
});

test.each([
  [900, 'applied'],
  [1000, 'failed'],
])('after a lost response, a live price of %i means %s', async (priceCents, expected) => {
  const { services, marketplace } = await createPricingServices();
  marketplace.setPrice.mockRejectedValueOnce(new MarketplaceError('network', 'Connection closed'));
  marketplace.findListing.mockResolvedValue(createListing({ priceCents }));

  await startBulkRun(services, SHOP.id, createPreview());

  expect(getStatuses()).toEqual([expected, 'applied']);
});

test.each(['sessionExpired', 'rateLimited', 'blocked'] as const)(
  'pauses and releases the permit on %s',
  async (kind) => {
    const { services, marketplace, reportedResults } = await createPricingServices();
    marketplace.setPrice.mockRejectedValue(new MarketplaceError(kind, kind));

    await startBulkRun(services, SHOP.id, createPreview());

    expect([getStatuses(), reportedResults]).toEqual([['waiting', 'waiting'], { jumper: false }]);
  },
);

test('a retry repeats only the failed change, with its id and prices', async () => {
  const { services, server, marketplace } = await createPricingServices();
  marketplace.setPrice.mockRejectedValueOnce(new MarketplaceError('refused', 'Status 400'));
  await startBulkRun(services, SHOP.id, createPreview());

  await resumeBulkRun(services, SHOP.id, 'failed', 100);

  const [failedRequest, , ...retryRequests] = server.getRequestBodies(PERMIT_ROUTE);
  expect(retryRequests).toEqual([failedRequest]);
});
