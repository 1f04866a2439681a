import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { checkSavedSearches, useSearchCheckStore } from '../../../src/store/alerts/searchChecks';
import { runShopChecks } from '../../../src/store/shop/shopChecks';
import { createAlertServices, createMatch, createSearch } from '../../support/alerts';
import { createErrorResponse } from '../../support/fakeServer';
import { createListing } from '../../support/pricing';

/** Makes one search due for each argument, which holds the ids of that search's new matches. */
async function setUpDueSearches(...newListingIds: string[][]) {
  const searches = newListingIds.map((_, index) => ({ ...createSearch({ id: `s-${index}` }), checkId: 'check-1' }));
  const context = await createAlertServices(searches);
  const { server, marketplace, device } = context;
  server.setHandler('POST /saved-searches/claim', () => ({ searches }));
  newListingIds.forEach((listingIds, index) =>
    server.setHandler(`POST /saved-searches/s-${index}/results`, () => ({ newMatches: listingIds.map(createMatch) })),
  );
  marketplace.searchListings.mockResolvedValue([]);
  return { ...context, listNotifications: () => device.notifications.showNotification.mock.calls.flat() };
}

test('reports only the results that meet the search', async () => {
  const { services, server, marketplace } = await setUpDueSearches([]);
  marketplace.searchListings.mockResolvedValue(
    ['Promoted hat', 'Wool coat'].map((title) => createListing({ title, sellerId: 'other-shop' })),
  );

  await checkSavedSearches(services);

  expect(server.getRequestBodies('POST /saved-searches/s-0/results')).toMatchObject([
    { checkId: 'check-1', listings: [{ title: 'Wool coat', price: '10.00' }] },
  ]);
});

test('a listing that two searches find raises one notification', async () => {
  const { services, listNotifications } = await setUpDueSearches(['7'], ['7']);

  await checkSavedSearches(services);

  expect(listNotifications()).toMatchObject([
    { title: 'New match for “coat”', body: 'Coat 7 · M · €45.00', data: { listingId: '7' } },
  ]);
});

test('matches beyond the newest three share one notification', async () => {
  const { services, listNotifications } = await setUpDueSearches(['5', '4', '3', '2', '1']);

  await checkSavedSearches(services);

  expect(listNotifications().map(({ data, title }) => data.listingId ?? title)).toEqual([
    '2 more matches for “coat”',
    '3',
    '4',
    '5',
  ]);
});

test('a search that was deleted during its check does not stop the next', async () => {
  const { services, server, listNotifications } = await setUpDueSearches([], ['7']);
  server.setHandler('POST /saved-searches/s-0/results', () => createErrorResponse(404, 'notFound'));

  await checkSavedSearches(services);

  expect(listNotifications()).toHaveLength(1);
});

test('a block stops the check, and is reported', async () => {
  const { services, marketplace } = await setUpDueSearches([], []);
  marketplace.searchListings.mockRejectedValue(new MarketplaceError('blocked', 'Blocked'));

  await checkSavedSearches(services);

  expect(marketplace.searchListings.mock.calls).toHaveLength(1);
  expect(useSearchCheckStore.getState().hasFailed).toBe(true);
});

test.each([{ isConnected: false }, { isSignedIn: false }])('claims nothing with %j', async (options) => {
  const { services, server } = await createAlertServices([], options);

  await checkSavedSearches(services);

  expect(server.getRequestBodies('POST /saved-searches/claim')).toEqual([]);
});

test('a block stops the scheduled checks', async () => {
  const { services, server, marketplace } = await setUpDueSearches([]);
  marketplace.searchListings.mockRejectedValue(new MarketplaceError('blocked', 'Blocked'));
  await runShopChecks(services);

  await runShopChecks(services);

  expect(server.getRequestBodies('POST /saved-searches/claim')).toHaveLength(1);
});
