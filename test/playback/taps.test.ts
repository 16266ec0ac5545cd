import { cards, getCard, getQuestionGroup } from '@/lib/content/library';
import { enterBackground, enterForeground } from '@/lib/store/thunks/lifecycle';
import { playCard, playQuestion, previewSentence } from '@/lib/store/thunks/playback';
import { updateSettings } from '@/lib/store/thunks/settings';
import { advanceTime } from '../support/clock';
import { createDeferred } from '../support/promises';
import { launchStore, launchStoreWithRecording } from '../support/store';

const WATER_CARD = getCard('want-water');

function getCallTypes({ speaker }) {
  return speaker.calls.map(({ type }) => type);
}

function getHighlightedId({ store }) {
  return store.getState().playback.highlight?.id;
}

test.each([
  ['en', 'textEn', 'english-voice'],
  ['vi-N', 'textViNorth', 'vietnamese-voice'],
  ['vi-S', 'textViSouth', 'vietnamese-voice'],
])('in %s, each card speaks its %s exactly once', async (locale, textField, voiceId) => {
  const app = await launchStore();
  await app.setLocale(locale);
  for (const card of cards) app.store.dispatch(playCard(card));
  await advanceTime(1000);

  expect(app.getUtterances()).toEqual(
    cards.map((card) => ({ type: 'speak', text: card[textField], locale, rate: 0.45, voiceId })),
  );
});

test.each([
  ['speak', 'thing-bowl'],
  ['play', 'want-water'],
])('a tap calls stop, then %s, before any state change', async (callType, cardId) => {
  const app = await launchStoreWithRecording();
  const callTypesAtStateChanges = [];
  app.store.subscribe(() => callTypesAtStateChanges.push(getCallTypes(app)));
  app.store.dispatch(playCard(getCard(cardId)));

  expect(callTypesAtStateChanges).toEqual([['stop', callType]]);
});

test('a tap uses the current speech rate', async () => {
  const app = await launchStore();
  await app.dispatch(updateSettings({ ttsRate: 0.7 }));
  await app.tapCard('want-water');

  expect(app.getUtterances()).toMatchObject([{ rate: 0.7 }]);
});

test('a tap on a question speaks it', async () => {
  const app = await launchStore();
  await app.dispatch(playQuestion(getQuestionGroup('know-cup')));

  expect(app.speaker.getSpokenTexts()).toEqual(['What do we drink water from?']);
});

test.each([
  ['vi-S', 'play'],
  ['vi-N', 'speak'],
  ['en', 'speak'],
])('a card with a Southern recording, tapped in %s, calls only %s', async (locale, callType) => {
  const app = await launchStoreWithRecording('vi-S');
  await app.setLocale(locale);
  await app.tapCard('want-water');
  await advanceTime(5000);

  expect(getCallTypes(app)).toEqual(['stop', callType]);
});

test.each([
  [149, 'want-water', 1],
  [150, 'want-water', 2],
  [0, 'thing-bowl', 2],
])('a second tap after %i ms on %s makes %i utterances', async (delayMs, cardId, expectedCount) => {
  const app = await launchStore();
  await app.tapCard('want-water');
  await advanceTime(delayMs);
  await app.tapCard(cardId);

  expect(app.getUtterances()).toHaveLength(expectedCount);
});

test('the highlight lasts one second from the latest tap', async () => {
  const app = await launchStore();
  await app.tapCard('want-water');
  await advanceTime(600);
  await app.tapCard('want-water');

  await advanceTime(999);
  expect(getHighlightedId(app)).toBe('want-water');
  await advanceTime(1);
  expect(getHighlightedId(app)).toBeUndefined();
});

test('taps store nothing', async () => {
  const app = await launchStore();
  await app.tapCard('want-water');
  await advanceTime(5000);

  expect(app.keyValueStore.disk.size).toBe(0);
});

test('with sound off, a tap highlights and makes no sound', async () => {
  const app = await launchStoreWithRecording();
  await app.dispatch(updateSettings({ soundOn: false }));
  app.speaker.calls.length = 0;
  await app.tapCard('thing-bowl');
  await app.tapCard('want-water');

  expect(app.speaker.calls).toEqual([]);
  expect(getHighlightedId(app)).toBe('want-water');
});

test.each([
  ['Sound off', updateSettings({ soundOn: false })],
  ['leaving the app', enterBackground()],
])('%s stops playback immediately and releases the player', async (_description, action) => {
  const app = await launchStoreWithRecording();
  await app.tapCard('want-water');
  app.store.dispatch(action);

  expect(getCallTypes(app)).toEqual(['stop', 'play', 'stop']);
  expect(app.speaker.releasePlayer).toHaveBeenCalledTimes(1);
});

test('the first tap after a return is spoken while the voices are queried again', async () => {
  const app = await launchStore();
  await app.dispatch(enterBackground());
  app.speaker.voices = createDeferred().promise;
  await app.dispatch(enterForeground());
  await app.tapCard('want-water');

  expect(app.speaker.getSpokenTexts()).toEqual(['I want some water.']);
});

test.each([
  ['another tap', playCard(getCard('thing-bowl')), ['This is a bowl.']],
  ['Sound off', updateSettings({ soundOn: false }), []],
])('a recording that fails after %s is not spoken', async (_description, action, expectedTexts) => {
  const app = await launchStoreWithRecording();
  const playback = createDeferred();
  app.speaker.play = () => playback.promise;
  await app.tapCard('want-water');
  await app.dispatch(action);
  playback.resolve('load-error');
  await advanceTime();

  expect(app.speaker.getSpokenTexts()).toEqual(expectedTexts);
});

describe("an adult's preview", () => {
  test('says that sound is off, until it is turned on', async () => {
    const app = await launchStore();
    await app.dispatch(updateSettings({ soundOn: false }));
    await app.dispatch(previewSentence(WATER_CARD));
    expect(app.getNoticeId()).toBe('soundOff');

    await app.dispatch(updateSettings({ soundOn: true }));
    expect(app.getNoticeId()).toBeNull();
  });

  test('does not repeat its notice when sound is later turned off again', async () => {
    const app = await launchStore();
    await app.dispatch(updateSettings({ soundOn: false }));
    await app.dispatch(previewSentence(WATER_CARD));
    await app.dispatch(updateSettings({ soundOn: true }));
    await app.dispatch(updateSettings({ soundOn: false }));

    expect(app.getNoticeId()).toBeNull();
  });
});
