import * as z from 'zod/mini';
import { DIALECTS, LANGUAGES, LOCALES, type Language } from '@/lib/content/locale';
import { APPEARANCES, MEDIA_DIRECTORY } from '@/lib/services/types';

export const SPEECH_RATE = { min: 0.3, max: 0.7, step: 0.05, default: 0.45 };
export const CARD_SIZES = ['large', 'medium', 'small'] as const;
export const HOLD_TO_SELECT_DURATIONS_MS = [0, 500, 1000] as const;

export type CardSize = (typeof CARD_SIZES)[number];

const optionalIdSchema = z.catch(z.nullable(z.string()), null);

// An absent or invalid field falls back to its own default and leaves the others intact.
const settingsSchema = z.object({
  language: z.catch(z.optional(z.enum(LANGUAGES)), undefined),
  dialect: z.catch(z.enum(DIALECTS), 'north'),
  soundOn: z.catch(z.boolean(), true),
  ttsRate: z.catch(
    z.number().check(z.gte(SPEECH_RATE.min), z.lte(SPEECH_RATE.max)),
    SPEECH_RATE.default,
  ),
  activeSetId: optionalIdSchema,
  /** Null means Automatic. */
  voiceIds: z.catch(
    z.object({ en: optionalIdSchema, 'vi-N': optionalIdSchema, 'vi-S': optionalIdSchema }),
    { en: null, 'vi-N': null, 'vi-S': null },
  ),
  hasOpenedGate: z.catch(z.boolean(), false),
  /** Languages whose missing-voice notice the adult has seen. */
  seenVoiceNotices: z.catch(z.array(z.enum(LANGUAGES)), []),
  cardSize: z.catch(z.enum(CARD_SIZES), 'medium'),
  holdToSelectMs: z.catch(z.literal(HOLD_TO_SELECT_DURATIONS_MS), 0),
  holdToMute: z.catch(z.boolean(), false),
  gateChallenge: z.catch(z.boolean(), false),
  appearance: z.catch(z.enum(APPEARANCES), 'system'),
});

export type StoredSettings = z.infer<typeof settingsSchema>;
export type Settings = StoredSettings & { language: Language };

export function createSettings(deviceLanguage: Language, stored?: StoredSettings): Settings {
  const settings = stored ?? settingsSchema.parse({});
  return { ...settings, language: settings.language ?? deviceLanguage };
}

const filePathSchema = z.string().check(z.regex(new RegExp(`^${MEDIA_DIRECTORY}/\\w[\\w.-]*$`)));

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
