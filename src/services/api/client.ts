import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './errors';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

/** Long enough for one photo upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  getToken: () => string | undefined;
  onUnauthenticated: () => void;
}

export function getAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Token ${token}` };
}

export function createApiClient({ baseUrl, fetch, getToken, onUnauthenticated }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', getAuthorizationHeaders(token).Authorization);

    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    const response = await fetch(request, { signal });

    const currentToken = getToken();
    if (!token || !currentToken) return response;
    // The caller would cache one account's data for the next one.
    if (token !== currentToken) throw new ApiError('unauthenticated', `The session changed during ${request.url}`);
    if (response.status === 401) onUnauthenticated();
    return response;
  }

  // The marketplace session shares the device's cookie store, and must never reach this API.
  return createClient<paths>({ baseUrl, credentials: 'omit', fetch: sendRequest });
}

interface ApiResult<Data> {
  data?: Data;
  /** A string when a proxy answered in place of the server. */
  error?: Schemas['ApiError'] | string;
  response: Response;
}

/** Returns the body of a successful response, and throws an `ApiError` for any other. */
export async function readData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    // The connection can also drop after the headers, while the client reads the body.
    throw cause instanceof ApiError ? cause : new ApiError('network', `No complete response: ${String(cause)}`);
  });
  if (response.ok) return data as Data;
  if (typeof error === 'object' && 'code' in error) throw new ApiError(error.code, error.message, error.fieldErrors);
  throw new ApiError('serviceUnavailable', `Response with status ${response.status} has no error code`);
}
