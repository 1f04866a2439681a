import path from 'node:path';

import { build } from 'esbuild';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';

import { BASE_PATH, LOGIN_PATH } from '../constants';
import { findVisibleItem, type Item, type Shop } from '../model';
import type { SessionStore } from '../sessions';
import type { ShopStore } from '../shops';
import { DraftsPage, ListingPage, StallPage } from './ItemPages';
import { sendHtmlPage } from './Layout';

/** Every sign-in lands on the stall, and each picture there is rendered on its first request. */
const DEFAULT_VISIBLE_COUNT = 10;

async function bundleFormScript(): Promise<string> {
  const entryPoints = [path.join(__dirname, 'form/main.tsx')];
  const { outputFiles } = await build({ entryPoints, bundle: true, minify: true, write: false, jsx: 'automatic' });
  return outputFiles.map(({ text }) => text).join('');
}

function sendFormPage(response: Response, shop: Shop, draft: Item | null): void {
  const title = draft ? 'Review your draft' : 'Sell an item';
  const content = (
    <div className="form-page">
      <h1>{title}</h1>
      <div id="listing-form" data-draft={JSON.stringify(draft)} />
      <script src="assets/form.js" defer />
    </div>
  );
  sendHtmlPage(response, title, shop, content);
}

function sendNotFoundPage(response: Response, shop: Shop | undefined): void {
  sendHtmlPage(response.status(404), 'Not found', shop, <h1>This item is no longer here</h1>);
}

export function createWebsiteRouter(shops: ShopStore, sessions: SessionStore): Router {
  let formScript: Promise<string> | undefined;

  function requireMember(handle: (request: Request, response: Response, shop: Shop) => void): RequestHandler {
    return (request, response) => {
      const shop = sessions.findPageShop(request, response);
      if (shop) handle(request, response, shop);
      else response.redirect(BASE_PATH + LOGIN_PATH);
    };
  }

  const showStall = requireMember((request, response, shop) => {
    const visibleCount = Number(request.query.count) || DEFAULT_VISIBLE_COUNT;
    sendHtmlPage(response, 'My stall', shop, <StallPage shop={shop} visibleCount={visibleCount} />);
  });

  const showDrafts = requireMember((_request, response, shop) => {
    sendHtmlPage(response, 'Drafts', shop, <DraftsPage shop={shop} />);
  });

  const showNewForm = requireMember((_request, response, shop) => sendFormPage(response, shop, null));

  const showDraft = requireMember((request, response, shop) => {
    const item = findVisibleItem(shop, Number(request.params.id));
    if (!item) sendNotFoundPage(response, shop);
    else if (item.status === 'draft') sendFormPage(response, shop, item);
    else response.redirect(`${BASE_PATH}/items/${item.id}`);
  });

  const deleteDraft = requireMember((request, response, shop) => {
    shop.items = shop.items.filter(({ id, status }) => status !== 'draft' || id !== Number(request.params.id));
    response.redirect(303, `${BASE_PATH}/drafts`);
  });

  const showListing: RequestHandler = (request, response) => {
    const signedInShop = sessions.findPageShop(request, response);
    const item = shops.findInAnyShop((shop) => findVisibleItem(shop, Number(request.params.id)));
    if (!item || item.status === 'draft') sendNotFoundPage(response, signedInShop);
    else sendHtmlPage(response, item.title, signedInShop, <ListingPage item={item} />);
  };

  return Router()
    .get('/assets/form.js', async (_request, response) => {
      formScript ??= bundleFormScript();
      response.type('js').send(await formScript);
    })
    .use('/assets', express.static(path.join(__dirname, 'assets')))
    .get('/', showStall)
    .get('/drafts', showDrafts)
    .get('/drafts/:id', showDraft)
    .post('/drafts/:id/delete', deleteDraft)
    .get('/items/new', showNewForm)
    .get('/items/:id', showListing);
}
