import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { radii } from '../../theme';
import { swatchColours, swatchOutline, tortoiseAmber } from '../../theme/swatches';
import type { ColourFamily } from './frameAttributes';

interface ColourSwatchProps {
  family: ColourFamily;
  /** Defaults to the typical colour of `family`. */
  hex?: string;
  size: number;
}

function TortoisePattern({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.35} stopColor={tortoiseAmber} />
          <Stop offset={1} stopColor={tortoiseAmber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={6} cy={6.5} r={6} fill={`url(#${gradientId})`} />
      <Circle cx={14.5} cy={14} r={4} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function ColourSwatch({
  family,
  hex = swatchColours[family],
  size,
}: ColourSwatchProps): ReactElement {
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: hex }]}>
      {family === 'tortoise' && <TortoisePattern size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    boxShadow: `inset 0px 0px 0px 1px ${swatchOutline}`,
  },
});
