import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import type { Item } from '../../../services/api/types';
import { deleteItem } from '../../../store/items/itemActions';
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
