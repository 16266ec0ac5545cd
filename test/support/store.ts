import { getCard } from '@/lib/content/library';
import { createAppStore } from '@/lib/store/store';
import { selectNoticeId } from '@/lib/store/selectors';
import { enterBackground, enterForeground, launchApp } from '@/lib/store/thunks/lifecycle';
import { playCard } from '@/lib/store/thunks/playback';
import { startRecording, stopRecording } from '@/lib/store/thunks/recordings';
import { updateSettings } from '@/lib/store/thunks/settings';
import { createRecordingRecord, createServicesWithRecords } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { advanceTime } from './clock';

const LOCALE_SETTINGS = {
  en: { language: 'en' },
  'vi-N': { language: 'vi', dialect: 'north' },
  'vi-S': { language: 'vi', dialect: 'south' },
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Launches the real store, without rendering. Returns `services` plus functions that drive it. */
export async function launchStore(services = createFakeServices()) {
  const store = createAppStore(services);

  /** Dispatches `action` and lets everything settle that needs no timer. */
  async function dispatch(action) {
    void store.dispatch(action);
    await advanceTime();
  }

  await dispatch(launchApp());
  return {
    ...services,
    store,
    dispatch,
    getSettings: () => store.getState().settings.values,
    getRecords: () => store.getState().records,
    getNoticeId: () => selectNoticeId(store.getState()),
    getUtterances: () => services.speaker.calls.filter(({ type }) => type === 'speak'),
    setLocale: (locale) => dispatch(updateSettings(LOCALE_SETTINGS[locale])),
    tapCard: (cardId) => dispatch(playCard(getCard(cardId))),
    async recordCard(cardId, durationMs = 3000) {
      await dispatch(startRecording(cardId));
      await advanceTime(durationMs);
      await dispatch(stopRecording());
    },
    /** Launches a new store with the persisted values. */
    restart() {
      services.keyValueStore.restart();
      return launchStore(services);
    },
  };
}

/** Launches the store on a device that has a recording of `want-water` in `locale`. */
export function launchStoreWithRecording(locale = 'en') {
  return launchStore(createServicesWithRecords([createRecordingRecord('want-water', locale)]));
}

/** Moves `app` to the background for `durationMs`, then to the foreground. */
export async function suspendStore(app, durationMs = 0) {
  await app.dispatch(enterBackground());
  await advanceTime(durationMs);
  await app.dispatch(enterForeground());
}
