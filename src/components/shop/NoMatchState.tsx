import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function NoMatchState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')}>
      <Button variant="tinted" label={t('noMatch.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
