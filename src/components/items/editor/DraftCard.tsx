import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStatus } from '../../../hooks/items/useDraft';
import type { ItemView } from '../../../hooks/items/useItem';
import { useServices } from '../../../hooks/useServices';
import { findPushRecord, usePushRecordStore } from '../../../store/items/pushRecordStore';
import { Card } from '../../Card';
import { MenuRow } from '../../MenuRow';
import { Notice } from '../../Notice';

/** What has become of a pushed item's draft, and what the seller still has to do there. */
export function DraftCard({ view: { item, unsentEdits } }: { view: ItemView }): ReactElement {
  const { t } = useTranslation(['editor', 'attributes']);
  const marketplace = useServices().config.marketplace.name;
  const status = useDraftStatus(item.marketplaceDraftId) ?? 'draft';
  const record = usePushRecordStore((state) => findPushRecord(item.id, state));
  const unfilledFields = status === 'draft' && record?.draftId === item.marketplaceDraftId ? record.unfilledFields : [];

  return (
    <Card>
      <MenuRow
        icon={status === 'deleted' ? 'alert-circle-outline' : 'checkmark-circle'}
        tone={status === 'deleted' ? 'warning' : 'success'}
        label={t(`draft.${status}.title`, { marketplace })}
        description={t(`draft.${status}.hint`)}
      />
      {unfilledFields.length > 0 && (
        <Notice
          tone="warning"
          icon="create-outline"
          title={t('draft.unfilled', { marketplace })}
          message={unfilledFields.map((field) => t(`attributes:fields.${field}`)).join(', ')}
        />
      )}
      {unsentEdits && status !== 'deleted' && <Notice tone="warning" message={t('draft.lateEdits', { marketplace })} />}
    </Card>
  );
}
