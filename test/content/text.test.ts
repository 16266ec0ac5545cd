import { cards } from '@/lib/content/library';
import { getCardText, LOCALES } from '@/lib/content/locale';
import {
  findDuplicates,
  getAllTexts,
  getCardTexts,
  getGridId,
  getQuestionTexts,
} from './content-queries';

const MAX_TEXT_LENGTH = 48;

// The displayed text is also the spoken text: no digits, brackets or slashes.
const SPEAKABLE_TEXT = /^[\p{L}'.,?-]+( [\p{L}'.,?-]+)*$/u;
const SENTENCE = /^\p{Lu}.*\p{L}[.?]$/u;
const QUESTION = /^\p{Lu}.*\p{L}\?$/u;

describe.each(LOCALES)('%s', (locale) => {
  const allTexts = getAllTexts(locale);
  const cardTexts = getCardTexts(locale);
  const questionTexts = getQuestionTexts(locale);

  test('every text is NFC', () => {
    expect(allTexts.filter(({ text }) => text !== text.normalize('NFC'))).toEqual([]);
  });

  test('every text has only letters, basic punctuation and single spaces', () => {
    expect(allTexts.filter(({ text }) => !SPEAKABLE_TEXT.test(text))).toEqual([]);
  });

  test(`every text has at most ${MAX_TEXT_LENGTH} characters`, () => {
    expect(allTexts.filter(({ text }) => text.length > MAX_TEXT_LENGTH)).toEqual([]);
  });

  test('every card starts with a capital and ends with a full stop or question mark', () => {
    expect(cardTexts.filter(({ text }) => !SENTENCE.test(text))).toEqual([]);
  });

  test('every question starts with a capital and ends with a question mark', () => {
    expect(questionTexts.filter(({ text }) => !QUESTION.test(text))).toEqual([]);
  });

  test('no two cards of a grid have the same sentence', () => {
    expect(
      findDuplicates(cards, (card) => `${getGridId(card)} ${getCardText(card, locale)}`),
    ).toEqual([]);
  });

  test('no two groups have the same question', () => {
    expect(findDuplicates(questionTexts, ({ text }) => text)).toEqual([]);
  });
});
