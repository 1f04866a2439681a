import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../../hooks/items/useItem';
import { isAwaitingPush, isItemGenerated } from '../../../store/items/itemState';
import { IconButton } from '../../IconButton';
import { ScreenHeader } from '../../ScreenHeader';
import { ExportSheet } from './ExportSheet';

export function EditorHeader({ view: { item, state, unsentEdits } }: { view: ItemView }): ReactElement {
  const { t } = useTranslation(['editor', 'items']);
  const [isExporting, setIsExporting] = useState(false);
  const saveStatus = t(unsentEdits ? 'saveStatus.onPhone' : 'saveStatus.saved');
  // `DraftCard` gives a pushed item's status, since its draft may have been published or deleted.
  const stateLabel = state === 'pushed' ? undefined : t(`items:states.${state}`);

  return (
    <ScreenHeader
      title={item.title.trim() || t('items:untitled')}
      subtitle={isAwaitingPush(item) ? saveStatus : stateLabel}
    >
      {isItemGenerated(item) && (
        <IconButton icon="share-outline" label={t('export.title')} onPress={() => setIsExporting(true)} />
      )}
      <ExportSheet item={item} isOpen={isExporting} onClose={() => setIsExporting(false)} />
    </ScreenHeader>
  );
}
