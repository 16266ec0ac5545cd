import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getSetCards } from '@/lib/content/grid-rows';
import { cards } from '@/lib/content/library';
import { getLocale, type Locale } from '@/lib/content/locale';
import { findChosenVoiceId, isVoiceMissing, resolveVoiceId } from '@/lib/playback/voice-selection';
import { getRecordingId } from '@/lib/storage/record-format';
import type { CardPhoto, CardRecording, CardSet, Settings } from '@/lib/storage/schemas';
import type { NoticeId } from './slices/session';
import type { RootState } from './store';

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

export function selectLocale(state: RootState): Locale {
  const { language, dialect } = selectSettings(state);
  return getLocale(language, dialect);
}

function selectOtherDialectLocale(state: RootState): Locale {
  return selectLocale(state) === 'vi-N' ? 'vi-S' : 'vi-N';
}

export function selectPhoto(state: RootState, cardId: string): CardPhoto | undefined {
  return state.records.photos[cardId];
}

/** The card's recording in the current locale. */
export function selectRecording(state: RootState, cardId: string): CardRecording | undefined {
  return state.records.recordings[getRecordingId(cardId, selectLocale(state))];
}

export function selectSet(state: RootState, setId: string | null): CardSet | undefined {
  const { sets } = state.records;
  return setId !== null && Object.hasOwn(sets, setId) ? sets[setId] : undefined;
}

/** Undefined also for a stored id whose set is gone: the two keys never change together. */
export function selectActiveSet(state: RootState): CardSet | undefined {
  return selectSet(state, selectSettings(state).activeSetId);
}

/** Oldest first, so that a set keeps its position when it is renamed or edited. */
export const selectSets = createSelector([(state: RootState) => state.records.sets], (sets) =>
  Object.values(sets).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  ),
);

/** The cards that child mode shows. */
export const selectVisibleCards = createSelector(
  [selectActiveSet],
  (activeSet) => (activeSet ? getSetCards(activeSet.cardIds) : cards),
  { memoize: lruMemoize },
);

/** Memoized, because Home stays mounted under a grid and selects this on every tap. */
export const selectVisiblePartIds = createSelector(
  [selectVisibleCards],
  (visibleCards) => new Set(visibleCards.map((card) => card.partId)),
);

export function selectIsVoiceMissing(state: RootState): boolean {
  return isVoiceMissing(state.playback.voiceList, selectSettings(state).language);
}

export function selectIsVoiceNoticeDue(state: RootState): boolean {
  const { language, seenVoiceNotices } = selectSettings(state);
  return selectIsVoiceMissing(state) && !seenVoiceNotices.includes(language);
}

export function selectVoiceStatus(state: RootState) {
  const { voiceList } = state.playback;
  const { voiceIds } = selectSettings(state);
  const locale = selectLocale(state);

  if (voiceList.status !== 'loaded') return voiceList.status;
  if (selectIsVoiceMissing(state)) return 'missing';
  const voiceId = resolveVoiceId(voiceList, voiceIds, locale);
  if (voiceId !== undefined && voiceList.failedVoiceIds.includes(voiceId)) return 'failing';
  if (voiceIds[locale] !== null && !findChosenVoiceId(voiceList, voiceIds, locale)) {
    return 'replaced';
  }
  const otherLocale = selectOtherDialectLocale(state);
  const isShared = locale !== 'en' && voiceId === resolveVoiceId(voiceList, voiceIds, otherLocale);
  return isShared ? 'shared' : 'ready';
}

export function selectHasOtherDialectRecordings(state: RootState): boolean {
  const otherLocale = selectOtherDialectLocale(state);
  return Object.values(state.records.recordings).some(({ locale }) => locale === otherLocale);
}

/** A failed settings save is kept apart, because it can happen in child mode and must outlast it. */
export function selectNoticeId(state: RootState): NoticeId | null {
  const { noticeId } = state.session;
  if (noticeId !== null) return noticeId;
  return state.settings.hasSaveFailed ? 'settingsNotSaved' : null;
}

export function selectIsRecorderBusy(state: RootState): boolean {
  return state.playback.recordingPhase !== 'idle';
}

/** Why playing a sentence with this recording, or without one, makes no sound. */
export function selectSilenceReason(state: RootState, recording: CardRecording | undefined) {
  if (!selectSettings(state).soundOn) return 'soundOff';
  return !recording && selectIsVoiceMissing(state) ? 'voiceMissing' : null;
}
