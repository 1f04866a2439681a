import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDropHistory } from '../../../hooks/shop/useDropHistory';
import { useListings } from '../../../hooks/shop/useListings';
import type { Shop } from '../../../services/marketplace/types';
import { QueryFallback } from '../../QueryFallback';
import { ListEmptyState } from '../ListEmptyState';
import { ListingRow } from '../ListingRow';
import { RowCard } from '../RowCard';
import { ShopList } from '../ShopList';
import { DropDetails } from './DropDetails';

export function ShopDropHistory({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shop');
  const { listingsById } = useListings();
  const query = useDropHistory(shop.id);
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <ShopList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item: change }) => {
        const listing = listingsById.get(change.listingId);
        return (
          <RowCard>
            <ListingRow title={listing?.title ?? t('likeDrop.history.deletedListing')} photoUrl={listing?.photoUrl}>
              <DropDetails change={change} currency={shop.currency} />
            </ListingRow>
          </RowCard>
        );
      }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      ListEmptyComponent={
        <ListEmptyState
          icon="trending-down"
          title={t('likeDrop.history.emptyTitle')}
          message={t('likeDrop.history.emptyMessage')}
        />
      }
    />
  );
}
