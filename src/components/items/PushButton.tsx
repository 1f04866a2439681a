import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../hooks/items/useItem';
import { usePush } from '../../hooks/items/usePush';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isPushable } from '../../store/items/itemState';
import { pushItem } from '../../store/items/pushItem';
import { Button, type ButtonAppearance } from '../Button';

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
