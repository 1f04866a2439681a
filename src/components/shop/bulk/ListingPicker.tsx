import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListingSearch } from '../../../hooks/shop/useListingSearch';
import type { Listing } from '../../../services/marketplace/types';
import { LISTING_FILTERS, LISTING_PREDICATES, type ListingFilter } from '../../../store/shop/listingFilters';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { ChipGroup } from '../../ChipGroup';
import { Column, Row } from '../../Layout';
import { SearchField } from '../../SearchField';
import { NoMatchState } from '../NoMatchState';
import { ShopList } from '../ShopList';
import { ListingTile, TILE_PADDING } from './ListingTile';

export interface PickerCriteria {
  searchText: string;
  filter: ListingFilter;
}

export const NO_CRITERIA: PickerCriteria = { searchText: '', filter: 'all' };

interface Props {
  listings: Listing[];
  criteria: PickerCriteria;
  onCriteriaChange: (criteria: PickerCriteria) => void;
  selectedIds: ReadonlySet<string>;
  onSelect: (listingIds: string[], isSelected: boolean) => void;
}

export function ListingPicker({ listings, criteria, onCriteriaChange, selectedIds, onSelect }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const matchingListings = useListingSearch(listings, criteria.searchText).filter(LISTING_PREDICATES[criteria.filter]);
  const matchingIds = matchingListings.map(({ id }) => id);
  const isAllSelected = matchingIds.length > 0 && matchingIds.every((id) => selectedIds.has(id));
  const selectedCount = listings.filter(({ id }) => selectedIds.has(id)).length;

  return (
    <>
      <Column style={styles.controls}>
        <Column gap="xs">
          <SearchField
            label={t('search')}
            value={criteria.searchText}
            onChangeText={(searchText) => onCriteriaChange({ ...criteria, searchText })}
          />
          <ChipGroup
            layout="scroll"
            label={t('bulk.filterLabel')}
            choices={LISTING_FILTERS.map((value) => ({ value, label: t(`bulk.filters.${value}`) }))}
            value={criteria.filter}
            onChange={(filter) => onCriteriaChange({ ...criteria, filter })}
          />
        </Column>
        <Row style={styles.selectionRow}>
          <Column fill>
            <AppText variant="smallStrong" aria-live="polite">
              {t('bulk.selectedCount', { count: selectedCount, total: listings.length })}
            </AppText>
          </Column>
          {matchingIds.length > 0 && (
            <Button
              variant="plain"
              size="small"
              label={isAllSelected ? t('bulk.deselectAll') : t('bulk.selectAll', { total: matchingIds.length })}
              onPress={() => onSelect(matchingIds, !isAllSelected)}
            />
          )}
        </Row>
      </Column>
      <ShopList
        // Another filter starts at the top of its list.
        key={criteria.filter}
        data={matchingListings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListingTile listing={item} isSelected={selectedIds.has(item.id)} onSelect={onSelect} />
        )}
        numColumns={3}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={<NoMatchState onShowAll={() => onCriteriaChange(NO_CRITERIA)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // Aligns the plain button's text, not its padding, with the screen margin.
  selectionRow: { minHeight: MIN_TOUCH_SIZE, marginRight: -spacing.md },
  grid: { paddingHorizontal: spacing.lg - TILE_PADDING, paddingTop: 0 },
});
