import { createDeviceServices, waitForResult } from './support';
import { nativeStorage } from './mocks/async-storage';

const LARGE_KEY_COUNT = 3601;

let keyValueStore;

beforeEach(() => {
  keyValueStore = createDeviceServices().keyValueStore;
});

function readItems(keys) {
  return waitForResult(keyValueStore.getItems(keys));
}

function storeLargeLibrary() {
  const entries = Array.from({ length: LARGE_KEY_COUNT }, (_, index) => [
    `key-${index}`,
    `value-${index}`,
  ]);
  nativeStorage.values = new Map(entries);
  return entries;
}

test('a written value is read back', async () => {
  await keyValueStore.setItem('set:1', 'Bài 1');

  expect(await readItems(['set:1'])).toEqual([['set:1', 'Bài 1']]);
});

test('a key without a value reads as null', async () => {
  expect(await readItems(['settings'])).toEqual([['settings', null]]);
});

test('the key list has the written keys, without the removed ones', async () => {
  await keyValueStore.setItem('first', '1');
  await keyValueStore.setItem('second', '2');

  await keyValueStore.removeItem('first');

  expect(await keyValueStore.listKeys()).toEqual(['second']);
});

test('a failed write rejects', async () => {
  nativeStorage.failsToWrite = true;

  await expect(keyValueStore.setItem('settings', '{}')).rejects.toThrow();
});

test('an unreadable row rejects the read, so that it is not treated as absent', async () => {
  storeLargeLibrary();
  nativeStorage.unreadableKeys = ['key-3000'];

  await expect(readItems(await keyValueStore.listKeys())).rejects.toThrow();
});

test('thousands of keys are all read, in order', async () => {
  const expectedEntries = storeLargeLibrary();

  expect(await readItems(await keyValueStore.listKeys())).toEqual(expectedEntries);
});

test('thousands of keys are read in bounded batches', async () => {
  storeLargeLibrary();

  await readItems(await keyValueStore.listKeys());

  expect(Math.max(...nativeStorage.readSizes)).toBeLessThanOrEqual(250);
});
