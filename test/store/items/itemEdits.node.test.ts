import { applyEdits, buildPhotoMoveEdits, buildPhotoStudioEdits, mergeEdits } from '../../../src/store/items/itemEdits';
import { createItem, createPhoto } from '../../support/items';

const ITEM = createItem({ photos: ['a', 'b', 'c'].map((id) => createPhoto({ id })) });

test('a chip replaces an earlier custom price', () => {
  const edits = mergeEdits({ priceChoice: null, priceChosen: '7.00' }, { priceChoice: 'max' });

  expect(applyEdits(ITEM, edits).priceChosen).toBe('25.00');
});

test('a new currency hides the prices in the old one', () => {
  expect(applyEdits(ITEM, { currency: 'GBP' })).toMatchObject({ priceFair: null, priceChosen: null });
});

test('photo removals accumulate', () => {
  const edits = mergeEdits({ removedPhotoIds: ['a'] }, { removedPhotoIds: ['c'] });

  expect(applyEdits(ITEM, edits).photos).toMatchObject([{ id: 'b', isCover: true }]);
});

test('a photo that an earlier reordering does not list comes last', () => {
  expect(applyEdits(ITEM, { photoOrder: ['c', 'a'] }).photos.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['c', 0, ['c', 'a', 'b']],
  ['a', 1, ['b', 'a', 'c']],
])('moves photo %s to index %i', (photoId, targetIndex, photoOrder) => {
  expect(buildPhotoMoveEdits(ITEM, photoId, targetIndex)).toEqual({ photoOrder });
});

test("a photo's studio switch leaves the other switches as they are", () => {
  const item = applyEdits(ITEM, { studioDisabledPhotoIds: ['a'] });

  const { photos } = applyEdits(item, buildPhotoStudioEdits(item, 'c', false));

  expect(photos.map((photo) => photo.isStudioShown)).toEqual([false, true, false]);
});

test("the item's studio switch hides every studio version", () => {
  expect(applyEdits(ITEM, { isStudioEnabled: false }).photos.some((photo) => photo.isStudioShown)).toBe(false);
});

test('a pushed item shows what was pushed', () => {
  expect(applyEdits(createItem({ status: 'pushed' }), { title: 'Late title' }).title).toBe("Levi's blue jeans");
});
