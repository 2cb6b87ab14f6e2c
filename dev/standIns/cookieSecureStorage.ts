import type { SecureStorage } from '../../src/services/device/secureStorage';

const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

// Cookies ignore the port, so the name keeps the app instances of one host apart.
function getCookieName(key: string): string {
  return `${key}-${window.location.port}`;
}

/** Uses cookies because localStorage backs AsyncStorage, which must never hold the token. */
export const cookieSecureStorage: SecureStorage = {
  async getItem(key) {
    const prefix = `${getCookieName(key)}=`;
    const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(prefix));
    return cookie?.slice(prefix.length) ?? null;
  },
  async setItem(key, value) {
    document.cookie = `${getCookieName(key)}=${value}; path=/; max-age=${MAX_AGE_SECONDS}`;
  },
  async removeItem(key) {
    document.cookie = `${getCookieName(key)}=; path=/; max-age=0`;
  },
};
