import { z } from 'zod';

import type { Shop } from '../services/marketplace/types';
import { MARKETPLACE_QUERY_SCOPE } from '../services/queryCache';
import type { Services } from '../services/services';
import { createPersistedStore } from './persistedStore';

const linkSchema = z.object({
  status: z.enum(['none', 'connected', 'expired']),
  shop: z.object({ id: z.string(), name: z.string(), currency: z.string() }).nullable(),
  connectedAt: z.iso.datetime().nullable(),
});

export type MarketplaceLink = z.infer<typeof linkSchema>;

const NO_LINK: MarketplaceLink = { status: 'none', shop: null, connectedAt: null };

/** Which shop this phone is signed in to. The session itself exists only in the cookie store. */
export const useMarketplaceLinkStore = createPersistedStore({
  name: 'marketplace-link',
  version: 1,
  schema: linkSchema,
  initialState: NO_LINK,
});

export function selectConnectedShop(link: MarketplaceLink): Shop | null {
  return link.status === 'connected' ? link.shop : null;
}

export function getConnectedShop(): Shop | null {
  return selectConnectedShop(useMarketplaceLinkStore.getState());
}

export function connectShop(shop: Shop): void {
  useMarketplaceLinkStore.setState({ status: 'connected', shop, connectedAt: new Date().toISOString() });
}

export function expireMarketplaceLink(): void {
  if (useMarketplaceLinkStore.getState().status === 'connected')
    useMarketplaceLinkStore.setState({ status: 'expired' });
}

export async function disconnectShop({ marketplace, queryClient }: Services): Promise<void> {
  useMarketplaceLinkStore.setState(NO_LINK);
  queryClient.removeQueries({ queryKey: [MARKETPLACE_QUERY_SCOPE] });
  await marketplace.disconnect();
}
