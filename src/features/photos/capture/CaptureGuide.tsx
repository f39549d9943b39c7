import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colours } from '../../../theme';
import type { PhotoAngle } from '../clientPhoto';

/** The outline's width as a fraction of its height. A turned head also shows an ear. */
const ASPECT_RATIOS = { front: 0.76, side: 0.9 };
/** The outline's greatest size and the position of its eye line, as fractions of the window. */
const MAX_WIDTH = 0.86;
const MAX_HEIGHT = 0.58;
const EYE_LINE_POSITION = 0.42;

/** Dims the camera picture around a face outline, with an eye line and the line of the nose. */
export function CaptureGuide({ angle }: { angle: PhotoAngle }): ReactElement {
  const { width, height } = useWindowDimensions();
  const faceHeight = Math.min(MAX_HEIGHT * height, (MAX_WIDTH * width) / ASPECT_RATIOS[angle]);
  const radiusX = (faceHeight * ASPECT_RATIOS[angle]) / 2;
  const centreX = width / 2;
  const eyeY = height * EYE_LINE_POSITION;
  const [crownY, chinY] = [eyeY - 0.45 * faceHeight, eyeY + 0.55 * faceHeight];
  const [left, right] = [centreX - radiusX, centreX + radiusX];

  const outline = [
    `M${left} ${eyeY}`,
    `A${radiusX} ${eyeY - crownY} 0 0 1 ${right} ${eyeY}`,
    `C${right} ${eyeY + 0.3 * faceHeight} ${centreX + 0.45 * radiusX} ${chinY} ${centreX} ${chinY}`,
    `C${centreX - 0.45 * radiusX} ${chinY} ${left} ${eyeY + 0.3 * faceHeight} ${left} ${eyeY}Z`,
  ].join('');
  // The client may turn either way, so the side guide curves to both.
  const noseLines = (angle === 'front' ? [0] : [-1, 1])
    .map(side => {
      const controlX = centreX + side * 0.8 * radiusX;
      const [upperY, lowerY] = [crownY + 0.12 * faceHeight, chinY - 0.25 * faceHeight];
      return `M${centreX} ${crownY}C${controlX} ${upperY} ${controlX} ${lowerY} ${centreX} ${chinY}`;
    })
    .join('');

  const line = { fill: 'none', stroke: colours.inverseText, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient
            id="vignette"
            gradientUnits="userSpaceOnUse"
            cx={centreX}
            cy={(crownY + chinY) / 2}
            r={0.75 * faceHeight}
          >
            <Stop offset={0.4} stopColor={colours.darkScreen} stopOpacity={0.52} />
            <Stop offset={1} stopColor={colours.darkScreen} stopOpacity={0.76} />
          </RadialGradient>
        </Defs>
        <Path d={`M0 0H${width}V${height}H0Z${outline}`} fill="url(#vignette)" fillRule="evenodd" />
        <Path {...line} d={outline} strokeWidth={3} />
        <Path {...line} d={noseLines} strokeWidth={1.5} strokeDasharray="2 8" opacity={0.7} />
        <Path
          {...line}
          d={`M${left - 24} ${eyeY}H${right + 24}`}
          strokeWidth={2}
          strokeDasharray="10 8"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
});
