import NetInfo from '@react-native-community/netinfo';
import DeviceInfo from 'react-native-device-info';
import type { DeviceDetails, NetworkService } from '../system';

export function createNetworkService(): NetworkService {
  // By default NetInfo tests for Internet access by polling a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that a request is still tried.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export function getDeviceDetails(): DeviceDetails {
  return {
    model: DeviceInfo.getModel(),
    systemName: DeviceInfo.getSystemName(),
    systemVersion: DeviceInfo.getSystemVersion(),
    appVersion: DeviceInfo.getVersion(),
  };
}
