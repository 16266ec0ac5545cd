import { cards } from '@/lib/content/library';
import { DIALECTS, type Dialect } from '@/lib/content/locale';
import dialectTerms from '@/test/fixtures/dialect-terms.json';
import { getIds } from '../support/ids';
import { getCardTexts, getQuestionTexts, getTitleTexts, type TextEntry } from './content-queries';

/** Returns a pattern that matches `phrase` as whole words, in any case. */
function createPhrasePattern(phrase: string): RegExp {
  return new RegExp(`(?<!\\p{L})${phrase}(?!\\p{L})`, 'giu');
}

/** Returns whether `phrase` occurs in `text` outside every phrase of `exceptions`. */
function containsPhrase(text: string, phrase: string, exceptions: string[] = []): boolean {
  let maskedText = text;
  for (const exception of exceptions) {
    maskedText = maskedText.replace(createPhrasePattern(exception), '_');
  }
  return createPhrasePattern(phrase).test(maskedText);
}

/** Returns each entry that contains a term exclusive to `dialect`, with that term. */
function findDialectTerms(entries: TextEntry[], dialect: Dialect) {
  return dialectTerms.flatMap(({ [dialect]: term, exceptions }) => {
    if (term === undefined) return [];
    return entries
      .filter(({ text }) => containsPhrase(text, term, exceptions))
      .map((entry) => ({ ...entry, term }));
  });
}

test('no Southern sentence has a strictly Northern term', () => {
  expect(findDialectTerms(getCardTexts('vi-S'), 'north')).toEqual([]);
});

test('no Northern sentence has a strictly Southern term', () => {
  expect(findDialectTerms(getCardTexts('vi-N'), 'south')).toEqual([]);
});

// Both dialects display the same questions and titles.
test.each(DIALECTS)('no question has a term exclusive to the %s', (dialect) => {
  expect(findDialectTerms(getQuestionTexts('vi-N'), dialect)).toEqual([]);
});

test.each(DIALECTS)('no title has a term exclusive to the %s', (dialect) => {
  expect(findDialectTerms(getTitleTexts('vi-N'), dialect)).toEqual([]);
});

// "Dĩa" is a fork in the North and a plate in the South, so no term list can exclude it.
test.each([
  { english: 'fork', north: 'dĩa', south: 'nĩa' },
  { english: 'plate', north: 'đĩa', south: 'dĩa' },
])('a $english is $north in the North and $south in the South', ({ english, north, south }) => {
  const matchingCards = cards.filter((card) => containsPhrase(card.textEn, english));
  const invalidCards = matchingCards.filter(
    (card) => !containsPhrase(card.textViNorth, north) || !containsPhrase(card.textViSouth, south),
  );

  expect(matchingCards).not.toEqual([]);
  expect(getIds(invalidCards)).toEqual([]);
});
