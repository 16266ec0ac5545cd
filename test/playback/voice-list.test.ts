import { selectIsVoiceNoticeDue, selectVoiceStatus } from '@/lib/store/selectors';
import { enterBackground } from '@/lib/store/thunks/lifecycle';
import { updateSettings } from '@/lib/store/thunks/settings';
import { markVoiceNoticeSeen } from '@/lib/store/thunks/voices';
import { createRecordingRecord, createServicesWithRecords } from '../fakes/records';
import { ENGLISH_VOICE, VIETNAMESE_VOICE } from '../fakes/speaker';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore, suspendStore } from '../support/store';

const WATER_TEXT = 'Con muốn uống nước.';
const QUERY_TIMEOUT_MS = 3000;

function launchStoreWithVoices(voices, deviceLanguage = 'vi') {
  const records = [createRecordingRecord('want-help', 'vi-N')];
  const services = createServicesWithRecords(records, { deviceLanguage });
  services.speaker.voices = voices;
  return launchStore(services);
}

function isNoticeDue({ store }) {
  return selectIsVoiceNoticeDue(store.getState());
}

describe('before the speech engine has started', () => {
  async function launchStoreWithPendingList() {
    const voiceQuery = createDeferred();
    const app = await launchStoreWithVoices(voiceQuery.promise);

    function resolveList(voices = [VIETNAMESE_VOICE]) {
      voiceQuery.resolve(voices);
      return advanceTime();
    }
    return { app, resolveList };
  }

  test('a tap highlights immediately, and nothing is sent to the engine', async () => {
    const { app } = await launchStoreWithPendingList();
    await app.tapCard('want-water');

    expect(app.store.getState().playback.highlight.id).toBe('want-water');
    expect(app.getUtterances()).toEqual([]);
  });

  test('only the last of three taps is spoken', async () => {
    const { app, resolveList } = await launchStoreWithPendingList();
    for (const cardId of ['want-no', 'thing-bowl', 'want-water']) await app.tapCard(cardId);
    await resolveList();

    expect(app.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  });

  test.each([
    ['Sound off', (app) => app.dispatch(updateSettings({ soundOn: false }))],
    ['leaving the app', (app) => app.dispatch(enterBackground())],
    ['a tap on a recorded card', (app) => app.tapCard('want-help')],
  ])('%s cancels the pending tap', async (_description, cancelTap) => {
    const { app, resolveList } = await launchStoreWithPendingList();
    await app.tapCard('want-water');
    await cancelTap(app);
    await resolveList();

    expect(app.getUtterances()).toEqual([]);
  });

  test('a recording plays immediately', async () => {
    const { app } = await launchStoreWithPendingList();
    await app.tapCard('want-help');

    expect(app.speaker.getPlayedUris()).toHaveLength(1);
  });

  test('the pending tap stays silent when the list lacks its language', async () => {
    const { app, resolveList } = await launchStoreWithPendingList();
    await app.tapCard('want-water');
    await resolveList([ENGLISH_VOICE]);

    expect(app.getUtterances()).toEqual([]);
  });

  test('the pending tap is spoken, without a notice, when the list never arrives', async () => {
    const { app } = await launchStoreWithPendingList();
    await app.tapCard('want-water');
    await advanceTime(QUERY_TIMEOUT_MS);

    expect(app.getUtterances()).toMatchObject([{ text: WATER_TEXT, voiceId: undefined }]);
    expect(isNoticeDue(app)).toBe(false);
  });

  test('a list that arrives after the timeout is used', async () => {
    const { app, resolveList } = await launchStoreWithPendingList();
    await advanceTime(QUERY_TIMEOUT_MS);
    await resolveList();
    await app.tapCard('want-water');

    expect(app.getUtterances()).toMatchObject([{ voiceId: VIETNAMESE_VOICE.id }]);
  });
});

test('a tap tries to speak when the voice query rejects', async () => {
  const app = await launchStoreWithVoices(Promise.reject(new Error('The list cannot be read')));
  await app.tapCard('want-water');

  expect(app.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
  expect(selectVoiceStatus(app.store.getState())).toBe('unknown');
});

test('a known list is kept when a later query rejects', async () => {
  const app = await launchStoreWithVoices([VIETNAMESE_VOICE]);
  app.speaker.listVoices = () => Promise.reject(new Error('The list cannot be read'));
  await suspendStore(app);
  await app.tapCard('want-water');

  expect(app.getUtterances()).toMatchObject([{ voiceId: VIETNAMESE_VOICE.id }]);
});

test.each([
  ['vi', ENGLISH_VOICE],
  ['en', VIETNAMESE_VOICE],
])("a card in %s is never read by the other language's voice", async (language, otherVoice) => {
  const app = await launchStoreWithVoices([otherVoice], language);
  await app.tapCard('want-water');
  await advanceTime(QUERY_TIMEOUT_MS);

  expect(app.getUtterances()).toEqual([]);
  expect(isNoticeDue(app)).toBe(true);
});

test('a recording plays without a voice', async () => {
  const app = await launchStoreWithVoices([]);
  await app.tapCard('want-help');

  expect(app.speaker.getPlayedUris()).toHaveLength(1);
});

test('the first tap after an empty list has filled is spoken', async () => {
  const app = await launchStoreWithVoices([]);
  app.speaker.voices = [VIETNAMESE_VOICE];
  await app.tapCard('want-water');

  expect(app.speaker.getSpokenTexts()).toEqual([WATER_TEXT]);
});

describe('the missing-voice notice', () => {
  async function launchStoreWithSeenNotice() {
    const app = await launchStoreWithVoices([]);
    await app.dispatch(markVoiceNoticeSeen());
    return app;
  }

  test('is cleared on a return to the app after the voice was installed', async () => {
    const app = await launchStoreWithVoices([]);
    app.speaker.voices = [VIETNAMESE_VOICE];
    await suspendStore(app);

    expect(isNoticeDue(app)).toBe(false);
  });

  test('is not due again after a restart', async () => {
    const app = await launchStoreWithSeenNotice();

    expect(isNoticeDue(await app.restart())).toBe(false);
  });

  test('is due separately for the other language', async () => {
    const app = await launchStoreWithSeenNotice();
    await app.setLocale('en');

    expect(isNoticeDue(app)).toBe(true);
  });

  test.each([
    ['on a return to the app', suspendStore],
    ['by a tap', (app) => app.tapCard('want-water')],
  ])('is due again when a voice found %s is uninstalled', async (_description, findVoice) => {
    const app = await launchStoreWithSeenNotice();
    app.speaker.voices = [VIETNAMESE_VOICE];
    await findVoice(app);
    app.speaker.voices = [];

    expect(isNoticeDue(await app.restart())).toBe(true);
  });
});
