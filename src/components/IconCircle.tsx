import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, type ToneName, tones } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: ToneName;
}

export function IconCircle({ icon, size = 40, tone = 'accent' }: IconCircleProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colours[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
