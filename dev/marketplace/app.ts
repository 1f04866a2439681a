import cookieParser from 'cookie-parser';
import cors from 'cors';
import express, { Router, type Express, type Request } from 'express';

import { handleError } from './api/errors';
import { createApiRouter } from './api/router';
import { BASE_PATH } from './constants';
import { createControlRouter } from './control/router';
import { createPictureRouter } from './pictures/router';
import { SessionStore } from './sessions';
import { ShopStore } from './shops';
import { createLoginRouter } from './website/loginRouter';
import { createWebsiteRouter } from './website/router';

/** The app's browser preview runs on another port of the same host. */
const allowPreviewOrigin = cors<Request>((request, callback) => {
  const origin = URL.parse(request.get('Origin') ?? '')?.hostname === request.hostname;
  callback(null, { origin, credentials: true, exposedHeaders: ['Retry-After'], maxAge: 600 });
});

/** All state is in memory and belongs to the returned app. */
export function createFakeMarketplace(): Express {
  const shops = new ShopStore();
  const sessions = new SessionStore(shops);

  const siteRouter = Router()
    .get('/health', (_request, response) => response.json({ status: 'ok' }))
    .use('/api/v1', createApiRouter(sessions))
    .use('/control', createControlRouter(shops, sessions))
    .use(createLoginRouter(sessions))
    .use(createWebsiteRouter(shops, sessions));

  return express()
    .use(allowPreviewOrigin, cookieParser(), express.json(), express.urlencoded())
    .get('/', (_request, response) => response.redirect(BASE_PATH))
    .use(BASE_PATH, siteRouter)
    .use(createPictureRouter(shops))
    .use(handleError);
}
