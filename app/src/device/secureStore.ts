import * as Keychain from 'expo-secure-store';

import type {SecureStore} from './types';

/** Readable while the phone is locked, so that a call can wake the app; never in a backup. */
const OPTIONS = {keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secureStore: SecureStore = {
  get: key => Keychain.getItemAsync(key, OPTIONS),
  set: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
  remove: key => Keychain.deleteItemAsync(key, OPTIONS),
};
