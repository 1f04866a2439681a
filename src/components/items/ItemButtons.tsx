import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../hooks/items/useItem';
import { useGenerationRetry } from '../../hooks/items/useItemAction';
import { usePush } from '../../hooks/items/usePush';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isPushable } from '../../store/items/itemState';
import { pushItem } from '../../store/items/pushItem';
import { Button } from '../Button';

type ButtonAppearance = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'fill'>;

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

export function PushButton({
  view: { item, state },
  ...appearance
}: ButtonAppearance & { view: ItemView }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const isOnline = useIsOnline();
  const startPush = usePush((services, shop) => pushItem(services, item.id, shop));
  const isRetry = state === 'pushFailed' || state === 'pushInterrupted';

  return (
    <Button
      icon={isRetry ? 'refresh' : 'cloud-upload-outline'}
      label={isRetry ? t('common:retry') : t('push.save')}
      onPress={startPush}
      disabled={!isOnline || !isPushable(state)}
      isBusy={state === 'pushing'}
      busyLabel={t('push.saving')}
      {...appearance}
    />
  );
}
