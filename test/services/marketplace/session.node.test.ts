import { getLoginUrl } from '../../../src/services/marketplace/urls';
import { createDevice, createPushRequest, createSignedInDevice } from './support';

function advanceClock(minutes: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
}

describe('sign-in', () => {
  test('is detected with the identity of the shop', async () => {
    const { client, controls, login } = await createSignedInDevice();
    const { shopId } = await controls.getState();
    expect(await client.detectSignIn()).toEqual({ id: shopId, name: login, currency: 'EUR' });
  });

  test("is not complete with an anonymous visitor's cookies", async () => {
    const { client, config, jar, fetchWithCookies, onSessionExpired } = createDevice();
    await fetchWithCookies(getLoginUrl(config), {});

    expect(await jar.getCookieString(config.origin)).toContain('access_token=');
    expect(await client.detectSignIn()).toBeNull();
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  test("takes the web view's cookies before it asks for the current user", async () => {
    const { client, cookieStore, signIn } = createDevice();
    cookieStore.synchronizeCookies.mockImplementationOnce(signIn);
    expect(await client.detectSignIn()).not.toBeNull();
  });
});

describe('access cookie', () => {
  test.each([
    { minutes: 30, expectedCount: 0 },
    { minutes: 57, expectedCount: 1 },
    { minutes: 6 * 24 * 60, expectedCount: 1 },
  ])('concurrent calls after $minutes minutes send $expectedCount refresh requests', async (testCase) => {
    const { client, countRequests } = await createSignedInDevice();
    advanceClock(testCase.minutes);

    await Promise.all([client.getShop(), client.listDrafts(), client.listThreads()]);

    expect(await countRequests('POST /session/refresh')).toBe(testCase.expectedCount);
  });

  test('a refresh extends the session by a week', async () => {
    const { client, login } = await createSignedInDevice();
    advanceClock(6 * 24 * 60);
    await client.getShop();
    advanceClock(6 * 24 * 60);
    expect(await client.getShop()).toMatchObject({ name: login });
  });

  test('a refresh without a connection does not expire the session', async () => {
    const { client, fetch, onSessionExpired } = await createSignedInDevice();
    advanceClock(90);
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

    await expect(client.getShop()).rejects.toMatchObject({ kind: 'network' });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

test.each<[string, (device: ReturnType<typeof createDevice>) => unknown]>([
  ['a 401', ({ controls }) => controls.expireSession()],
  ['the loss of its cookies', ({ jar }) => jar.removeAllCookies()],
  ['eight days without use', () => advanceClock(8 * 24 * 60)],
  ['a disconnect', ({ client }) => client.disconnect()],
])('the session is reported as expired after %s', async (_cause, endSession) => {
  const device = await createSignedInDevice();
  await endSession(device);

  await expect(device.client.listThreads()).rejects.toMatchObject({ kind: 'sessionExpired' });
  expect(device.onSessionExpired).toHaveBeenCalledTimes(1);
});

describe('CSRF token', () => {
  test('is requested once per session', async () => {
    const { client, countRequests } = await createSignedInDevice();
    await client.pushDraft(createPushRequest());
    await client.pushDraft(createPushRequest());
    expect(await countRequests('GET /session/csrf-token')).toBe(1);
  });

  test('is requested again after the seller signs in anew in a web view', async () => {
    const { client, signIn, countRequests } = await createSignedInDevice();
    await client.pushDraft(createPushRequest());
    await signIn();
    await client.pushDraft(createPushRequest());
    expect(await countRequests('GET /session/csrf-token')).toBe(2);
  });
});

test('every request goes to the marketplace origin', async () => {
  const { client, config, fetch } = await createSignedInDevice();
  await client.pushDraft(createPushRequest());
  expect(new Set(fetch.mock.calls.map(([url]) => url.split('/api/')[0]))).toEqual(new Set([config.origin]));
});

test.each(['/events', '/photos/1'])(
  "no session token matches %s on an API that shares the fake's host",
  async (path) => {
    const { jar } = await createSignedInDevice();
    expect(await jar.getCookieString(`http://127.0.0.1:8000${path}`)).toMatch(/^access_expires_at=\d+$/);
  },
);

test("a Wi-Fi portal's page is an unexpected response", async () => {
  const { client, fetch } = await createSignedInDevice();
  fetch.mockResolvedValueOnce(new Response('<h1>Accept the terms</h1>'));
  await expect(client.listDrafts()).rejects.toMatchObject({ kind: 'unexpectedResponse' });
});
