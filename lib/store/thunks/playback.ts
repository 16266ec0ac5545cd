import { getCardText, getQuestionText } from '@/lib/content/locale';
import type { Card, QuestionGroup } from '@/lib/content/types';
import type { CardRecording } from '@/lib/storage/schemas';
import { selectLocale, selectRecording, selectSettings, selectSilenceReason } from '../selectors';
import { highlightExpired, highlightStarted } from '../slices/playback';
import { noticeChanged } from '../slices/session';
import type { AppThunk } from '../store';
import { removeMediaIfBroken } from './media';

export const HIGHLIGHT_DURATION_MS = 1000;
const DEBOUNCE_MS = 150;

/** Resolves when the recording ends, or at once for speech. */
function playSentence(text: string, recording?: CardRecording): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sentencePlayer }) => {
    const { soundOn, ttsRate, voiceIds } = selectSettings(getState());
    if (!soundOn) return;
    const result = await sentencePlayer.play({
      text,
      locale: selectLocale(getState()),
      rate: ttsRate,
      chosenVoiceIds: voiceIds,
      filePath: recording?.filePath,
    });
    if (recording && result === 'load-error') {
      await dispatch(removeMediaIfBroken({ type: 'recording', data: recording }));
    }
  };
}

/** The speaker is called before the highlight is dispatched, so no render delays the sound. */
function playAndHighlight(id: string, text: string, recording?: CardRecording): AppThunk {
  return (dispatch, getState) => {
    const startedAt = performance.now();
    const { highlight } = getState().playback;
    if (highlight?.id === id && startedAt - highlight.startedAt < DEBOUNCE_MS) return;

    void dispatch(playSentence(text, recording));
    dispatch(highlightStarted({ id, startedAt }));
    setTimeout(() => dispatch(highlightExpired({ id, startedAt })), HIGHLIGHT_DURATION_MS);
  };
}

export function playCard(card: Card): AppThunk {
  return (dispatch, getState) => {
    const text = getCardText(card, selectLocale(getState()));
    dispatch(playAndHighlight(card.id, text, selectRecording(getState(), card.id)));
  };
}

export function playQuestion(group: QuestionGroup): AppThunk {
  return (dispatch, getState) =>
    dispatch(playAndHighlight(group.id, getQuestionText(group, selectLocale(getState()))));
}

/** Plays for an adult, who is told the reason for any silence. */
export function previewSentence(card: Card, recording?: CardRecording): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(noticeChanged(selectSilenceReason(state, recording)));
    return dispatch(playSentence(getCardText(card, selectLocale(state)), recording));
  };
}

export function stopPlayback(): AppThunk {
  return (_dispatch, _getState, { sentencePlayer }) => sentencePlayer.stop();
}
