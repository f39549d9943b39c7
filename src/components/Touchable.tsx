import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../theme';
import { detectDoubleTap } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  /** `dim` suits full-width rows, which look wrong when scaled. */
  feedback?: 'scale' | 'dim';
  /** For a control that appears under the finger when another one opens its screen. */
  isDoubleTapIgnored?: boolean;
}

/** The base of every control. Its role defaults to `button`. */
export function Touchable({
  style,
  feedback = 'scale',
  isDoubleTapIgnored = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDoubleTap = useRef(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.dimmed;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        isDoubleTap.current = detectDoubleTap(event.nativeEvent);
      }}
      onPress={event => {
        const isIgnored = isDoubleTapIgnored && isDoubleTap.current;
        // A screen reader's activation has no press-in that would reset it.
        isDoubleTap.current = false;
        if (!isIgnored) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: motion.pressedScale }] },
  dimmed: { opacity: 0.6 },
});
