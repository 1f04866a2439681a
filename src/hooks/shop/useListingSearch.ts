import { useDeferredValue, useMemo } from 'react';

import { matchesSearch } from '../../domain/textSearch';
import type { Listing } from '../../services/marketplace/types';

/** Returns the listings that match `searchText`. Typing stays responsive while a large shop is filtered. */
export function useListingSearch(listings: Listing[], searchText: string): Listing[] {
  const search = useDeferredValue(searchText.trim());
  return useMemo(() => {
    if (search === '') return listings;
    return listings.filter(({ title, brand, colour }) => matchesSearch([title, brand, colour].join(' '), search));
  }, [listings, search]);
}
