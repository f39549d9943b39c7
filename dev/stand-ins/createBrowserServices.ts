import { scryptAsync } from '@noble/hashes/scrypt';
import { bytesToHex } from '@noble/hashes/utils';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { version } from '../../package.json';
import type { DeviceServices } from '../../src/platform/DeviceServices';
import type { PermissionService } from '../../src/platform/media';
import type { CryptoService, KeychainService } from '../../src/platform/security';
import type { KeyValueStorage, NetworkService } from '../../src/platform/system';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserCameraView } from './browser/cameraView';
import { addDatabaseFaults } from './browser/databaseFaults';
import { openBrowserDisk } from './browser/disk';
import { createBrowserImageService, createBrowserPhotoLibrary } from './browser/images';
import { getSwitchKey, readSwitch } from './browser/switches';
import { browserFaceModelService } from './faceModelsBrowser';
import { createFileService } from './files';
import { graphicsService } from './graphics';
import { createKeychain } from './keychain';
import { createSqliteService } from './sqlite';

const KEYCHAIN_KEY = 'keychain';

function openKeychain(): KeychainService {
  const storedSecrets: [string, string][] = JSON.parse(localStorage.getItem(KEYCHAIN_KEY) ?? '[]');
  return createKeychain(new Map(storedSecrets), secrets =>
    localStorage.setItem(KEYCHAIN_KEY, JSON.stringify([...secrets])),
  );
}

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const cryptoService: CryptoService = {
  createUuid: () => crypto.randomUUID(),
  async deriveKey({ secret, salt, cost, blockSize, parallelization, keyLengthBytes }) {
    const options = { N: cost, r: blockSize, p: parallelization, dkLen: keyLengthBytes };
    return bytesToHex(await scryptAsync(secret, salt, options));
  },
};

const network: NetworkService = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void =>
      listener(navigator.onLine && readSwitch('network') !== 'offline');
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const permissions: PermissionService = {
  checkCamera: async () => readSwitch('cameraPermission') ?? 'granted',
  requestCamera: async () => readSwitch('cameraPermission') ?? 'granted',
  // The user is taken to allow the camera in the system settings.
  openSettings: async () => localStorage.removeItem(getSwitchKey('cameraPermission')),
};

export async function createBrowserServices(serverUrl: string): Promise<DeviceServices> {
  const disk = await openBrowserDisk();
  return {
    serverUrl,
    device: {
      model: 'Browser preview',
      systemName: 'Web',
      systemVersion: '1',
      appVersion: version,
    },
    sqlite: addDatabaseFaults(createSqliteService(disk, { locateFile: () => sqliteWasmUrl })),
    files: createFileService(disk),
    storage,
    keychain: openKeychain(),
    crypto: cryptoService,
    network,
    permissions,
    photoLibrary: createBrowserPhotoLibrary(disk),
    images: createBrowserImageService(disk),
    faceModels: browserFaceModelService,
    graphics: graphicsService,
    CameraView: createBrowserCameraView(disk),
    DatePicker: BrowserDatePicker,
  };
}
