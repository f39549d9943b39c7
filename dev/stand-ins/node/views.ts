// These views are bare host elements, so that Node can load this module without React Native.
import {
  createElement,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import type { CameraViewComponent, CameraViewProps } from '../../../src/platform/media';
import type { DatePickerProps } from '../../../src/platform/system';
import { OTHER_ANGLE, type PortraitName } from '../portraits';
import type { VirtualDisk } from '../VirtualDisk';
import { getPortraitUri } from './disk';

export interface NodeCamera {
  /** The subject of the next photo. Each photo switches it to the same person's other angle. */
  portrait: PortraitName;
  /** When set, the view reports it on start and `takePhoto` rejects with it. */
  error: Error | null;
}

export function createNodeCameraView(disk: VirtualDisk, camera: NodeCamera): CameraViewComponent {
  async function takePhoto(): Promise<string> {
    if (camera.error) {
      throw camera.error;
    }
    const bytes = await disk.readUri(getPortraitUri(camera.portrait));
    camera.portrait = OTHER_ANGLE[camera.portrait];
    return disk.createTemporaryFile(bytes);
  }

  return function NodeCameraView(props: CameraViewProps): ReactElement {
    const { ref, facing, isActive, onReady, onError } = props;
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    const reportStart = useEffectEvent(() => (camera.error ? onError(camera.error) : onReady()));
    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [isActive, facing]);
    return createElement('CameraView', { testID: 'camera-view', facing, isActive });
  };
}

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '1990-05-17')`. */
export function NodeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('DatePicker', { testID: 'date-picker', ...props });
}
