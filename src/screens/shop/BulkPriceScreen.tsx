import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BulkEditor } from '../../components/shop/bulk/BulkEditor';
import { BulkRunView } from '../../components/shop/bulk/BulkRunView';
import { ShopToolGate } from '../../components/shop/ShopToolGate';
import { getRemainingCount, useUsage } from '../../hooks/shop/useUsage';
import type { Shop } from '../../services/marketplace/types';
import { useBulkActivityStore } from '../../store/shop/bulkRun';
import { useBulkRunStore } from '../../store/shop/bulkRunStore';

function BulkPriceTool({ shop }: { shop: Shop }): ReactElement {
  const entries = useBulkRunStore((state) => state.entriesByShopId[shop.id]);
  return entries ? <BulkRunView shop={shop} entries={entries} /> : <BulkEditor shop={shop} />;
}

export function BulkPriceScreen(): ReactElement {
  const { t } = useTranslation('shop');
  const usage = useUsage().data?.bulkPrice;
  // The usage is read again only after a run.
  const isUsageCurrent = useBulkActivityStore(({ phase }) => phase === 'idle');

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.BulkPrice.title')}
        subtitle={usage && isUsageCurrent ? t('bulk.remaining', { count: getRemainingCount(usage) }) : undefined}
      />
      <ShopToolGate>{(shop) => <BulkPriceTool shop={shop} />}</ShopToolGate>
    </Screen>
  );
}
