import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import type { ImageFile } from '../../../platform/media';
import { colours, radii, shadows } from '../../../theme';
import type { PixelPoint } from '../clientPhoto';
import { PhotoLayer } from './PhotoLayer';
import { Reticle } from './Reticle';

const RIM_WIDTH = 3;

interface MagnifierProps {
  photo: ImageFile;
  /** The photo pixel under the reticle. */
  centre: DerivedValue<PixelPoint>;
  /** View points per photo pixel. */
  scale: number;
  size: number;
}

export function Magnifier({ photo, centre, scale, size }: MagnifierProps): ReactElement {
  const lensSize = size - 2 * RIM_WIDTH;
  const viewport = useDerivedValue(() => {
    const [x, y] = centre.get();
    return { scale, offsetX: lensSize / 2 - x * scale, offsetY: lensSize / 2 - y * scale };
  });
  return (
    <View aria-hidden style={[styles.rim, { width: size, height: size }]}>
      <View style={styles.lens}>
        <PhotoLayer photo={photo} viewport={viewport} />
        <View>
          <Reticle size={size * 0.5} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {
    padding: RIM_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colours.screen,
    boxShadow: shadows.raised,
  },
  lens: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.darkScreen,
  },
});
