import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../DeviceServices';
import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import { faceModelService } from './faceModels';
import { fileService } from './files';
import { graphicsService } from './graphics';
import { imageService } from './images';
import { permissionService } from './permissions';
import { photoLibraryService } from './photoLibrary';
import { cryptoService, keychainService } from './security';
import { sqliteService } from './sqlite';
import { createNetworkService, getDeviceDetails } from './system';

function getServerUrl(): string {
  // Inlined when bundling. metro.config.js refuses a release build whose address is not HTTPS.
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL is not set. `npm run dev` sets it for debug builds.');
  }
  return serverUrl.replace(/\/+$/, '');
}

export function createNativeServices(): DeviceServices {
  return {
    serverUrl: getServerUrl(),
    device: getDeviceDetails(),
    sqlite: sqliteService,
    files: fileService,
    storage: AsyncStorage,
    keychain: keychainService,
    crypto: cryptoService,
    network: createNetworkService(),
    permissions: permissionService,
    photoLibrary: photoLibraryService,
    images: imageService,
    faceModels: faceModelService,
    graphics: graphicsService,
    CameraView,
    DatePicker,
  };
}
