import { createApiClient, readData } from '../../../src/services/api/client';
import { createErrorResponse, failNetwork } from '../../support/fakeServer';

function createClient(getResponse: () => Response, getToken = () => 'token-1') {
  const fetch = jest.fn<Promise<Response>, [Request]>(() => Promise.resolve().then(getResponse));
  const onUnauthenticated = jest.fn();
  return {
    api: createApiClient({ baseUrl: 'https://api.example', fetch, getToken, onUnauthenticated }),
    fetch,
    onUnauthenticated,
  };
}

test('sends the session token', async () => {
  const { api, fetch } = createClient(() => Response.json({}));

  await api.GET('/account');

  expect(fetch.mock.calls[0]![0].headers.get('Authorization')).toBe('Token token-1');
});

test('omits cookies', async () => {
  const { api, fetch } = createClient(() => Response.json({}));

  await api.GET('/account');

  expect(fetch.mock.calls[0]![0].credentials).toBe('omit');
});

test.each([
  ['an error response', () => createErrorResponse(402, 'quotaExceeded'), 'quotaExceeded'],
  ["a proxy's error page", () => new Response('<h1>Bad Gateway</h1>', { status: 502 }), 'serviceUnavailable'],
  ['a network failure', failNetwork, 'network'],
  ['a truncated body', () => new Response('{"id":'), 'network'],
])('gives %s a code', async (_description, getResponse, expectedCode) => {
  const { api } = createClient(getResponse);

  await expect(readData(api.GET('/account'))).rejects.toMatchObject({ code: expectedCode });
});

test('reports a 401', async () => {
  const { api, onUnauthenticated } = createClient(() => createErrorResponse(401, 'unauthenticated'));

  await api.GET('/account');

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has since been replaced', async () => {
  const getToken = jest.fn(() => 'new-token').mockReturnValueOnce('old-token');
  const { api, onUnauthenticated } = createClient(() => createErrorResponse(401, 'unauthenticated'), getToken);

  await api.GET('/account').catch(() => undefined);

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('rejects a response that arrives after another sign-in', async () => {
  const getToken = jest.fn(() => 'new-token').mockReturnValueOnce('old-token');
  const { api } = createClient(() => Response.json({}), getToken);

  await expect(readData(api.GET('/account'))).rejects.toMatchObject({ code: 'unauthenticated' });
});
