import { getLanguageVoices } from '@/lib/playback/voice-selection';
import { selectSettings } from '../selectors';
import type { AppThunk } from '../store';
import { updateSettings } from './settings';

export function refreshVoices(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { voiceCatalog }) => {
    await voiceCatalog.refreshList();
    // Finding a voice re-arms its notice, so that a restored phone without it shows it again.
    const { seenVoiceNotices } = selectSettings(getState());
    const stillMissing = seenVoiceNotices.filter(
      (language) => getLanguageVoices(voiceCatalog.getList(), language).length === 0,
    );
    if (stillMissing.length < seenVoiceNotices.length) {
      dispatch(updateSettings({ seenVoiceNotices: stillMissing }));
    }
  };
}

export function markVoiceNoticeSeen(): AppThunk {
  return (dispatch, getState) => {
    const { language, seenVoiceNotices } = selectSettings(getState());
    dispatch(updateSettings({ seenVoiceNotices: [...seenVoiceNotices, language] }));
  };
}
