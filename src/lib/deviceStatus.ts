import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '@/src/services/connectivity';

interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(): DeviceStatusStore {
  return createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
}

/** Keeps `store` current. Returns a function that unsubscribes. */
export function watchDeviceStatus(
  store: DeviceStatusStore,
  connectivity: Connectivity,
): () => void {
  const unwatchConnection = connectivity.watchConnection((isOnline) =>
    store.setState({ isOnline }),
  );
  const subscription = AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: state !== 'background' }),
  );
  return () => {
    unwatchConnection();
    subscription.remove();
  };
}
