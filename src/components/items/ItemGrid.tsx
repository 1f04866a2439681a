import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useItemList } from '../../hooks/items/useItemList';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ItemFilter } from '../../store/items/itemLists';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorNotice } from '../ErrorNotice';
import { Column } from '../Layout';
import { QueryFallback } from '../QueryFallback';
import { ScreenScrollView } from '../ScreenScrollView';
import { ItemTile } from './ItemTile';

interface Props {
  filter: ItemFilter;
  onClearFilter: () => void;
}

const renderTile: ListRenderItem<string> = ({ item: itemId }) => <ItemTile itemId={itemId} />;

function EmptyGrid({ filter, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();

  if (filter.search !== '' || filter.status !== 'all') {
    return (
      <EmptyState icon="search-outline" title={t('list.noMatchTitle')} message={t('list.noMatchMessage')}>
        <Button variant="outline" label={t('list.showAll')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="shirt-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button icon="add" label={t('list.newBatch')} onPress={() => navigation.navigate('PhotoPicker')} />
    </EmptyState>
  );
}

export function ItemGrid({ filter, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { query, itemIds } = useItemList(filter);
  const refreshControl = usePullToRefresh(query.refetch);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // A refetch and a page request cannot overlap, and the list reports its end only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  if (!itemIds) return <QueryFallback query={query} />;
  if (itemIds.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <EmptyGrid filter={filter} onClearFilter={onClearFilter} />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      // A new filter starts at the top.
      key={`${filter.status}/${filter.search}`}
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      renderItem={renderTile}
      numColumns={2}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <Column style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} aria-label={t('loading')} />}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={() => void loadNextPage()} />}
        </Column>
      }
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, the list would keep its first row in place and hide a new item above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

// Each tile has a margin of half the gap.
const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - spacing.md / 2 },
  footer: { padding: spacing.md / 2 },
});
