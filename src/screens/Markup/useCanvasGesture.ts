import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Rect } from 'src/domain/markup/geometry';
import { findMarkHit } from 'src/domain/markup/hitTesting';
import {
  startMarkDrag,
  updateMarkDrag,
  type MarkDrag,
} from 'src/domain/markup/markDrag';
import { isMarkTooSmall } from 'src/domain/markup/markEditing';
import { toPhotoPoint, updateZoom } from 'src/domain/markup/photoFrame';
import { simplifyMark } from 'src/domain/markup/simplifyMark';
import type { Size } from 'src/types/common';
import type { Point } from 'src/types/markup';
import type { MarkupEditor } from './useMarkupEditor';

interface CanvasGestureOptions {
  editor: MarkupEditor;
  photoSize: Size;
  viewport: Size;
  frame: DerivedValue<Rect>;
  isReadOnly: boolean;
}

interface CanvasGesture {
  gesture: PanGesture;
  drag: SharedValue<MarkDrag | null>;
}

/**
 * One finger draws or edits a mark. A second finger cancels that, and the
 * touch then only zooms and pans until every finger has lifted. Moves change
 * shared values on the UI thread; React receives only the finished mark.
 */
export function useCanvasGesture({
  editor: { marks, selectedIndex, tool, color, zoom, dispatch, selectMark },
  photoSize,
  viewport,
  frame,
  isReadOnly,
}: CanvasGestureOptions): CanvasGesture {
  const drag = useSharedValue<MarkDrag | null>(null);
  const isDragging = useSharedValue(false);
  const previousTouches = useSharedValue<Point[]>([]);
  const [finishedDragCount, setFinishedDragCount] = useState(0);

  // The dragged mark stays on screen until React has rendered its result.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDragging.get()) {
        drag.set(null);
      }
    });
  }, [finishedDragCount, drag, isDragging]);

  function finishDrag(finishedDrag: MarkDrag, dragFrame: Rect): void {
    const { hit, startPosition, hasMoved } = finishedDrag;
    const mark = simplifyMark(finishedDrag.mark, dragFrame);
    setFinishedDragCount(count => count + 1);
    if (hit) {
      if (hasMoved) {
        dispatch({ type: 'replace', markIndex: hit.markIndex, mark });
      }
    } else if (!isMarkTooSmall(mark, dragFrame)) {
      dispatch({ type: 'add', mark });
    } else {
      const tapHit = findMarkHit(marks, null, startPosition, dragFrame);
      if (tapHit) {
        selectMark(tapHit.markIndex);
      }
    }
  }

  function setDrag(newDrag: MarkDrag | null): void {
    'worklet';
    drag.set(newDrag);
    isDragging.set(newDrag !== null);
  }

  function startDrag(position: Point): void {
    'worklet';
    if (tool === 'select') {
      const hit = findMarkHit(marks, selectedIndex, position, frame.get());
      setDrag(hit && startMarkDrag(marks[hit.markIndex], hit, position));
      scheduleOnRN(selectMark, hit && hit.markIndex);
    } else {
      const points = [toPhotoPoint(position, frame.get())];
      setDrag(startMarkDrag({ tool, color, points }, null, position));
    }
  }

  const gesture = usePanGesture({
    testID: 'markup-gesture',
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      previousTouches.set(allTouches);
      if (allTouches.length === 1 && !isReadOnly) {
        startDrag({ x: allTouches[0].x, y: allTouches[0].y });
      } else {
        setDrag(null);
      }
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      const currentDrag = drag.get();
      const previous = previousTouches.get();
      if (currentDrag && isDragging.get()) {
        drag.set(updateMarkDrag(currentDrag, allTouches[0], frame.get()));
      } else if (previous.length === allTouches.length) {
        zoom.set(
          updateZoom(photoSize, viewport, zoom.get(), previous, allTouches),
        );
      }
      previousTouches.set(allTouches);
    },
    onTouchesUp: () => {
      'worklet';
      const currentDrag = drag.get();
      if (currentDrag && isDragging.get()) {
        isDragging.set(false);
        scheduleOnRN(finishDrag, currentDrag, frame.get());
      }
    },
    onTouchesCancel: () => {
      'worklet';
      if (isDragging.get()) {
        setDrag(null);
      }
    },
  });

  return { gesture, drag };
}
