import { Directory, File, Paths } from 'expo-file-system';
import { MEDIA_DIRECTORY, type MediaStore } from '@/lib/services/types';

// Several times the largest photo or recording.
const MIN_FREE_BYTES = 5 * 1024 * 1024;

function getMediaDirectory(): Directory {
  return new Directory(Paths.document, MEDIA_DIRECTORY);
}

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function createDeviceMediaStore(): MediaStore {
  return {
    async saveFile(sourceUri, filePath) {
      getMediaDirectory().create({ idempotent: true });
      await new File(sourceUri).copy(getFile(filePath));
    },
    resolveUri: (filePath) => getFile(filePath).uri,
    getFileStatus(filePath) {
      if (!getMediaDirectory().exists) return 'unknown';
      const file = getFile(filePath);
      if (!file.exists) return 'absent';
      // The native getter returns null, despite its type, when the size cannot be read.
      const size = file.size as number | null;
      if (size === null) return 'unknown';
      return size === 0 ? 'empty' : 'present';
    },
    deleteFile: async (filePath) => deleteIfPresent(getFile(filePath)),
    async deleteTemporaryFile(uri) {
      // For a file of unknown type, Android's picker returns the content URI of the original.
      if (uri.startsWith('file:')) deleteIfPresent(new File(uri));
    },
    getUsedBytes() {
      const directory = getMediaDirectory();
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    hasFreeSpace() {
      // On iOS this getter too returns null when the value cannot be read.
      const freeBytes = Paths.availableDiskSpace as number | null;
      return freeBytes === null || freeBytes >= MIN_FREE_BYTES;
    },
  };
}
