import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorBar } from '../../components/items/editor/EditorBar';
import { EditableContent, ReadOnlyContent } from '../../components/items/editor/EditorContent';
import { EditorHeader } from '../../components/items/editor/EditorHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useItemQuery, useItemView } from '../../hooks/items/useItem';
import type { ScreenProps } from '../../navigation/routes';
import { isApiError } from '../../services/api/errors';
import { isItemReadOnly } from '../../store/items/itemEdits';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation('editor');
  const { itemId } = route.params;
  const query = useItemQuery(itemId);
  const view = useItemView(itemId);

  if (!view || isApiError(query.error, 'notFound')) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} />
        <QueryFallback query={query} />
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
