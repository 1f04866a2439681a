import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

/** The virtualised list of a shop tool. Its rows combine several queries, so a pull refetches every active one. */
export function ShopList<Item>({ contentContainerStyle, ...listProps }: FlashListProps<Item>): ReactElement {
  const { queryClient } = useServices();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));

  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }, contentContainerStyle]}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { paddingBottom: spacing.md },
});
