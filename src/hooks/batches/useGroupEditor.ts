import { useEffect, useState } from 'react';

import { hasSamePhotos, type Group } from '../../domain/groups';
import { queryKeys } from '../../services/api/queryKeys';
import type { Batch } from '../../services/api/types';
import { sendLayout } from '../../store/batches/groupActions';
import { getGroups, listItemGroups, saveLayout, useGroupLayoutStore } from '../../store/batches/groupLayoutStore';
import { useServices } from '../useServices';

export interface GroupEditorState {
  groups: Group[];
  /** True for a group that the AI is unsure of, until the seller changes which photos it holds. */
  isUncertain: (group: Group) => boolean;
  setGroups: (groups: Group[]) => void;
  canUndo: boolean;
  undoEdit: () => void;
}

/** Saves every edit on the phone, and sends the result when the screen closes. */
export function useGroupEditor(batch: Batch): GroupEditorState {
  const services = useServices();
  const layout = useGroupLayoutStore(({ layouts }) => layouts[batch.id]);
  const [undoStack, setUndoStack] = useState<Group[][]>([]);
  const groups = getGroups(batch, layout);
  const uncertainGroups = listItemGroups(batch.items.filter(({ isGroupUncertain }) => isGroupUncertain));

  useEffect(
    () => () => {
      const latestBatch = services.queryClient.getQueryData<Batch>(queryKeys.getBatchKey(batch.id));
      // After a failure the edits stay on the phone, and Generate or `useLayoutSync` sends them.
      if (latestBatch) sendLayout(services, latestBatch).catch(() => undefined);
    },
    [services, batch.id],
  );

  return {
    groups,
    isUncertain: (group) => uncertainGroups.some((uncertainGroup) => hasSamePhotos(uncertainGroup, group)),
    setGroups(newGroups) {
      setUndoStack([groups, ...undoStack]);
      saveLayout(batch, newGroups);
    },
    canUndo: undoStack.length > 0,
    undoEdit() {
      const [previousGroups = groups, ...earlierGroups] = undoStack;
      setUndoStack(earlierGroups);
      saveLayout(batch, previousGroups);
    },
  };
}
