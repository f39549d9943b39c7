import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { limitPlacement, type Placement } from './placement';
import type { TryOnState } from './useTryOn';

/** Drag and pinch. Their events redraw the scene directly; React renders once, when both end. */
export function usePlacementGesture(tryOn: TryOnState): SimultaneousGesture {
  const tryOnRef = useRef(tryOn);
  useLayoutEffect(() => {
    tryOnRef.current = tryOn;
  });

  return useMemo(() => {
    let draft: Placement | null = null;
    let activeCount = 0;

    function updateDraft(
      getChange: (placement: Placement, mmPerPoint: number) => Partial<Placement>,
    ): void {
      const { picture, paneSize, sceneRef } = tryOnRef.current;
      if (!picture?.frame || !paneSize) {
        return;
      }
      const { camera, hasMarkers } = picture.photo.pose;
      const mmPerPoint = picture.region.width / paneSize.width / camera.pixelsPerMm;
      const current = draft ?? picture.placement;
      draft = limitPlacement({ ...current, ...getChange(current, mmPerPoint) }, hasMarkers);
      sceneRef.current?.previewPlacement(draft);
    }

    function startGesture(): void {
      activeCount += 1;
    }

    function endGesture(): void {
      activeCount -= 1;
      if (activeCount === 0 && draft) {
        tryOnRef.current.commitPlacement(draft);
        draft = null;
      }
    }

    // three draws on the JavaScript thread, so the events are handled there.
    const drag = Gesture.Pan()
      .withTestId('frame-drag')
      .runOnJS(true)
      .averageTouches(true)
      .minDistance(2)
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) =>
        updateDraft(({ offsetX, offsetY }, mmPerPoint) => ({
          offsetX: offsetX + changeX * mmPerPoint,
          offsetY: offsetY - changeY * mmPerPoint,
        })),
      )
      .onEnd(endGesture);
    const pinch = Gesture.Pinch()
      .withTestId('frame-pinch')
      .runOnJS(true)
      .onStart(startGesture)
      .onChange(({ scaleChange }) => updateDraft(({ scale }) => ({ scale: scale * scaleChange })))
      .onEnd(endGesture);
    return Gesture.Simultaneous(drag, pinch);
  }, []);
}
