import { getLanguageVoices, type VoiceList } from '@/lib/playback/voice-selection';
import { selectSettings } from '../selectors';
import { voiceListChanged } from '../slices/playback';
import type { AppThunk } from '../store';
import { updateSettings } from './settings';

export function refreshVoices(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { voiceCatalog }) => voiceCatalog.refreshList();
}

/** Receives every change of the catalog, including a late list and one that a tap queried. */
export function applyVoiceList(voiceList: VoiceList): AppThunk {
  return (dispatch, getState) => {
    dispatch(voiceListChanged(voiceList));
    // Finding a voice resets its notice, so that a restored phone without it shows it again.
    const { seenVoiceNotices } = selectSettings(getState());
    const stillMissing = seenVoiceNotices.filter(
      (language) => getLanguageVoices(voiceList, language).length === 0,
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
