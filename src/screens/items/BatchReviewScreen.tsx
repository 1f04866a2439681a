import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BatchPushBar } from '../../components/items/BatchPushBar';
import { BatchSummaryCard } from '../../components/items/BatchSummaryCard';
import { ItemCard } from '../../components/items/ItemCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBatch } from '../../hooks/useBatch';
import { useFormatters } from '../../hooks/useFormatters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { isApiError } from '../../services/api/errors';
import { spacing } from '../../theme/tokens';

const renderCard: ListRenderItem<string> = ({ item: itemId }) => <ItemCard itemId={itemId} />;

export function BatchReviewScreen({ navigation, route }: ScreenProps<'BatchReview'>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatDateTime } = useFormatters();
  const query = useBatch(route.params.batchId);
  const refreshControl = usePullToRefresh(query.refetch);
  const batch = query.data;

  function renderContent(): ReactElement {
    if (isApiError(query.error, 'notFound') || batch?.items.length === 0) {
      return (
        <EmptyState icon="albums-outline" title={t('batch.emptyTitle')} message={t('batch.emptyMessage')}>
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    if (!batch) return <QueryFallback query={query} />;
    return (
      <>
        <FlashList
          data={batch.items.map(({ id }) => id)}
          keyExtractor={(itemId) => itemId}
          renderItem={renderCard}
          ListHeaderComponent={<BatchSummaryCard batch={batch} />}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
        <BatchPushBar batch={batch} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('batch.title')} subtitle={batch && formatDateTime(batch.createdAt)} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
