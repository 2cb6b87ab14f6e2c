import type { SecureStorage } from './device/secureStorage';

const TOKEN_KEY = 'sessionToken';

interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Keeps the session token in secure storage, and reads it from there once. */
export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  // An unreadable token counts as none: the next 401 leads to sign-in.
  let cachedToken = secureStorage.getItem(TOKEN_KEY).catch(() => null);
  return {
    getToken: () => cachedToken,
    async setToken(token) {
      await secureStorage.setItem(TOKEN_KEY, token);
      cachedToken = Promise.resolve(token);
    },
    async removeToken() {
      cachedToken = Promise.resolve(null);
      await secureStorage.removeItem(TOKEN_KEY);
    },
  };
}
