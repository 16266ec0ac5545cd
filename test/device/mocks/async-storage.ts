import { NativeModules } from 'react-native';
import { createMockState, isIos } from './mock-state';

export const nativeStorage = createMockState(() => ({
  values: new Map(),
  /** One of these keys fails the whole read that includes it. */
  unreadableKeys: [],
  failsToWrite: false,
  /** The key count of each native read. */
  readSizes: [],
}));

// The native half only, so that the library's own merging of concurrent reads stays under test.
NativeModules.RNCAsyncStorage = {
  multiGet(keys, callback) {
    nativeStorage.readSizes.push(keys.length);
    const hasError = keys.some((key) => nativeStorage.unreadableKeys.includes(key));
    const entries = keys.map((key) => [key, nativeStorage.values.get(key) ?? null]);
    if (hasError) callback([{ message: 'Failed to read a row' }]);
    else callback(null, entries);
  },
  multiSet(entries, callback) {
    // iOS keeps a failed write in memory.
    if (isIos || !nativeStorage.failsToWrite) {
      for (const [key, value] of entries) nativeStorage.values.set(key, value);
    }
    callback(nativeStorage.failsToWrite ? [{ message: 'The disk is full' }] : null);
  },
  multiRemove(keys, callback) {
    for (const key of keys) nativeStorage.values.delete(key);
    callback(null);
  },
  getAllKeys: (callback) => callback(null, [...nativeStorage.values.keys()]),
};
