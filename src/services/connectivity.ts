import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

export function createPhoneConnectivity(): Connectivity {
  // The default reachability check polls a third-party server.
  configure({ reachabilityShouldRun: () => false });
  return {
    watchConnection: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
