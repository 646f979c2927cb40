import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

/** Receives the distance in dp from where the drag became active. */
type DragHandler = (deltaX: number, deltaY: number) => void;

interface Translation {
  readonly translationX: number;
  readonly translationY: number;
}

interface DragTracker {
  readonly start: (origin: Translation, handler: DragHandler) => void;
  readonly move: (translation: Translation) => void;
  readonly finish: () => void;
}

function createDragTracker(): DragTracker {
  let drag: { origin: Translation; handler: DragHandler } | null = null;
  return {
    start: (origin, handler) => {
      drag = { origin, handler };
    },
    move: ({ translationX, translationY }) =>
      drag?.handler(
        translationX - drag.origin.translationX,
        translationY - drag.origin.translationY,
      ),
    finish: () => {
      drag = null;
    },
  };
}

/**
 * Returns a gesture that reports distances, never positions, so that a touch cannot make a control
 * jump. `beginDrag` captures the starting values. Disabling the gesture ends a drag in progress.
 */
export function useRelativeDrag(isEnabled: boolean, beginDrag: () => DragHandler): PanGesture {
  const [tracker] = useState(createDragTracker);
  return Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .runOnJS(true)
    .onStart((event) => tracker.start(event, beginDrag()))
    .onUpdate(tracker.move)
    .onFinalize(tracker.finish);
}
