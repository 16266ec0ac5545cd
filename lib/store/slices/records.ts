import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadedRecords } from '@/lib/storage/load-records';
import { getRecordingId, type StoredRecord } from '@/lib/storage/record-format';
import { recordsLoaded } from './records-loaded';

export type MediaRecord = Extract<StoredRecord, { type: 'photo' | 'recording' }>;
type UserRecord = MediaRecord | Extract<StoredRecord, { type: 'set' }>;

type RecordsState = Pick<LoadedRecords, 'photos' | 'recordings' | 'sets' | 'hasUnreadableData'>;

const initialState: RecordsState = {
  photos: {},
  recordings: {},
  sets: {},
  hasUnreadableData: false,
};

/** Mirrors the stored photos, recordings and sets; it changes only after storage has. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordSaved(state, { payload: { type, data } }: PayloadAction<UserRecord>) {
      if (type === 'set') state.sets[data.id] = data;
      else if (type === 'photo') state.photos[data.cardId] = data;
      else state.recordings[getRecordingId(data.cardId, data.locale)] = data;
    },
    recordDeleted(state, { payload: { type, data } }: PayloadAction<UserRecord>) {
      if (type === 'set') {
        delete state.sets[data.id];
        return;
      }
      const records = type === 'photo' ? state.photos : state.recordings;
      const id = type === 'photo' ? data.cardId : getRecordingId(data.cardId, data.locale);
      // A newer file may have replaced the deleted one.
      if (records[id]?.filePath === data.filePath) delete records[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (_state, { payload }) => {
      const { photos, recordings, sets, hasUnreadableData } = payload;
      return { photos, recordings, sets, hasUnreadableData };
    }),
});

export const { recordSaved, recordDeleted } = recordsSlice.actions;
