import type { TokenStorage } from '@/src/services/tokenStorage';

const TOKEN_KEY = 'dev/sessionToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (sessionToken) => localStorage.setItem(TOKEN_KEY, sessionToken),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
