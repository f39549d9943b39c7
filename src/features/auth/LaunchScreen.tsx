import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoSymbol } from '../../components/Logo';
import { colours } from '../../theme';

/** Continues the native launch screen while the stored session opens. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <LogoSymbol width={144} colour="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.screen,
  },
});
