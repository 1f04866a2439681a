import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../EmptyState';

export function NoListingsState({ isSearching }: { isSearching: boolean }): ReactElement {
  const { t } = useTranslation('shop');
  const marketplace = useServices().config.marketplace.name;
  return isSearching ? (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <EmptyState icon="shirt-outline" title={t('noListings.title')} message={t('noListings.message', { marketplace })} />
  );
}
