import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage } from '../../hooks/items/useDraft';
import { useListings } from '../../hooks/shop/useListings';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScreenScrollView } from '../ScreenScrollView';

/** Replaces a price tool while the shop has no active listing. */
export function NoListingsState(): ReactElement {
  const { t } = useTranslation('shop');
  const marketplace = useServices().config.marketplace.name;
  const openDraft = useDraftPage();
  const refreshControl = usePullToRefresh(useListings().query.refetch);
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <EmptyState icon="shirt-outline" title={t('noListings.title')} message={t('noListings.message', { marketplace })}>
        <Button icon="open-outline" label={t('noListings.openDrafts')} onPress={() => openDraft(null)} />
      </EmptyState>
    </ScreenScrollView>
  );
}
