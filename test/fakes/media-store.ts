/** An in-memory file system. A file's content is an object such as `{ durationMs }`. */
export function createFakeMediaStore() {
  let temporaryFileCount = 0;

  const store = {
    /** Contents by path relative to the documents directory. */
    files: new Map(),
    /** Contents by URI. */
    temporaryFiles: new Map(),
    documentsUri: 'file:///container-1/Documents/',
    hasMediaDirectory: true,
    isFull: false,

    createTemporaryFile(content) {
      temporaryFileCount += 1;
      const uri = `file:///cache/${temporaryFileCount}`;
      store.temporaryFiles.set(uri, content);
      return uri;
    },
    /** Returns the content at `uri` if a player or an image decoder would accept it. */
    readValidFile(uri) {
      const content = uri.startsWith(store.documentsUri)
        ? store.files.get(uri.slice(store.documentsUri.length))
        : store.temporaryFiles.get(uri);
      return content && !content.isCorrupt && content.size !== 0 ? content : undefined;
    },

    async saveFile(sourceUri, filePath) {
      if (store.isFull) throw new Error(`No space left for "${filePath}"`);
      if (store.files.has(filePath)) throw new Error(`Destination "${filePath}" exists`);
      if (!store.temporaryFiles.has(sourceUri)) throw new Error(`Source "${sourceUri}" is absent`);
      store.files.set(filePath, store.temporaryFiles.get(sourceUri));
    },
    resolveUri: (filePath) => store.documentsUri + filePath,
    getFileStatus(filePath) {
      if (!store.hasMediaDirectory) return 'unknown';
      if (!store.files.has(filePath)) return 'absent';
      return store.files.get(filePath).size === 0 ? 'empty' : 'present';
    },
    deleteFile: async (filePath) => void store.files.delete(filePath),
    deleteTemporaryFile: async (uri) => void store.temporaryFiles.delete(uri),
    getUsedBytes: () => [...store.files.values()].reduce((sum, { size = 1000 }) => sum + size, 0),
    hasFreeSpace: () => !store.isFull,
  };
  return store;
}
