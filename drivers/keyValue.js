import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Small texts by key. Android can't read back one of over 2 MB: points belong in files.
 *
 * @typedef {object} KeyValueDriver
 * @property {() => Promise<string[]>} keys
 * @property {(key: string) => Promise<string | null>} read
 * @property {(keys: string[]) => Promise<(string | null)[]>} readMany
 * @property {(entries: [string, string][]) => Promise<void>} write A kill leaves all of them or
 *   none. After a failure, an iPhone may still store them along with a later change.
 * @property {(keys: string[]) => Promise<void>} remove
 */

/** On a phone, `multiGet` compares each key with all before it, and holds the thread meanwhile. */
const KEYS_PER_READ = 500;

/** @type {KeyValueDriver} */
export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),

  async readMany(keys) {
    const pairs = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      pairs.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ))));
    }
    return pairs.map(([, text]) => text);
  },

  // AsyncStorage refuses empty lists.
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
