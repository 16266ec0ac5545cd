import { launchStore, recordCard } from './support';
import { cards, getCard } from '@/lib/content/library';
import { selectRecording } from '@/lib/store/selectors';
import { enterBackground, enterForeground } from '@/lib/store/thunks/lifecycle';
import { playCard } from '@/lib/store/thunks/playback';
import { updateSettings } from '@/lib/store/thunks/settings';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { audioOutput, getActiveSounds } from './mocks/audio-output';
import { pausePlayers, playerModule, resumePlayers } from './mocks/audio-player';
import { File, fileSystem, Paths } from './mocks/expo-file-system';
import { createSystemVoice, finishEngineStart, speechEngine } from './mocks/expo-speech';

const WATER_CARD = getCard('want-water');

async function tapCard(store, card) {
  store.dispatch(playCard(card));
  await advanceTime(200);
}

function getRecordingUri(store, card) {
  const recording = selectRecording(store.getState(), card.id);
  return recording && new File(Paths.document, recording.filePath).uri;
}

async function launchVietnameseStore() {
  const store = await launchStore();
  store.dispatch(updateSettings({ language: 'vi' }));
  return store;
}

async function launchStoreWithRecording() {
  const store = await launchStore();
  await recordCard(store, WATER_CARD.id);
  return store;
}

describe('200 taps across 50 recorded cards and 25 spoken ones', () => {
  let expectedSources;

  beforeEach(async () => {
    const store = await launchStore();
    for (const card of cards.slice(0, 50)) await recordCard(store, card.id, 1000);
    playerModule.players = [];
    // 7 and 75 are coprime, so every card is tapped, with recorded and spoken ones interleaved.
    const tappedCards = Array.from({ length: 200 }, (_, index) => cards[(index * 7) % 75]);
    expectedSources = tappedCards.map((card) => getRecordingUri(store, card) ?? card.textEn);
    for (const card of tappedCards) await tapCard(store, card);
  });

  test('each tap plays once, in order', () => {
    expect(audioOutput.sounds.map((sound) => sound.source)).toEqual(expectedSources);
  });

  test('each recording starts from its beginning', () => {
    expect(audioOutput.sounds.filter((sound) => sound.startPositionMs > 0)).toEqual([]);
  });

  test('no sound overlaps another', () => {
    expect(audioOutput.sounds.filter((sound) => sound.overlaps)).toEqual([]);
  });

  test('one player serves every tap', () => {
    expect(playerModule.players).toHaveLength(1);
  });
});

test('after recording, leaving and returning, the first tap is on the loudspeaker', async () => {
  audioOutput.isSilentSwitchOn = true;
  const store = await launchStoreWithRecording();
  store.dispatch(enterBackground());
  store.dispatch(enterForeground());

  await tapCard(store, WATER_CARD);

  expect(getActiveSounds()).toMatchObject([
    { source: getRecordingUri(store, WATER_CARD), route: 'loudspeaker' },
  ]);
});

test('a recording that was playing does not resume on return to the foreground', async () => {
  const store = await launchStoreWithRecording();
  await tapCard(store, WATER_CARD);
  pausePlayers();
  store.dispatch(enterBackground());

  resumePlayers();
  store.dispatch(enterForeground());

  expect(getActiveSounds()).toEqual([]);
});

describe('a tap on a card whose recording is corrupt', () => {
  let store;

  beforeEach(async () => {
    store = await launchStoreWithRecording();
    fileSystem.files.get(getRecordingUri(store, WATER_CARD)).isCorrupt = true;
    await tapCard(store, WATER_CARD);
  });

  test('speaks the sentence', () => {
    expect(getActiveSounds()).toMatchObject([{ source: 'I want some water.' }]);
  });

  test('removes the record', () => {
    expect(selectRecording(store.getState(), WATER_CARD.id)).toBeUndefined();
  });
});

test("without a Vietnamese voice, the phone's English voice does not read the card", async () => {
  speechEngine.voices = speechEngine.voices.filter((voice) => voice.language === 'en-US');

  await tapCard(await launchVietnameseStore(), WATER_CARD);

  expect(audioOutput.sounds).toEqual([]);
});

describeOnPlatform('ios', () => {
  test('a tap during a phone call keeps the recording', async () => {
    const store = await launchStoreWithRecording();
    audioOutput.isInCall = true;

    await tapCard(store, WATER_CARD);

    expect(selectRecording(store.getState(), WATER_CARD.id)).toBeDefined();
  });

  test('a chosen voice that is no longer installed falls back to an installed one', async () => {
    const store = await launchVietnameseStore();
    store.dispatch(updateSettings({ voiceIds: { en: null, 'vi-N': 'removed', 'vi-S': null } }));

    await tapCard(store, WATER_CARD);

    expect(getActiveSounds()).toMatchObject([{ voiceId: 'com.apple.voice.compact.vi-VN.Linh' }]);
  });
});

describeOnPlatform('android', () => {
  test('the on-device voice speaks when a network voice is listed first', async () => {
    await tapCard(await launchVietnameseStore(), WATER_CARD);

    expect(getActiveSounds()).toMatchObject([{ voiceId: 'vi-vn-x-gft-local' }]);
  });

  test('a second voice speaks the same tap when the first has no data', async () => {
    speechEngine.voices = [...speechEngine.voices, createSystemVoice('vi-vn-x-vic-local', 'vi-VN')];
    speechEngine.failingVoiceIds = ['vi-vn-x-gft-local'];

    await tapCard(await launchVietnameseStore(), WATER_CARD);

    expect(getActiveSounds()).toMatchObject([{ voiceId: 'vi-vn-x-vic-local' }]);
  });

  describe.each([
    ['quickly', 0],
    ['after the voice query has timed out', 4000],
  ])('three taps before an engine that starts %s', (_case, delayMs) => {
    let store;

    beforeEach(async () => {
      speechEngine.state = 'starting';
      store = await launchStore();
      await advanceTime(delayMs);
      for (const card of cards.slice(0, 3)) await tapCard(store, card);
    });

    test('speak only the last sentence', async () => {
      finishEngineStart();
      await advanceTime(10_000);

      expect(audioOutput.sounds).toMatchObject([{ source: cards[2].textEn }]);
    });

    test('speak nothing after Sound off', async () => {
      store.dispatch(updateSettings({ soundOn: false }));

      finishEngineStart();
      await advanceTime(10_000);

      expect(audioOutput.sounds).toEqual([]);
    });
  });
});
