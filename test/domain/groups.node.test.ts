import fc from 'fast-check';

import { MAX_PHOTOS_PER_ITEM } from '../../src/domain/batchLimits';
import {
  applyLayout,
  listPhotoIds,
  listTargetGroups,
  movePhotos,
  removePhotos,
  setCover,
  splitGroup,
  type Group,
} from '../../src/domain/groups';

const coat = { id: 'coat', photoIds: ['a', 'b', 'c'] };
const hat = { id: 'hat', photoIds: ['d'] };

function createGroup(id: string, photoCount: number): Group {
  return { id, photoIds: Array.from({ length: photoCount }, (_, index) => `${id}-${index}`) };
}

test('a moved photo goes to the end of its new group', () => {
  expect(movePhotos([coat, hat], ['a'], 'hat')).toEqual([
    { id: 'coat', photoIds: ['b', 'c'] },
    { id: 'hat', photoIds: ['d', 'a'] },
  ]);
});

test('a group disappears when its last photo moves', () => {
  expect(movePhotos([coat, hat], ['d'], 'coat')).toEqual([{ id: 'coat', photoIds: ['a', 'b', 'c', 'd'] }]);
});

test('a group disappears when its last photo is removed', () => {
  expect(removePhotos([coat, hat], ['d'])).toEqual([coat]);
});

test('moving a photo to its own group changes nothing', () => {
  expect(movePhotos([coat, hat], ['a'], 'coat')).toEqual([coat, hat]);
});

test('a full group takes no further photo', () => {
  const groups = [createGroup('full', MAX_PHOTOS_PER_ITEM), hat];

  expect(movePhotos(groups, ['d'], 'full')).toEqual(groups);
});

test('a split inserts the new group after its source', () => {
  const scarf = { id: 'scarf', photoIds: ['b', 'c'] };

  expect(splitGroup([coat, hat], scarf)).toEqual([{ id: 'coat', photoIds: ['a'] }, scarf, hat]);
});

test('a new cover moves to the front', () => {
  expect(setCover([coat, hat], 'c')).toEqual([{ id: 'coat', photoIds: ['c', 'a', 'b'] }, hat]);
});

test('the adjacent groups are the first targets of a move', () => {
  const groups = ['1', '2', '3', '4', '5'].map((id) => createGroup(id, 1));

  expect(listTargetGroups(groups, groups[3]!).map(({ id }) => id)).toEqual(['3', '5', '1', '2']);
});

test('no sequence of moves, merges and splits loses a photo or breaks the size limits of a group', () => {
  const initialGroups = [createGroup('first', 18), createGroup('second', 9), createGroup('third', 1)];
  const photoIds = listPhotoIds(initialGroups);
  const edit = fc.tuple(fc.constantFrom('move', 'merge', 'split'), fc.constantFrom(...photoIds), fc.nat());

  const property = fc.property(fc.array(edit, { minLength: 10 }), (edits) => {
    const finalGroups = edits.reduce((groups, [kind, photoId, targetIndex], editIndex) => {
      if (kind === 'split') return splitGroup(groups, { id: `new-${editIndex}`, photoIds: [photoId] });
      const source = groups.find((group) => group.photoIds.includes(photoId))!;
      return movePhotos(groups, kind === 'move' ? [photoId] : source.photoIds, groups[targetIndex % groups.length]!.id);
    }, initialGroups);

    const sizes = finalGroups.map((group) => group.photoIds.length);
    expect(listPhotoIds(finalGroups).sort()).toEqual([...photoIds].sort());
    expect(sizes.filter((size) => size < 1 || size > MAX_PHOTOS_PER_ITEM)).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});

describe('a stored layout', () => {
  const layout = { groups: [{ id: 'coat', photoIds: ['c', 'a'] }], removedPhotoIds: ['b'] };

  test("replaces the server's groups", () => {
    expect(applyLayout(layout, [coat], ['a', 'b', 'c'])).toEqual(layout.groups);
  });

  test('loses a photo that is no longer available', () => {
    expect(applyLayout(layout, [{ id: 'coat', photoIds: ['a'] }], ['a'])).toEqual([{ id: 'coat', photoIds: ['a'] }]);
  });

  test('gains the photos that were added on the server since', () => {
    const serverGroups = [{ id: 'coat', photoIds: ['a', 'b', 'c', 'e'] }, hat];

    const groups = applyLayout(layout, serverGroups, listPhotoIds(serverGroups));

    expect(groups).toEqual([{ id: 'coat', photoIds: ['c', 'a', 'e'] }, hat]);
  });
});
