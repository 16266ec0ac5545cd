import { createStore, del, entries, set } from 'idb-keyval';
import type { MediaStore } from '@/lib/services/types';

/** Keeps files in IndexedDB. They are listed up front, because `resolveUri` is synchronous. */
export async function createBrowserMediaStore(): Promise<MediaStore> {
  const database = createStore('liu-lo', 'media');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new Map<string, string>();

  return {
    async saveFile(sourceUri, filePath) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(filePath, blob, database);
      blobs.set(filePath, blob);
    },
    resolveUri(filePath) {
      // An absent file gets a URL that fails to load, as its path does on a phone.
      const url =
        objectUrls.get(filePath) ?? URL.createObjectURL(blobs.get(filePath) ?? new Blob());
      objectUrls.set(filePath, url);
      return url;
    },
    getFileStatus(filePath) {
      const blob = blobs.get(filePath);
      if (!blob) return 'absent';
      return blob.size === 0 ? 'empty' : 'present';
    },
    async deleteFile(filePath) {
      await del(filePath, database);
      blobs.delete(filePath);
      URL.revokeObjectURL(objectUrls.get(filePath) ?? '');
      objectUrls.delete(filePath);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    getUsedBytes: () => [...blobs.values()].reduce((total, blob) => total + blob.size, 0),
    // A browser reports a full disk only by rejecting the write.
    hasFreeSpace: () => true,
  };
}
