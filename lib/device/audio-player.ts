import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { AudioLoadResult, PlaybackResult } from '@/lib/services/types';
import { withTimeout } from '@/lib/timeout';

const STALL_TIMEOUT_MS = 1500;
const LOAD_TIMEOUT_MS = 4000;
const LOAD_POLL_INTERVAL_MS = 50;

// Without keepAudioSessionActive, iOS deactivates the shared session 100 ms after a pause,
// which cuts off the speech or recording that follows.
function createPlayer(): AudioPlayer {
  return createAudioPlayer(null, { keepAudioSessionActive: true });
}

function disposePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  player.remove();
  player.release();
}

/**
 * A player that failed can stay failed. One that the system stopped can still have an event queued,
 * or resume by itself after the interruption: pause() does not prevent that.
 */
function isPlayerReusable(player: AudioPlayer, result: PlaybackResult): boolean {
  if (result === 'stopped') return player.playing || player.isBuffering;
  return result === 'finished';
}

async function waitForLoad(player: AudioPlayer, uri: string): Promise<AudioLoadResult> {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  const result = new Promise<AudioLoadResult>((resolve) => {
    // iOS reports a duration of 0 until the player, not only its item, is ready, and sends no
    // event for that. Android suspends timers in the background, so the event is needed too.
    function resolveIfReady(): void {
      const { isLoaded, playbackState, duration } = player.currentStatus;
      if (!isLoaded || playbackState === 'unknown') return;
      resolve({ status: 'loaded', durationMs: Math.round(duration * 1000) });
    }
    player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) resolve({ status: 'load-error' });
      else resolveIfReady();
    });
    pollTimer = setInterval(resolveIfReady, LOAD_POLL_INTERVAL_MS);
    player.replace({ uri });
  });
  try {
    return await withTimeout(result, LOAD_TIMEOUT_MS, { status: 'unavailable' } as const);
  } finally {
    clearInterval(pollTimer);
  }
}

export async function loadAudio(uri: string): Promise<AudioLoadResult> {
  let player: AudioPlayer | undefined;
  try {
    player = createPlayer();
    return await waitForLoad(player, uri);
  } catch {
    return { status: 'unavailable' };
  } finally {
    if (player) disposePlayer(player);
  }
}

/** Plays one file at a time on one reused player: Android builds each on the main thread. */
export function createRecordingPlayer() {
  let player: AudioPlayer | null = null;
  let endPlayback: ((result: PlaybackResult) => void) | null = null;

  function stop(): void {
    endPlayback?.('stopped');
  }

  function discardPlayer(): void {
    if (player) disposePlayer(player);
    player = null;
  }

  function startPlayback(activePlayer: AudioPlayer, uri: string): Promise<PlaybackResult> {
    return new Promise((resolve) => {
      // A missing or corrupt file does not throw: one status event carries the error.
      const subscription = activePlayer.addListener('playbackStatusUpdate', (status) => {
        if (status.error) endPlayback?.('load-error');
        // Events name no file: at position 0, this is a late one from the previous file.
        else if (status.didJustFinish && activePlayer.currentTime > 0) endPlayback?.('finished');
      });

      // A phone call or unplugged headphones pause the player without an error.
      let lastPosition = 0;
      const stallTimer = setInterval(() => {
        const position = activePlayer.currentTime;
        if (position === 0) endPlayback?.('unavailable');
        else if (position === lastPosition) endPlayback?.('stopped');
        lastPosition = position;
      }, STALL_TIMEOUT_MS);

      endPlayback = (result) => {
        endPlayback = null;
        clearInterval(stallTimer);
        subscription.remove();
        if (isPlayerReusable(activePlayer, result)) activePlayer.pause();
        else discardPlayer();
        resolve(result);
      };
      try {
        activePlayer.replace({ uri });
        activePlayer.play();
      } catch {
        // iOS throws from play() when the session cannot be activated, as during a phone call.
        endPlayback('unavailable');
      }
    });
  }

  async function play(uri: string): Promise<PlaybackResult> {
    stop();
    try {
      player ??= createPlayer();
      return await startPlayback(player, uri);
    } catch {
      return 'unavailable';
    }
  }

  function release(): void {
    stop();
    discardPlayer();
  }

  return { play, stop, release };
}
