import { createMockState } from './mock-state';

export const fileSystem = createMockState(() => ({
  containerUri: 'file:///containers/first',
  /** Content by URI. Each has a `size`, and the fields that the module that reads it needs. */
  files: new Map(),
  directoryUris: new Set(),
  /** Null on iOS when the value cannot be read. */
  freeBytes: 1024 ** 3,
  cacheFileCount: 0,
}));

export function createCacheUri(directoryName, extension) {
  fileSystem.cacheFileCount += 1;
  return `${Paths.cache.uri}${directoryName}/${fileSystem.cacheFileCount}${extension}`;
}

export function createCacheFile(content, extension = '.m4a') {
  const uri = createCacheUri('Test', extension);
  fileSystem.files.set(uri, { size: 1000, ...content });
  return uri;
}

export function readValidFile(uri) {
  const content = fileSystem.files.get(uri);
  return content?.isCorrupt ? undefined : content;
}

export function listFileUris(directory) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(directory.uri));
}

export function clearCache() {
  for (const uri of listFileUris(Paths.cache)) fileSystem.files.delete(uri);
}

/** Simulates an iOS update or restore, which moves every file under `containerUri`. */
export function moveContainer(containerUri) {
  const moveUri = (uri) => uri.replace(fileSystem.containerUri, containerUri);
  fileSystem.files = new Map([...fileSystem.files].map(([uri, file]) => [moveUri(uri), file]));
  fileSystem.directoryUris = new Set([...fileSystem.directoryUris].map(moveUri));
  fileSystem.containerUri = containerUri;
}

function joinUri(segments) {
  return segments.map((segment) => (segment.uri ?? segment).replace(/\/$/, '')).join('/');
}

export class Directory {
  constructor(...segments) {
    this.uri = `${joinUri(segments)}/`;
  }

  get exists() {
    return fileSystem.directoryUris.has(this.uri);
  }

  get size() {
    if (!this.exists) return null;
    return listFileUris(this).reduce((total, uri) => total + fileSystem.files.get(uri).size, 0);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    fileSystem.directoryUris.add(this.uri);
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return fileSystem.files.has(this.uri);
  }

  get size() {
    return fileSystem.files.get(this.uri)?.size ?? null;
  }

  delete() {
    if (!fileSystem.files.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  /** Asynchronous. A full disk has no error code, and leaves a partial file. */
  async copy(destination) {
    await new Promise((resolve) => setTimeout(resolve, 1));
    const content = fileSystem.files.get(this.uri);
    const parent = new Directory(destination.uri.replace(/[^/]+$/, ''));
    if (!content) throw new Error(`File ${this.uri} does not exist`);
    if (!parent.exists) throw new Error(`Directory ${parent.uri} does not exist`);
    if (destination.exists) throw new Error(`File ${destination.uri} already exists`);
    if (content.size > (fileSystem.freeBytes ?? Infinity)) {
      fileSystem.files.set(destination.uri, { size: fileSystem.freeBytes, isCorrupt: true });
      throw new Error('No space left on device');
    }
    fileSystem.files.set(destination.uri, content);
  }
}

export const Paths = {
  get document() {
    return new Directory(fileSystem.containerUri, 'Documents');
  },
  get cache() {
    return new Directory(fileSystem.containerUri, 'Caches');
  },
  get availableDiskSpace() {
    return fileSystem.freeBytes;
  },
};
