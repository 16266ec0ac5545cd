import { selectVoiceStatus } from '@/lib/store/selectors';
import { enterBackground, enterForeground } from '@/lib/store/thunks/lifecycle';
import { updateSettings } from '@/lib/store/thunks/settings';
import { createFakeServices } from '../fakes/services';
import { createVoice, ENGLISH_VOICE } from '../fakes/speaker';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore } from '../support/store';

const [GFT, VIC, VIE, VIF] = ['gft', 'vic', 'vie', 'vif'].map((name) => `vi-vn-x-${name}-local`);
const NOVELTY_VOICE = { ...createVoice('bubbles', 'en'), isAutomaticCandidate: false };

async function launchStoreWithVoices(
  vietnameseIds,
  chosenIds = {},
  englishVoices = [ENGLISH_VOICE],
) {
  const services = createFakeServices({ deviceLanguage: 'vi' });
  services.speaker.voices = [...englishVoices, ...vietnameseIds.map((id) => createVoice(id, 'vi'))];
  const app = await launchStore(services);
  const voiceIds = { en: null, 'vi-N': null, 'vi-S': null, ...chosenIds };
  await app.dispatch(updateSettings({ voiceIds }));
  return app;
}

/** Taps a card in `locale` and returns the voice of each attempt to speak it. */
async function tapAndGetVoiceIds(app, locale = 'vi-N') {
  await app.setLocale(locale);
  await advanceTime(1000);
  app.speaker.calls.length = 0;
  await app.tapCard('want-water');
  return app.getUtterances().map(({ voiceId }) => voiceId);
}

function getVoiceStatus({ store }) {
  return selectVoiceStatus(store.getState());
}

test.each([
  ['all four voices', [GFT, VIC, VIE, VIF], {}, GFT, VIF],
  ['no vif', [GFT, VIC, VIE], {}, GFT, VIE],
  ['a preferred Southern voice listed first', [VIF, GFT], {}, GFT, VIF],
  ['only preferred Southern voices', [VIE, VIF], {}, VIE, VIF],
  ['no preferred Southern voice', [GFT, VIC], {}, GFT, VIC],
  ['one voice', [VIF], {}, VIF, VIF],
  ['vif chosen for Northern', [GFT, VIE, VIF], { 'vi-N': VIF }, VIF, VIE],
  ['gft chosen for Southern', [GFT, VIC, VIF], { 'vi-S': GFT }, VIC, GFT],
  ['one voice chosen for both', [GFT, VIF], { 'vi-N': GFT, 'vi-S': GFT }, GFT, GFT],
])('with %s, each dialect gets its voice', async (_title, ids, chosenIds, northId, southId) => {
  const app = await launchStoreWithVoices(ids, chosenIds);

  expect(await tapAndGetVoiceIds(app, 'vi-N')).toEqual([northId]);
  expect(await tapAndGetVoiceIds(app, 'vi-S')).toEqual([southId]);
  expect(getVoiceStatus(app)).toBe(northId === southId ? 'shared' : 'ready');
});

test('Automatic passes only the language when no voice is a candidate', async () => {
  const app = await launchStoreWithVoices([], {}, [NOVELTY_VOICE]);

  expect(await tapAndGetVoiceIds(app, 'en')).toEqual([undefined]);
});

test('each locale keeps its chosen voice after a restart', async () => {
  const chosenIds = { en: NOVELTY_VOICE.id, 'vi-N': VIE, 'vi-S': VIC };
  const firstApp = await launchStoreWithVoices([GFT, VIC, VIE, VIF], chosenIds, [
    ENGLISH_VOICE,
    NOVELTY_VOICE,
  ]);
  const app = await firstApp.restart();

  for (const [locale, voiceId] of Object.entries(chosenIds)) {
    expect(await tapAndGetVoiceIds(app, locale)).toEqual([voiceId]);
  }
});

test.each([
  ['is uninstalled', 'removed-voice'],
  ['speaks another language', ENGLISH_VOICE.id],
])('a chosen voice that %s is replaced, and the status reports it', async (_title, chosenId) => {
  const app = await launchStoreWithVoices([GFT, VIC], { 'vi-N': chosenId });

  expect(await tapAndGetVoiceIds(app)).toEqual([GFT]);
  expect(getVoiceStatus(app)).toBe('replaced');
});

describe('a chosen voice that reports an error', () => {
  async function launchStoreWithFailingVoice() {
    const app = await launchStoreWithVoices([GFT, VIC, VIF], { 'vi-N': VIC });
    app.speaker.failingVoiceIds.add(VIC);
    return app;
  }

  test('is replaced for the same tap, and the status reports it', async () => {
    const app = await launchStoreWithFailingVoice();

    expect(await tapAndGetVoiceIds(app)).toEqual([VIC, GFT]);
    expect(getVoiceStatus(app)).toBe('replaced');
  });

  test('is not tried again on the next tap', async () => {
    const app = await launchStoreWithFailingVoice();
    await tapAndGetVoiceIds(app);

    expect(await tapAndGetVoiceIds(app)).toEqual([GFT]);
  });

  test('speaks again once it works after a return to the app', async () => {
    const app = await launchStoreWithFailingVoice();
    await tapAndGetVoiceIds(app);
    await app.dispatch(enterBackground());
    app.speaker.failingVoiceIds.clear();
    await app.dispatch(enterForeground());

    expect(await tapAndGetVoiceIds(app)).toEqual([VIC]);
  });
});

test('when every voice fails, each tap still tries one, and the status reports it', async () => {
  const app = await launchStoreWithVoices([GFT, VIF]);
  app.speaker.failingVoiceIds = new Set([GFT, VIF]);

  expect(new Set(await tapAndGetVoiceIds(app))).toEqual(new Set([GFT, VIF]));
  expect(await tapAndGetVoiceIds(app)).toHaveLength(1);
  expect(getVoiceStatus(app)).toBe('failing');
});

test('a voice that works again after every voice failed is no longer reported as failing', async () => {
  const app = await launchStoreWithVoices([GFT]);
  app.speaker.failingVoiceIds.add(GFT);
  await tapAndGetVoiceIds(app);
  app.speaker.speak = async () => 'finished';
  await tapAndGetVoiceIds(app);

  expect(getVoiceStatus(app)).toBe('shared');
});

test('an error that arrives after Sound off is not retried', async () => {
  const app = await launchStoreWithVoices([GFT, VIF]);
  const utterance = createDeferred();
  const speak = jest.spyOn(app.speaker, 'speak').mockReturnValue(utterance.promise);
  await app.tapCard('want-water');
  await app.dispatch(updateSettings({ soundOn: false }));
  utterance.resolve('failed');
  await advanceTime();

  expect(speak).toHaveBeenCalledTimes(1);
});
