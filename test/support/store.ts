import { getCard } from '@/lib/content/library';
import { createAppStore } from '@/lib/store/store';
import { selectNoticeId } from '@/lib/store/selectors';
import { launchApp } from '@/lib/store/thunks/lifecycle';
import { playCard } from '@/lib/store/thunks/playback';
import { startRecording, stopRecording } from '@/lib/store/thunks/recordings';
import { updateSettings } from '@/lib/store/thunks/settings';
import { createFakeServices } from '../fakes/services';

const LOCALE_SETTINGS = {
  en: { language: 'en' },
  'vi-N': { language: 'vi', dialect: 'north' },
  'vi-S': { language: 'vi', dialect: 'south' },
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Advances the fake clock and lets promises settle. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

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
    /** Launches a new store with what reached the disk. */
    restart() {
      services.keyValueStore.restart();
      return launchStore(services);
    },
  };
}
