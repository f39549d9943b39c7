import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../theme';
import type { PixelPoint } from '../clientPhoto';
import type { MarkerName } from './markers';
import { Reticle } from './Reticle';
import type { MarkerDrag } from './useMarkerDrag';
import { convertToView, type Viewport } from './viewport';

const RETICLE_SIZE = 36;
const PIN_WIDTH = 120;

interface MarkerPinProps {
  name: MarkerName;
  position: PixelPoint | undefined;
  drag: SharedValue<MarkerDrag | null>;
  viewport: Viewport;
  isSelected: boolean;
}

export function MarkerPin({
  name,
  position,
  drag,
  viewport,
  isSelected,
}: MarkerPinProps): ReactElement {
  const { t } = useTranslation();
  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const point = current?.name === name ? current.position : position;
    const [x, y] = convertToView(point ?? [0, 0], viewport);
    return { opacity: point ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  // In a side photo the bridge is next to the far pupil, so their labels take opposite sides.
  const placementStyle = name === 'noseBridge' ? styles.labelAbove : styles.labelBelow;
  return (
    <Animated.View aria-hidden style={[styles.pin, positionStyle]}>
      <View testID={`marker-${name}`}>
        <Reticle size={RETICLE_SIZE} isBold={isSelected} />
      </View>
      <Tag
        label={t(`photos.markers.pinLabels.${name}`)}
        tone={isSelected ? 'light' : 'dark'}
        style={placementStyle}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -PIN_WIDTH / 2,
    top: -RETICLE_SIZE / 2,
    width: PIN_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  labelAbove: { position: 'absolute', bottom: RETICLE_SIZE + spacing.xs },
  labelBelow: { position: 'absolute', top: RETICLE_SIZE + spacing.xs },
});
