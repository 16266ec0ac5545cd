import type { Settings } from '@/lib/storage/schemas';
import { settingsChanged, settingsSaveEnded } from '../slices/settings';
import type { AppThunk } from '../store';

/** Applies `changes` at once and saves them afterwards, so a full disk never blocks Sound off. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { recordStore, sentencePlayer }) => {
    if (changes.soundOn === false) sentencePlayer.release();
    dispatch(settingsChanged(changes));
    const { settings } = getState();
    recordStore.saveSettings(settings.values, settings.changes).then(
      () => dispatch(settingsSaveEnded({ hasFailed: false })),
      () => dispatch(settingsSaveEnded({ hasFailed: true })),
    );
  };
}
