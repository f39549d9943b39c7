import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme';

/** Fades and lifts its children in on mount. Reanimated skips it under reduced motion. */
export function EnterTransition({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.enterDurationMs }));
  }, [progress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));
  return <Animated.View {...viewProps} style={[style, enterStyle]} />;
}
