import { createDeviceServices, waitForResult } from './support';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { audioOutput, getActiveSounds } from './mocks/audio-output';
import { getUnreleasedPlayers, LOAD_DELAY_MS, playerModule } from './mocks/audio-player';
import { createCacheFile } from './mocks/expo-file-system';

const VALID_FILE = { durationMs: 2345 };

let speaker;

beforeEach(() => {
  speaker = createDeviceServices().speaker;
});

function loadFile(content) {
  return waitForResult(speaker.loadAudio(createCacheFile(content)));
}

test('a valid file reports its duration in milliseconds', async () => {
  expect(await loadFile(VALID_FILE)).toEqual({ status: 'loaded', durationMs: 2345 });
});

test('a corrupt file reports a load error', async () => {
  expect(await loadFile({ isCorrupt: true })).toEqual({ status: 'load-error' });
});

test('a file that does not load in time is unavailable, not broken', async () => {
  playerModule.loadDelayMs = 60_000;

  expect(await loadFile(VALID_FILE)).toEqual({ status: 'unavailable' });
});

test('loading makes no sound', async () => {
  await loadFile(VALID_FILE);

  expect(audioOutput.sounds).toEqual([]);
});

test('loading does not stop the file that is playing', async () => {
  const playingUri = createCacheFile(VALID_FILE);
  speaker.play(playingUri);

  await loadFile(VALID_FILE);
  await advanceTime(500);

  expect(getActiveSounds()).toMatchObject([{ source: playingUri }]);
});

test.each([
  ['success', VALID_FILE, LOAD_DELAY_MS],
  ['load error', { isCorrupt: true }, LOAD_DELAY_MS],
  ['timeout', VALID_FILE, 60_000],
])('a %s leaves no player and no timer', async (_result, content, loadDelayMs) => {
  playerModule.loadDelayMs = loadDelayMs;

  await loadFile(content);

  expect(getUnreleasedPlayers()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

describeOnPlatform('ios', () => {
  test('the duration is right when the item is ready before its player', async () => {
    playerModule.readyDelayMs = 30;

    expect(await loadFile(VALID_FILE)).toEqual({ status: 'loaded', durationMs: 2345 });
  });
});
