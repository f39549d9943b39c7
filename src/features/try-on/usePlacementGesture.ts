import { type RefObject, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { limitPlacement, type Placement } from './placement';
import type { TryOnPicture } from './scene/TryOnRenderer';
import type { TryOnState } from './useTryOn';

interface GestureHandlers {
  drag: (event: { changeX: number; changeY: number }) => void;
  pinch: (event: { scaleChange: number }) => void;
  end: () => void;
}

/**
 * Kept apart from the gesture builders: the worklets plugin converts the functions that they name,
 * and each would then get its own copy of the variables here.
 */
function createHandlers(tryOnRef: RefObject<TryOnState>): GestureHandlers {
  let draft: { picture: TryOnPicture; placement: Placement } | null = null;

  /** A draft ends with its picture, because another frame can finish loading during a gesture. */
  function getDraftPlacement(): Placement | null {
    return draft?.picture === tryOnRef.current.picture ? draft.placement : null;
  }

  function updateDraft(
    getChange: (placement: Placement, mmPerPoint: number) => Partial<Placement>,
  ): void {
    const { picture, paneSize, sceneRef } = tryOnRef.current;
    if (!picture || !paneSize) {
      return;
    }
    const { camera, hasMarkers } = picture.photo.pose;
    const mmPerPoint = picture.region.width / paneSize.width / camera.pixelsPerMm;
    const current = getDraftPlacement() ?? picture.placement;
    const placement = limitPlacement({ ...current, ...getChange(current, mmPerPoint) }, hasMarkers);
    draft = { picture, placement };
    sceneRef.current?.previewPlacement(placement);
  }

  return {
    drag: ({ changeX, changeY }) =>
      updateDraft(({ offsetX, offsetY }, mmPerPoint) => ({
        offsetX: offsetX + changeX * mmPerPoint,
        offsetY: offsetY - changeY * mmPerPoint,
      })),
    pinch: ({ scaleChange }) => updateDraft(({ scale }) => ({ scale: scale * scaleChange })),
    end: () => {
      const placement = getDraftPlacement();
      if (placement) {
        tryOnRef.current.commitPlacement(placement);
      }
    },
  };
}

/** Drag and pinch. Their events redraw the scene directly; React renders only when one ends. */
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
        .onChange(handlers.drag)
        .onEnd(handlers.end),
      Gesture.Pinch().runOnJS(true).onChange(handlers.pinch).onEnd(handlers.end),
    );
  }, []);
}
