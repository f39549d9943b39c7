import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * False while the camera and GL must be released. That includes `inactive`, because expo-gl stops
 * as soon as an iOS app resigns active.
 */
export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => !['background', 'inactive'].includes(AppState.currentState),
  );
}
