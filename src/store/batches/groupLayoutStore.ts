import { z } from 'zod';

import { applyLayout, listPhotoIds, type Group, type GroupLayout } from '../../domain/groups';
import type { Batch, Item } from '../../services/api/types';
import { createAccountStore } from '../accountStore';

const layoutSchema = z.object({
  groups: z.array(z.object({ id: z.string(), photoIds: z.array(z.string()) })),
  removedPhotoIds: z.array(z.string()),
});

/** The seller's group edits that the server does not have yet, by batch id. */
export const useGroupLayoutStore = createAccountStore({
  name: 'group-layouts',
  version: 1,
  schema: z.object({ layouts: z.record(z.string(), layoutSchema) }),
  initialState: { layouts: {} },
});

/** Returns a group for each of `items` that is not generated yet. */
export function listItemGroups(items: Item[]): Group[] {
  return items
    .filter(({ status }) => status === 'draftLocal')
    .map(({ id, photos }) => ({ id, photoIds: photos.map((photo) => photo.id) }));
}

/** The server keeps a photo that a sent layout left out among `ungroupedPhotos`, so Undo can bring it back. */
function listAvailablePhotoIds(batch: Batch): string[] {
  return [...listPhotoIds(listItemGroups(batch.items)), ...batch.ungroupedPhotos.map(({ id }) => id)];
}

/** Returns the groups that the seller sees. */
export function getGroups(batch: Batch, layout: GroupLayout | undefined): Group[] {
  const serverGroups = listItemGroups(batch.items);
  return layout ? applyLayout(layout, serverGroups, listAvailablePhotoIds(batch)) : serverGroups;
}

export function getLayout(batchId: string): GroupLayout | undefined {
  return useGroupLayoutStore.getState().layouts[batchId];
}

export function saveLayout(batch: Batch, groups: Group[]): void {
  const groupedIds = listPhotoIds(groups);
  const removedPhotoIds = listAvailablePhotoIds(batch).filter((id) => !groupedIds.includes(id));
  useGroupLayoutStore.setState(({ layouts }) => ({ layouts: { ...layouts, [batch.id]: { groups, removedPhotoIds } } }));
}

export function discardLayout(batchId: string): void {
  const { [batchId]: discardedLayout, ...layouts } = useGroupLayoutStore.getState().layouts;
  useGroupLayoutStore.setState({ layouts });
}
