import { serializeRecord } from '@/lib/storage/record-format';
import { updateSettings } from '@/lib/store/thunks/settings';
import {
  createPhotoRecord,
  createRecordingRecord,
  createServicesWithRecords,
  createSetRecord,
  createSettingsRecord,
} from '../fakes/records';
import { launchStore } from '../support/store';

const RECORDS = {
  settings: createSettingsRecord({ language: 'en', ttsRate: 0.6 }),
  'photo:want-water': createPhotoRecord('want-water'),
  'recording:want-water:en': createRecordingRecord('want-water'),
  'set:a': createSetRecord('a', 'Lesson 1', ['want-water']),
};
const KEYS = Object.keys(RECORDS);
const RECORDING_KEY = 'recording:want-water:en';
const RECORDING = RECORDS[RECORDING_KEY];

const CORRUPTIONS = [
  ['truncated', (record) => serializeRecord(record).slice(0, -10)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['wrongly typed', () => JSON.stringify({ version: 1, data: [42] })],
  ['unversioned', ({ data }) => JSON.stringify(data)],
  ['newer-version', ({ data }) => JSON.stringify({ version: 2, data })],
];

function createServices(storedValues = {}) {
  return createServicesWithRecords(Object.values(RECORDS), { storedValues });
}

function getLoadedKeys(app) {
  const { photos, recordings, sets } = app.getRecords();
  return [
    ...(app.getSettings().ttsRate === 0.6 ? ['settings'] : []),
    ...Object.keys(photos).map((id) => `photo:${id}`),
    ...Object.keys(recordings).map((id) => `recording:${id}`),
    ...Object.keys(sets).map((id) => `set:${id}`),
  ];
}

function getArchivedValues({ keyValueStore }) {
  return [...keyValueStore.disk]
    .filter(([key]) => key.startsWith('archive:'))
    .map(([, value]) => value);
}

describe.each(CORRUPTIONS)('a %s value', (_corruption, corruptRecord) => {
  test.each(KEYS)('under %s is reported, and every other record loads', async (key) => {
    const app = await launchStore(createServices({ [key]: corruptRecord(RECORDS[key]) }));

    expect(getLoadedKeys(app)).toEqual(KEYS.filter((otherKey) => otherKey !== key));
    expect(app.getRecords().hasUnreadableData).toBe(true);
  });

  test('is not overwritten by a launch, and keeps its file', async () => {
    const services = createServices(
      Object.fromEntries(KEYS.map((key) => [key, corruptRecord(RECORDS[key])])),
    );
    const storedValues = new Map(services.keyValueStore.disk);
    await launchStore(services);

    expect(services.keyValueStore.disk).toEqual(storedValues);
    expect(services.mediaStore.files.size).toBe(2);
  });

  test('is archived when a later save replaces it', async () => {
    const value = corruptRecord(RECORDING);
    const app = await launchStore(createServices({ [RECORDING_KEY]: value }));
    await app.recordCard('want-water');

    expect(getArchivedValues(app)).toEqual([value]);
    expect(app.mediaStore.files.has(RECORDING.data.filePath)).toBe(true);
    expect(getLoadedKeys(await app.restart())).toContain(RECORDING_KEY);
  });
});

test.each([
  [
    'an absolute file path',
    RECORDING_KEY,
    { filePath: 'file:///container-1/Documents/media/a.m4a' },
  ],
  ['a file path outside the media directory', RECORDING_KEY, { filePath: 'media/../a.m4a' }],
  ['the locale of another key', RECORDING_KEY, { locale: 'vi-S' }],
  ['a text width', 'photo:want-water', { width: '800' }],
  ['a numeric card id', 'set:a', { cardIds: ['want-water', 7] }],
])('a record with %s is not loaded', async (_description, key, changes) => {
  const value = JSON.stringify({ version: 1, data: { ...RECORDS[key].data, ...changes } });
  const app = await launchStore(createServices({ [key]: value }));

  expect(getLoadedKeys(app)).toEqual(KEYS.filter((otherKey) => otherKey !== key));
});

test('newer-version settings are archived when an adult changes a setting', async () => {
  const value = '{"version":2,"data":{"language":"vi"}}';
  const app = await launchStore(createServices({ settings: value }));
  await app.dispatch(updateSettings({ ttsRate: 0.5 }));

  expect(getArchivedValues(app)).toEqual([value]);
});

test('newer-version settings are not replaced when the sound is toggled', async () => {
  const value = '{"version":2,"data":{"language":"vi"}}';
  const app = await launchStore(createServices({ settings: value }));

  await app.dispatch(updateSettings({ soundOn: false }));

  expect(app.keyValueStore.disk.get('settings')).toBe(value);
});

test('an unreadable value is kept when it cannot be archived', async () => {
  const services = createServices({ [RECORDING_KEY]: 'corrupt' });
  const { setItem } = services.keyValueStore;
  services.keyValueStore.setItem = (key, value) =>
    key.startsWith('archive:') ? Promise.reject(new Error('No space left')) : setItem(key, value);
  const app = await launchStore(services);
  await app.recordCard('want-water');

  expect(app.getNoticeId()).toBe('notEnoughSpace');
  expect(app.keyValueStore.disk.get(RECORDING_KEY)).toBe('corrupt');
});

test('archived values and unknown record types are not reported as unreadable', async () => {
  const app = await launchStore(createServices({ 'archive:set:a:1': '{', 'album:1': '{' }));

  expect(getLoadedKeys(app)).toEqual(KEYS);
  expect(app.getRecords().hasUnreadableData).toBe(false);
});

test('a value that could not be read back never replaces a record', async () => {
  const app = await launchStore(createServices());
  app.speaker.loadAudio = async () => ({ status: 'loaded', durationMs: NaN });
  await app.recordCard('want-water');

  const { recordings } = (await app.restart()).getRecords();
  expect(recordings['want-water:en']).toEqual(RECORDING.data);
});

describe('failed reads', () => {
  async function launchStoreWithUnreadableKey(key, storedValues = {}) {
    const services = createServices(storedValues);
    services.keyValueStore.unreadableKeys.add(key);
    return launchStore(services);
  }

  test.each(KEYS)('an unreadable row %s is reported, and every other record loads', async (key) => {
    const app = await launchStoreWithUnreadableKey(key);

    expect(getLoadedKeys(app)).toEqual(KEYS.filter((otherKey) => otherKey !== key));
    expect(app.getRecords().hasUnreadableData).toBe(true);
  });

  test('a failed key listing is reported, and the next launch finds every record', async () => {
    const services = createServices();
    jest.spyOn(services.keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('Locked'));
    const app = await launchStore(services);

    expect(app.getRecords().hasUnreadableData).toBe(true);
    expect(getLoadedKeys(await app.restart())).toEqual(KEYS);
  });

  test('a change is not saved over settings that still cannot be read', async () => {
    const app = await launchStoreWithUnreadableKey('settings');
    await app.dispatch(updateSettings({ soundOn: false }));

    expect(app.keyValueStore.disk.get('settings')).toBe(serializeRecord(RECORDS.settings));
  });

  test('a change is merged into settings that only the launch failed to read', async () => {
    const app = await launchStoreWithUnreadableKey('settings');
    app.keyValueStore.unreadableKeys.clear();
    await app.dispatch(updateSettings({ soundOn: false }));

    expect((await app.restart()).getSettings()).toMatchObject({ soundOn: false, ttsRate: 0.6 });
  });

  test('a recovery copy does not replace a value that could not be read', async () => {
    const recoveryValue = serializeRecord(createSetRecord('a', 'Unsaved', ['want-no']));
    const app = await launchStoreWithUnreadableKey('set:a', { 'temporary:set:a': recoveryValue });

    expect(app.keyValueStore.disk.get('set:a')).toBe(serializeRecord(RECORDS['set:a']));
  });
});

describe('the temporary key', () => {
  const newSet = createSetRecord('b', 'Recovered', ['want-no']);

  test('is copied to an absent real key', async () => {
    const app = await launchStore(createServices({ 'temporary:set:b': serializeRecord(newSet) }));

    expect(app.getRecords().sets.b).toEqual(newSet.data);
    expect(app.keyValueStore.disk.get('set:b')).toBe(serializeRecord(newSet));
  });

  test.each([
    ['a valid', serializeRecord(createSetRecord('b', 'Saved', ['want-no']))],
    ['a newer-version', '{"version":2,"data":{}}'],
  ])('does not replace %s real key', async (_description, value) => {
    const app = await launchStore(
      createServices({ 'set:b': value, 'temporary:set:b': serializeRecord(newSet) }),
    );

    expect(app.getRecords().sets.b).not.toEqual(newSet.data);
    expect(app.keyValueStore.disk.get('set:b')).toBe(value);
  });

  test('loads on a full disk, and its failed copy is not listed as a stored value', async () => {
    const services = createServices({ 'temporary:set:b': serializeRecord(newSet) });
    services.keyValueStore.failsToWrite = true;
    const app = await launchStore(services);

    expect(app.getRecords().sets.b).toEqual(newSet.data);
    expect(await app.keyValueStore.listKeys()).not.toContain('set:b');
  });

  test('is ignored when its value is corrupt', async () => {
    const app = await launchStore(createServices({ 'temporary:set:b': '{"version":1,' }));

    expect(app.keyValueStore.disk.has('set:b')).toBe(false);
    expect(app.getRecords().hasUnreadableData).toBe(false);
  });

  test('is removed after a completed save', async () => {
    const app = await launchStore();
    await app.recordCard('want-water');

    expect([...app.keyValueStore.disk.keys()]).toEqual([RECORDING_KEY]);
  });
});
