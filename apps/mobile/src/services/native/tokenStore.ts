import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/runtime/services';

const SECRET_KEY = 'credentials';

/** Readable when iOS launches the app on a locked phone, and never restored to another device. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readSecret: () => SecureStore.getItemAsync(SECRET_KEY, STORE_OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(SECRET_KEY, secret, STORE_OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, STORE_OPTIONS),
};
