import { createContext, useContext } from 'react';
import type { FaceModelService } from './faceModels';
import type { FileService } from './files';
import type { GraphicsService } from './graphics';
import type {
  CameraViewComponent,
  ImageService,
  PermissionService,
  PhotoLibraryService,
} from './media';
import type { CryptoService, KeychainService } from './security';
import type { SqliteService } from './sqlite';
import type { DatePickerComponent, DeviceDetails, KeyValueStorage, NetworkService } from './system';

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface DeviceServices {
  /** Base URL of the server, without a trailing slash. */
  serverUrl: string;
  device: DeviceDetails;
  sqlite: SqliteService;
  files: FileService;
  storage: KeyValueStorage;
  keychain: KeychainService;
  crypto: CryptoService;
  network: NetworkService;
  permissions: PermissionService;
  photoLibrary: PhotoLibraryService;
  images: ImageService;
  faceModels: FaceModelService;
  graphics: GraphicsService;
  CameraView: CameraViewComponent;
  DatePicker: DatePickerComponent;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return services;
}
