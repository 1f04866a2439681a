import { useEffect, useState } from 'react';

import { useSeenMatchStore } from '../../store/alerts/seenMatchStore';
import type { SavedSearch } from './useSavedSearches';

/** Returns the matches that the seller saw on an earlier visit, and records `searches` for the next one. */
export function useSeenMatches(searches: SavedSearch[]): Record<string, string[] | undefined> {
  const [earlierListingIds] = useState(useSeenMatchStore.getState().listingIdsBySearchId);

  useEffect(() => {
    const entries = searches.map(({ id, matches }) => [id, matches.map(({ listingId }) => listingId)] as const);
    void useSeenMatchStore.setState({ listingIdsBySearchId: Object.fromEntries(entries) });
  }, [searches]);

  return earlierListingIds;
}
