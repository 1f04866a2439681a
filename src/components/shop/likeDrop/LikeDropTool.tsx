import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListings } from '../../../hooks/shop/useListings';
import { usePriceRules } from '../../../hooks/shop/usePriceRules';
import type { Shop } from '../../../services/marketplace/types';
import { spacing } from '../../../theme/tokens';
import { Column } from '../../Layout';
import { QueryFallback } from '../../QueryFallback';
import { SegmentedControl } from '../../SegmentedControl';
import { NoListingsState } from '../NoListingsState';
import { RuleList } from './RuleList';
import { ShopDropHistory } from './ShopDropHistory';

const VIEWS = ['all', 'enabled', 'history'] as const;

export function LikeDropTool({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shop');
  const { query: listingsQuery, activeListings } = useListings();
  const rulesQuery = usePriceRules(shop.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const rules = rulesQuery.data;

  if (!listingsQuery.data) return <QueryFallback query={listingsQuery} />;
  if (!rules) return <QueryFallback query={rulesQuery} />;

  const enabledCount = activeListings.filter(({ id }) => rules.get(id)?.enabled).length;
  return (
    <>
      <Column style={styles.views}>
        <SegmentedControl
          label={t('likeDrop.viewLabel')}
          choices={VIEWS.map((value) => ({ value, label: t(`likeDrop.views.${value}`, { total: enabledCount }) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'history' && <ShopDropHistory shop={shop} />}
      {view !== 'history' && activeListings.length === 0 && <NoListingsState />}
      {view !== 'history' && activeListings.length > 0 && (
        <RuleList key={view} shopId={shop.id} rules={rules} isEnabledOnly={view === 'enabled'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
