const IOS_INLINE_VALUE_LIMIT = 1024;

/** SQLite: each operation is one transaction, and a failed one changes nothing. */
export function createAndroidKeyValueStore({ runStep }) {
  const rows = new Map();
  return {
    restart() {},
    async getItems(keys) {
      runStep('read');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async setItem(key, value) {
      runStep('write');
      rows.set(key, value);
    },
    async removeItem(key) {
      runStep('write');
      rows.delete(key);
    },
    async listKeys() {
      runStep('read');
      return [...rows.keys()];
    },
  };
}

/**
 * Follows RNCAsyncStorage.mm: a manifest in memory that is written whole after each change, with
 * null in place of a long value, which has its own file. A failed write stays in memory.
 */
export function createIosKeyValueStore(injector) {
  const { runStep } = injector;
  const valueFiles = new Map();
  let diskManifest = new Map();
  let manifest = new Map();
  let cache = new Map();

  function writeManifest() {
    runStep('write');
    diskManifest = new Map(manifest);
  }

  function deleteValueFile(key) {
    if (manifest.get(key) !== null || injector.isKilled) return;
    valueFiles.delete(key);
    cache.delete(key);
  }

  function readValue(key) {
    if (manifest.get(key) !== null) return manifest.get(key) ?? null;
    const value = cache.get(key) ?? valueFiles.get(key) ?? null;
    if (value === null) manifest.delete(key);
    return value;
  }

  return {
    restart() {
      manifest = new Map(diskManifest);
      cache = new Map();
    },
    async getItems(keys) {
      runStep('read');
      return keys.map((key) => [key, readValue(key)]);
    },
    async setItem(key, value) {
      if (value.length <= IOS_INLINE_VALUE_LIMIT) {
        deleteValueFile(key);
        manifest.set(key, value);
        return writeManifest();
      }
      cache.set(key, value);
      runStep('write');
      valueFiles.set(key, value);
      if (manifest.get(key) === null) return;
      manifest.set(key, null);
      writeManifest();
    },
    async removeItem(key) {
      deleteValueFile(key);
      if (manifest.delete(key)) writeManifest();
    },
    async listKeys() {
      runStep('read');
      return [...manifest.keys()];
    },
  };
}
