import { type RefObject, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { limitPlacement, type Placement } from './placement';
import type { TryOnState } from './useTryOn';

interface GestureHandlers {
  start: () => void;
  drag: (event: { changeX: number; changeY: number }) => void;
  pinch: (event: { scaleChange: number }) => void;
  end: () => void;
}

/**
 * Kept apart from the gesture builders: the worklets plugin converts the functions that they name,
 * and each would then get its own copy of the variables here.
 */
function createHandlers(tryOnRef: RefObject<TryOnState>): GestureHandlers {
  let draft: Placement | null = null;
  let activeCount = 0;

  function updateDraft(
    getChange: (placement: Placement, mmPerPoint: number) => Partial<Placement>,
  ): void {
    const { picture, paneSize, sceneRef } = tryOnRef.current;
    if (!picture || !paneSize) {
      return;
    }
    const { camera, hasMarkers } = picture.photo.pose;
    const mmPerPoint = picture.region.width / paneSize.width / camera.pixelsPerMm;
    const current = draft ?? picture.placement;
    draft = limitPlacement({ ...current, ...getChange(current, mmPerPoint) }, hasMarkers);
    sceneRef.current?.previewPlacement(draft);
  }

  return {
    start: () => {
      activeCount += 1;
    },
    drag: ({ changeX, changeY }) =>
      updateDraft(({ offsetX, offsetY }, mmPerPoint) => ({
        offsetX: offsetX + changeX * mmPerPoint,
        offsetY: offsetY - changeY * mmPerPoint,
      })),
    pinch: ({ scaleChange }) => updateDraft(({ scale }) => ({ scale: scale * scaleChange })),
    end: () => {
      activeCount -= 1;
      if (activeCount === 0 && draft) {
        tryOnRef.current.commitPlacement(draft);
        draft = null;
      }
    },
  };
}

/** Drag and pinch. Their events redraw the scene directly; React renders only when both end. */
export function usePlacementGesture(tryOn: TryOnState): SimultaneousGesture {
  const tryOnRef = useRef(tryOn);
  useLayoutEffect(() => {
    tryOnRef.current = tryOn;
  });

  return useMemo(() => {
    const handlers = createHandlers(tryOnRef);
    // three draws on the JavaScript thread, so the events are handled there.
    return Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .minDistance(2)
        .onStart(handlers.start)
        .onChange(handlers.drag)
        .onEnd(handlers.end),
      Gesture.Pinch()
        .withTestId('frame-pinch')
        .runOnJS(true)
        .onStart(handlers.start)
        .onChange(handlers.pinch)
        .onEnd(handlers.end),
    );
  }, []);
}
