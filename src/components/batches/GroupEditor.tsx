import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ITEMS_PER_BATCH } from '../../domain/batchLimits';
import { listPhotoIds, type Group } from '../../domain/groups';
import { useBatchGeneration } from '../../hooks/batches/useBatchGeneration';
import { useGroupEditor } from '../../hooks/batches/useGroupEditor';
import type { Batch } from '../../services/api/types';
import { showToast } from '../../store/toastStore';
import { IconButton } from '../IconButton';
import { LoadingState } from '../LoadingState';
import { ScreenHeader } from '../ScreenHeader';
import { GenerateBar } from './GenerateBar';
import { GroupActionSheet } from './GroupActionSheet';
import { GroupingNotices } from './GroupingNotices';
import { GroupList } from './GroupList';
import { NoGroupsState } from './NoGroupsState';

/** The content of Grouping once the batch has been grouped. */
export function GroupEditor({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation(['batches', 'common']);
  const { groups, isUncertain, setGroups, canUndo, undoEdit } = useGroupEditor(batch);
  const generation = useBatchGeneration(batch);
  const [selection, setSelection] = useState<{ id: string; key: number }>();
  const openActions = useCallback((id: string) => setSelection((last) => ({ id, key: (last?.key ?? 0) + 1 })), []);

  const { isGenerating } = generation;
  const hasGroups = groups.length > 0;
  const groupLimit = MAX_ITEMS_PER_BATCH - (batch.itemCount - batch.itemCounts.draftLocal);
  const counts = [t('itemCount', { count: groups.length }), t('photoCount', { count: listPhotoIds(groups).length })];
  const uncertainCount = groups.filter(isUncertain).length;

  function changeGroups(newGroups: Group[]): void {
    if (newGroups.length > groupLimit && groups.length <= groupLimit) {
      showToast(t('grouping.limitReached', { limit: MAX_ITEMS_PER_BATCH }), 'primary');
    }
    setGroups(newGroups);
  }

  return (
    <>
      <ScreenHeader title={t('grouping.title')} subtitle={hasGroups ? counts.join(' · ') : undefined}>
        <IconButton icon="arrow-undo" label={t('common:undo')} disabled={!canUndo || isGenerating} onPress={undoEdit} />
      </ScreenHeader>
      {hasGroups && (
        <GroupList
          groups={groups}
          groupLimit={groupLimit}
          isUncertain={isUncertain}
          disabled={isGenerating}
          onChange={changeGroups}
          onSelect={openActions}
          header={<GroupingNotices batch={batch} groupCount={groups.length} uncertainCount={uncertainCount} />}
          bottomBar={<GenerateBar groups={groups.slice(0, groupLimit)} generation={generation} />}
        />
      )}
      {!hasGroups && (isGenerating ? <LoadingState /> : <NoGroupsState canUndo={canUndo} onUndo={undoEdit} />)}
      {selection && (
        <GroupActionSheet key={selection.key} groups={groups} selectedId={selection.id} onChange={changeGroups} />
      )}
    </>
  );
}
