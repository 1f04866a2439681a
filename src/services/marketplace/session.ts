import { z } from 'zod';

import { createAccessRefresher } from './access';
import { isMarketplaceError, MarketplaceError } from './errors';
import { createRequestSender, type Fetch, type HttpRequest } from './http';
import { csrfTokenSchema } from './schemas';
import type { CookieStore, MarketplaceConfig } from './types';
import { createWriteQueue, type EnqueueWrite } from './writeQueue';

const CSRF_TOKEN_PATH = '/session/csrf-token';

export interface SessionOptions {
  config: MarketplaceConfig;
  /** Null in the extension, where the website renews its own cookies. */
  cookieStore: CookieStore | null;
  fetch: Fetch;
  /** Called for each request that meets a 401 or finds no session cookie. */
  onSessionExpired?: () => void;
}

/** Authenticated, schema-checked requests in the device's cookie session. */
export interface Session {
  read<Result>(path: string, schema: z.ZodType<Result>): Promise<Result>;
  /** Requests `path` once per session. */
  readCached<Result>(path: string, schema: z.ZodType<Result>): Promise<Result>;
  /** Call inside `enqueueWrite`, together with any read that decides whether to write. */
  write<Result>(method: 'POST' | 'PUT', path: string, body: object, schema: z.ZodType<Result>): Promise<Result>;
  enqueueWrite: EnqueueWrite;
  clearCache(): void;
}

function parseResponse<Result>(path: string, json: unknown, schema: z.ZodType<Result>): Result {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  throw new MarketplaceError('unexpectedResponse', `Invalid response from ${path}: ${z.prettifyError(result.error)}`);
}

function isCsrfRefusal(error: unknown): boolean {
  return isMarketplaceError(error, 'refused') && error.fieldMessages.some(({ field }) => field === 'csrf_token');
}

export function createSession({ config, cookieStore, fetch, onSessionExpired }: SessionOptions): Session {
  const sendRequest = createRequestSender(fetch, config.origin);
  const refreshAccess = cookieStore && createAccessRefresher(config.origin, cookieStore, sendRequest);
  const responsesByPath = new Map<string, Promise<unknown>>();

  async function sendAuthenticated(request: HttpRequest): Promise<unknown> {
    try {
      await refreshAccess?.();
      return await sendRequest(request);
    } catch (error) {
      if (isMarketplaceError(error, 'sessionExpired')) onSessionExpired?.();
      throw error;
    }
  }

  async function readCached<Result>(path: string, schema: z.ZodType<Result>): Promise<Result> {
    const response = responsesByPath.get(path) ?? sendAuthenticated({ method: 'GET', path });
    responsesByPath.set(path, response);
    try {
      return parseResponse(path, await response, schema);
    } catch (error) {
      responsesByPath.delete(path);
      throw error;
    }
  }

  async function sendWithCsrfToken(request: HttpRequest): Promise<unknown> {
    return sendAuthenticated({ ...request, csrfToken: await readCached(CSRF_TOKEN_PATH, csrfTokenSchema) });
  }

  return {
    read: async (path, schema) => parseResponse(path, await sendAuthenticated({ method: 'GET', path }), schema),
    readCached,
    async write(method, path, body, schema) {
      const json = await sendWithCsrfToken({ method, path, body }).catch((error: unknown) => {
        if (!isCsrfRefusal(error)) throw error;
        // Signing in again in a web view starts a session with another token.
        responsesByPath.delete(CSRF_TOKEN_PATH);
        return sendWithCsrfToken({ method, path, body });
      });
      return parseResponse(path, json, schema);
    },
    enqueueWrite: createWriteQueue(),
    clearCache: () => responsesByPath.clear(),
  };
}
