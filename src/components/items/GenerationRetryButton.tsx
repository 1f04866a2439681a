import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerationRetry } from '../../hooks/items/useGenerationRetry';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonAppearance } from '../Button';

export function GenerationRetryButton({ itemId, ...appearance }: ButtonAppearance & { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useGenerationRetry(itemId);
  return (
    <Button
      icon="refresh"
      label={t('retry')}
      onPress={retry.mutate}
      isBusy={retry.isPending}
      disabled={!isOnline}
      {...appearance}
    />
  );
}
