import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../../platform/DeviceServices';
import type { CameraPermission } from '../../../platform/media';
import { useIsForeground } from '../../../platform/useIsForeground';

/**
 * Requests the permission once, and returns null until the answer. After a refusal it checks again
 * on each return to the foreground. It never requests again: on Android the prompt itself sends
 * the app to the background, so that would loop.
 */
export function useCameraPermission(): CameraPermission | null {
  const { permissions } = useDeviceServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const isRefused = permission === 'denied' || permission === 'blocked';

  useEffect(() => {
    permissions.requestCamera().then(setPermission, () => setPermission('denied'));
  }, [permissions]);

  useEffect(() => {
    if (isForeground && isRefused) {
      permissions.checkCamera().then(setPermission, () => setPermission('denied'));
    }
  }, [permissions, isForeground, isRefused]);

  return permission;
}
