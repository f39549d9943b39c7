import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhotoAngle } from '../features/photos/clientPhoto';

export interface FrameSelection {
  frameId: string;
  variantId?: string;
}

/** Every route. Client mode registers only Catalog, FrameDetail, TryOn and Favourites. */
export type RouteParameters = {
  ClientList: undefined;
  ClientForm: { clientId?: string };
  ClientDetail: { clientId: string };
  PhotoCapture: { clientId: string };
  PhotoMarkers: { clientId: string; angle: PhotoAngle };
  VendorSettings: undefined;
  Settings: undefined;
  Catalog: undefined;
  FrameDetail: FrameSelection;
  TryOn: FrameSelection;
  Favourites: undefined;
};

export type RouteProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export type RouteNavigation = RouteProps<keyof RouteParameters>['navigation'];
