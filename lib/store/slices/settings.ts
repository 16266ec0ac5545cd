import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/lib/content/locale';
import { createSettings, type Settings } from '@/lib/storage/schemas';
import { recordsLoaded } from './records-loaded';

export interface SettingsState {
  values: Settings;
  /** Every change since launch. Each save writes them all, which retries one that failed. */
  changes: Partial<Settings>;
  hasSaveFailed: boolean;
}

export function createSettingsState(deviceLanguage: Language): SettingsState {
  return { values: createSettings(deviceLanguage), changes: {}, hasSaveFailed: false };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createSettingsState('en'),
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
      Object.assign(state.changes, payload);
    },
    settingsSaveEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (state, { payload }) => {
      const stored = createSettings(state.values.language, payload.settings);
      state.values = { ...stored, ...state.changes };
    }),
});

export const { settingsChanged, settingsSaveEnded } = settingsSlice.actions;
