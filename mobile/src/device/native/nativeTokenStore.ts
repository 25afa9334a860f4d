import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../TokenStore';

const TOKEN_KEY = 'sessionToken';
// With the default setting a locked iPhone cannot read the token, and overwriting keeps the setting.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
