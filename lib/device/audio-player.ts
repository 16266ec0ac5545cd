import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { AudioLoadResult, PlaybackResult } from '@/lib/services/types';
import { withTimeout } from '@/lib/timeout';

const START_TIMEOUT_MS = 1500;
const LOAD_TIMEOUT_MS = 4000;

// Without keepAudioSessionActive, iOS deactivates the shared session 100 ms after a pause,
// which cuts off the speech or recording that follows.
function createPlayer(): AudioPlayer {
  return createAudioPlayer(null, { keepAudioSessionActive: true });
}

function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export async function loadAudio(uri: string): Promise<AudioLoadResult> {
  let player: AudioPlayer | undefined;
  try {
    const loadingPlayer = (player = createPlayer());
    const result = new Promise<AudioLoadResult>((resolve) => {
      loadingPlayer.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
        if (error) resolve({ status: 'load-error' });
        // The event's duration is 0 on iOS until the player, not only its item, is ready.
        else if (isLoaded) {
          resolve({ status: 'loaded', durationMs: Math.round(loadingPlayer.duration * 1000) });
        }
      });
      loadingPlayer.replace({ uri });
    });
    return await withTimeout(result, LOAD_TIMEOUT_MS, { status: 'unavailable' } as const);
  } catch {
    return { status: 'unavailable' };
  } finally {
    player?.removeAllListeners('playbackStatusUpdate');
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

  function startPlayback(activePlayer: AudioPlayer, uri: string): Promise<PlaybackResult> {
    return new Promise((resolve) => {
      // A missing or corrupt file does not throw: one status event carries the error.
      const subscription = activePlayer.addListener('playbackStatusUpdate', (status) => {
        if (status.error) endPlayback?.('load-error');
        else if (status.didJustFinish) endPlayback?.('finished');
      });
      const startTimer = setTimeout(() => {
        if (activePlayer.currentTime === 0) endPlayback?.('unavailable');
      }, START_TIMEOUT_MS);

      endPlayback = (result) => {
        endPlayback = null;
        clearTimeout(startTimer);
        subscription.remove();
        activePlayer.pause();
        resolve(result);
      };
      activePlayer.replace({ uri });
      activePlayer.play();
    });
  }

  async function play(uri: string): Promise<PlaybackResult> {
    stop();
    try {
      player ??= createPlayer();
      return await startPlayback(player, uri);
    } catch {
      // iOS throws from play() when the session cannot be activated, as during a phone call.
      stop();
      return 'unavailable';
    }
  }

  function release(): void {
    stop();
    if (player) disposePlayer(player);
    player = null;
  }

  return { play, stop, release };
}
