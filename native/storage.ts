import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore, SecretStore } from '../app/device';

/** `multiGet` compares every key with every other, so a long queue is read in parts. */
const KEYS_PER_READ = 250;

export const storage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    const values: (string | null)[] = [];
    for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
      const rows = await AsyncStorage.multiGet(keys.slice(from, from + KEYS_PER_READ));
      values.push(...rows.map(([, value]) => value ?? null));
    }
    return values;
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
};

/** The default would hide the token from the location task while an iPhone is locked. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};
