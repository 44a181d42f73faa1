import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('keeps the token on this device, readable after the first unlock', async () => {
  await tokenStore.write('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects while the keychain is locked, so that the user is not taken for signed out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStore.read()).rejects.toThrow('User interaction is not allowed');
});
