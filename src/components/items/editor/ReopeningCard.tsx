import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectedShop } from '../../../hooks/useConnectedShop';
import { useServices } from '../../../hooks/useServices';
import type { Item } from '../../../services/api/types';
import { reopenItem } from '../../../store/items/itemActions';
import { Card } from '../../Card';
import { ConfirmedActionRow } from '../../ConfirmedActionRow';

/** Lets the seller confirm that a draft was deleted, when the app cannot query its status. */
export function ReopeningCard({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation('editor');
  const services = useServices();
  const shop = useConnectedShop();
  if (shop && item.marketplaceDraftId !== null) return null;

  return (
    <Card>
      <ConfirmedActionRow
        icon="refresh"
        label={t('reopening.question')}
        description={t('draft.deleted.hint')}
        dialog={{
          title: t('reopening.question'),
          message: t('reopening.warning'),
          confirmLabel: t('reopening.action'),
        }}
        runAction={() => reopenItem(services, item.id)}
      />
    </Card>
  );
}
