import { expect, jest, test } from '@jest/globals';
import { setItemAsync } from 'expo-secure-store';

import { nativeTokenStore } from '../nativeTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('stores the token so that a locked phone can read it', async () => {
  await nativeTokenStore.writeToken('token');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});
