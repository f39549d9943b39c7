import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colours } from '../../../theme';

interface ReticleProps {
  size: number;
  isBold?: boolean;
}

/** A ring with four ticks and a centre dot, outlined so that it shows on any skin or eye colour. */
export function Reticle({ size, isBold = false }: ReticleProps): ReactElement {
  const radius = size / 2 - 3;
  const gap = radius * 0.55;
  const ticks = `M${gap} 0H${radius}M${-gap} 0H${-radius}M0 ${gap}V${radius}M0 ${-gap}V${-radius}`;
  const lineWidth = isBold ? 2.5 : 1.5;
  const passes = [
    { stroke: colours.darkOverlay, strokeWidth: lineWidth + 2 },
    { stroke: colours.inverseText, strokeWidth: lineWidth },
  ];
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {passes.map(({ stroke, strokeWidth }) => (
        <G key={stroke} fill="none" stroke={stroke} strokeWidth={strokeWidth}>
          <Circle r={radius} />
          <Circle r={lineWidth / 2} />
          <Path d={ticks} />
        </G>
      ))}
    </Svg>
  );
}
