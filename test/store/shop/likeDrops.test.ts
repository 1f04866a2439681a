import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { loadAccountStores } from '../../../src/store/accountStore';
import { connectShop } from '../../../src/store/marketplaceLinkStore';
import { checkLikeDrops } from '../../../src/store/shop/likeDrops';
import { runShopChecks } from '../../../src/store/shop/shopChecks';
import { ACCOUNT } from '../../support/fakeServer';
import { createListing, createPricingServices, LIKE_DROP, PRICE_RULE, SHOP_PATH } from '../../support/pricing';
import { SHOP } from '../../support/testServices';

const CHECK_ROUTE = `POST ${SHOP_PATH}/like-checks`;

/** The server answers every check with a drop for the jumper and one for the jeans. */
async function createCheckServices() {
  const context = await createPricingServices();
  const changes = [LIKE_DROP, { ...LIKE_DROP, id: 'change-2', listingId: 'jeans' }].map(context.permitChange);
  context.server.setHandler(CHECK_ROUTE, () => ({ changes }));
  context.setRules([PRICE_RULE]);
  return context;
}

test('overlapping checks write each drop once', async () => {
  const { services, marketplace } = await createCheckServices();

  await Promise.all([checkLikeDrops(services), checkLikeDrops(services)]);

  expect(marketplace.setPrice.mock.calls.flat()).toEqual([
    { listingId: 'jumper', expectedPriceCents: 1000, newPriceCents: 900 },
    { listingId: 'jeans', expectedPriceCents: 1000, newPriceCents: 900 },
  ]);
});

test('does not read the marketplace while every rule is off', async () => {
  const { services, marketplace, setRules } = await createCheckServices();
  setRules([{ ...PRICE_RULE, enabled: false }]);

  await checkLikeDrops(services);

  expect(marketplace.listListings).not.toHaveBeenCalled();
});

test('sends the listings that have a rule, with the sold and deleted ones as ended', async () => {
  const { services, server, setRules } = await createCheckServices();
  setRules(['jumper', 'coat', 'deleted'].map((listingId) => ({ ...PRICE_RULE, listingId })));

  await checkLikeDrops(services);

  expect(server.getRequestBodies(CHECK_ROUTE)).toEqual([
    {
      listings: [{ listingId: 'jumper', price: '10.00', likeCount: 3, isActive: true }],
      endedListingIds: ['coat', 'deleted'],
    },
  ]);
});

test('ends no rule when the shop cannot be read completely', async () => {
  const { services, server, marketplace } = await createCheckServices();
  marketplace.listListings.mockRejectedValue(new MarketplaceError('unavailable', 'Page 2 returned status 503'));

  await checkLikeDrops(services);

  expect(server.getRequestBodies(CHECK_ROUTE)).toEqual([]);
});

test('ends no rule when another shop is connected during the check', async () => {
  const { services, server, marketplace } = await createCheckServices();
  marketplace.listListings.mockImplementation(() => {
    connectShop({ ...SHOP, id: 'shop-2' });
    return Promise.resolve([createListing({ id: 'scarf', sellerId: 'shop-2' })]);
  });

  await checkLikeDrops(services);

  expect(server.getRequestBodies(CHECK_ROUTE)).toEqual([]);
});

test('continues after a refused drop', async () => {
  const { services, marketplace, reportedResults } = await createCheckServices();
  marketplace.setPrice.mockRejectedValueOnce(new MarketplaceError('refused', 'Status 400'));

  await checkLikeDrops(services);

  expect(reportedResults).toEqual({ jumper: false, jeans: true });
});

test('leaves the drops to the next check after a lost response', async () => {
  const { services, marketplace, reportedResults } = await createCheckServices();
  marketplace.setPrice.mockRejectedValueOnce(new MarketplaceError('network', 'Connection closed'));

  await checkLikeDrops(services);

  expect(reportedResults).toEqual({});
});

test('a call during a check resolves only when that check has ended', async () => {
  const { services, marketplace } = await createCheckServices();
  void checkLikeDrops(services);

  await checkLikeDrops(services);

  expect(marketplace.setPrice).toHaveBeenCalledTimes(2);
});

test('a block stops the scheduled checks, also after a restart', async () => {
  const { services, marketplace } = await createCheckServices();
  marketplace.listListings.mockRejectedValue(new MarketplaceError('blocked', 'Blocked'));
  await runShopChecks(services);
  await loadAccountStores(ACCOUNT.id);

  await runShopChecks(services);

  expect(marketplace.listListings).toHaveBeenCalledTimes(1);
});
