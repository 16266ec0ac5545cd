/**
 * An in-memory AsyncStorage that behaves as iOS does: a failed write stays in memory, and the next
 * write that succeeds persists it.
 */
export function createFakeKeyValueStore(initialValues = {}) {
  let memory = new Map(Object.entries(initialValues));

  function persist() {
    if (store.failsWrites) throw new Error('Failed to write the manifest');
    store.disk = new Map(memory);
  }

  const store = {
    /** What a restart finds. */
    disk: new Map(memory),
    failsWrites: false,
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
      persist();
    },
    async removeItem(key) {
      memory.delete(key);
      persist();
    },
    listKeys: async () => [...memory.keys()],
  };
  return store;
}
