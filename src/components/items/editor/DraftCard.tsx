import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStatus } from '../../../hooks/items/useDraft';
import type { ItemView } from '../../../hooks/items/useItem';
import { useUnfilledFields } from '../../../hooks/items/useUnfilledFields';
import { useServices } from '../../../hooks/useServices';
import { Card } from '../../Card';
import { MenuRow } from '../../MenuRow';
import { Notice } from '../../Notice';

/** What has become of a pushed item's draft, and what the seller still has to do there. */
export function DraftCard({ view: { item, unsentEdits } }: { view: ItemView }): ReactElement {
  const { t } = useTranslation('editor');
  const marketplace = useServices().config.marketplace.name;
  const status = useDraftStatus(item.marketplaceDraftId) ?? 'draft';
  const unfilledFields = useUnfilledFields(item);

  return (
    <Card>
      <MenuRow
        icon={status === 'deleted' ? 'alert-circle-outline' : 'checkmark-circle'}
        tone={status === 'deleted' ? 'warning' : 'success'}
        label={t(`draft.${status}.title`, { marketplace })}
        description={t(`draft.${status}.hint`)}
      />
      {status === 'draft' && unfilledFields.length > 0 && (
        <Notice
          tone="warning"
          icon="create-outline"
          title={t('draft.unfilled', { marketplace })}
          message={unfilledFields.join(', ')}
        />
      )}
      {unsentEdits && status !== 'deleted' && <Notice tone="warning" message={t('draft.lateEdits', { marketplace })} />}
    </Card>
  );
}
