import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatch } from '../../../hooks/useBatch';
import type { Item } from '../../../services/api/types';
import { findNextUnpushedItem } from '../../../store/items/itemState';
import { Button } from '../../Button';
import { Row } from '../../Layout';
import { DraftButton } from './DraftButton';

/** Leads to a pushed item's draft, and to the next item of its batch that awaits a push. */
export function PushedItemActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const nextItem = findNextUnpushedItem(useBatch(item.batchId).data?.items ?? [], item.id);
  if (!nextItem) return <DraftButton item={item} />;

  return (
    <Row gap="sm">
      <DraftButton item={item} variant="outline" fill />
      <Button
        fill
        label={t('nextItem')}
        onPress={() => navigation.dispatch(StackActions.replace('ItemEditor', { itemId: nextItem.id }))}
      />
    </Row>
  );
}
