import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListings } from '../../../hooks/shop/useListings';
import { useListingSearch } from '../../../hooks/shop/useListingSearch';
import type { RulesByListingId } from '../../../hooks/shop/usePriceRules';
import { useRuleEditor } from '../../../hooks/shop/useRuleEditor';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme/tokens';
import { Divider } from '../../Divider';
import { EmptyState } from '../../EmptyState';
import { Column } from '../../Layout';
import { SearchField } from '../../SearchField';
import { Sheet } from '../../Sheet';
import { ListingFacts } from '../ListingFacts';
import { ListingRow } from '../ListingRow';
import { NoListingsState } from '../NoListingsState';
import { ShopList } from '../ShopList';
import { LikeDropStatus } from './LikeDropStatus';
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
  const now = useNow(CLOCK_INTERVAL_MS);
  const { activeListings, listingsById } = useListings();
  const { form, isOpen, openEditor, closeEditor, setForm } = useRuleEditor();
  const [searchText, setSearchText] = useState('');

  const listings = useMemo(
    () => (isEnabledOnly ? activeListings.filter(({ id }) => rules.get(id)?.enabled) : activeListings),
    [activeListings, isEnabledOnly, rules],
  );
  const matchingListings = useListingSearch(listings, searchText);
  const editedListing = form && listingsById.get(form.listingId);

  return (
    <>
      <Column style={styles.search}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <ShopList
        data={matchingListings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => {
          const rule = rules.get(item.id);
          return (
            <RuleCard shopId={shopId} listing={item} rule={rule} now={now} onEdit={() => openEditor(item.id, rule)} />
          );
        }}
        // Without the status, the matches of a search fit above the keyboard.
        ListHeaderComponent={searchText === '' ? <LikeDropStatus rules={rules} /> : null}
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
            <Divider />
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

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
