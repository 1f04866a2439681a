import { Router } from 'express';

import { BASE_PATH, TEST_LOGIN } from '../constants';
import type { SessionStore } from '../sessions';
import type { ShopStore } from '../shops';
import { sendHtmlPage } from '../website/Layout';
import { CONTROL_ACTIONS } from './actions';
import { ControlPage } from './ControlPage';
import { getShopState } from './shopState';

/** A form sends an empty string for an optional field that was left blank. */
function removeBlankFields(body: unknown): object {
  return Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => value !== ''));
}

export function createControlRouter(shops: ShopStore, sessions: SessionStore): Router {
  const router = Router()
    .get('/', (request, response) => {
      const signedInShop = sessions.findPageShop(request, response);
      const { login } = request.query;
      const shop = shops.getShop(typeof login === 'string' ? login : (signedInShop?.login ?? TEST_LOGIN));
      sendHtmlPage(response, 'Controls', signedInShop, <ControlPage shop={shop} />);
    })
    .get('/shops/:login', (request, response) => response.json(getShopState(shops.getShop(request.params.login))));

  for (const [name, runAction] of Object.entries(CONTROL_ACTIONS)) {
    router.post<{ login: string }>(`/shops/:login/${name}`, (request, response) => {
      const shop = shops.getShop(request.params.login);
      // Each action validates its own input.
      runAction(removeBlankFields(request.body) as never, { shop, sessions });
      const pageUrl = `${BASE_PATH}/control?login=${encodeURIComponent(shop.login)}`;
      if (request.is('urlencoded')) response.redirect(303, pageUrl);
      else response.status(204).end();
    });
  }
  return router;
}
