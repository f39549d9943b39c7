import type { NetworkService } from '../../../src/platform/system';

export interface NodeNetwork extends NetworkService {
  /** Changes the reported link state only. Requests still reach the server. */
  setConnected(isConnected: boolean): void;
}

export function createNodeNetwork(): NodeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
