import { Router, type NextFunction, type Request } from 'express';

import { CATALOG, searchBrands } from '../data/catalog';
import { consumeFault } from '../faults';
import { CURRENCY } from '../model';
import type { Session, SessionStore } from '../sessions';
import { conversationRouter } from './conversations';
import { draftRouter } from './drafts';
import { ApiError } from './errors';
import { itemRouter } from './items';
import type { SessionResponse } from './responses';

const BLOCK_PAGE = '<!doctype html><title>Access denied</title><h1>Your session has been blocked</h1>';

function requireSession(request: Request, session: Session | undefined): Session {
  if (!session) throw new ApiError(401, 'unauthorized', 'Please log in.');
  session.shop.requestLog.push(`${request.method} ${request.path}`);
  return session;
}

function checkBlock(_request: Request, response: SessionResponse, next: NextFunction): void {
  if (consumeFault(response.locals.shop.faults, 'block')) response.status(403).send(BLOCK_PAGE);
  else next();
}

function checkWrite(request: Request, response: SessionResponse, next: NextFunction): void {
  if (request.method !== 'GET') {
    if (request.get('X-CSRF-Token') !== response.locals.csrfToken) {
      throw new ApiError(403, 'forbidden', 'Access denied.', [{ field: 'csrf_token', message: 'Please reload.' }]);
    }
    const rateLimit = consumeFault(response.locals.shop.faults, 'rateLimit');
    if (rateLimit) {
      response.set('Retry-After', String(rateLimit.retryAfterSeconds));
      throw new ApiError(429, 'rate_limited', 'Too many requests.');
    }
  }
  next();
}

export function createApiRouter(sessions: SessionStore): Router {
  return Router()
    .post('/session/refresh', (request, response) => {
      requireSession(request, sessions.refreshSession(request, response));
      response.json({});
    })
    .use((request, response, next) => {
      response.set('Cache-Control', 'no-store');
      Object.assign(response.locals, requireSession(request, sessions.findSession(request)));
      next();
    })
    .use(checkBlock, checkWrite)
    .get('/session/csrf-token', (_request, response: SessionResponse) => {
      response.json({ csrf_token: response.locals.csrfToken });
    })
    .get('/users/current', (_request, response: SessionResponse) => {
      const { id, login } = response.locals.shop;
      response.json({ id, login, currency_code: CURRENCY });
    })
    .get('/catalog', (_request, response) => response.json(CATALOG))
    .get('/brands', (request, response) => {
      const { keyword } = request.query;
      response.json({ brands: searchBrands(typeof keyword === 'string' ? keyword : '') });
    })
    .use(itemRouter, draftRouter, conversationRouter);
}
