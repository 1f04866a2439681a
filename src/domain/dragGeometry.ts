/** The drop target below the list, which makes a new group. */
export const NEW_GROUP_TARGET = 'newGroup';

/** A drag within this many dp of the list's top or bottom edge scrolls it. */
const SCROLL_ZONE_HEIGHT = 64;
/** In dp a millisecond. It crosses 20 groups in about four seconds. */
const MAX_SCROLL_SPEED = 0.8;

export interface VerticalRange {
  top: number;
  bottom: number;
}

export interface DragGeometry {
  /** The visible part of the list, in window coordinates. */
  viewport: VerticalRange;
  /** In the coordinates of the list's content. */
  groupRanges: (VerticalRange & { id: string })[];
}

/** Returns the id of the group under the pointer, `NEW_GROUP_TARGET` below the list, and null anywhere else. */
export function findDropTarget(geometry: DragGeometry, pointerY: number, scrollOffset: number): string | null {
  const { viewport, groupRanges } = geometry;
  if (pointerY > viewport.bottom) return NEW_GROUP_TARGET;
  if (pointerY < viewport.top) return null;
  const contentY = pointerY - viewport.top + scrollOffset;
  return groupRanges.find(({ top, bottom }) => top <= contentY && contentY <= bottom)?.id ?? null;
}

/** Returns dp a millisecond: negative near the top edge, positive near the bottom one, and faster the nearer. */
export function getScrollSpeed({ top, bottom }: VerticalRange, pointerY: number): number {
  if (pointerY > bottom) return 0;
  const getDepth = (edgeDistance: number): number => Math.min(1, Math.max(0, 1 - edgeDistance / SCROLL_ZONE_HEIGHT));
  return MAX_SCROLL_SPEED * (getDepth(bottom - pointerY) - getDepth(pointerY - top));
}
