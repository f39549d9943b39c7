import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours } from '../theme';

interface ScreenFrameProps {
  background?: 'screen' | 'groupedScreen';
  children: ReactNode;
}

/** The root of a screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ background = 'groupedScreen', children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so its window does not shrink for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colours[background] }]}
    >
      <View
        style={[
          styles.fill,
          {
            marginTop: insets.top,
            marginBottom: insets.bottom,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
