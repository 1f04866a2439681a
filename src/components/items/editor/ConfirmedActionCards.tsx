import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectedShop } from '../../../hooks/useConnectedShop';
import { useServices } from '../../../hooks/useServices';
import type { Item } from '../../../services/api/types';
import { deleteItem, reopenItem } from '../../../store/items/itemActions';
import { Card } from '../../Card';
import { ConfirmedActionRow } from '../../ConfirmedActionRow';

export function DeletionCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  return (
    <Card>
      <ConfirmedActionRow
        icon="trash-outline"
        tone="danger"
        label={t('deletion.action')}
        dialog={{ title: t('deletion.title'), message: t('deletion.message'), confirmLabel: t('common:delete') }}
        runAction={() => deleteItem(services, item).then(() => navigation.goBack())}
      />
    </Card>
  );
}

/** Takes the seller's word that a draft is gone, when the app cannot look it up. */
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
