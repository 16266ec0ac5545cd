import { cards } from '@/lib/content/library';
import { createCardSearch } from '@/lib/content/search';
import { getIds } from '../support/ids';

const searchVietnamese = createCardSearch(cards, 'vi');
const searchEnglish = createCardSearch(cards, 'en');

/** Searches cards with the given sentences, and returns the matching sentences in rank order. */
function searchSentences(sentences, query) {
  const sampleCards = sentences.map((text) => ({ textViNorth: text, textViSouth: text }));
  return createCardSearch(sampleCards, 'vi')(query).map((card) => card.textViNorth);
}

test.each([
  ['nuoc', 'want-water'],
  ['NƯỚC ', 'want-water'],
  ['do', 'colour-red'],
  ['ĐỎ', 'colour-red'],
  ['  uong    nuoc ', 'want-water'],
  ['nuoc uong', 'want-water'],
  ['Con muốn uống nước.', 'want-water'],
  ['nướ', 'want-water'],
  ['bát', 'thing-bowl'],
  ['chén', 'thing-bowl'],
])('"%s" finds %s in Vietnamese', (query, cardId) => {
  expect(getIds(searchVietnamese(query))).toContain(cardId);
});

test.each(['dont', "don't", 'DON’T'])('"%s" finds a sentence with an apostrophe', (query) => {
  expect(getIds(searchEnglish(query))).toContain('want-no');
});

test('a search covers only the current language', () => {
  expect(searchEnglish('nước')).toEqual([]);
  expect(searchVietnamese('water')).toEqual([]);
});

test('a decomposed query gives the same results as a composed one', () => {
  expect(searchVietnamese('bò'.normalize('NFD'))).toEqual(searchVietnamese('bò'));
});

test('a blank query returns every card', () => {
  expect(searchVietnamese(' \t')).toEqual(cards);
});

test('pattern characters are plain text', () => {
  expect(searchEnglish('w.*r [a\\')).toEqual([]);
});

test('every word of the query must match', () => {
  expect(searchSentences(['Con uống sữa.', 'Con uống nước.'], 'uong nuoc')).toEqual([
    'Con uống nước.',
  ]);
});

test.each([
  ['bò', ['thing-cow', 'thing-avocado']],
  ['bơ', ['thing-avocado', 'thing-cow']],
])('"%s" ranks the card with its exact marks first', (query, expectedIds) => {
  expect(getIds(searchVietnamese(query)).filter((id) => expectedIds.includes(id))).toEqual(
    expectedIds,
  );
});

test.each([
  ['hòa', 'điều hoà', 'bông hoa'],
  ['hoà', 'điều hòa', 'bông hoa'],
  ['thủy', 'tàu thuỷ', 'thuỳ mị'],
  ['khoẻ', 'mạnh khỏe.', 'khoe áo'],
])('"%s" is an exact match of "%s", with the other tone placement', (query, exact, inexact) => {
  expect(searchSentences([inexact, exact], query)).toEqual([exact, inexact]);
});

test('a whole word ranks above a word start', () => {
  expect(searchSentences(['anh trai', 'an toàn'], 'an')).toEqual(['an toàn', 'anh trai']);
});

test('a word part does not match while a word start does', () => {
  expect(searchSentences(['bàn tay', 'anh trai'], 'an')).toEqual(['anh trai']);
});

test('a word part matches when no word start does', () => {
  expect(searchSentences(['bàn tay', 'cái mũi'], 'an')).toEqual(['bàn tay']);
});

test.each([
  ['do', 'màu đỏ', 'dòng sông'],
  ['bo', 'con bò', 'bồn cầu'],
])('"%s" ranks the whole word in "%s" above the start of "%s"', (query, wholeWord, wordStart) => {
  expect(searchSentences([wordStart, wholeWord], query)).toEqual([wholeWord, wordStart]);
});

test.each([
  ['textEn', searchEnglish],
  ['textViNorth', searchVietnamese],
  ['textViSouth', searchVietnamese],
])('every card is found by its %s', (textField, search) => {
  expect(getIds(cards.filter((card) => !search(card[textField]).includes(card)))).toEqual([]);
});
