import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaCard } from '../../components/account/QuotaCard';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { BatchCard } from '../../components/home/BatchCard';
import { BatchDeletionDialog } from '../../components/home/BatchDeletionDialog';
import { FirstBatchCard } from '../../components/home/FirstBatchCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { NewBatchCard } from '../../components/home/NewBatchCard';
import { ShopToolsCard } from '../../components/home/ShopToolsCard';
import { Column } from '../../components/Layout';
import { LoadingState } from '../../components/LoadingState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ChecksStoppedNotice } from '../../components/shop/ChecksStoppedNotice';
import { useRecentBatches } from '../../hooks/batches/useRecentBatches';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useQuota } from '../../hooks/useQuota';
import type { RecentBatch } from '../../store/batches/recentBatches';
import { spacing } from '../../theme/tokens';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { batches, query } = useRecentBatches();
  const quotaQuery = useQuota();
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), quotaQuery.refetch()]));
  const [batchToDelete, setBatchToDelete] = useState<RecentBatch | null>(null);
  const isFirstRun = batches.length === 0 && (query.data !== undefined || query.isPaused);

  function loadOlderBatches(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <Screen>
      <HomeHeader />
      <FlashList
        data={batches}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        onEndReached={loadOlderBatches}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.row}>
            <OfflineNotice message={t('offline')} />
            <ChecksStoppedNotice />
            <NewBatchCard />
            <QuotaCard />
            <ShopToolsCard />
            <AppText variant="header" role="heading" style={styles.listTitle}>
              {t(isFirstRun ? 'firstBatch.title' : 'batches.title')}
            </AppText>
            {isFirstRun && <FirstBatchCard />}
          </Column>
        }
        renderItem={({ item: batch }) => (
          <View style={styles.row}>
            <BatchCard batch={batch} onDelete={setBatchToDelete} />
          </View>
        )}
        ListFooterComponent={
          <>
            {(query.isLoading || query.isFetchingNextPage) && (
              <View style={styles.skeleton}>
                <LoadingState />
              </View>
            )}
            {query.isError && !query.isFetching && (
              <View style={styles.row}>
                <ErrorNotice
                  error={query.error}
                  onRetry={query.isFetchNextPageError ? loadOlderBatches : () => void query.refetch()}
                />
              </View>
            )}
          </>
        }
      />
      {batchToDelete && <BatchDeletionDialog batch={batchToDelete} onClose={() => setBatchToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // Offsets the skeleton's own padding.
  skeleton: { marginTop: -spacing.lg },
  listTitle: { marginTop: spacing.md },
});
