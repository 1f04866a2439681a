import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ChipGroup } from '../../components/ChipGroup';
import { ItemGrid } from '../../components/items/ItemGrid';
import { Column } from '../../components/Layout';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { STATUS_FILTERS, type StatusFilter } from '../../store/items/itemLists';
import { spacing } from '../../theme/tokens';

const SEARCH_DELAY_MS = 250;

export function ItemsScreen(): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);

  function clearFilter(): void {
    setSearchText('');
    setStatus('all');
  }

  return (
    <Screen>
      <ScreenHeader isTab title={t('common:tabs.Items')} />
      <Column gap="xs" style={styles.filters}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
        <ChipGroup
          layout="scroll"
          label={t('list.status')}
          choices={STATUS_FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        <OfflineNotice message={t('list.offline')} />
      </Column>
      <ItemGrid filter={{ search, status }} onClearFilter={clearFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
