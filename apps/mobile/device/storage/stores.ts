import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStorage, Secrets } from '../types';

export const storage: KeyValueStorage = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
};

/** By default the keychain is shut while the phone is locked, which is when the background task runs. */
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, WHILE_LOCKED),
  set: (key, value) => SecureStore.setItemAsync(key, value, WHILE_LOCKED),
  remove: (key) => SecureStore.deleteItemAsync(key, WHILE_LOCKED),
};
