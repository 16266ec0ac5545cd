import type { Card } from './types';

export interface CardFilters {
  partId: string | null;
  subcategoryId: string | null;
  topicId: string | null;
  setId: string | null;
  /** Whether the card has a recording in the current locale; null accepts both. */
  hasRecording: boolean | null;
  hasPhoto: boolean;
}

export const NO_FILTERS: CardFilters = {
  partId: null,
  subcategoryId: null,
  topicId: null,
  setId: null,
  hasRecording: null,
  hasPhoto: false,
};

/** Answers the filters that depend on the user's records. */
interface RecordLookup {
  isInSet: (cardId: string) => boolean;
  hasRecording: (cardId: string) => boolean;
  hasPhoto: (cardId: string) => boolean;
}

/** Returns the cards that pass every filter, in their given order. */
export function filterCards(cards: readonly Card[], filters: CardFilters, records: RecordLookup) {
  const { partId, subcategoryId, topicId, setId, hasRecording, hasPhoto } = filters;
  return cards.filter(
    (card) =>
      (partId === null || card.partId === partId) &&
      (subcategoryId === null || card.subcategoryId === subcategoryId) &&
      (topicId === null || card.topicId === topicId) &&
      (setId === null || records.isInSet(card.id)) &&
      (hasRecording === null || records.hasRecording(card.id) === hasRecording) &&
      (!hasPhoto || records.hasPhoto(card.id)),
  );
}
