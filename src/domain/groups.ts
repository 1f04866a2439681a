import { MAX_PHOTOS_PER_ITEM } from './batchLimits';

/** The photos of one future item. The cover comes first. */
export interface Group {
  id: string;
  photoIds: string[];
}

/** The seller's arrangement of a batch. */
export interface GroupLayout {
  groups: Group[];
  removedPhotoIds: string[];
}

export function listPhotoIds(groups: Group[]): string[] {
  return groups.flatMap(({ photoIds }) => photoIds);
}

export function canAddPhotos(group: Group, photoCount: number): boolean {
  return group.photoIds.length + photoCount <= MAX_PHOTOS_PER_ITEM;
}

export function hasSamePhotos(first: Group, second: Group): boolean {
  return first.photoIds.length === second.photoIds.length && first.photoIds.every((id) => second.photoIds.includes(id));
}

/** Returns every other group. The two beside `group` come first, because most misplaced photos belong to them. */
export function listTargetGroups(groups: Group[], group: Group): Group[] {
  const groupIndex = groups.indexOf(group);
  const adjacentGroups = groups.filter((_, index) => Math.abs(index - groupIndex) === 1);
  const distantGroups = groups.filter((_, index) => Math.abs(index - groupIndex) > 1);
  return [...adjacentGroups, ...distantGroups];
}

/** Drops the groups that this leaves empty. */
function filterPhotos(groups: Group[], shouldKeep: (photoId: string) => boolean): Group[] {
  return groups
    .map((group) => ({ ...group, photoIds: group.photoIds.filter(shouldKeep) }))
    .filter(({ photoIds }) => photoIds.length > 0);
}

export function removePhotos(groups: Group[], photoIds: string[]): Group[] {
  return filterPhotos(groups, (id) => !photoIds.includes(id));
}

/** Appends photos of other groups to the group `targetId`. Moving all of a group's photos merges the two. */
export function movePhotos(groups: Group[], photoIds: string[], targetId: string): Group[] {
  const target = groups.find(({ id }) => id === targetId);
  const movedIds = photoIds.filter((id) => !target?.photoIds.includes(id));
  if (!target || !canAddPhotos(target, movedIds.length)) return groups;

  return removePhotos(groups, movedIds).map((group) =>
    group.id === targetId ? { ...group, photoIds: [...group.photoIds, ...movedIds] } : group,
  );
}

/** Takes the photos of `newGroup` out of their group, and inserts `newGroup` after it. */
export function splitGroup(groups: Group[], newGroup: Group): Group[] {
  return groups.flatMap((group) =>
    newGroup.photoIds.every((id) => group.photoIds.includes(id))
      ? [...removePhotos([group], newGroup.photoIds), newGroup]
      : [group],
  );
}

export function setCover(groups: Group[], photoId: string): Group[] {
  return groups.map((group) =>
    group.photoIds.includes(photoId)
      ? { ...group, photoIds: [photoId, ...group.photoIds.filter((id) => id !== photoId)] }
      : group,
  );
}

/**
 * Applies a layout that the phone stored to the batch as it is now.
 *
 * Photos outside `availablePhotoIds` are dropped, and a photo that `layout` does not know keeps its server group.
 */
export function applyLayout(layout: GroupLayout, serverGroups: Group[], availablePhotoIds: string[]): Group[] {
  const editedGroups = filterPhotos(layout.groups, (id) => availablePhotoIds.includes(id));
  const addedGroups = removePhotos(serverGroups, [...listPhotoIds(layout.groups), ...layout.removedPhotoIds]);

  const photoIdsByGroupId = new Map<string, string[]>();
  for (const { id, photoIds } of [...editedGroups, ...addedGroups]) {
    photoIdsByGroupId.set(id, [...(photoIdsByGroupId.get(id) ?? []), ...photoIds]);
  }
  return [...photoIdsByGroupId].map(([id, photoIds]) => ({ id, photoIds }));
}
