import { ignoreError } from '@/lib/ignore-error';
import type { Services } from '@/lib/services/types';
import { loadRecords, promoteRecoveryCopy } from './load-records';
import { createOperationQueue } from './operation-queue';
import {
  ARCHIVE_KEY_PREFIX,
  getRecordFilePath,
  getRecordKey,
  parseRecord,
  serializeRecord,
  TEMPORARY_KEY_PREFIX,
  type StoredRecord,
} from './record-format';
import type { Settings } from './schemas';

interface StoredEntry {
  value: string | null;
  record: StoredRecord | null;
  /** The real key is absent, and `value` is from the temporary key of an interrupted save. */
  isRecoveryCopy: boolean;
}

// Settings that change without an adult choosing them, such as by a child's tap.
const INCIDENTAL_SETTINGS = ['soundOn', 'hasOpenedGate', 'seenVoiceNotices'];

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Owns persistence. Operations run one at a time, and any interruption leaves a whole record. */
export function createRecordStore({ keyValueStore, mediaStore, system }: Services) {
  const enqueue = createOperationQueue();

  /** Reads what a launch would: the real key, or its recovery copy when the real key is absent. */
  async function readEntry(key: string): Promise<StoredEntry> {
    const temporaryKey = TEMPORARY_KEY_PREFIX + key;
    const values = new Map(await keyValueStore.getItems([key, temporaryKey]));
    const realValue = values.get(key) ?? null;
    const value = realValue ?? values.get(temporaryKey) ?? null;
    const record = value === null ? null : parseRecord(key, value);
    const isRecoveryCopy = realValue === null && record !== null;
    return { value: isRecoveryCopy ? value : realValue, record, isRecoveryCopy };
  }

  async function deleteRecordFile(record: StoredRecord | null): Promise<void> {
    const filePath = getRecordFilePath(record);
    if (filePath !== null) await mediaStore.deleteFile(filePath);
  }

  // iOS keeps a failed write in memory and persists it with the next one, so it must be undone.
  // A step that fails stops the rollback: the new file stays while a key may still refer to it.
  async function rollBack(record: StoredRecord, previous: StoredEntry | null): Promise<void> {
    const key = getRecordKey(record);
    if (previous?.value === null) await keyValueStore.removeItem(key);
    else if (previous) await keyValueStore.setItem(key, previous.value);
    await keyValueStore.removeItem(TEMPORARY_KEY_PREFIX + key);
    await deleteRecordFile(record);
  }

  /** Secures `previous` where a save would overwrite its only copy. */
  async function preserveEntry(key: string, previous: StoredEntry): Promise<void> {
    if (previous.value === null) return;
    if (previous.record === null) {
      const archiveKey = `${ARCHIVE_KEY_PREFIX}${key}:${system.createUuid()}`;
      await keyValueStore.setItem(archiveKey, previous.value);
    } else if (previous.isRecoveryCopy) {
      await promoteRecoveryCopy(keyValueStore, key, previous.value);
    }
  }

  async function copyRecordFile(sourceUri: string, filePath: string): Promise<void> {
    try {
      await mediaStore.saveFile(sourceUri, filePath);
    } catch (error) {
      // No key refers to the partial file yet, so it goes even when storage accepts no write.
      await mediaStore.deleteFile(filePath).catch(ignoreError);
      throw error;
    }
  }

  async function writeRecord(record: StoredRecord, previous: StoredEntry, sourceUri?: string) {
    const key = getRecordKey(record);
    const value = serializeRecord(record);
    const filePath = getRecordFilePath(record);
    let isRealKeyWritten = false;

    if (parseRecord(key, value) === null) throw new Error(`Invalid record for key "${key}"`);
    await preserveEntry(key, previous);
    if (sourceUri && filePath) await copyRecordFile(sourceUri, filePath);
    try {
      await keyValueStore.setItem(TEMPORARY_KEY_PREFIX + key, value);
      isRealKeyWritten = true;
      await keyValueStore.setItem(key, value);
    } catch (error) {
      await rollBack(record, isRealKeyWritten ? previous : null).catch(ignoreError);
      throw error;
    }
    await keyValueStore.removeItem(TEMPORARY_KEY_PREFIX + key).catch(ignoreError);
    await deleteRecordFile(previous.record).catch(ignoreError);
  }

  async function removeKeys(key: string, previous: StoredEntry): Promise<void> {
    try {
      await keyValueStore.removeItem(TEMPORARY_KEY_PREFIX + key);
      await keyValueStore.removeItem(key);
    } catch (error) {
      // iOS keeps a failed removal in memory too, where a retry would succeed without reaching the
      // disk. Only a set is restored: the file of a photo or recording is already gone.
      if (previous.value !== null && previous.record?.type === 'set') {
        await keyValueStore.setItem(key, previous.value).catch(ignoreError);
      }
      throw error;
    }
  }

  return {
    loadRecords: () => enqueue(() => loadRecords(keyValueStore)),

    /** `sourceUri` is the file to copy to the record's `filePath`. Rejects with nothing changed. */
    saveRecord: (record: StoredRecord, sourceUri?: string) =>
      enqueue(async () => writeRecord(record, await readEntry(getRecordKey(record)), sourceUri)),

    /**
     * Applies `changes` to the stored settings, or to `current` when none are stored. Settings that
     * launch failed to read are therefore not replaced by defaults. An unreadable value is
     * archived and replaced only for an adult's choice.
     */
    saveSettings: (current: Settings, changes: Partial<Settings>) =>
      enqueue(async () => {
        const previous = await readEntry('settings');
        const isUnreadable = previous.value !== null && previous.record === null;
        const isIncidental = Object.keys(changes).every((name) =>
          INCIDENTAL_SETTINGS.includes(name),
        );
        if (isUnreadable && isIncidental) return;
        const base = previous.record?.type === 'settings' ? previous.record.data : current;
        await writeRecord({ type: 'settings', data: { ...base, ...changes } }, previous);
      }),

    /** Deletes the record and its file, unless a newer file has replaced it in the meantime. */
    deleteRecord: (record: StoredRecord) =>
      enqueue(async () => {
        const key = getRecordKey(record);
        const previous = await readEntry(key);
        const storedFilePath = getRecordFilePath(previous.record);
        if (storedFilePath !== null && storedFilePath !== getRecordFilePath(record)) return;
        await deleteRecordFile(record);
        await removeKeys(key, previous);
      }),
  };
}
