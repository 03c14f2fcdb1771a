import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Small texts by key. Android caps the whole store at a few megabytes: points belong in files.
 *
 * @typedef {object} KeyValueDriver
 * @property {() => Promise<string[]>} keys
 * @property {(key: string) => Promise<string | null>} read
 * @property {(keys: string[]) => Promise<(string | null)[]>} readMany
 * @property {(entries: [string, string][]) => Promise<void>} write Stores all of them, or none.
 * @property {(keys: string[]) => Promise<void>} remove
 */

/** @type {KeyValueDriver} */
export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),

  // AsyncStorage refuses empty lists.
  async readMany(keys) {
    return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : [];
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
