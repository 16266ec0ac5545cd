/** The English sentence of the card `want-water`. */
export const WATER_TEXT = 'I want some water.';

export const MEGABYTE = 1024 * 1024;

/** The time in the background after which adult mode locks. */
export const ADULT_LOCK_TIMEOUT_MS = 5 * 60_000;
