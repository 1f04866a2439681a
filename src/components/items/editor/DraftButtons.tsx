import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage, useDraftStatus } from '../../../hooks/items/useDraft';
import { useItemAction } from '../../../hooks/items/useItemAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import type { Item, Schemas } from '../../../services/api/types';
import { reopenItem } from '../../../store/items/itemActions';
import { reportPush } from '../../../store/items/pushReports';
import { Button } from '../../Button';
import { Row } from '../../Layout';

/** Opens a pushed item's draft, or reopens the item if the draft is gone. */
export function DraftButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const status = useDraftStatus(item.marketplaceDraftId);
  const openDraftPage = useDraftPage();
  const reopening = useItemAction((services) => reopenItem(services, item.id));

  if (status === 'deleted') {
    return (
      <Button
        icon="refresh"
        label={t('reopening.action')}
        onPress={reopening.mutate}
        isBusy={reopening.isPending}
        disabled={!isOnline}
      />
    );
  }
  return (
    <Button
      icon="open-outline"
      label={t('draft.open', { marketplace })}
      onPress={() => openDraftPage(item.marketplaceDraftId, status)}
      disabled={!isOnline}
    />
  );
}

/** Ends a push with the seller's answer, where the app cannot find out whether it saved a draft. */
export function PushConfirmationButtons({ itemId, pushId }: { itemId: string; pushId: string }): ReactElement {
  const { t } = useTranslation(['editor', 'items']);
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const openDraftPage = useDraftPage();
  const report = useItemAction((services, outcome: Schemas['PushOutcome']) =>
    reportPush(services, itemId, { pushId, outcome }),
  );
  const isDisabled = !isOnline || report.isPending;

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="open-outline"
        label={t('items:push.openDrafts', { marketplace })}
        onPress={() => openDraftPage(null)}
        disabled={isDisabled}
      />
      <Row gap="sm">
        <Button
          fill
          variant="outline"
          label={t('confirmation.missing')}
          onPress={() => report.mutate('cancelled')}
          disabled={isDisabled}
        />
        <Button fill label={t('confirmation.saved')} onPress={() => report.mutate('pushed')} disabled={isDisabled} />
      </Row>
    </>
  );
}
