import AsyncStorage from '@react-native-async-storage/async-storage';
import { mock, mockDeep } from 'jest-mock-extended';

import { createServices } from '../../src/createServices';
import type { Storefront } from '../../src/services/billing/billingService';
import type { Device } from '../../src/services/device/device';
import type { MarketplaceClient, Shop } from '../../src/services/marketplace/types';
import { loadAccountStores } from '../../src/store/accountStore';
import { connectShop, useMarketplaceLinkStore } from '../../src/store/marketplaceLinkStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { ACCOUNT, createFakeServer } from './fakeServer';

export const SHOP: Shop = { id: 'shop-1', name: 'second.rail', currency: 'EUR' };

const CONFIG = {
  apiUrl: 'https://api.example',
  marketplace: { name: 'Loopstall', origin: 'https://marketplace.example', loginPath: '/login' },
};

/** Returns the real API client over a fake server, with mocks of the marketplace client and the native adapters. */
export async function createTestServices({ isSignedIn = true, isConnected = true } = {}) {
  const server = createFakeServer();
  const marketplace = mock<MarketplaceClient>();
  const storefront = mock<Storefront>();
  const device = mockDeep<Device>();
  Object.assign(device, { secureStorage: AsyncStorage });
  const services = { ...createServices({ config: CONFIG, device, fetch: server.fetch, storefront }), marketplace };
  // A finite gcTime leaves timers that keep Jest running.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity, retry: false });
  const defaultOptions = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    ...defaultOptions,
    mutations: { ...defaultOptions.mutations, gcTime: Infinity },
  });

  useSessionStore.setState({
    session: isSignedIn ? { token: 'token-1', accountId: ACCOUNT.id } : null,
    isFreshSignIn: false,
  });
  await loadAccountStores(ACCOUNT.id);
  await useMarketplaceLinkStore.persist.rehydrate();
  if (isConnected) connectShop(SHOP);

  return { services, server, marketplace, storefront, device };
}
