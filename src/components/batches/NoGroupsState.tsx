import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface Props {
  canUndo: boolean;
  onUndo: () => void;
}

/** Shown when every group has been deleted or generated. */
export function NoGroupsState({ canUndo, onUndo }: Props): ReactElement {
  const { t } = useTranslation(['batches', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="images-outline"
      title={t('grouping.empty.title')}
      message={t(canUndo ? 'grouping.empty.deleted' : 'grouping.empty.generated')}
    >
      {canUndo && <Button icon="arrow-undo" label={t('grouping.empty.restore')} onPress={onUndo} />}
      <Button variant="outline" label={t('common:done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
