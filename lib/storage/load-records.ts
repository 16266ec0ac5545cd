import { ignoreError } from '@/lib/ignore-error';
import type { KeyValueStore } from '@/lib/services/types';
import {
  getRecordingId,
  isRecordKey,
  parseRecord,
  TEMPORARY_KEY_PREFIX,
  type StoredRecord,
} from './record-format';
import type { CardPhoto, CardRecording, CardSet, StoredSettings } from './schemas';

export interface LoadedRecords {
  settings?: StoredSettings;
  /** By card id. */
  photos: Record<string, CardPhoto>;
  /** By recording id. */
  recordings: Record<string, CardRecording>;
  /** By set id. */
  sets: Record<string, CardSet>;
  pendingPhotoCardId?: string;
  hasUnreadableData: boolean;
}

/** A key whose read failed is absent from the result; a key without a value maps to null. */
async function readValues(keyValueStore: KeyValueStore, keys: string[]) {
  const entries = await keyValueStore.getItems(keys).catch(async () => {
    // One bad row rejects the whole batch. AsyncStorage merges concurrent reads into one batch,
    // so these are sequential.
    const readableEntries = [];
    for (const key of keys) {
      readableEntries.push(...(await keyValueStore.getItems([key]).catch(() => [])));
    }
    return readableEntries;
  });
  return new Map(entries);
}

function addRecord(records: LoadedRecords, { type, data }: StoredRecord): void {
  if (type === 'settings') records.settings = data;
  else if (type === 'photo') records.photos[data.cardId] = data;
  else if (type === 'set') records.sets[data.id] = data;
  else if (type === 'pending-photo') records.pendingPhotoCardId = data.cardId;
  else records.recordings[getRecordingId(data.cardId, data.locale)] = data;
}

function getRealKey(key: string): string {
  return key.startsWith(TEMPORARY_KEY_PREFIX) ? key.slice(TEMPORARY_KEY_PREFIX.length) : key;
}

/** Copies the recovery copy's `value` to the absent real `key`. On failure, `key` stays absent. */
export async function promoteRecoveryCopy(
  keyValueStore: KeyValueStore,
  key: string,
  value: string,
) {
  try {
    await keyValueStore.setItem(key, value);
  } catch (error) {
    // iOS keeps a failed write in memory, where a later save would take it for a stored value.
    await keyValueStore.removeItem(key).catch(ignoreError);
    throw error;
  }
}

/** Loads every readable record. Never rejects, and never changes or removes an existing value. */
export async function loadRecords(keyValueStore: KeyValueStore): Promise<LoadedRecords> {
  const records: LoadedRecords = { photos: {}, recordings: {}, sets: {}, hasUnreadableData: false };
  const allKeys = await keyValueStore.listKeys().catch(() => null);
  if (allKeys === null) return { ...records, hasUnreadableData: true };

  const keys = allKeys.filter((key) => isRecordKey(getRealKey(key)));
  const values = await readValues(keyValueStore, keys);

  for (const key of keys) {
    const realKey = getRealKey(key);
    const isRecoveryCopy = key !== realKey;
    // The real key wins, also when it could not be read.
    if (isRecoveryCopy && keys.includes(realKey) && values.get(realKey) !== null) continue;

    const value = values.get(key);
    if (value === null) continue;
    const record = value === undefined ? null : parseRecord(realKey, value);
    if (value === undefined || record === null) {
      records.hasUnreadableData ||= !isRecoveryCopy;
      continue;
    }
    addRecord(records, record);
    if (isRecoveryCopy) await promoteRecoveryCopy(keyValueStore, realKey, value).catch(ignoreError);
  }
  return records;
}
