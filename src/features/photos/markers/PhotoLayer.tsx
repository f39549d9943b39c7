import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import type { ImageFile } from '../../../platform/media';
import { colours } from '../../../theme';
import type { Viewport } from './viewport';

interface PhotoLayerProps {
  photo: ImageFile;
  viewport: DerivedValue<Viewport>;
}

/** A photo laid out at its pixel size and moved by a transform, so zooming decodes nothing. */
export function PhotoLayer({ photo, viewport }: PhotoLayerProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });
  return (
    <Animated.View
      style={[styles.layer, { width: photo.widthPx, height: photo.heightPx }, transformStyle]}
    >
      <Picture uri={photo.uri} style={styles.picture} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  picture: { flex: 1, backgroundColor: colours.transparent },
});
