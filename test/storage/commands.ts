import fc from 'fast-check';
import { cards } from '@/lib/content/library';
import { deleteMedia } from '@/lib/store/thunks/media';
import { replacePhoto } from '@/lib/store/thunks/photos';
import { deleteSet, saveSet } from '@/lib/store/thunks/sets';
import { updateSettings } from '@/lib/store/thunks/settings';

// A snapshot is the reference model's state: a flat object with one comparable value per record.

const DEFAULT_SETTINGS = { locale: 'en', activeSetId: null };
export const EMPTY_SNAPSHOT = { settings: JSON.stringify(DEFAULT_SETTINGS) };

function getSettings(snapshot) {
  return JSON.parse(snapshot.settings);
}

function changeSettings(snapshot, changes) {
  return { settings: JSON.stringify({ ...getSettings(snapshot), ...changes }) };
}

/** The photos and recordings in the store, each with its snapshot key and value. */
export function listMedia(app) {
  const { photos, recordings } = app.getRecords();
  return [
    ...Object.values(photos).map((data) => ({
      key: `photo:${data.cardId}`,
      value: data.width,
      record: { type: 'photo', data },
    })),
    ...Object.values(recordings).map((data) => ({
      key: `recording:${data.cardId}:${data.locale}`,
      value: data.durationMs,
      record: { type: 'recording', data },
    })),
  ];
}

/** Returns the snapshot value that the file of the media `record` holds, if the file exists. */
export function readFileValue({ mediaStore }, record) {
  const file = mediaStore.files.get(record.data.filePath);
  return file?.durationMs ?? file?.width;
}

export function takeSnapshot(app) {
  const { language, dialect, activeSetId } = app.getSettings();
  const locale = language === 'en' ? 'en' : { north: 'vi-N', south: 'vi-S' }[dialect];
  const sets = Object.values(app.getRecords().sets);
  return Object.fromEntries([
    ['settings', JSON.stringify({ locale, activeSetId })],
    ...listMedia(app).map(({ key, value }) => [key, value]),
    ...sets.map(({ id, name, cardIds }) => [`set:${id}`, `${name}:${cardIds.length}`]),
  ]);
}

async function deleteMediaByKey(app, key) {
  const media = listMedia(app).find((item) => item.key === key);
  if (media) await app.dispatch(deleteMedia(media.record));
}

/**
 * `getChanges` is the reference model: the snapshot values that the command changes, with undefined
 * for a deletion. `run` performs it on the app. `serial` is unique, and identifies the new value.
 */
export const COMMANDS = {
  record: {
    getChanges: (snapshot, { cardId, serial }) => ({
      [`recording:${cardId}:${getSettings(snapshot).locale}`]: serial,
    }),
    run: (app, { cardId, serial }) => app.recordCard(cardId, serial),
  },
  deleteRecording: {
    getChanges: (_snapshot, { cardId, locale }) => ({
      [`recording:${cardId}:${locale}`]: undefined,
    }),
    run: (app, { cardId, locale }) => deleteMediaByKey(app, `recording:${cardId}:${locale}`),
  },
  replacePhoto: {
    getChanges: (_snapshot, { cardId, serial }) => ({ [`photo:${cardId}`]: serial }),
    run(app, { cardId, serial }) {
      const uri = app.mediaStore.createTemporaryFile({ width: serial });
      app.photoPicker.pickPhoto = async () => ({ status: 'picked', uri, width: serial, height: 1 });
      return app.dispatch(replacePhoto(cardId, 'library'));
    },
  },
  resetPhoto: {
    getChanges: (_snapshot, { cardId }) => ({ [`photo:${cardId}`]: undefined }),
    run: (app, { cardId }) => deleteMediaByKey(app, `photo:${cardId}`),
  },
  saveSet: {
    getChanges: (_snapshot, { setId, cardCount, serial }) => ({
      [`set:${setId}`]: `Set ${serial}:${cardCount}`,
    }),
    run(app, { setId, cardCount, serial }) {
      const cardIds = cards.slice(0, cardCount).map((card) => card.id);
      return app.dispatch(saveSet({ id: setId, name: `Set ${serial}`, cardIds }));
    },
  },
  deleteSet: {
    getChanges(snapshot, { setId }) {
      const isActive = snapshot[`set:${setId}`] && getSettings(snapshot).activeSetId === setId;
      return {
        [`set:${setId}`]: undefined,
        ...(isActive && changeSettings(snapshot, { activeSetId: null })),
      };
    },
    async run(app, { setId }) {
      const set = app.getRecords().sets[setId];
      if (set) await app.dispatch(deleteSet(set));
    },
  },
  activateSet: {
    getChanges: (snapshot, { setId }) => changeSettings(snapshot, { activeSetId: setId }),
    run: (app, { setId }) => app.dispatch(updateSettings({ activeSetId: setId })),
  },
  changeLocale: {
    getChanges: (snapshot, { locale }) => changeSettings(snapshot, { locale }),
    run: (app, { locale }) => app.setLocale(locale),
  },
};

/** Few distinct values, so that commands often act on the same record. */
export const commandArgumentsArbitrary = fc.record({
  cardId: fc.constantFrom('want-water', 'want-water', 'thing-bowl'),
  setId: fc.constantFrom('a', 'a', 'b'),
  locale: fc.constantFrom('en', 'en', 'vi-N', 'vi-S'),
  // iOS stores a set of 100 cards in its own file, and a set of 2 in the manifest.
  cardCount: fc.constantFrom(2, 100),
});
