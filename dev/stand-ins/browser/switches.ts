import type { CameraPermission } from '../../../src/platform/media';

/** Device conditions that a browser cannot produce. Each is a localStorage item. */
export interface PreviewSwitches {
  cameraPermission: CameraPermission;
  /** `start` fails the camera view; `capture` fails each photo. */
  cameraFault: 'start' | 'capture' | 'none';
  /** `stall` holds reads until the switch changes, `fail` rejects them, `full` rejects writes. */
  databaseFault: 'stall' | 'fail' | 'full' | 'none';
  /** What the app is told. Requests are not blocked. */
  network: 'online' | 'offline';
}

export function getSwitchKey(name: keyof PreviewSwitches): string {
  return `preview.${name}`;
}

export function readSwitch<Name extends keyof PreviewSwitches>(
  name: Name,
): PreviewSwitches[Name] | null {
  return localStorage.getItem(getSwitchKey(name)) as PreviewSwitches[Name] | null;
}
