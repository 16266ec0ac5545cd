import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { settingsChanged } from './settings';

/** A message for the adult about the last action. Child mode never shows one. */
export type NoticeId =
  | 'notEnoughSpace'
  | 'settingsNotSaved'
  | 'deleteFailed'
  | 'microphoneDenied'
  | 'cameraDenied'
  | 'libraryDenied'
  | 'pickerUnavailable'
  | 'photoUnreadable'
  | 'recordingNotStarted'
  | 'recordingTooShort'
  | 'recordingFailed'
  | 'soundOff'
  | 'voiceMissing'
  | 'setLimit';

interface SessionState {
  isAdultUnlocked: boolean;
  /** When the app left the foreground, or null while it is there. */
  backgroundedAt: number | null;
  noticeId: NoticeId | null;
  /** The Browse list as it was when the Card editor opened. */
  editorCardIds: string[];
}

const initialState: SessionState = {
  isAdultUnlocked: false,
  backgroundedAt: null,
  noticeId: null,
  editorCardIds: [],
};

/** State that is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    adultModeUnlocked(state) {
      state.isAdultUnlocked = true;
    },
    adultModeLocked(state) {
      state.isAdultUnlocked = false;
      state.noticeId = null;
    },
    appBackgrounded(state, { payload }: PayloadAction<number>) {
      state.backgroundedAt ??= payload;
    },
    appForegrounded(state) {
      state.backgroundedAt = null;
    },
    noticeChanged(state, { payload }: PayloadAction<NoticeId | null>) {
      state.noticeId = payload;
    },
    cardEditorOpened(state, { payload }: PayloadAction<string[]>) {
      state.editorCardIds = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (state, { payload }) => {
      if (payload.soundOn && state.noticeId === 'soundOff') state.noticeId = null;
    }),
});

export const {
  adultModeUnlocked,
  adultModeLocked,
  appBackgrounded,
  appForegrounded,
  noticeChanged,
  cardEditorOpened,
} = sessionSlice.actions;
