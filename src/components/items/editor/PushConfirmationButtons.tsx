import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage } from '../../../hooks/items/useDraft';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import type { Schemas } from '../../../services/api/types';
import { reportPush } from '../../../store/items/pushReports';
import { Button } from '../../Button';
import { Row } from '../../Layout';

/** Ends a push with the seller's answer, where the app cannot find out whether it saved a draft. */
export function PushConfirmationButtons({ itemId, pushId }: { itemId: string; pushId: string }): ReactElement {
  const { t } = useTranslation(['editor', 'items']);
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const openDraftPage = useDraftPage();
  const report = useAction((services, outcome: Schemas['PushOutcome']) =>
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
