import { useState } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps } from 'react-native';

import { findDropTarget, getScrollSpeed, type DragGeometry, type VerticalRange } from '../../domain/dragGeometry';

export interface DropTargets {
  /** Spread these on the scroll view that holds the groups. */
  scrollViewProps: ScrollViewProps & { ref: (scrollView: ScrollView | null) => void };
  setGroupView: (groupId: string, view: HostInstance | null) => void;
  /** Call these at the start and the end of a drag. */
  measureViews: () => Promise<void>;
  clearMeasurements: () => void;
  findTarget: (pointerY: number) => string | null;
  scrollNearEdge: (pointerY: number, elapsedMs: number) => void;
}

function measureRange(view: HostInstance): Promise<VerticalRange> {
  return new Promise((resolve) =>
    view.measure((_x, _y, _width, height, _pageX, pageY) => resolve({ top: pageY, bottom: pageY + height })),
  );
}

function createDropTargets(): DropTargets {
  const groupViews = new Map<string, HostInstance>();
  let scrollView: ScrollView | null = null;
  let geometry: DragGeometry | null = null;
  let scrollOffset = 0;
  let contentHeight = 0;

  return {
    scrollViewProps: {
      ref(view) {
        scrollView = view;
      },
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        // During a drag, these events only repeat what `scrollNearEdge` did, a few frames late.
        if (!geometry) scrollOffset = nativeEvent.contentOffset.y;
      },
      onContentSizeChange(_width, height) {
        contentHeight = height;
      },
    },

    setGroupView(groupId, view) {
      if (view) groupViews.set(groupId, view);
      else groupViews.delete(groupId);
    },

    async measureViews() {
      const viewportView = scrollView?.getNativeScrollRef();
      if (!viewportView) return;
      const viewport = await measureRange(viewportView);
      const groupRanges = await Promise.all(
        [...groupViews].map(async ([id, view]) => {
          const { top, bottom } = await measureRange(view);
          const contentTop = viewport.top - scrollOffset;
          return { id, top: top - contentTop, bottom: bottom - contentTop };
        }),
      );
      geometry = { viewport, groupRanges };
    },

    clearMeasurements() {
      geometry = null;
    },

    findTarget: (pointerY) => geometry && findDropTarget(geometry, pointerY, scrollOffset),

    scrollNearEdge(pointerY, elapsedMs) {
      if (!geometry) return;
      const { viewport } = geometry;
      const distance = getScrollSpeed(viewport, pointerY) * elapsedMs;
      if (distance === 0) return;
      const maxOffset = contentHeight - (viewport.bottom - viewport.top);
      scrollOffset = Math.max(0, Math.min(maxOffset, scrollOffset + distance));
      scrollView?.scrollTo({ y: scrollOffset, animated: false });
    },
  };
}

/** Tracks where the groups are on screen. Nothing here causes a render. */
export function useDropTargets(): DropTargets {
  return useState(createDropTargets)[0];
}
