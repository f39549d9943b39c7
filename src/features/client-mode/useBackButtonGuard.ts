import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { RouteParameters } from '../../navigation/routes';

/** While `isEnabled`, stops the Android back button from closing the app at the first screen. */
export function useBackButtonGuard(
  navigationRef: NavigationContainerRefWithCurrent<RouteParameters>,
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => !navigationRef.canGoBack(),
    );
    return () => subscription.remove();
  }, [navigationRef, isEnabled]);
}
