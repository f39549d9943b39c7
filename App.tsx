import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { RecoveryBoundary } from './src/components/RecoveryBoundary';
import { i18n } from './src/locales/i18n';
import { SessionRoot } from './src/navigation/SessionRoot';
import { type DeviceServices, DeviceServicesContext } from './src/platform/DeviceServices';

interface PantoProps {
  services: DeviceServices;
  windowMetrics?: Metrics | null;
}

export function App({ services, windowMetrics = initialWindowMetrics }: PantoProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DeviceServicesContext value={services}>
            <StatusBar barStyle="dark-content" />
            <RecoveryBoundary>
              <SessionRoot />
            </RecoveryBoundary>
          </DeviceServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
