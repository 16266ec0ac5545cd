import { updateSettings } from '@/lib/store/thunks/settings';
import { createServicesWithSettings } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore } from '../support/store';

const DEFAULT_SETTINGS = {
  language: 'en',
  dialect: 'north',
  soundOn: true,
  ttsRate: 0.45,
  activeSetId: null,
  voiceIds: { en: null, 'vi-N': null, 'vi-S': null },
  hasOpenedGate: false,
  seenVoiceNotices: [],
  cardSize: 'medium',
  holdToSelectMs: 0,
  holdToMute: false,
  gateChallenge: false,
  appearance: 'system',
};

const BASIC_SETTINGS = {
  language: 'vi',
  dialect: 'south',
  soundOn: false,
  ttsRate: 0.7,
  activeSetId: 'a',
};

const CHANGED_SETTINGS = {
  ...BASIC_SETTINGS,
  voiceIds: { en: 'first', 'vi-N': 'second', 'vi-S': 'third' },
  hasOpenedGate: true,
  seenVoiceNotices: [],
  cardSize: 'small',
  holdToSelectMs: 1000,
  holdToMute: true,
  gateChallenge: true,
  appearance: 'light',
};

function launchStoreWithSettings(settings) {
  return launchStore(createServicesWithSettings(settings));
}

test.each(['en', 'vi'])('a first launch on a device in %s has the defaults', async (language) => {
  const app = await launchStore(createFakeServices({ deviceLanguage: language }));

  expect(app.getSettings()).toEqual({ ...DEFAULT_SETTINGS, language });
});

test('a first launch stores nothing', async () => {
  const app = await launchStore();

  expect(app.keyValueStore.disk.size).toBe(0);
});

test('every field survives a restart', async () => {
  const app = await launchStore();
  await app.dispatch(updateSettings(CHANGED_SETTINGS));

  expect((await app.restart()).getSettings()).toEqual(CHANGED_SETTINGS);
});

test('settings stored without the voice and adapting fields load, with defaults for those', async () => {
  const app = await launchStoreWithSettings(BASIC_SETTINGS);

  expect(app.getSettings()).toEqual({ ...DEFAULT_SETTINGS, ...BASIC_SETTINGS });
  expect(app.getRecords().hasUnreadableData).toBe(false);
});

test.each([
  ['language', 'fr'],
  ['dialect', 'central'],
  ['soundOn', 'no'],
  ['ttsRate', 0.29],
  ['ttsRate', 0.71],
  ['ttsRate', '0.5'],
  ['activeSetId', 7],
  ['voiceIds', null],
  ['hasOpenedGate', 1],
  ['seenVoiceNotices', 'vi'],
  ['cardSize', 'huge'],
  ['holdToSelectMs', 750],
  ['holdToMute', null],
  ['gateChallenge', 'yes'],
  ['appearance', {}],
])('an invalid %s of %j falls back to its default alone', async (name, value) => {
  const app = await launchStoreWithSettings({ ...CHANGED_SETTINGS, [name]: value });

  expect(app.getSettings()).toEqual({ ...CHANGED_SETTINGS, [name]: DEFAULT_SETTINGS[name] });
});

test("an invalid voice id leaves the other locales' voices", async () => {
  const app = await launchStoreWithSettings({ voiceIds: { en: 7, 'vi-N': 'second' } });

  expect(app.getSettings().voiceIds).toEqual({ en: null, 'vi-N': 'second', 'vi-S': null });
});

test('a change made during a slow launch is merged with the stored settings', async () => {
  const services = createServicesWithSettings({ ttsRate: 0.6 });
  const keyListing = createDeferred();
  jest.spyOn(services.keyValueStore, 'listKeys').mockReturnValueOnce(keyListing.promise);
  const app = await launchStore(services);
  await app.dispatch(updateSettings({ soundOn: false }));
  keyListing.resolve(['settings']);
  await advanceTime();

  expect(app.getSettings()).toMatchObject({ soundOn: false, ttsRate: 0.6 });
  expect((await app.restart()).getSettings()).toMatchObject({ soundOn: false, ttsRate: 0.6 });
});

describe('on a full disk', () => {
  async function failToTurnSoundOff() {
    const app = await launchStoreWithSettings({ soundOn: true });
    app.keyValueStore.failsToWrite = true;
    await app.dispatch(updateSettings({ soundOn: false }));
    return app;
  }

  test('a change applies immediately, with a notice that it was not saved', async () => {
    const app = await failToTurnSoundOff();

    expect(app.getSettings().soundOn).toBe(false);
    expect(app.getNoticeId()).toBe('settingsNotSaved');
  });

  test('the stored value is kept', async () => {
    const app = await failToTurnSoundOff();

    expect((await app.restart()).getSettings().soundOn).toBe(true);
  });

  test('the next successful save includes the failed change and clears the notice', async () => {
    const app = await failToTurnSoundOff();
    app.keyValueStore.failsToWrite = false;
    await app.dispatch(updateSettings({ ttsRate: 0.3 }));

    expect(app.getNoticeId()).toBeNull();
    expect((await app.restart()).getSettings()).toMatchObject({ soundOn: false, ttsRate: 0.3 });
  });
});
