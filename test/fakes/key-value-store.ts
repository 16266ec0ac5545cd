/**
 * An in-memory AsyncStorage that behaves as iOS does: a failed write stays in memory, and the next
 * write that succeeds persists it.
 */
export function createFakeKeyValueStore(initialValues = {}) {
  let memory = new Map(Object.entries(initialValues));

  function persistValues() {
    if (store.failsToWrite) throw new Error('Failed to write the manifest');
    store.disk = new Map(memory);
  }

  const store = {
    /** The persisted values, which `restart` reloads. */
    disk: new Map(memory),
    failsToWrite: false,
    /** Keys whose read rejects the whole batch. */
    unreadableKeys: new Set(),

    restart() {
      memory = new Map(store.disk);
    },
    async getItems(keys) {
      if (keys.some((key) => store.unreadableKeys.has(key)))
        throw new Error('Failed to read a row');
      return keys.map((key) => [key, memory.get(key) ?? null]);
    },
    async setItem(key, value) {
      memory.set(key, value);
      persistValues();
    },
    async removeItem(key) {
      memory.delete(key);
      persistValues();
    },
    listKeys: async () => [...memory.keys()],
  };
  return store;
}
