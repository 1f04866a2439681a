import type { Account, Entitlement, Quota, Schemas } from '../../src/services/api/types';

export const ACCOUNT: Account = {
  id: 'account-1',
  email: 'seller@example.com',
  createdAt: '2027-01-01T10:00:00Z',
  listingLanguage: 'en',
  availableListingLanguages: ['de', 'en', 'fr'],
  interfaceLanguage: 'en',
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  defaultPriceChoice: 'fair',
  isStudioDefault: true,
};
export const FREE_QUOTA: Quota = { plan: 'free', limit: 3, remaining: 3, remainingGenerations: 20, resetsAt: null };
export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  planPeriod: null,
  expiresAt: null,
  trialEndsAt: null,
  isTrialAvailable: true,
};

/** Returns a JSON body or a `Response`. An exception is a network failure. */
type Handler = (body: never, url: URL) => unknown;

export function createErrorResponse(status: number, code: Schemas['ErrorCode']) {
  return Response.json({ code, message: code, fieldErrors: [] }, { status });
}

export function failNetwork(): never {
  throw new TypeError('Network request failed');
}

/** A `fetch` that answers routes such as "GET /items/item-1", and records the requests. */
export function createFakeServer() {
  const handlers: Record<string, Handler | undefined> = {
    'GET /account': () => ACCOUNT,
    'GET /quota': () => FREE_QUOTA,
    'GET /entitlement': () => FREE_ENTITLEMENT,
  };
  const requests: { route: string; body: unknown }[] = [];

  async function answerRequest(request: Request) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body: unknown = request.headers.get('Content-Type') === 'application/json' ? await request.json() : undefined;
    requests.push({ route, body });

    const handler = handlers[route] ?? (() => createErrorResponse(404, 'notFound'));
    const result = await handler(body as never, url);
    return result instanceof Response ? result : Response.json(result ?? null);
  }

  return {
    fetch: answerRequest as typeof fetch,
    setHandler(route: string, handler: Handler) {
      handlers[route] = handler;
    },
    getRequestBodies: (route: string) => requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
