import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `dim` suits full-width rows, which look wrong when scaled. */
  feedback?: 'scale' | 'dim';
}

/** The base of every control. Its role defaults to `button`. */
export function Touchable({
  style,
  feedback = 'scale',
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.dimmed;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: motion.pressedScale }] },
  dimmed: { opacity: 0.6 },
});
