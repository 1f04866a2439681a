import type { Services } from '../../services/services';

export function runShopChecks(_services: Services): Promise<void> {
  return Promise.resolve();
}
