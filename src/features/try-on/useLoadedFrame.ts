import { useCallback, useMemo } from 'react';
import type { FrameVariant } from '../../api/types';
import { useDeviceServices } from '../../platform/DeviceServices';
import { useIsConnected } from '../../platform/useIsConnected';
import type { CatalogFrame } from '../catalog/catalogFrame';
import { useFileCache } from '../sync/useFileCache';
import { createFrameLoader, type LoadedFrame } from './model/createFrameLoader';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

/** Downloads, if needed, and prepares the model of `frame` in the colour of `variant`. */
export function useLoadedFrame(
  frame: CatalogFrame,
  variant: FrameVariant,
): AsyncValue<LoadedFrame> {
  const services = useDeviceServices();
  const fileCache = useFileCache();
  const loadFrame = useMemo(() => createFrameLoader(services, fileCache), [services, fileCache]);
  const loadSelection = useCallback(() => loadFrame(frame, variant), [loadFrame, frame, variant]);
  // A model or texture that could not be downloaded is requested again on reconnection.
  return useAsyncValue(loadSelection, useIsConnected());
}
