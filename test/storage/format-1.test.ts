import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { selectVisibleCards } from '@/lib/store/selectors';
import storedValues from '../fixtures/format-1/stored-values.json';
import { createFakeServices } from '../fakes/services';
import { VIETNAMESE_VOICE } from '../fakes/speaker';
import { launchStore } from '../support/store';

// The fixture is what released versions have stored. Never edit it: add one for a new format.
const MEDIA_DIRECTORY = path.join(__dirname, '../fixtures/format-1/media');
const SET_ID = '9e3d7a52-1c48-4f6b-a0d9-72b5e8c4f316';
const PHOTO_PATH = 'media/want-water.4b8f2d71-6a0c-4e93-8d15-c37e9b5a1f60.jpg';
const SOUTHERN_RECORDING_PATH = 'media/thing-bowl.vi-S.7c1e5b0a-3f64-4d2b-9a57-0e8d6c4b2f19.m4a';
const ENGLISH_RECORDING_PATH = 'media/want-water.en.d2a94f63-81b7-4c05-b3e8-5a7f19c60d42.m4a';

function launchFixture() {
  const services = createFakeServices({ storedValues });
  services.speaker.voices = [VIETNAMESE_VOICE];
  for (const fileName of readdirSync(MEDIA_DIRECTORY)) {
    const { size } = statSync(path.join(MEDIA_DIRECTORY, fileName));
    services.mediaStore.files.set(`media/${fileName}`, { size, durationMs: 500 });
  }
  return launchStore(services);
}

test('loads every settings field', async () => {
  const app = await launchFixture();

  expect(app.getSettings()).toEqual({
    language: 'vi',
    dialect: 'south',
    soundOn: true,
    ttsRate: 0.55,
    activeSetId: SET_ID,
    voiceIds: { en: null, 'vi-N': 'vi-vn-x-gft-local', 'vi-S': 'vi-vn-x-vif-local' },
    hasOpenedGate: true,
    seenVoiceNotices: ['en'],
    cardSize: 'large',
    holdToSelectMs: 500,
    holdToMute: true,
    gateChallenge: true,
    appearance: 'dark',
  });
});

test('loads every photo, recording and set, including one from an interrupted save', async () => {
  const app = await launchFixture();

  expect(app.getRecords()).toEqual({
    hasUnreadableData: false,
    photos: {
      'want-water': {
        cardId: 'want-water',
        filePath: PHOTO_PATH,
        width: 64,
        height: 48,
        createdAt: '2027-01-08T09:15:00.000Z',
      },
    },
    recordings: {
      'thing-bowl:vi-S': {
        cardId: 'thing-bowl',
        locale: 'vi-S',
        filePath: SOUTHERN_RECORDING_PATH,
        durationMs: 500,
        createdAt: '2027-01-08T09:16:00.000Z',
      },
      'want-water:en': {
        cardId: 'want-water',
        locale: 'en',
        filePath: ENGLISH_RECORDING_PATH,
        durationMs: 400,
        createdAt: '2027-01-08T09:17:00.000Z',
      },
    },
    sets: {
      [SET_ID]: {
        id: SET_ID,
        name: 'Bữa ăn',
        cardIds: ['thing-bowl', 'want-water', 'card-of-another-release'],
        createdAt: '2027-01-08T09:20:00.000Z',
        updatedAt: '2027-01-09T14:00:00.000Z',
      },
    },
  });
});

test('every loaded record refers to a file of the fixture', async () => {
  const app = await launchFixture();
  const { photos, recordings } = app.getRecords();

  const statuses = [...Object.values(photos), ...Object.values(recordings)].map(({ filePath }) =>
    app.mediaStore.getFileStatus(filePath),
  );
  expect(statuses).toEqual(['present', 'present', 'present']);
});

test('a tap plays the stored recording', async () => {
  const app = await launchFixture();
  await app.tapCard('thing-bowl');

  expect(app.speaker.getPlayedUris()).toEqual([
    app.mediaStore.documentsUri + SOUTHERN_RECORDING_PATH,
  ]);
  expect(app.getUtterances()).toEqual([]);
});

test('the active set shows its known cards in built-in order', async () => {
  const { store } = await launchFixture();

  const cardIds = selectVisibleCards(store.getState()).map((card) => card.id);
  expect(cardIds).toEqual(['want-water', 'thing-bowl']);
});
