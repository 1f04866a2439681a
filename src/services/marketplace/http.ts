import { findStatusErrorKind, MarketplaceError } from './errors';
import { errorBodySchema } from './schemas';

const API_PATH = '/api/v1';
/** Long enough for one photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 60_000;
/** A longer `Retry-After` is reported to the seller instead of being spent behind a spinner. */
const MAX_RATE_LIMIT_WAIT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_AFTER_MS = 10_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  /** FormData is sent as multipart, any other object as JSON. */
  body?: object;
  csrfToken?: string;
}

/** Resolves with the parsed JSON body of a 2xx response. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;

interface HttpResponse {
  status: number;
  retryAfter: string | null;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

function buildRequestInit({ method, body, csrfToken }: HttpRequest): RequestInit {
  const headers = { Accept: 'application/json', ...(csrfToken !== undefined && { 'X-CSRF-Token': csrfToken }) };
  const init = { method, headers, credentials: 'include' } as const;
  if (body === undefined) return init;
  if (body instanceof FormData) return { ...init, body };
  return { ...init, headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function fetchResponse(fetch: Fetch, origin: string, request: HttpRequest): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const init = { ...buildRequestInit(request), signal: controller.signal };
    const response = await fetch(origin + API_PATH + request.path, init);
    const json = parseJson(await response.text());
    return { status: response.status, retryAfter: response.headers.get('Retry-After'), json };
  } catch (cause) {
    throw new MarketplaceError('network', `${request.method} ${request.path} got no complete response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** `Retry-After` holds either seconds or an HTTP date. Returns milliseconds since the epoch. */
function parseRetryTime(retryAfter: string | null): number {
  if (retryAfter !== null && /^\d+$/.test(retryAfter)) return Date.now() + Number(retryAfter) * 1000;
  return Date.parse(retryAfter ?? '') || Date.now() + DEFAULT_RETRY_AFTER_MS;
}

function createResponseError(request: HttpRequest, { status, json }: HttpResponse): MarketplaceError {
  const summary = `${request.method} ${request.path} returned status ${status}`;
  // A block is an HTML page. A 403 with a JSON body is a refusal.
  const kind = status === 403 && json !== undefined ? undefined : findStatusErrorKind(status);
  if (kind) return new MarketplaceError(kind, summary);

  // Checked before 404, so that a proxy's error page is never taken for a deleted draft.
  const body = errorBodySchema.safeParse(json).data;
  if (!body) return new MarketplaceError('unexpectedResponse', summary);
  if (status === 404) return new MarketplaceError('notFound', summary);

  const fieldMessages = body.errors.length > 0 ? body.errors : [{ field: body.code, message: body.message }];
  return new MarketplaceError('refused', `${summary} (${body.code})`, { fieldMessages });
}

/** After a 429, every request through the returned function honours its `Retry-After`. */
export function createRequestSender(fetch: Fetch, origin: string): SendRequest {
  let retryTime = 0;

  return async (request) => {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      const waitMs = retryTime - Date.now();
      if (waitMs > MAX_RATE_LIMIT_WAIT_MS) break;
      if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));

      const response = await fetchResponse(fetch, origin, request);
      if (response.status < 300) return response.json;
      if (response.status !== 429) throw createResponseError(request, response);
      retryTime = parseRetryTime(response.retryAfter);
    }
    const retryAfterSeconds = Math.max(0, Math.ceil((retryTime - Date.now()) / 1000));
    const summary = `${request.method} ${request.path} is rate limited for ${retryAfterSeconds} s`;
    throw new MarketplaceError('rateLimited', summary, { retryAfterSeconds });
  };
}
