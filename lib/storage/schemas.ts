import * as z from 'zod';
import { DIALECTS, LANGUAGES, LOCALES, type Language } from '@/lib/content/locale';
import { APPEARANCES, MEDIA_DIRECTORY } from '@/lib/services/types';

// Hermes interprets the code that zod would compile, so compiling only costs time.
z.config({ jitless: true });

export const SPEECH_RATE = { min: 0.3, max: 0.7, step: 0.05, default: 0.45 };
export const CARD_SIZES = ['large', 'medium', 'small'] as const;
export const HOLD_TO_SELECT_DURATIONS_MS = [0, 500, 1000] as const;

export type CardSize = (typeof CARD_SIZES)[number];

const voiceIdSchema = z.string().nullable().catch(null);

// An absent or invalid field falls back to its own default and leaves the others intact.
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).optional().catch(undefined),
  dialect: z.enum(DIALECTS).catch('north'),
  soundOn: z.boolean().catch(true),
  ttsRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max).catch(SPEECH_RATE.default),
  activeSetId: z.string().nullable().catch(null),
  /** Null means Automatic. */
  voiceIds: z
    .object({ en: voiceIdSchema, 'vi-N': voiceIdSchema, 'vi-S': voiceIdSchema })
    .catch({ en: null, 'vi-N': null, 'vi-S': null }),
  hasOpenedGate: z.boolean().catch(false),
  /** Languages whose missing-voice notice the adult has seen. */
  seenVoiceNotices: z.array(z.enum(LANGUAGES)).catch([]),
  cardSize: z.enum(CARD_SIZES).catch('medium'),
  holdToSelectMs: z.literal(HOLD_TO_SELECT_DURATIONS_MS).catch(0),
  holdToMute: z.boolean().catch(false),
  gateChallenge: z.boolean().catch(false),
  appearance: z.enum(APPEARANCES).catch('system'),
});

export type StoredSettings = z.infer<typeof settingsSchema>;
export type Settings = StoredSettings & { language: Language };

export function createSettings(deviceLanguage: Language, stored?: StoredSettings): Settings {
  const settings = stored ?? settingsSchema.parse({});
  return { ...settings, language: settings.language ?? deviceLanguage };
}

const filePathSchema = z.string().regex(new RegExp(`^${MEDIA_DIRECTORY}/\\w[\\w.-]*$`));

const photoSchema = z.object({
  cardId: z.string(),
  filePath: filePathSchema,
  width: z.number(),
  height: z.number(),
  createdAt: z.string(),
});

const recordingSchema = z.object({
  cardId: z.string(),
  locale: z.enum(LOCALES),
  filePath: filePathSchema,
  durationMs: z.number(),
  createdAt: z.string(),
});

// One loop is several times faster than z.array(z.string()) on a set of every card.
function isStringArray(value: unknown): boolean {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

const cardSetSchema = z.object({
  id: z.string(),
  name: z.string(),
  cardIds: z.custom<string[]>(isStringArray),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type CardPhoto = z.infer<typeof photoSchema>;
export type CardRecording = z.infer<typeof recordingSchema>;
export type CardSet = z.infer<typeof cardSetSchema>;

/** Schemas by record type, which is the first segment of a record's key. */
export const recordSchemas = {
  settings: settingsSchema,
  photo: photoSchema,
  recording: recordingSchema,
  set: cardSetSchema,
  /** The card whose photo is being picked. */
  'pending-photo': z.object({ cardId: z.string() }),
};
