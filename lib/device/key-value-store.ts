import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/lib/services/types';

export const deviceKeyValueStore: KeyValueStore = {
  getItems: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
