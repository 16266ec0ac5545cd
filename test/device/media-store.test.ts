import { createDeviceServices, waitForResult } from './support';
import { describeOnPlatform } from '../support/platform';
import {
  clearCache,
  createCacheFile,
  fileSystem,
  moveContainer,
  readValidFile,
} from './mocks/expo-file-system';

const FILE_PATH = 'media/want-water.first.m4a';
const OTHER_FILE_PATH = 'media/want-water.second.m4a';

let mediaStore;

beforeEach(() => {
  mediaStore = createDeviceServices().mediaStore;
});

function saveFile(content = {}, filePath = FILE_PATH) {
  return waitForResult(mediaStore.saveFile(createCacheFile(content), filePath));
}

function readSavedFile() {
  return readValidFile(mediaStore.resolveUri(FILE_PATH));
}

describe('saving', () => {
  test('a file is in the documents directory once its save resolves', async () => {
    await saveFile({ size: 1234 });

    expect(readValidFile(`file:///containers/first/Documents/${FILE_PATH}`)).toEqual({
      size: 1234,
    });
  });

  test('an existing file is never overwritten', async () => {
    await saveFile({ size: 1234 });

    await expect(saveFile({ size: 9 })).rejects.toThrow();

    expect(readSavedFile()).toEqual({ size: 1234 });
  });

  test('a save to a full disk rejects', async () => {
    fileSystem.freeBytes = 0;

    await expect(saveFile()).rejects.toThrow();
  });

  test('a saved file survives a cleared cache', async () => {
    await saveFile({ size: 1234 });

    clearCache();

    expect(readSavedFile()).toEqual({ size: 1234 });
  });

  test('a saved file is found after the documents directory moves', async () => {
    await saveFile({ size: 1234 });

    moveContainer('file:///containers/second');

    expect(readSavedFile()).toEqual({ size: 1234 });
  });
});

describe('file status', () => {
  test.each([
    [1234, 'present'],
    [0, 'empty'],
    [null, 'unknown'],
  ])('a file whose size reads as %s is %s', async (size, expectedStatus) => {
    await saveFile({ size });

    expect(mediaStore.getFileStatus(FILE_PATH)).toBe(expectedStatus);
  });

  test('a file that the media directory lacks is absent', async () => {
    await saveFile();

    expect(mediaStore.getFileStatus(OTHER_FILE_PATH)).toBe('absent');
  });

  test('without the media directory, the status is unknown', () => {
    expect(mediaStore.getFileStatus(FILE_PATH)).toBe('unknown');
  });
});

describe('deleting', () => {
  test('a deleted file is absent', async () => {
    await saveFile();

    await mediaStore.deleteFile(FILE_PATH);

    expect(mediaStore.getFileStatus(FILE_PATH)).toBe('absent');
  });

  test('deleting an absent file succeeds', async () => {
    await expect(mediaStore.deleteFile(FILE_PATH)).resolves.toBeUndefined();
  });

  test('a temporary file is deleted by its URI', async () => {
    await mediaStore.deleteTemporaryFile(createCacheFile({}));

    expect(fileSystem.files.size).toBe(0);
  });

  test('deleting a temporary file that the system has cleared succeeds', async () => {
    const uri = createCacheFile({});
    clearCache();

    await expect(mediaStore.deleteTemporaryFile(uri)).resolves.toBeUndefined();
  });
});

describe('space', () => {
  test('the used space is 0 before the first save', () => {
    expect(mediaStore.getUsedBytes()).toBe(0);
  });

  test('the used space is the total of the saved files, without the cache', async () => {
    await saveFile({ size: 1000 });
    await saveFile({ size: 234 }, OTHER_FILE_PATH);

    expect(mediaStore.getUsedBytes()).toBe(1234);
  });

  test.each([
    [100_000, false],
    [100_000_000, true],
  ])('with %d free bytes, hasFreeSpace is %s', (freeBytes, expectedResult) => {
    fileSystem.freeBytes = freeBytes;

    expect(mediaStore.hasFreeSpace()).toBe(expectedResult);
  });
});

describeOnPlatform('ios', () => {
  test('free space that cannot be read is not treated as a full disk', () => {
    fileSystem.freeBytes = null;

    expect(mediaStore.hasFreeSpace()).toBe(true);
  });
});
