import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListingSearch } from '../../../hooks/shop/useListingSearch';
import type { Listing } from '../../../services/marketplace/types';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Column, Row } from '../../Layout';
import { SearchField } from '../../SearchField';
import { NoListingsState } from '../NoListingsState';
import { ShopList } from '../ShopList';
import { ListingTile, TILE_PADDING } from './ListingTile';

interface Props {
  listings: Listing[];
  searchText: string;
  onSearch: (searchText: string) => void;
  selectedIds: ReadonlySet<string>;
  onSelect: (listingIds: string[], isSelected: boolean) => void;
}

export function ListingPicker({ listings, searchText, onSearch, selectedIds, onSelect }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const matchingListings = useListingSearch(listings, searchText);
  const matchingIds = matchingListings.map(({ id }) => id);
  const isAllSelected = matchingIds.length > 0 && matchingIds.every((id) => selectedIds.has(id));
  const selectedCount = listings.filter(({ id }) => selectedIds.has(id)).length;

  return (
    <>
      <Column style={styles.controls}>
        <SearchField label={t('search')} value={searchText} onChangeText={onSearch} />
        <Row style={styles.selectionRow}>
          <Column fill>
            <AppText variant="smallStrong" aria-live="polite">
              {t('bulk.selectedCount', { count: selectedCount, total: listings.length })}
            </AppText>
          </Column>
          <Button
            variant="plain"
            size="small"
            label={isAllSelected ? t('bulk.deselectAll') : t('bulk.selectAll', { total: matchingIds.length })}
            disabled={matchingIds.length === 0}
            onPress={() => onSelect(matchingIds, !isAllSelected)}
          />
        </Row>
      </Column>
      <ShopList
        data={matchingListings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListingTile listing={item} isSelected={selectedIds.has(item.id)} onSelect={onSelect} />
        )}
        numColumns={3}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={<NoListingsState isSearching={listings.length > 0} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // Aligns the plain button's text, not its padding, with the screen margin.
  selectionRow: { marginRight: -spacing.md },
  grid: { paddingHorizontal: spacing.lg - TILE_PADDING, paddingTop: 0 },
});
