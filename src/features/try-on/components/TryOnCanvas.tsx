import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../../platform/DeviceServices';
import { useIsForeground } from '../../../platform/useIsForeground';
import { TryOnScene } from '../scene/TryOnScene';
import type { TryOnState } from '../useTryOn';

/** Holds a GL context only while there is a picture to draw and the app is in the foreground. */
export function TryOnCanvas({ tryOn }: { tryOn: TryOnState }): ReactElement | null {
  const { graphics } = useDeviceServices();
  const isForeground = useIsForeground();
  const { picture, paneSize, problem, sceneRef, reportGraphicsFailure } = tryOn;
  if (!isForeground || !picture || !paneSize || problem) {
    return null;
  }
  return (
    // expo-gl resizes its buffers with no event, which would leave an on-demand canvas blank.
    <View key={`${paneSize.width}x${paneSize.height}`} style={StyleSheet.absoluteFill}>
      <ErrorBoundary fallback={null} onError={reportGraphicsFailure}>
        <graphics.Canvas frameloop="demand">
          <TryOnScene
            ref={sceneRef}
            graphics={graphics}
            picture={picture}
            onError={reportGraphicsFailure}
          />
        </graphics.Canvas>
      </ErrorBoundary>
    </View>
  );
}
