import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage, useDraftStatus } from '../../../hooks/items/useDraft';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import type { Item } from '../../../services/api/types';
import { reopenItem } from '../../../store/items/itemActions';
import { Button, type ButtonAppearance } from '../../Button';

/** Opens a pushed item's draft, or reopens the item if the draft is gone. */
export function DraftButton({ item, ...appearance }: ButtonAppearance & { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const status = useDraftStatus(item.marketplaceDraftId);
  const openDraftPage = useDraftPage();
  const reopening = useAction((services) => reopenItem(services, item.id));

  if (status === 'deleted') {
    return (
      <Button
        icon="refresh"
        label={t('reopening.action')}
        onPress={reopening.mutate}
        isBusy={reopening.isPending}
        disabled={!isOnline}
        {...appearance}
      />
    );
  }
  return (
    <Button
      icon="open-outline"
      label={t('draft.open', { marketplace })}
      onPress={() => openDraftPage(item.marketplaceDraftId, status)}
      disabled={!isOnline}
      {...appearance}
    />
  );
}
