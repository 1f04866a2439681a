import { useCallback, useMemo, useState } from 'react';

import type { Listing } from '../../services/marketplace/types';

interface ListingSelection {
  selectedIds: ReadonlySet<string>;
  /** Omits a selected listing that is no longer in `listings`. */
  selectedListings: Listing[];
  setSelected: (listingIds: string[], isSelected: boolean) => void;
}

export function useListingSelection(listings: Listing[]): ListingSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedListings = useMemo(() => listings.filter(({ id }) => selectedIds.has(id)), [listings, selectedIds]);

  const setSelected = useCallback((listingIds: string[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const id of listingIds) {
        if (isSelected) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }, []);

  return { selectedIds, selectedListings, setSelected };
}
