import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { CameraPermission, PermissionService } from '../media';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function convertStatus(status: PermissionStatus): CameraPermission {
  return status === 'limited' ? 'granted' : status;
}

export const permissionService: PermissionService = {
  checkCamera: async () => convertStatus(await check(CAMERA)),
  requestCamera: async () => convertStatus(await request(CAMERA)),
  openSettings: () => openSettings('application'),
};
