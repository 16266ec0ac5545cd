import { cards } from '@/lib/content/library';
import requiredCards from '@/test/fixtures/required-cards.json';
import { getIds } from '../support/ids';
import { getGridCards } from './content-queries';

test.each([
  ['know', 160],
  ['want', 240],
  ['body', 50],
  ['mind', 35],
  ['things', 240],
  ['colours', 44],
  ['seeing', 45],
  ['hearing', 40],
])('the %s grid has at least %i cards', (gridId, minimumCardCount) => {
  expect(getGridCards(gridId).length).toBeGreaterThanOrEqual(minimumCardCount);
});

test('I want opens with the basic needs', () => {
  const expectedIds = [
    'want-water',
    'want-no',
    'want-help',
    'want-toilet',
    'want-stop',
    'want-home',
    'want-yes',
    'want-more',
    'want-break',
    'want-quiet',
  ];

  expect(getIds(getGridCards('want')).slice(0, expectedIds.length)).toEqual(expectedIds);
});

test('Body opens with pain, noise, tummy pain and hunger', () => {
  const expectedIds = ['body-hurts-here', 'body-too-loud', 'body-tummy-hurts', 'body-hungry'];

  expect(getIds(getGridCards('body')).slice(0, expectedIds.length)).toEqual(expectedIds);
});

test('the meals topic has its own cards for more and all done', () => {
  const mealCards = cards.filter((card) => card.topicId === 'want-meals');

  expect(getIds(mealCards)).toEqual(expect.arrayContaining(['want-more-food', 'want-done-eating']));
});

test.each(requiredCards)('$id is in its grid with the required sentences', (requiredCard) => {
  expect(cards.find((card) => card.id === requiredCard.id)).toMatchObject(requiredCard);
});
