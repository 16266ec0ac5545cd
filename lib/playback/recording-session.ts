import { ignoreError } from '@/lib/ignore-error';
import type { AudioLoadResult, Services } from '@/lib/services/types';
import { withTimeout } from '@/lib/timeout';

export const MAX_RECORDING_MS = 15000;
const MIN_RECORDING_MS = 300;
// Android writes no valid file for a recording that is stopped this soon.
const MIN_VALID_FILE_MS = 1000;
// A permission prompt can report its result shortly before the app is active again.
const FOREGROUND_TIMEOUT_MS = 2000;

export type RecordingPhase = 'idle' | 'starting' | 'recording' | 'saving';

export type RecordingResult =
  | { status: 'recorded'; uri: string; durationMs: number }
  | { status: 'cancelled' | 'denied' | 'not-started' | 'too-short' | 'failed' };

export type RecordingSession = ReturnType<typeof createRecordingSession>;

/** One recording, from the permission request to a temporary file that is known to load. */
export function createRecordingSession(
  { recorder, speaker, mediaStore }: Services,
  onPhaseChange: (phase: RecordingPhase) => void,
) {
  let hasPermission = false;
  let endReason: 'stopped' | 'cancelled' | null = null;
  let foregroundPromise = Promise.resolve(true);
  let resolveForeground = () => {};
  let resolveEnd = () => {};
  const endRequest = new Promise<void>((resolve) => (resolveEnd = resolve));

  function requestEnd(reason: 'stopped' | 'cancelled'): void {
    endReason ??= reason;
    resolveEnd();
  }

  async function loadRecording(uri: string): Promise<AudioLoadResult> {
    const result = await speaker.loadAudio(uri);
    // The timeout also expires while the app is suspended, which says nothing about the file.
    return result.status === 'unavailable' ? speaker.loadAudio(uri) : result;
  }

  async function validateFile(uri: string, elapsedMs: number): Promise<RecordingResult> {
    if (endReason === 'cancelled') return { status: 'cancelled' };
    const audio = await loadRecording(uri);
    if (audio.status !== 'loaded') {
      return { status: elapsedMs < MIN_VALID_FILE_MS ? 'too-short' : 'failed' };
    }
    if (audio.durationMs < MIN_RECORDING_MS) return { status: 'too-short' };
    return { status: 'recorded', uri, durationMs: audio.durationMs };
  }

  async function captureAudio(): Promise<RecordingResult> {
    onPhaseChange('starting');
    hasPermission = await recorder.requestPermission();
    if (!hasPermission) return { status: 'denied' };
    if (!endReason && !(await withTimeout(foregroundPromise, FOREGROUND_TIMEOUT_MS, false))) {
      requestEnd('cancelled');
    }
    // A held Record button is released to answer the permission prompt, which requests the end.
    if (endReason) return { status: endReason === 'cancelled' ? 'cancelled' : 'not-started' };

    await recorder.startRecording(MAX_RECORDING_MS, () => requestEnd('stopped'));
    const startedAt = Date.now();
    onPhaseChange('recording');
    // iOS drops the recorder's own limit after an interruption, so it is enforced here too.
    await withTimeout(endRequest, MAX_RECORDING_MS, undefined);
    const elapsedMs = Date.now() - startedAt;

    onPhaseChange('saving');
    const uri = await recorder.stopRecording();
    const result = await validateFile(uri, elapsedMs);
    if (result.status !== 'recorded') await mediaStore.deleteTemporaryFile(uri).catch(ignoreError);
    return result;
  }

  return {
    /** Never rejects. The caller deletes the temporary file of a recorded result. */
    record: () => captureAudio().catch((): RecordingResult => ({ status: 'failed' })),
    stop: () => requestEnd('stopped'),
    cancel: () => requestEnd('cancelled'),
    /** The permission prompt also takes the app out of the foreground, and must not end it. */
    stopForBackground() {
      if (hasPermission) requestEnd('stopped');
      else foregroundPromise = new Promise((resolve) => (resolveForeground = () => resolve(true)));
    },
    resumeForForeground: () => resolveForeground(),
  };
}
