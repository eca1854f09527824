import nativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { secureStore } from './secure-store';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setValueWithKeyAsync: jest.fn(),
}));

test('secrets stay readable while the screen is locked', async () => {
  await secureStore.setItem('name', 'value');

  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('value', 'name', {
    keychainAccessible: 'after-first-unlock',
  });
});
