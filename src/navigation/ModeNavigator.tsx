import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ToastProvider } from '../components/Toast';
import { CatalogScreen } from '../features/catalog/CatalogScreen';
import { FrameDetailScreen } from '../features/catalog/FrameDetailScreen';
import { type Mode, selectActiveClientId } from '../features/client-mode/modeSlice';
import { useBackButtonGuard } from '../features/client-mode/useBackButtonGuard';
import { ClientDetailScreen } from '../features/clients/ClientDetailScreen';
import { ClientFormScreen } from '../features/clients/ClientFormScreen';
import { ClientListScreen } from '../features/clients/ClientListScreen';
import { PhotoCaptureScreen } from '../features/photos/PhotoCaptureScreen';
import { PhotoMarkersScreen } from '../features/photos/PhotoMarkersScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { FavouritesScreen } from '../features/shortlist/FavouritesScreen';
import { VendorSettingsScreen } from '../features/suppliers/VendorSettingsScreen';
import { TryOnScreen } from '../features/try-on/TryOnScreen';
import { useAccountSelector } from '../store/hooks';
import { colours } from '../theme';
import type { RouteParameters } from './routes';

const ModeStack = createNativeStackNavigator<RouteParameters>();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.groupedScreen },
};

/** Dragging on these screens moves a marker or the frame, so a swipe must not go back. */
const WITHOUT_BACK_GESTURE = { gestureEnabled: false };

/** Leaving client mode returns to that client's record, with the list behind it. */
function getInitialState(mode: Mode, clientId: string | null): InitialState {
  if (mode === 'client') {
    return { routes: [{ name: 'Catalog' }] };
  }
  const detailRoutes = clientId ? [{ name: 'ClientDetail', params: { clientId } }] : [];
  return { routes: [{ name: 'ClientList' }, ...detailRoutes] };
}

/**
 * The stack of one mode. Mount it with `key={mode}`, so that no history, sheet or toast carries
 * over from the other mode.
 */
export function ModeNavigator({ mode }: { mode: Mode }): ReactElement {
  const clientId = useAccountSelector(selectActiveClientId);
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  useBackButtonGuard(navigationRef, mode === 'client');
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={getInitialState(mode, clientId)}
      documentTitle={{ enabled: false }}
    >
      <ToastProvider>
        <ModeStack.Navigator screenOptions={{ headerShown: false }}>
          {mode === 'retailer' && (
            <ModeStack.Group>
              <ModeStack.Screen name="ClientList" component={ClientListScreen} />
              <ModeStack.Screen name="ClientForm" component={ClientFormScreen} />
              <ModeStack.Screen name="ClientDetail" component={ClientDetailScreen} />
              <ModeStack.Screen
                name="PhotoCapture"
                component={PhotoCaptureScreen}
                options={WITHOUT_BACK_GESTURE}
              />
              <ModeStack.Screen
                name="PhotoMarkers"
                component={PhotoMarkersScreen}
                options={WITHOUT_BACK_GESTURE}
              />
              <ModeStack.Screen name="VendorSettings" component={VendorSettingsScreen} />
              <ModeStack.Screen name="Settings" component={SettingsScreen} />
            </ModeStack.Group>
          )}
          <ModeStack.Screen name="Catalog" component={CatalogScreen} />
          <ModeStack.Screen name="FrameDetail" component={FrameDetailScreen} />
          {clientId && (
            <ModeStack.Screen name="TryOn" component={TryOnScreen} options={WITHOUT_BACK_GESTURE} />
          )}
          {clientId && mode === 'client' && (
            <ModeStack.Screen name="Favourites" component={FavouritesScreen} />
          )}
        </ModeStack.Navigator>
      </ToastProvider>
    </NavigationContainer>
  );
}
