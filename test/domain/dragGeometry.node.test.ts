import { findDropTarget, getScrollSpeed, NEW_GROUP_TARGET } from '../../src/domain/dragGeometry';

const viewport = { top: 100, bottom: 500 };
const groupRanges = [
  { id: 'first', top: 0, bottom: 140 },
  { id: 'second', top: 150, bottom: 290 },
];

test.each([
  ['over a group', 150, 0, 'first'],
  ['over a group that has scrolled up', 150, 150, 'second'],
  ['between two groups', 245, 0, null],
  ['over the header that hides a group', 50, 150, null],
  ['below the list', 520, 0, NEW_GROUP_TARGET],
])('finds the drop target of a pointer %s', (_position, pointerY, scrollOffset, expected) => {
  expect(findDropTarget({ viewport, groupRanges }, pointerY, scrollOffset)).toBe(expected);
});

test.each([
  ['near the top edge', 110, -1],
  ['in the middle', 300, 0],
  ['near the bottom edge', 490, 1],
  ['over the target for a new group', 520, 0],
])('gives the scroll direction for a pointer %s', (_position, pointerY, expected) => {
  expect(Math.sign(getScrollSpeed(viewport, pointerY))).toBe(expected);
});

test('scrolls faster nearer the edge', () => {
  expect(getScrollSpeed(viewport, 495)).toBeGreaterThan(getScrollSpeed(viewport, 460));
});
