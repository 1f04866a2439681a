import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListings } from '../../../hooks/shop/useListings';
import { useListingSearch } from '../../../hooks/shop/useListingSearch';
import type { RulesByListingId } from '../../../hooks/shop/usePriceRules';
import { useRuleEditor } from '../../../hooks/shop/useRuleEditor';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme/tokens';
import { EmptyState } from '../../EmptyState';
import { Column } from '../../Layout';
import { SearchField } from '../../SearchField';
import { NoMatchState } from '../NoMatchState';
import { ShopList } from '../ShopList';
import { LikeDropStatus } from './LikeDropStatus';
import { RuleCard } from './RuleCard';
import { RuleSheet } from './RuleSheet';

const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  shopId: string;
  rules: RulesByListingId;
  isEnabledOnly: boolean;
}

export function RuleList({ shopId, rules, isEnabledOnly }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const now = useNow(CLOCK_INTERVAL_MS);
  const { activeListings } = useListings();
  const editor = useRuleEditor();
  const [searchText, setSearchText] = useState('');

  const listings = useMemo(
    () => (isEnabledOnly ? activeListings.filter(({ id }) => rules.get(id)?.enabled) : activeListings),
    [activeListings, isEnabledOnly, rules],
  );
  const matchingListings = useListingSearch(listings, searchText);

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
            <RuleCard
              shopId={shopId}
              listing={item}
              rule={rule}
              now={now}
              onEdit={() => editor.openEditor(item.id, rule)}
            />
          );
        }}
        // Without the status, the matches of a search fit above the keyboard.
        ListHeaderComponent={searchText === '' ? <LikeDropStatus rules={rules} /> : null}
        ListEmptyComponent={
          isEnabledOnly && listings.length === 0 ? (
            <EmptyState icon="heart-outline" title={t('likeDrop.noneOnTitle')} message={t('likeDrop.noneOnMessage')} />
          ) : (
            <NoMatchState onShowAll={() => setSearchText('')} />
          )
        }
      />
      <RuleSheet shopId={shopId} rules={rules} now={now} editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
