import type { DeviceServices } from '../../src/platform/DeviceServices';
import type { CameraPermission } from '../../src/platform/media';
import type { SqlConnection } from '../../src/platform/sqlite';
import { nodeFaceModelService } from './faceModelsNode';
import { createFileService } from './files';
import { createKeychain } from './keychain';
import { createNodeCrypto } from './node/crypto';
import { createNodeDisk } from './node/disk';
import { createNodeImageService } from './node/images';
import { createInertGraphics } from './node/inertGraphics';
import { createNodeNetwork, type NodeNetwork } from './node/network';
import { createNodeCameraView, type NodeCamera, NodeDatePicker } from './node/views';
import { createSqliteService } from './sqlite';
import type { VirtualDisk } from './VirtualDisk';

/** The state behind the stand-ins, for a test to arrange and to inspect. */
interface NodeControls {
  disk: VirtualDisk;
  secrets: Map<string, string>;
  storedItems: Map<string, string>;
  network: NodeNetwork;
  camera: NodeCamera;
  cameraPermission: CameraPermission;
  /** The file that the user picks from the photo library. Null cancels the picker. */
  libraryPhotoUri: string | null;
  /** Drops every database connection and its open transaction, as killing the app does. */
  killProcess(): Promise<void>;
}

export interface NodeServices extends DeviceServices {
  controls: NodeControls;
}

/**
 * Returns one tablet, all in memory. Its data outlives `<App>`, so unmounting the app and rendering
 * it again with the same services is a restart. To inject a failure, spy on a service method.
 */
export function createNodeServices(overrides: Partial<DeviceServices> = {}): NodeServices {
  const disk = createNodeDisk();
  const sqlite = createSqliteService(disk);
  const connections: SqlConnection[] = [];
  const controls: NodeControls = {
    disk,
    secrets: new Map(),
    storedItems: new Map(),
    network: createNodeNetwork(),
    camera: { portrait: 'woman-front', error: null },
    cameraPermission: 'granted',
    libraryPhotoUri: null,
    async killProcess() {
      await Promise.all(connections.splice(0).map(connection => connection.close()));
    },
  };

  return {
    controls,
    // A URL that fetch rejects without opening a socket, for tests that start no server.
    serverUrl: 'offline://panto',
    device: { model: 'Test tablet', systemName: 'Node', systemVersion: '20', appVersion: '1.0.0' },
    sqlite: {
      async openConnection(path) {
        const connection = await sqlite.openConnection(path);
        connections.push(connection);
        return connection;
      },
    },
    files: createFileService(disk),
    storage: {
      getItem: async key => controls.storedItems.get(key) ?? null,
      async setItem(key, value) {
        controls.storedItems.set(key, value);
      },
      async removeItem(key) {
        controls.storedItems.delete(key);
      },
    },
    keychain: createKeychain(controls.secrets),
    crypto: createNodeCrypto(),
    network: controls.network,
    permissions: {
      checkCamera: async () => controls.cameraPermission,
      requestCamera: async () => controls.cameraPermission,
      openSettings: async () => undefined,
    },
    photoLibrary: {
      pickPhoto: async () =>
        controls.libraryPhotoUri &&
        disk.createTemporaryFile(await disk.readUri(controls.libraryPhotoUri)),
    },
    images: createNodeImageService(disk),
    faceModels: nodeFaceModelService,
    graphics: createInertGraphics(disk),
    CameraView: createNodeCameraView(disk, controls.camera),
    DatePicker: NodeDatePicker,
    ...overrides,
  };
}
