import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BulkPreview, PreviewRow } from '../../../domain/bulkPrice';
import { useListings } from '../../../hooks/shop/useListings';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { ShopList } from '../ShopList';
import { PreviewCard } from './PreviewCard';
import { PreviewSummary } from './PreviewSummary';

/** A string is a section heading. */
type ListEntry = PreviewRow | string;

interface Props {
  preview: BulkPreview;
  currency: string;
  onDeselect: (listingIds: string[]) => void;
}

function buildSection(heading: string, rows: PreviewRow[]): ListEntry[] {
  return rows.length > 0 ? [heading, ...rows] : [];
}

export function PreviewList({ preview, currency, onDeselect }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { listingsById } = useListings();
  const { todayRows, deferredRows, unchangedRows } = preview;
  const entries = useMemo(
    () => [
      ...todayRows,
      ...buildSection(t('bulk.preview.deferred', { count: deferredRows.length }), deferredRows),
      ...buildSection(t('bulk.preview.unchanged', { count: unchangedRows.length }), unchangedRows),
    ],
    [t, todayRows, deferredRows, unchangedRows],
  );

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if (typeof item === 'string') {
      return (
        <AppText variant="section" role="heading" style={styles.heading}>
          {item}
        </AppText>
      );
    }
    return (
      <PreviewCard
        row={item}
        photoUrl={listingsById.get(item.listingId)?.photoUrl}
        currency={currency}
        onDeselect={() => onDeselect([item.listingId])}
      />
    );
  }

  return (
    <ShopList
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.listingId)}
      getItemType={(entry) => typeof entry}
      renderItem={renderEntry}
      ListHeaderComponent={<PreviewSummary preview={preview} currency={currency} onDeselect={onDeselect} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
