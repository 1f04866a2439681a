import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './api/client';
import type { BillingService } from './billing/billingService';
import type { AppConfig } from './config';
import type { Device } from './device/device';
import type { MarketplaceClient } from './marketplace/types';

/** Everything that the app reaches outside itself. An entry point builds it and passes it to `<App>`. */
export interface Services {
  config: AppConfig;
  api: ApiClient;
  marketplace: MarketplaceClient;
  billing: BillingService;
  device: Device;
  queryClient: QueryClient;
}
