import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordingPhase } from '@/lib/playback/recording-session';
import { INITIAL_VOICE_LIST } from '@/lib/playback/voice-catalog';
import type { VoiceList } from '@/lib/playback/voice-selection';

interface Highlight {
  /** The id of a card or of a question group. */
  id: string;
  startedAt: number;
}

interface PlaybackState {
  highlight: Highlight | null;
  voiceList: VoiceList;
  recordingPhase: RecordingPhase;
}

const initialState: PlaybackState = {
  highlight: null,
  voiceList: INITIAL_VOICE_LIST,
  recordingPhase: 'idle',
};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    highlightStarted(state, { payload }: PayloadAction<Highlight>) {
      state.highlight = payload;
    },
    highlightExpired(state, { payload }: PayloadAction<Highlight>) {
      const { highlight } = state;
      if (highlight?.id === payload.id && highlight.startedAt === payload.startedAt) {
        state.highlight = null;
      }
    },
    voiceListChanged(state, { payload }: PayloadAction<VoiceList>) {
      state.voiceList = payload;
    },
    recordingPhaseChanged(state, { payload }: PayloadAction<RecordingPhase>) {
      state.recordingPhase = payload;
    },
  },
});

export const { highlightStarted, highlightExpired, voiceListChanged, recordingPhaseChanged } =
  playbackSlice.actions;
