import type { Schemas } from '../../src/services/api/types';
import { createPricingServices } from './pricing';

export function createMatch(listingId: string): Schemas['SearchMatch'] {
  const facts = { price: '45.00', currency: 'EUR', photoUrl: null, brand: null, size: 'M' };
  return { listingId, title: `Coat ${listingId}`, listedAt: '2027-01-05T12:00:00Z', ...facts };
}

export function createSearch(fields: Partial<Schemas['SavedSearch']> = {}): Schemas['SavedSearch'] {
  const criteria = { keywords: 'coat', brand: null, size: null, maxPrice: null };
  return { id: 's-1', enabled: true, lastSeenItemId: null, lastCheckedAt: null, matches: [], ...criteria, ...fields };
}

/** An account with `searches`, none of which is due, on a phone that allows notifications. */
export async function createAlertServices(
  searches: Schemas['SavedSearch'][],
  options?: Parameters<typeof createPricingServices>[0],
) {
  const context = await createPricingServices(options);
  context.server.setHandler('GET /saved-searches', () => ({ results: searches, nextCursor: null }));
  context.server.setHandler('POST /saved-searches/claim', () => ({ searches: [] }));
  context.device.notifications.getPermission.mockResolvedValue('granted');
  return context;
}
