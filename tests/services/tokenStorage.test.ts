import * as SecureStore from 'expo-secure-store';
import { secureTokenStorage } from '@/src/services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a written token is read back', async () => {
  await secureTokenStorage.writeToken('session-token');

  expect(await secureTokenStorage.readToken()).toBe('session-token');
});

test('a deleted token reads as null', async () => {
  await secureTokenStorage.writeToken('session-token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});

test('the token is readable on a locked phone, and is not restored to another one', async () => {
  await secureTokenStorage.writeToken('session-token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'session-token', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
