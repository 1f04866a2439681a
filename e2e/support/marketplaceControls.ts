import type { ActionInput, ActionName } from '../../dev/marketplace/control/actions';
import type { ShopState } from '../../dev/marketplace/control/shopState';
import type { FaultName } from '../../dev/marketplace/faults';

/** Controls the shop that `login` has on the fake marketplace at `origin`. */
export function createMarketplaceControls(origin: string, login: string) {
  const shopUrl = `${origin}/control/shops/${encodeURIComponent(login)}`;

  async function sendRequest(url: string, init?: RequestInit) {
    const response = await fetch(url, init);
    if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
    return response;
  }

  async function runAction<Name extends ActionName>(name: Name, input: ActionInput<Name>) {
    const headers = { 'Content-Type': 'application/json' };
    await sendRequest(`${shopUrl}/${name}`, { method: 'POST', headers, body: JSON.stringify(input) });
  }

  return {
    getState: async () => (await (await sendRequest(shopUrl)).json()) as ShopState,
    addLike: (listingId: string) => runAction('add-like', { listingId }),
    updateListing: (listingId: string, changes: Omit<ActionInput<'update-listing'>, 'listingId'>) =>
      runAction('update-listing', { listingId, ...changes }),
    /** Also deletes a draft. */
    deleteListing: (listingId: string) => runAction('delete-listing', { listingId }),
    sendBuyerMessage: (threadId: string, text: string) => runAction('send-message', { threadId, text }),
    /** Adds another seller's listing, which searches then find. */
    addMarketListing: (listing: ActionInput<'list-item'>) => runAction('list-item', listing),
    expireSession: () => runAction('expire-session', {}),
    injectFault: (name: FaultName, options: Omit<ActionInput<'inject-fault'>, 'name'> = {}) =>
      runAction('inject-fault', { name, ...options }),
    /** Also applies the delayed changes. */
    clearFaults: () => runAction('clear-faults', {}),
    resetShop: (listingCount?: number) => runAction('reset', { listingCount }),
  };
}

export type MarketplaceControls = ReturnType<typeof createMarketplaceControls>;
