import { getRecordKey, serializeRecord } from '@/lib/storage/record-format';
import { createFakeServices } from './services';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export function createSettingsRecord(settings) {
  return { type: 'settings', data: settings };
}

export function createPhotoRecord(cardId) {
  const filePath = `media/${cardId}.stored.jpg`;
  return {
    type: 'photo',
    data: { cardId, filePath, width: 800, height: 600, createdAt: CREATED_AT },
  };
}

export function createRecordingRecord(cardId, locale = 'en') {
  const filePath = `media/${cardId}.${locale}.stored.m4a`;
  const data = { cardId, locale, filePath, durationMs: 2000, createdAt: CREATED_AT };
  return { type: 'recording', data };
}

export function createSetRecord(id, name, cardIds) {
  return { type: 'set', data: { id, name, cardIds, createdAt: CREATED_AT, updatedAt: CREATED_AT } };
}

/** Fake services of a device that already stores `records` and their files. */
export function createServicesWithRecords(records, options = {}) {
  const storedValues = Object.fromEntries(
    records.map((record) => [getRecordKey(record), serializeRecord(record)]),
  );
  const services = createFakeServices({
    ...options,
    storedValues: { ...storedValues, ...options.storedValues },
  });
  for (const { data } of records) {
    if (data.filePath)
      services.mediaStore.files.set(data.filePath, { durationMs: data.durationMs });
  }
  return services;
}

export function createServicesWithSettings(settings, otherRecords = []) {
  return createServicesWithRecords([createSettingsRecord(settings), ...otherRecords]);
}
