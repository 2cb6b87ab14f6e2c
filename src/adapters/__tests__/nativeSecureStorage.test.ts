import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { nativeSecureStorage } from '../nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores a value that no backup carries to another device', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

it.each(['value', null])('returns %p as the library does', async (value) => {
  jest.mocked(getItemAsync).mockResolvedValue(value);

  expect(await nativeSecureStorage.getItem('key')).toBe(value);
});

it('removes a value', async () => {
  await nativeSecureStorage.removeItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
});

it('rejects when the value cannot be stored', async () => {
  jest.mocked(setItemAsync).mockRejectedValue(new Error('Keychain is unavailable'));

  await expect(nativeSecureStorage.setItem('key', 'value')).rejects.toThrow('unavailable');
});
