import type { ReactElement } from 'react';

import { useListings } from '../../../hooks/shop/useListings';
import type { Shop } from '../../../services/marketplace/types';
import { useBulkActivityStore } from '../../../store/shop/bulkRun';
import { filterEntries, type BulkEntry, type BulkEntryStatus } from '../../../store/shop/bulkRunStore';
import { BottomBar } from '../../BottomBar';
import { OfflineNotice } from '../../OfflineNotice';
import { ShopList } from '../ShopList';
import { RunActions } from './RunActions';
import { RunEntryCard } from './RunEntryCard';
import { RunSummary } from './RunSummary';

/** Once the run is idle, the entries that need the seller's attention come first. */
const STATUS_ORDER: BulkEntryStatus[] = ['failed', 'priceChanged', 'notActive', 'waiting', 'applied'];

interface Props {
  shop: Shop;
  entries: BulkEntry[];
}

export function BulkRunView({ shop, entries }: Props): ReactElement {
  const { listingsById } = useListings();
  const isIdle = useBulkActivityStore(({ phase }) => phase === 'idle');

  return (
    <>
      <ShopList
        data={isIdle ? STATUS_ORDER.flatMap((status) => filterEntries(entries, status)) : entries}
        keyExtractor={({ changeId }) => changeId}
        renderItem={({ item }) => (
          <RunEntryCard entry={item} photoUrl={listingsById.get(item.listingId)?.photoUrl} currency={shop.currency} />
        )}
        ListHeaderComponent={<RunSummary entries={entries} />}
      />
      <BottomBar>
        <OfflineNotice />
        <RunActions shopId={shop.id} entries={entries} />
      </BottomBar>
    </>
  );
}
