import { useEffect, useState } from 'react';
import { useDeviceServices } from './DeviceServices';

/** Whether the device has a network link. The server can still be unreachable. */
export function useIsConnected(): boolean {
  const { network } = useDeviceServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return isConnected;
}
