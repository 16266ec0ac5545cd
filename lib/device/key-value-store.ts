import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/lib/services/types';

// multiGet takes quadratic time in its key count, and a full library has thousands of keys.
const READ_BATCH_SIZE = 250;

export const deviceKeyValueStore: KeyValueStore = {
  async getItems(keys) {
    const entries = [];
    // Sequential, because AsyncStorage merges concurrent reads into one batch.
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      entries.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
    }
    return entries;
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
