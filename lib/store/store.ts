import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RecordingSession } from '@/lib/playback/recording-session';
import { createSentencePlayer, type SentencePlayer } from '@/lib/playback/sentence-player';
import { createVoiceCatalog, type VoiceCatalog } from '@/lib/playback/voice-catalog';
import type { Services } from '@/lib/services/types';
import { createOperationQueue, type Enqueue } from '@/lib/storage/operation-queue';
import { createRecordStore, type RecordStore } from '@/lib/storage/record-store';
import { playbackSlice } from './slices/playback';
import { recordsSlice } from './slices/records';
import { sessionSlice } from './slices/session';
import { createSettingsState, settingsSlice } from './slices/settings';
import { applyVoiceList } from './thunks/voices';

interface ThunkDependencies extends Services {
  recordStore: RecordStore;
  /** Serializes set saves, so that each checks its name and the limit against the one before. */
  enqueueSetSave: Enqueue;
  voiceCatalog: VoiceCatalog;
  sentencePlayer: SentencePlayer;
  /** The recording in progress, and whether it ends without a problem to report. */
  activeRecording: { current: { session: RecordingSession; isSuccess: Promise<boolean> } | null };
}

const reducer = combineSlices(settingsSlice, recordsSlice, playbackSlice, sessionSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];

export function createAppStore(services: Services) {
  const voiceCatalog = createVoiceCatalog(services.speaker, (voiceList) => {
    store.dispatch(applyVoiceList(voiceList));
  });
  const dependencies: ThunkDependencies = {
    ...services,
    recordStore: createRecordStore(services),
    enqueueSetSave: createOperationQueue(),
    voiceCatalog,
    sentencePlayer: createSentencePlayer(services, voiceCatalog),
    activeRecording: { current: null },
  };
  const store = configureStore({
    reducer,
    preloadedState: { settings: createSettingsState(services.system.getDeviceLanguage()) },
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk every record on each action, and so on each tap.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
