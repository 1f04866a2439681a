import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchList } from '../../components/alerts/SearchList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShopToolGate } from '../../components/shop/ShopToolGate';
import { useSavedSearches } from '../../hooks/alerts/useSavedSearches';
import { useUsage } from '../../hooks/shop/useUsage';

export function SearchAlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useSavedSearches();
  const limit = useUsage().data?.savedSearches.limit;
  const searches = query.data;
  const total = searches?.length;

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={total && limit ? t('usage', { total, limit }) : undefined} />
      <ShopToolGate>
        {({ currency }) =>
          searches ? (
            <SearchList searches={searches} limit={limit} currency={currency} refetchSearches={query.refetch} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      </ShopToolGate>
    </Screen>
  );
}
