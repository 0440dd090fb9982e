import * as SecureStore from 'expo-secure-store';

type TokenKey = 'sessionToken' | 'revocationQueue';

/** Storage for secrets: the session token, and signed-out tokens that await revocation. */
export interface TokenStorage {
  getItem: (key: TokenKey) => Promise<string | null>;
  setItem: (key: TokenKey, value: string) => Promise<void>;
  removeItem: (key: TokenKey) => Promise<void>;
}

// Readable when iOS launches the app on a locked phone, and never restored to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
