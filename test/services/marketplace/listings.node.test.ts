import sharp from 'sharp';

import { getListingUrl } from '../../../src/services/marketplace/urls';
import { createPushRequest, createSignedInDevice } from './support';

describe('listListings', () => {
  test('follows every page of a shop with 2,000 listings', async () => {
    const { client, controls } = await createSignedInDevice();
    await controls.resetShop(2000);
    expect(await client.listListings()).toHaveLength(2000);
  });

  test('rejects instead of returning a partial list', async () => {
    const { client, controls } = await createSignedInDevice();
    await controls.injectFault('pageFailure');
    await expect(client.listListings()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('misses no listing when another is deleted between two pages', async () => {
    const { client, controls, fetch, fetchWithCookies } = await createSignedInDevice();
    const [deletedListing, ...expectedListings] = (await controls.getState()).listings;
    fetch.mockImplementationOnce(fetchWithCookies).mockImplementationOnce(async (url, init) => {
      await controls.deleteListing(deletedListing!.id);
      return fetchWithCookies(url, init);
    });

    const listings = await client.listListings();

    expect(listings.map(({ id }) => id)).toEqual(expectedListings.map(({ id }) => id));
  });

  test.each([
    [undefined, ['active']],
    [{ includeInactive: true }, ['active', 'sold', 'reserved', 'hidden']],
  ])('with options %j returns the statuses %j', async (options, expectedStatuses) => {
    const { client } = await createSignedInDevice();
    await client.pushDraft(createPushRequest());
    const listings = await client.listListings(options);
    expect(new Set(listings.map(({ status }) => status))).toEqual(new Set(expectedStatuses));
  });

  test.each([4250, 39_900, 1999])('parses the decimal string for %i cents', async (priceCents) => {
    const { client, controls } = await createSignedInDevice();
    const { listings } = await controls.getState();
    await controls.updateListing(listings[0]!.id, { priceCents });
    expect((await client.listListings())[0]).toMatchObject({ priceCents, currency: 'EUR' });
  });

  test('gives a JPEG that loads without cookies', async () => {
    const { client } = await createSignedInDevice();
    const [listing] = await client.listListings();
    const response = await fetch(listing!.photoUrl!);
    expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({ format: 'jpeg' });
  });
});

test('findListing returns the live like count', async () => {
  const { client, controls } = await createSignedInDevice();
  const { id, likeCount } = (await controls.getState()).listings[0]!;
  await controls.addLike(id);
  expect(await client.findListing(id)).toMatchObject({ likeCount: likeCount + 1 });
});

describe('searchListings', () => {
  test('sends every part of the query', async () => {
    const { client, controls } = await createSignedInDevice();
    const match = { title: 'Quilted gilet', brand: 'H&M', size: 'M', priceCents: 2000 };
    for (const change of [{}, { title: 'Silk scarf' }, { brand: 'COS' }, { size: 'L' }, { priceCents: 2001 }]) {
      await controls.addMarketListing({ ...match, ...change });
    }

    const results = await client.searchListings({ keywords: 'gilet', brand: 'H&M', size: 'M', maxPriceCents: 2000 });

    const addedResults = results.filter(({ description }) => description.endsWith('just listed.'));
    expect(addedResults).toMatchObject([{ ...match, size: 'M / 38 / 10' }]);
  });

  test('passes on the changing order in which results arrive', async () => {
    const { client } = await createSignedInDevice();
    const [firstTopResult] = await client.searchListings({ keywords: 'coat' });
    const [secondTopResult] = await client.searchListings({ keywords: 'coat' });
    expect(secondTopResult!.id).not.toBe(firstTopResult!.id);
  });

  test('gives results that have a listing page', async () => {
    const { client, config } = await createSignedInDevice();
    const [result] = await client.searchListings({ keywords: 'hoodie' });
    const response = await fetch(getListingUrl(config, result!.id));
    expect(await response.text()).toContain(result!.title);
  });
});

test("removes NUL from another seller's title", async () => {
  const { client, controls } = await createSignedInDevice();
  await controls.addMarketListing({ title: 'Duffle\0 coat', priceCents: 4500 });

  expect((await client.searchListings({ keywords: 'duffle' })).map(({ title }) => title)).toContain('Duffle coat');
});
