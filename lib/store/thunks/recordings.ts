import dayjs from 'dayjs';
import type { Locale } from '@/lib/content/locale';
import { createRecordingSession, type RecordingResult } from '@/lib/playback/recording-session';
import { MEDIA_DIRECTORY } from '@/lib/services/types';
import { selectLocale } from '../selectors';
import { recordingPhaseChanged } from '../slices/playback';
import { noticeChanged } from '../slices/session';
import type { AppThunk } from '../store';
import { saveMedia } from './media';

function saveResult(
  cardId: string,
  locale: Locale,
  result: RecordingResult,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { mediaStore, system }) => {
    switch (result.status) {
      case 'recorded': {
        const filePath = `${MEDIA_DIRECTORY}/${cardId}.${locale}.${system.createUuid()}.m4a`;
        const { uri, durationMs } = result;
        const data = { cardId, locale, filePath, durationMs, createdAt: dayjs().toISOString() };
        return dispatch(saveMedia({ type: 'recording', data }, uri));
      }
      case 'cancelled':
        return true;
      case 'denied':
        dispatch(noticeChanged('microphoneDenied'));
        return false;
      case 'not-started':
        dispatch(noticeChanged('recordingNotStarted'));
        return false;
      case 'too-short':
        dispatch(noticeChanged('recordingTooShort'));
        return false;
      case 'failed':
        // The recorder has no disk-full error, so the free space chooses the message.
        dispatch(noticeChanged(mediaStore.hasFreeSpace() ? 'recordingFailed' : 'notEnoughSpace'));
        return false;
    }
  };
}

/** Records the card in the current locale and saves the result, however the recording ends. */
export function startRecording(cardId: string): AppThunk {
  return (dispatch, getState, dependencies) => {
    const { activeRecording, sentencePlayer } = dependencies;
    if (activeRecording.current) return;
    sentencePlayer.stop();
    dispatch(noticeChanged(null));

    const locale = selectLocale(getState());
    const session = createRecordingSession(dependencies, (phase) =>
      dispatch(recordingPhaseChanged(phase)),
    );
    const isSuccess = session
      .record()
      .then((result) => dispatch(saveResult(cardId, locale, result)))
      .finally(() => {
        activeRecording.current = null;
        dispatch(recordingPhaseChanged('idle'));
      });
    activeRecording.current = { session, isSuccess };
  };
}

/** Resolves once nothing is being recorded or saved: to false if that ended with a notice. */
export function stopRecording(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { activeRecording }) => {
    activeRecording.current?.session.stop();
    return activeRecording.current?.isSuccess ?? true;
  };
}

export function cancelRecording(): AppThunk {
  return (_dispatch, _getState, { activeRecording }) => activeRecording.current?.session.cancel();
}
