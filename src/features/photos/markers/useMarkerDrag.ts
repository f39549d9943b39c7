import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PixelPoint } from '../clientPhoto';
import { clampToPhoto, type MarkedPhoto, type MarkerName } from './markers';
import { convertToPhoto, findTouchedMarker, type Viewport } from './viewport';

export interface MarkerDrag {
  name: MarkerName;
  position: PixelPoint;
  /** From the finger to the marker, in photo pixels, so that a grabbed marker does not jump. */
  grabOffset: PixelPoint;
  isActive: boolean;
}

export interface MarkerHandlers {
  selectedName: MarkerName;
  onSelect(name: MarkerName): void;
  onMove(name: MarkerName, position: PixelPoint): void;
}

/**
 * A touch places the selected marker if it is unplaced, and otherwise grabs the nearest one. The
 * drag runs on the UI thread and reaches React once, when the finger lifts.
 */
export function useMarkerDrag(
  { markers, widthPx, heightPx }: MarkedPhoto,
  viewport: Viewport,
  { selectedName, onSelect, onMove }: MarkerHandlers,
): { gesture: PanGesture; drag: SharedValue<MarkerDrag | null> } {
  const drag = useSharedValue<MarkerDrag | null>(null);
  const photoSize = { widthPx, heightPx };

  // A finished drag keeps its marker in position until the new markers have rendered.
  useEffect(() => drag.set(current => (current?.isActive ? current : null)), [drag, markers]);

  const gesture = Gesture.Pan()
    .withTestId('marker-drag')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const touch = convertToPhoto([x, y], viewport);
      const name = markers[selectedName]
        ? findTouchedMarker(markers, touch, viewport)
        : selectedName;
      if (name) {
        const position = markers[name] ?? clampToPhoto(touch, photoSize);
        const grabOffset: PixelPoint = [position[0] - touch[0], position[1] - touch[1]];
        drag.set({ name, position, grabOffset, isActive: true });
      }
    })
    .onUpdate(({ x, y }) => {
      const current = drag.get();
      if (current?.isActive) {
        const [touchX, touchY] = convertToPhoto([x, y], viewport);
        const [offsetX, offsetY] = current.grabOffset;
        const position = clampToPhoto([touchX + offsetX, touchY + offsetY], photoSize);
        drag.set({ ...current, position });
      }
    })
    .onFinalize(() => {
      const current = drag.get();
      if (!current?.isActive) {
        return;
      }
      const { name, position } = current;
      const start = markers[name];
      if (
        start &&
        Math.hypot(position[0] - start[0], position[1] - start[1]) * viewport.scale < 1
      ) {
        drag.set(null);
        scheduleOnRN(onSelect, name);
      } else {
        drag.set({ ...current, isActive: false });
        scheduleOnRN(onMove, name, position);
      }
    });

  return { gesture, drag };
}
