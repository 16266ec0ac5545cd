import type { Language } from './locale';
import type { Card } from './types';

/** Both forms are lower-case words with one space before, between and after them. */
interface SearchText {
  withMarks: string;
  withoutMarks: string;
}

export type CardSearch = (query: string) => readonly Card[];

const APOSTROPHES = /['’‘]/g;
const SEPARATORS = /[\s.,!?;:"“”()-]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// "hòa" and "hoà" are the same word, and differ in every Unicode form.
const TONE_BEFORE_FINAL_VOWEL = /([\u0300\u0301\u0303\u0309\u0323])([aey]) /g;

function createSearchText(text: string): SearchText {
  const decomposed = ` ${text} `
    .toLowerCase()
    .normalize('NFD')
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .replace(TONE_BEFORE_FINAL_VOWEL, '$2$1 ');
  return {
    // Composed, or "do" would be an exact prefix of "dòng".
    withMarks: decomposed.normalize('NFC'),
    withoutMarks: decomposed.replace(COMBINING_MARKS, '').replace(/đ/g, 'd'),
  };
}

function splitTerms(text: string): string[] {
  return text.split(' ').filter((term) => term !== '');
}

/** Returns a predicate that is true when `field` contains every query term inside the affixes. */
function createMatcher(query: SearchText, field: keyof SearchText, prefix = '', suffix = '') {
  const patterns = splitTerms(query[field]).map((term) => prefix + term + suffix);
  return (text: SearchText) => {
    for (const pattern of patterns) {
      if (!text[field].includes(pattern)) return false;
    }
    return true;
  };
}

/**
 * Indexes `cards` and returns their search function. A query ignores case, tone marks, Unicode
 * form and spacing, and matches the wording of both dialects. A blank query returns every card.
 */
export function createCardSearch(cards: readonly Card[], language: Language): CardSearch {
  const entries = cards.map((card) => ({
    card,
    text: createSearchText(
      language === 'en' ? card.textEn : `${card.textViNorth} ${card.textViSouth}`,
    ),
  }));

  return (queryText) => {
    const query = createSearchText(queryText);
    if (query.withoutMarks.trim() === '') return cards;

    const matchesWordStarts = createMatcher(query, 'withoutMarks', ' ');
    const matchingEntries = entries.filter(({ text }) => matchesWordStarts(text));
    // Matching inside words is a last resort: "ear" would otherwise find every "hear".
    if (matchingEntries.length === 0) {
      const matchesAnywhere = createMatcher(query, 'withoutMarks');
      return entries.filter(({ text }) => matchesAnywhere(text)).map(({ card }) => card);
    }

    // Best first: whole words and word starts with the typed marks, then the same without marks.
    const ranks = [
      createMatcher(query, 'withMarks', ' ', ' '),
      createMatcher(query, 'withMarks', ' '),
      createMatcher(query, 'withoutMarks', ' ', ' '),
      matchesWordStarts,
    ].map((matches) => ({ matches, cards: [] as Card[] }));
    for (const { card, text } of matchingEntries) {
      ranks.find((rank) => rank.matches(text))?.cards.push(card);
    }
    return ranks.flatMap((rank) => rank.cards);
  };
}
