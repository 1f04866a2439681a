import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { MostLikedCard } from '../../components/shop/overview/MostLikedCard';
import { ShopFiguresCard } from '../../components/shop/overview/ShopFiguresCard';
import { ToolListCard } from '../../components/shop/overview/ToolListCard';
import { ShopToolGate } from '../../components/shop/ShopToolGate';
import { StatusPill } from '../../components/StatusPill';
import { useListings } from '../../hooks/shop/useListings';
import { useUsage } from '../../hooks/shop/useUsage';
import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Shop } from '../../services/marketplace/types';

function ShopOverview({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shop');
  const isOnline = useIsOnline();
  const listings = useListings();
  const usageQuery = useUsage();
  const refetchAll = (): Promise<unknown> => Promise.all([listings.query.refetch(), usageQuery.refetch()]);
  const refreshControl = usePullToRefresh(refetchAll);
  const error = listings.query.error ?? usageQuery.error;

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <OfflineNotice message={t('offline')} />
      {error && isOnline && <ErrorNotice error={error} onRetry={() => void refetchAll()} />}
      <ShopFiguresCard {...listings} currency={shop.currency} />
      <ToolListCard shopId={shop.id} />
      <MostLikedCard listings={listings.activeListings} />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('footnote')}
      </AppText>
    </ScreenScrollView>
  );
}

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const connectedShop = useConnectedShop();
  return (
    <Screen>
      <ScreenHeader isTab title={t('tabs.Shop')}>
        {connectedShop && <StatusPill tone="success" icon="storefront-outline" label={connectedShop.name} />}
      </ScreenHeader>
      <ShopToolGate>{(shop) => <ShopOverview shop={shop} />}</ShopToolGate>
    </Screen>
  );
}
