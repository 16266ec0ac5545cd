import type * as z from 'zod/mini';
import type { Locale } from '@/lib/content/locale';
import { recordSchemas } from './schemas';

type RecordType = keyof typeof recordSchemas;

export type StoredRecord = {
  [Type in RecordType]: { type: Type; data: z.infer<(typeof recordSchemas)[Type]> };
}[RecordType];

const FORMAT_VERSION = 1;

/** Prefix of the recovery copy that exists while a record is being saved. */
export const TEMPORARY_KEY_PREFIX = 'temporary:';
/** Prefix of the copy that preserves an unreadable value before a save replaces it. */
export const ARCHIVE_KEY_PREFIX = 'archive:';

export function getRecordingId(cardId: string, locale: Locale): string {
  return `${cardId}:${locale}`;
}

export function getRecordKey({ type, data }: StoredRecord): string {
  switch (type) {
    case 'photo':
      return `photo:${data.cardId}`;
    case 'recording':
      return `recording:${getRecordingId(data.cardId, data.locale)}`;
    case 'set':
      return `set:${data.id}`;
    default:
      return type;
  }
}

export function getRecordFilePath(record: StoredRecord | null): string | null {
  return record && 'filePath' in record.data ? record.data.filePath : null;
}

function getRecordType(key: string): RecordType | null {
  const type = key.split(':', 1)[0] ?? '';
  return Object.hasOwn(recordSchemas, type) ? (type as RecordType) : null;
}

export function isRecordKey(key: string): boolean {
  return getRecordType(key) !== null;
}

export function serializeRecord({ data }: StoredRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null for a value that is malformed, of another format version, or under a wrong key. */
export function parseRecord(key: string, value: string): StoredRecord | null {
  const type = getRecordType(key);
  if (type === null) return null;
  try {
    const { version, data } = JSON.parse(value) as { version?: unknown; data?: unknown };
    if (version !== FORMAT_VERSION) return null;
    const record = { type, data: recordSchemas[type].parse(data) } as StoredRecord;
    return getRecordKey(record) === key ? record : null;
  } catch {
    return null;
  }
}
