import { createApiClient } from './services/api/client';
import { createBillingService, type Storefront } from './services/billing/billingService';
import type { AppConfig } from './services/config';
import type { Device } from './services/device/device';
import { createMarketplaceClient } from './services/marketplace/client';
import { createQueryClient } from './services/queryCache';
import type { Services } from './services/services';
import { expireMarketplaceLink } from './store/marketplaceLinkStore';
import { endSession } from './store/sessionActions';
import { useSessionStore } from './store/sessionStore';

interface ServiceOptions {
  config: AppConfig;
  device: Device;
  fetch: typeof fetch;
  storefront?: Storefront;
}

/** Builds the services and connects them to the stores that hold both sessions. */
export function createServices({ config, device, fetch, storefront }: ServiceOptions): Services {
  const api = createApiClient({
    baseUrl: config.apiUrl,
    fetch,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthenticated: () => void endSession(services),
  });
  const marketplace = createMarketplaceClient({
    config: config.marketplace,
    cookieStore: device.cookieStore,
    fetch,
    onSessionExpired: expireMarketplaceLink,
  });
  const billing = createBillingService(api, storefront);
  const services: Services = { config, device, api, marketplace, billing, queryClient: createQueryClient() };
  return services;
}
