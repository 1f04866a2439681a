import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EditableContent } from '../../components/items/editor/EditableContent';
import { EditorBar } from '../../components/items/editor/EditorBar';
import { EditorHeader } from '../../components/items/editor/EditorHeader';
import { ReadOnlyContent } from '../../components/items/editor/ReadOnlyContent';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useItemQuery, useItemView } from '../../hooks/items/useItem';
import type { ScreenProps } from '../../navigation/routes';
import { isApiError } from '../../services/api/errors';
import { isItemReadOnly } from '../../store/items/itemEdits';

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { itemId } = route.params;
  const query = useItemQuery(itemId);
  const view = useItemView(itemId);
  const isDeleted = isApiError(query.error, 'notFound');

  if (!view || isDeleted) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} />
        {isDeleted ? (
          <EmptyState icon="shirt-outline" title={t('deleted.title')} message={t('deleted.message')}>
            <Button label={t('common:done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen key={itemId}>
      <EditorHeader view={view} />
      {isItemReadOnly(view.item) ? <ReadOnlyContent view={view} /> : <EditableContent view={view} />}
      <EditorBar view={view} />
    </Screen>
  );
}
