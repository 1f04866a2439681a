import { createSignedInDevice } from './support';

/** Prepares a reduction by 1.00 for each of the first three listings. The first costs 10.00. */
async function preparePriceChanges() {
  const device = await createSignedInDevice();
  const { listings } = await device.controls.getState();
  const requests = listings.slice(0, 3).map(({ id, priceCents }) => {
    return { listingId: id, expectedPriceCents: priceCents, newPriceCents: priceCents - 100 };
  });
  const getFirstPrice = async () => (await device.controls.getState()).listings[0]!.priceCents;
  return { ...device, requests, request: requests[0]!, getFirstPrice };
}

describe('setPrice', () => {
  test('stores the new price', async () => {
    const { client, request, getFirstPrice } = await preparePriceChanges();
    expect(await client.setPrice(request)).toEqual({ outcome: 'applied' });
    expect(await getFirstPrice()).toBe(900);
  });

  test('skips a listing whose price changed since the preview', async () => {
    const { client, controls, request, getFirstPrice } = await preparePriceChanges();
    await controls.updateListing(request.listingId, { priceCents: 1500 });

    expect(await client.setPrice(request)).toEqual({ outcome: 'priceChanged', currentPriceCents: 1500 });
    expect(await getFirstPrice()).toBe(1500);
  });

  test('reports a retry after a lost response as already applied', async () => {
    const { client, controls, request } = await preparePriceChanges();
    await controls.injectFault('lostResponse');
    await expect(client.setPrice(request)).rejects.toMatchObject({ kind: 'network' });
    expect(await client.setPrice(request)).toEqual({ outcome: 'alreadyApplied' });
  });

  test.each(['sold', 'reserved', 'hidden'] as const)('skips a %s listing', async (status) => {
    const { client, controls, request } = await preparePriceChanges();
    await controls.updateListing(request.listingId, { status });
    expect(await client.setPrice(request)).toEqual({ outcome: 'notActive', status });
  });

  test("treats another shop's listing as deleted", async () => {
    const { request, getFirstPrice } = await preparePriceChanges();
    const { client: otherClient } = await createSignedInDevice();

    expect(await otherClient.setPrice(request)).toEqual({ outcome: 'notActive', status: 'deleted' });
    expect(await getFirstPrice()).toBe(1000);
  });
});

describe('pacing', () => {
  test('concurrent writes run one at a time', async () => {
    const { client, controls, requests } = await preparePriceChanges();

    await Promise.all(requests.map((request) => client.setPrice(request)));

    const itemRequests = (await controls.getState()).requestLog.filter((line) => line.includes('/items/'));
    expect(itemRequests.map((line) => line.slice(0, 3))).toEqual(['GET', 'PUT', 'GET', 'PUT', 'GET', 'PUT']);
  });

  test('a short Retry-After is waited for, and the write is repeated', async () => {
    const { client, controls, request } = await preparePriceChanges();
    await controls.injectFault('rateLimit', { retryAfterSeconds: 1 });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    expect(await client.setPrice(request)).toEqual({ outcome: 'applied' });
    expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 1000);
  });

  test('nothing is sent during a long Retry-After', async () => {
    const { client, controls, fetch, request } = await preparePriceChanges();
    await controls.injectFault('rateLimit', { retryAfterSeconds: 600 });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await client.setPrice(request).catch(() => undefined);
    fetch.mockClear();

    await expect(client.listDrafts()).rejects.toMatchObject({ kind: 'rateLimited', retryAfterSeconds: 600 });
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a persistent rate limit ends after three attempts', async () => {
    const { client, controls, request, countRequests } = await preparePriceChanges();
    await controls.injectFault('rateLimit', { retryAfterSeconds: 0, count: 10 });

    await expect(client.setPrice(request)).rejects.toMatchObject({ kind: 'rateLimited' });
    expect(await countRequests(`PUT /users/current/items/${request.listingId}/price`)).toBe(3);
  });

  test('a block stops every waiting write', async () => {
    const { client, controls, fetch, requests } = await preparePriceChanges();
    await controls.injectFault('block');

    const results = await Promise.allSettled(requests.map((request) => client.setPrice(request)));

    expect(results).toMatchObject(Array(3).fill({ reason: { kind: 'blocked' } }));
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
