import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DropTargets } from './useDropTargets';

/** In dp. A photo that is lifted near an edge must not scroll the list until the finger moves. */
const MIN_SCROLL_TRAVEL = 12;

/** What a photo's gesture reports to. Its identity is stable, so that a drag does not render every photo again. */
export interface DragControls {
  /** In window coordinates. */
  pointer: SharedValue<{ x: number; y: number }>;
  startDrag: (photoId: string) => void;
  /** `pointerY` is null when the system cancelled the gesture. */
  endDrag: (photoId: string, pointerY: number | null) => void;
}

interface PhotoDrag {
  controls: DragControls;
  draggedPhotoId: string | null;
  /** The drop target under the pointer. */
  targetId: string | null;
}

export function usePhotoDrag(targets: DropTargets, onDrop: (photoId: string, targetId: string) => void): PhotoDrag {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [draggedPhotoId, setDraggedPhotoId] = useState<string | null>(null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const onDropRef = useRef(onDrop);

  useEffect(() => {
    onDropRef.current = onDrop;
  });

  // A finger that rests near an edge sends no events, so scrolling runs on frames.
  useEffect(() => {
    if (!draggedPhotoId) return;
    const measurement = targets.measureViews();
    const startY = pointer.get().y;
    let hasMoved = false;
    let previousTime: number | undefined;

    let frameId = requestAnimationFrame(function handleFrame(time) {
      const { y } = pointer.get();
      hasMoved ||= Math.abs(y - startY) > MIN_SCROLL_TRAVEL;
      if (hasMoved) targets.scrollNearEdge(y, time - (previousTime ?? time));
      setTargetId(targets.findTarget(y));
      previousTime = time;
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => {
      cancelAnimationFrame(frameId);
      setTargetId(null);
      void measurement.then(targets.clearMeasurements);
    };
  }, [draggedPhotoId, pointer, targets]);

  useEffect(() => {
    if (targetId) void selectionAsync();
  }, [targetId]);

  const controls = useMemo<DragControls>(
    () => ({
      pointer,
      startDrag(photoId) {
        void impactAsync(ImpactFeedbackStyle.Medium);
        setDraggedPhotoId(photoId);
      },
      endDrag(photoId, pointerY) {
        const dropTargetId = pointerY === null ? null : targets.findTarget(pointerY);
        setDraggedPhotoId(null);
        if (dropTargetId) onDropRef.current(photoId, dropTargetId);
      },
    }),
    [pointer, targets],
  );

  return { controls, draggedPhotoId, targetId };
}
