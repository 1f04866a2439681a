import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListings } from '../../../hooks/shop/useListings';
import { useListingSearch } from '../../../hooks/shop/useListingSearch';
import type { RulesByListingId } from '../../../hooks/shop/usePriceRules';
import { useRuleEditor } from '../../../hooks/shop/useRuleEditor';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { EmptyState } from '../../EmptyState';
import { Column } from '../../Layout';
import { Notice } from '../../Notice';
import { OfflineNotice } from '../../OfflineNotice';
import { SearchField } from '../../SearchField';
import { Sheet } from '../../Sheet';
import { ListingFacts } from '../ListingFacts';
import { ListingRow } from '../ListingRow';
import { NoListingsState } from '../NoListingsState';
import { ShopList } from '../ShopList';
import { LikeCheckCard } from './LikeCheckCard';
import { ListingDropHistory } from './ListingDropHistory';
import { RuleCard } from './RuleCard';
import { RuleFormFields } from './RuleFormFields';

const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  shopId: string;
  rules: RulesByListingId;
  isEnabledOnly: boolean;
}

export function RuleList({ shopId, rules, isEnabledOnly }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const marketplace = useServices().config.marketplace.name;
  const now = useNow(CLOCK_INTERVAL_MS);
  const { activeListings, listingsById } = useListings();
  const { form, isOpen, openEditor, closeEditor, setForm } = useRuleEditor();
  const [searchText, setSearchText] = useState('');

  const listings = useMemo(
    () => (isEnabledOnly ? activeListings.filter(({ id }) => rules.get(id)?.enabled) : activeListings),
    [activeListings, isEnabledOnly, rules],
  );
  const matchingListings = useListingSearch(listings, searchText);
  const enabledRules = [...rules.values()].filter(({ enabled }) => enabled);
  const editedListing = form && listingsById.get(form.listingId);

  return (
    <>
      <ShopList
        data={matchingListings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => {
          const rule = rules.get(item.id);
          return (
            <RuleCard shopId={shopId} listing={item} rule={rule} now={now} onEdit={() => openEditor(item.id, rule)} />
          );
        }}
        ListHeaderComponent={
          <Column gap="md">
            <OfflineNotice />
            {enabledRules.length > 0 ? (
              <LikeCheckCard enabledRules={enabledRules} />
            ) : (
              <Notice icon="heart-outline" message={t('likeDrop.introduction', { marketplace })} />
            )}
            {listings.length > 0 && <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />}
          </Column>
        }
        ListEmptyComponent={
          isEnabledOnly && listings.length === 0 ? (
            <EmptyState icon="heart-outline" title={t('likeDrop.noneOnTitle')} message={t('likeDrop.noneOnMessage')} />
          ) : (
            <NoListingsState isSearching={listings.length > 0} />
          )
        }
      />
      <Sheet isOpen={isOpen && !!editedListing} onClose={closeEditor} title={t('tools.LikeDrop.title')}>
        {editedListing && (
          <>
            <ListingRow title={editedListing.title} photoUrl={editedListing.photoUrl}>
              <ListingFacts listing={editedListing} />
            </ListingRow>
            <RuleFormFields
              shopId={shopId}
              listing={editedListing}
              rule={rules.get(form.listingId)}
              now={now}
              form={form}
              onChange={setForm}
              onSaved={closeEditor}
            />
            <ListingDropHistory shopId={shopId} listing={editedListing} />
          </>
        )}
      </Sheet>
    </>
  );
}
