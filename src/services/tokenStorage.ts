import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (sessionToken) =>
    SecureStore.setItemAsync(TOKEN_KEY, sessionToken, {
      // iOS can launch the app in advance while the phone is locked.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
