import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colours, radii } from '../theme';

interface PlaceholderGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pulsing skeleton. Its `PlaceholderBlock` children take the shape of the loading content. */
export function PlaceholderGroup({ style, children }: PlaceholderGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type PlaceholderBlockProps = Pick<
  ViewStyle,
  'width' | 'height' | 'flex' | 'aspectRatio' | 'borderRadius'
>;

export function PlaceholderBlock(shape: PlaceholderBlockProps): ReactElement {
  return <View style={[styles.block, shape]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.sm, backgroundColor: colours.fill },
});
