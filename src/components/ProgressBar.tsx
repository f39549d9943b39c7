import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColourName, colours, radii, spacing } from '../theme';
import { Text } from './Text';

interface ProgressBarProps {
  /** The text above the bar, and its accessible name. */
  label: string;
  value: number;
  maximum: number;
  colour?: ColourName;
}

export function ProgressBar({
  label,
  value,
  maximum,
  colour = 'accent',
}: ProgressBarProps): ReactElement {
  const percentage = maximum > 0 ? Math.round((100 * value) / maximum) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <Text variant="caption" colour="secondaryText">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colours[colour] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexShrink: 1, minWidth: 150, gap: spacing.xs },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colours.border },
  bar: { height: 4 },
});
