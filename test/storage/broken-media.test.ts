import { enterBackground } from '@/lib/store/thunks/lifecycle';
import { deleteMedia, removeMediaIfBroken } from '@/lib/store/thunks/media';
import {
  createPhotoRecord,
  createRecordingRecord,
  createServicesWithRecords,
} from '../fakes/records';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore } from '../support/store';

const RECORDING = createRecordingRecord('want-water');
const PHOTO = createPhotoRecord('want-water');

const BROKEN_FILES = [
  ['is absent', (files, filePath) => files.delete(filePath)],
  ['is empty', (files, filePath) => files.set(filePath, { size: 0 })],
  ['fails to load twice', (files, filePath) => files.set(filePath, { isCorrupt: true })],
];

function launchStoreWithMedia() {
  return launchStore(createServicesWithRecords([RECORDING, PHOTO]));
}

/** Returns the types of media that the store shows, after checking that a restart loads the same records. */
async function getMediaTypes(app) {
  const records = app.getRecords();
  expect((await app.restart()).getRecords()).toEqual(records);
  return ['photos', 'recordings'].filter((type) => Object.keys(records[type]).length > 0);
}

describe.each(BROKEN_FILES)('a file that %s', (_description, invalidateFile) => {
  test('falls back to speech for the same tap', async () => {
    const app = await launchStoreWithMedia();
    invalidateFile(app.mediaStore.files, RECORDING.data.filePath);
    await app.tapCard('want-water');

    expect(app.speaker.getSpokenTexts()).toEqual(['I want some water.']);
    expect(app.getNoticeId()).toBeNull();
  });

  test('is removed with its recording record on a tap', async () => {
    const app = await launchStoreWithMedia();
    invalidateFile(app.mediaStore.files, RECORDING.data.filePath);
    await app.tapCard('want-water');

    expect(await getMediaTypes(app)).toEqual(['photos']);
    expect([...app.mediaStore.files.keys()]).toEqual([PHOTO.data.filePath]);
  });

  test('is removed with its photo record when it fails to show', async () => {
    const app = await launchStoreWithMedia();
    invalidateFile(app.mediaStore.files, PHOTO.data.filePath);
    await app.dispatch(removeMediaIfBroken(PHOTO));

    expect(await getMediaTypes(app)).toEqual(['recordings']);
    expect([...app.mediaStore.files.keys()]).toEqual([RECORDING.data.filePath]);
  });

  test('keeps its record until it is used', async () => {
    const app = await launchStoreWithMedia();
    invalidateFile(app.mediaStore.files, RECORDING.data.filePath);

    expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
  });

  test('keeps its record while the app is in the background', async () => {
    const app = await launchStoreWithMedia();
    invalidateFile(app.mediaStore.files, PHOTO.data.filePath);
    await app.dispatch(enterBackground());
    await app.dispatch(removeMediaIfBroken(PHOTO));

    expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
  });
});

test.each([
  [
    'only the first load fails',
    ({ speaker }) => jest.spyOn(speaker, 'play').mockResolvedValue('load-error'),
  ],
  ['a phone call holds the audio session', ({ speaker }) => (speaker.isInterrupted = true)],
  [
    'the second load times out',
    ({ speaker, mediaStore }) => {
      mediaStore.files.set(RECORDING.data.filePath, { isCorrupt: true });
      speaker.loadAudio = async () => ({ status: 'unavailable' });
    },
  ],
  [
    'the size of the file is unknown',
    ({ mediaStore }) => {
      mediaStore.files.set(RECORDING.data.filePath, { isCorrupt: true });
      mediaStore.getFileStatus = () => 'unknown';
    },
  ],
  [
    'the media directory is missing',
    ({ mediaStore }) => {
      mediaStore.files.clear();
      mediaStore.hasMediaDirectory = false;
    },
  ],
])('a tap speaks and the recording is kept when %s', async (_description, injectFault) => {
  const app = await launchStoreWithMedia();
  injectFault(app);
  await app.tapCard('want-water');

  expect(app.speaker.getSpokenTexts()).toEqual(['I want some water.']);
  expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
});

test('a photo that fails to show once, but decodes, is kept', async () => {
  const app = await launchStoreWithMedia();
  await app.dispatch(removeMediaIfBroken(PHOTO));

  expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
});

describe('while the second load of a corrupt recording is pending', () => {
  async function startSecondLoad() {
    const app = await launchStoreWithMedia();
    const secondLoad = createDeferred();
    jest.spyOn(app.speaker, 'loadAudio').mockReturnValueOnce(secondLoad.promise);
    app.mediaStore.files.set(RECORDING.data.filePath, { isCorrupt: true });
    await app.tapCard('want-water');

    function failSecondLoad() {
      secondLoad.resolve({ status: 'load-error' });
      return advanceTime();
    }
    return { app, failSecondLoad };
  }

  test('leaving the app keeps the record', async () => {
    const { app, failSecondLoad } = await startSecondLoad();
    await app.dispatch(enterBackground());
    await failSecondLoad();

    expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
  });

  test('a new recording of the card is not removed instead', async () => {
    const { app, failSecondLoad } = await startSecondLoad();
    await app.recordCard('want-water');
    await failSecondLoad();

    expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
    expect(app.mediaStore.files.size).toBe(2);
  });
});

test('new media survive a cleared cache and a changed documents path', async () => {
  const app = await launchStore();
  await app.recordCard('want-water');
  app.mediaStore.temporaryFiles.clear();
  app.mediaStore.documentsUri = 'file:///container-2/Documents/';
  const updatedApp = await app.restart();
  await updatedApp.tapCard('want-water');

  expect(app.speaker.getPlayedUris()).toEqual([
    expect.stringMatching('^file:///container-2/Documents/media/want-water'),
  ]);
  expect(app.getUtterances()).toEqual([]);
});

describe('deleting', () => {
  test('keeps the record, with a notice, when the file cannot be deleted', async () => {
    const app = await launchStoreWithMedia();
    app.mediaStore.deleteFile = () => Promise.reject(new Error('Permission denied'));
    await app.dispatch(deleteMedia(RECORDING));

    expect(app.getNoticeId()).toBe('deleteFailed');
    expect(await getMediaTypes(app)).toEqual(['photos', 'recordings']);
  });

  test('frees the file on a full disk', async () => {
    const app = await launchStoreWithMedia();
    app.keyValueStore.failsToWrite = true;
    await app.dispatch(deleteMedia(RECORDING));

    expect(app.getRecords().recordings).toEqual({});
    expect(app.mediaStore.files.has(RECORDING.data.filePath)).toBe(false);
    expect(app.getNoticeId()).toBeNull();
  });

  test('a recording stops its playback', async () => {
    const app = await launchStoreWithMedia();
    await app.tapCard('want-water');
    await app.dispatch(deleteMedia(RECORDING));

    expect(app.speaker.calls.map(({ type }) => type)).toEqual(['stop', 'play', 'stop']);
  });
});
