import pLimit from 'p-limit';
import { create } from 'zustand';

import { formatDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import { isApiError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import type { Listing, Shop } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getConnectedShop } from '../marketplaceLinkStore';
import { useSessionStore } from '../sessionStore';
import { stopChecksIfBlocked } from '../shop/blockStore';
import { notifyMatches } from './matchNotifications';
import { buildSearchQuery, meetsSearch } from './searchCriteria';

export const SAVED_SEARCHES_KEY = ['savedSearches'];

/** Whether an error stopped the latest check before it covered every claimed search. */
export const useSearchCheckStore = create(() => ({ hasFailed: false }));

/** A call during a check waits and runs again, so that it covers a search that was saved meanwhile. */
const runInSequence = pLimit(1);

function serializeListing(listing: Listing): Schemas['SearchMatchRequest'] {
  const { id, title, priceCents, currency, photoUrl, brand, size, createdAt } = listing;
  const price = formatDecimalAmount(priceCents);
  return { listingId: id, title, price, currency, photoUrl, brand, size, listedAt: createdAt };
}

/** Returns the new matches. The server tracks what has been seen, and returns each match once. */
async function checkSearch(
  { api, marketplace }: Services,
  shop: Shop,
  search: Schemas['ClaimedSearch'],
): Promise<Schemas['SearchMatch'][]> {
  const query = buildSearchQuery(search);
  const results = await marketplace.searchListings(query);
  const listings = results.filter((listing) => meetsSearch(listing, query, shop)).map(serializeListing);
  const request = { params: { path: { id: search.id } }, body: { checkId: search.checkId, listings } };
  try {
    return (await readData(api.POST('/saved-searches/{id}/results', request))).newMatches;
  } catch (error) {
    // The seller deleted the search during its check.
    if (isApiError(error, 'notFound')) return [];
    throw error;
  }
}

async function checkDueSearches(services: Services): Promise<void> {
  const shop = getConnectedShop();
  if (!shop || !useSessionStore.getState().session) return;
  // After a failed claim the searches are still due, and the next call claims them.
  const { searches } = await readData(services.api.POST('/saved-searches/claim')).catch(() => ({ searches: [] }));
  if (searches.length === 0) return;

  const notifiedListingIds = new Set<string>();
  try {
    for (const search of searches) {
      const matches = await checkSearch(services, shop, search);
      const unnotifiedMatches = matches.filter(({ listingId }) => !notifiedListingIds.has(listingId));
      await notifyMatches(services.device.notifications, search, unnotifiedMatches);
      for (const { listingId } of matches) notifiedListingIds.add(listingId);
    }
    useSearchCheckStore.setState({ hasFailed: false });
  } catch (error) {
    useSearchCheckStore.setState({ hasFailed: true });
    await stopChecksIfBlocked(error);
  }
  void services.queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
}

/** Checks the searches that are due, and notifies their new matches. It never rejects: the screen reports a failure. */
export function checkSavedSearches(services: Services): Promise<void> {
  return runInSequence(() => checkDueSearches(services));
}
