import { createDeviceServices, waitForResult } from './support';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { audioOutput, getActiveSounds } from './mocks/audio-output';
import {
  getUnreleasedPlayers,
  LOAD_DELAY_MS,
  pausePlayers,
  playerModule,
  resumePlayers,
} from './mocks/audio-player';
import { createCacheFile } from './mocks/expo-file-system';

const DURATION_MS = 5000;
const MISSING_URI = 'file:///missing.m4a';

let speaker;
let firstUri;
let secondUri;

beforeEach(() => {
  speaker = createDeviceServices().speaker;
  firstUri = createCacheFile({ durationMs: DURATION_MS });
  secondUri = createCacheFile({ durationMs: DURATION_MS });
});

/** The result is wrapped, so that awaiting this function does not await the playback. */
async function playFirstFile(durationMs = 500) {
  const result = speaker.play(firstUri);
  await advanceTime(durationMs);
  return { result };
}

describe('playing', () => {
  test('a file plays to its end and resolves as finished', async () => {
    expect(await waitForResult(speaker.play(firstUri))).toBe('finished');
  });

  test('a stop silences the file immediately', async () => {
    await playFirstFile();

    speaker.stop();

    expect(getActiveSounds()).toEqual([]);
  });

  test('a file that is stopped while it loads never plays', async () => {
    await playFirstFile(LOAD_DELAY_MS / 2);

    speaker.stop();
    await advanceTime(500);

    expect(audioOutput.sounds).toEqual([]);
  });

  test('a file that another replaces resolves as stopped', async () => {
    const { result } = await playFirstFile();

    speaker.play(secondUri);

    expect(await result).toBe('stopped');
  });

  test.each([
    ['loading', LOAD_DELAY_MS / 2],
    ['playing', 500],
    ['finished', DURATION_MS + 500],
  ])('a %s player is reused, and restarts the file', async (_state, elapsedMs) => {
    await playFirstFile(elapsedMs);

    await playFirstFile();

    expect(playerModule.players).toHaveLength(1);
    expect(getActiveSounds()).toMatchObject([{ source: firstUri, startPositionMs: 0 }]);
  });

  test('a file that starts just as the previous one ends is played', async () => {
    await playFirstFile(LOAD_DELAY_MS + DURATION_MS);

    speaker.play(secondUri);
    await advanceTime(500);

    expect(getActiveSounds()).toMatchObject([{ source: secondUri }]);
  });

  test('an end event sent before the previous file paused does not stop the next', async () => {
    await playFirstFile();
    playerModule.players[0].emitStatus({ didJustFinish: true });

    speaker.play(secondUri);
    await advanceTime(500);

    expect(getActiveSounds()).toMatchObject([{ source: secondUri }]);
  });
});

describe('failures', () => {
  test('a missing file resolves as a load error', async () => {
    expect(await waitForResult(speaker.play(MISSING_URI))).toBe('load-error');
  });

  test('a corrupt file resolves as a load error', async () => {
    const uri = createCacheFile({ isCorrupt: true });

    expect(await waitForResult(speaker.play(uri))).toBe('load-error');
  });

  test('a player that failed is released', async () => {
    await waitForResult(speaker.play(MISSING_URI));

    expect(getUnreleasedPlayers()).toEqual([]);
  });

  test('a queued error of the previous file is not attributed to the next file', async () => {
    speaker.play(MISSING_URI);
    await advanceTime(LOAD_DELAY_MS);

    expect(await waitForResult(speaker.play(firstUri))).toBe('finished');
  });

  test('a file that does not start in time resolves as unavailable', async () => {
    playerModule.loadDelayMs = 10_000;

    expect(await waitForResult(speaker.play(firstUri))).toBe('unavailable');
  });

  test('a file that timed out does not start later', async () => {
    playerModule.loadDelayMs = 10_000;

    await playFirstFile(11_000);

    expect(audioOutput.sounds).toEqual([]);
  });
});

describe('releasing', () => {
  test('a release frees and unregisters the player', async () => {
    await playFirstFile();

    speaker.releasePlayer();

    expect(getUnreleasedPlayers()).toEqual([]);
    expect(playerModule.registry.size).toBe(0);
  });

  test('a file plays after repeated releases', async () => {
    await playFirstFile();
    speaker.releasePlayer();
    speaker.releasePlayer();

    expect(await waitForResult(speaker.play(secondUri))).toBe('finished');
  });
});

describeOnPlatform('ios', () => {
  test('a file resolves as unavailable during a phone call', async () => {
    audioOutput.isInCall = true;

    expect(await waitForResult(speaker.play(firstUri))).toBe('unavailable');
  });

  test('a file plays again after the phone call', async () => {
    audioOutput.isInCall = true;
    await playFirstFile();
    audioOutput.isInCall = false;

    expect(await waitForResult(speaker.play(firstUri))).toBe('finished');
  });

  test('an interrupted file resolves as stopped', async () => {
    const { result } = await playFirstFile();

    pausePlayers();

    expect(await waitForResult(result)).toBe('stopped');
  });

  test('an interrupted file does not resume when a long interruption ends', async () => {
    await playFirstFile();
    pausePlayers();
    await advanceTime(60_000);

    resumePlayers();

    expect(getActiveSounds()).toEqual([]);
  });

  test('a file that was stopped during an interruption does not resume after it', async () => {
    await playFirstFile();
    pausePlayers();
    speaker.stop();

    resumePlayers();

    expect(getActiveSounds()).toEqual([]);
  });
});
