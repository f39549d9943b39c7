import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { spacing } from '../../../theme';
import type { PixelPoint } from '../clientPhoto';
import { Magnifier } from './Magnifier';
import { MarkerPin } from './MarkerPin';
import { MARKER_NAMES, type MarkedPhoto } from './markers';
import { PhotoLayer } from './PhotoLayer';
import { type MarkerHandlers, useMarkerDrag } from './useMarkerDrag';
import { convertToView, type Viewport, type ViewSize } from './viewport';

const MAGNIFIER_SIZE = 140;
const MAGNIFICATION = 2.5;
/** From the marker to the magnifier's centre, far enough to clear the finger. */
const MAGNIFIER_DISTANCE = 120;

interface MarkerCanvasProps extends MarkerHandlers {
  photo: MarkedPhoto;
  size: ViewSize;
  viewport: Viewport;
}

/** Returns the magnifier's top-left corner: above the marker, or beside it near the top edge. */
function positionMagnifier([x, y]: PixelPoint, viewWidth: number): PixelPoint {
  'worklet';
  const top = y - MAGNIFIER_DISTANCE - MAGNIFIER_SIZE / 2;
  const sideOffset = x < viewWidth / 2 ? MAGNIFIER_DISTANCE : -MAGNIFIER_DISTANCE;
  const left = x + (top < spacing.sm ? sideOffset : 0) - MAGNIFIER_SIZE / 2;
  const maxLeft = viewWidth - MAGNIFIER_SIZE - spacing.sm;
  return [Math.min(Math.max(left, spacing.sm), maxLeft), Math.max(top, spacing.sm)];
}

/** The photo with its draggable markers. */
export function MarkerCanvas({
  photo,
  size,
  viewport,
  ...handlers
}: MarkerCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { gesture, drag } = useMarkerDrag(photo, viewport, handlers);
  const photoViewport = useDerivedValue(() => viewport);
  const dragPosition = useDerivedValue((): PixelPoint => drag.get()?.position ?? [0, 0]);
  const magnifierStyle = useAnimatedStyle(() => {
    const [left, top] = positionMagnifier(convertToView(dragPosition.get(), viewport), size.width);
    return {
      opacity: drag.get()?.isActive ? 1 : 0,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(`photos.angles.${photo.angle}`)}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <PhotoLayer photo={photo} viewport={photoViewport} />
        {MARKER_NAMES[photo.angle].map(name => (
          <MarkerPin
            key={name}
            name={name}
            position={photo.markers[name]}
            drag={drag}
            viewport={viewport}
            isSelected={name === handlers.selectedName}
          />
        ))}
        <Animated.View testID="drag-magnifier" style={[styles.magnifier, magnifierStyle]}>
          <Magnifier
            photo={photo}
            centre={dragPosition}
            scale={viewport.scale * MAGNIFICATION}
            size={MAGNIFIER_SIZE}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  magnifier: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
