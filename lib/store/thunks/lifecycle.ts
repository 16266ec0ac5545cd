import { selectSettings } from '../selectors';
import { recordsLoaded } from '../slices/records-loaded';
import {
  adultModeLocked,
  adultModeUnlocked,
  appBackgrounded,
  appForegrounded,
} from '../slices/session';
import type { AppThunk } from '../store';
import { recoverPhoto } from './photos';
import { updateSettings } from './settings';
import { refreshVoices } from './voices';

const ADULT_LOCK_TIMEOUT_MS = 5 * 60 * 1000;

export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recordStore }) => {
    const records = await recordStore.loadRecords();
    dispatch(recordsLoaded(records));
    // The photo comes first: after Android recreated the activity, the voice query reloads the app.
    if (records.pendingPhotoCardId) await dispatch(recoverPhoto(records.pendingPhotoCardId));
    void dispatch(refreshVoices());
  };
}

export function enterBackground(): AppThunk {
  return (dispatch, _getState, { sentencePlayer, activeRecording }) => {
    sentencePlayer.release();
    activeRecording.current?.session.stopForBackground();
    dispatch(appBackgrounded(Date.now()));
  };
}

export function enterForeground(): AppThunk {
  return (dispatch, getState, { activeRecording }) => {
    activeRecording.current?.session.resumeForForeground();
    const { backgroundedAt } = getState().session;
    if (backgroundedAt === null) return;
    if (Date.now() - backgroundedAt >= ADULT_LOCK_TIMEOUT_MS) dispatch(adultModeLocked());
    dispatch(appForegrounded());
    void dispatch(refreshVoices());
  };
}

export function unlockAdultMode(): AppThunk {
  return (dispatch, getState) => {
    dispatch(adultModeUnlocked());
    if (!selectSettings(getState()).hasOpenedGate)
      dispatch(updateSettings({ hasOpenedGate: true }));
    void dispatch(refreshVoices());
  };
}
