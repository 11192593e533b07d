import AsyncStorage from '@react-native-async-storage/async-storage';

const { setItem, removeItem } = AsyncStorage;

export function restoreWrites() {
  Object.assign(AsyncStorage, { setItem, removeItem });
}

afterEach(restoreWrites);

/** `interceptor` calls `commitWrite` to let a write or a deletion take effect. */
export function interceptWrites(interceptor: (commitWrite: () => Promise<void>) => Promise<void>) {
  AsyncStorage.setItem = (key, value) => interceptor(() => setItem(key, value));
  AsyncStorage.removeItem = (key) => interceptor(() => removeItem(key));
}

export function simulateFullDisk() {
  AsyncStorage.setItem = () => Promise.reject(new Error('database or disk is full'));
}
