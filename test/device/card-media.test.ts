import { launchStore, recordCard, waitForResult } from './support';
import { getCard } from '@/lib/content/library';
import { selectNoticeId, selectPhoto, selectRecording } from '@/lib/store/selectors';
import { enterBackground } from '@/lib/store/thunks/lifecycle';
import { replacePhoto } from '@/lib/store/thunks/photos';
import { playCard } from '@/lib/store/thunks/playback';
import { startRecording } from '@/lib/store/thunks/recordings';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { audioOutput, getActiveSounds } from './mocks/audio-output';
import { playerModule } from './mocks/audio-player';
import { getActiveRecorders } from './mocks/audio-recorder';
import {
  clearCache,
  File,
  fileSystem,
  listFileUris,
  moveContainer,
  Paths,
} from './mocks/expo-file-system';
import { imagePicker } from './mocks/expo-image-picker';

const CARD_ID = 'want-water';

let store;

beforeEach(async () => {
  store = await launchStore();
});

function getRecording() {
  return selectRecording(store.getState(), CARD_ID);
}

function pickCardPhoto() {
  return waitForResult(store.dispatch(replacePhoto(CARD_ID, 'library')));
}

test('saving a recording and a photo leaves nothing in the cache', async () => {
  await recordCard(store, CARD_ID);
  await pickCardPhoto();

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test('a recording that is never stopped is saved with 15 seconds', async () => {
  store.dispatch(startRecording(CARD_ID));

  await advanceTime(20_000);

  expect(getRecording()).toMatchObject({ durationMs: 15_000 });
});

test.each([100, 299])('a recording of %d ms is discarded as too short', async (durationMs) => {
  await recordCard(store, CARD_ID, durationMs);

  expect(selectNoticeId(store.getState())).toBe('recordingTooShort');
  expect(fileSystem.files.size).toBe(0);
});

test('a recording of 300 ms is saved', async () => {
  await recordCard(store, CARD_ID, 300);

  expect(getRecording()).toMatchObject({ durationMs: 300 });
});

test('leaving the app saves the recording and releases the microphone', async () => {
  store.dispatch(startRecording(CARD_ID));
  await advanceTime(2000);

  store.dispatch(enterBackground());
  await advanceTime(500);

  expect(getRecording()).toMatchObject({ durationMs: 2000 });
  expect(getActiveRecorders()).toEqual([]);
});

test('a copy that fills the disk leaves only the previous recording', async () => {
  await recordCard(store, CARD_ID);
  const expectedUris = listFileUris(Paths.document);
  fileSystem.freeBytes = 100;

  await recordCard(store, CARD_ID);

  expect([...fileSystem.files.keys()]).toEqual(expectedUris);
});

describe('after the cache is cleared and an update moves the documents directory', () => {
  beforeEach(async () => {
    await recordCard(store, CARD_ID);
    await pickCardPhoto();
    clearCache();
    moveContainer('file:///containers/second');
    store = await launchStore();
  });

  test('the recording plays', async () => {
    store.dispatch(playCard(getCard(CARD_ID)));
    await advanceTime(200);

    expect(getActiveSounds()).toMatchObject([{ source: expect.stringMatching(/second.*\.m4a$/) }]);
  });

  test("the photo's file is found", () => {
    const { filePath } = selectPhoto(store.getState(), CARD_ID);

    expect(new File(Paths.document, filePath).exists).toBe(true);
  });
});

describeOnPlatform('ios', () => {
  test('a recording is kept when its player is slow to report the duration', async () => {
    playerModule.readyDelayMs = 30;

    await recordCard(store, CARD_ID, 3000);

    expect(getRecording()).toMatchObject({ durationMs: 3000 });
  });

  test('recording during a phone call shows that it failed', async () => {
    audioOutput.isInCall = true;

    await recordCard(store, CARD_ID);

    expect(selectNoticeId(store.getState())).toBe('recordingFailed');
  });
});

describeOnPlatform('android', () => {
  test('a photo picked while the activity was destroyed reaches its card', async () => {
    imagePicker.destroysActivity = true;
    store.dispatch(replacePhoto(CARD_ID, 'camera'));
    await advanceTime(100);

    store = await launchStore();

    expect(selectPhoto(store.getState(), CARD_ID)).toMatchObject({ width: 1024, height: 768 });
  });
});
