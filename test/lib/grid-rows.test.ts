import { buildGridRows, getSetCards } from '@/lib/content/grid-rows';
import { cards, findCards, questionGroups } from '@/lib/content/library';
import { getIds } from '../support/ids';

const COLUMN_COUNTS = [1, 2, 3, 4, 5, 6];

function getRowCards(row) {
  return row.type === 'cards' ? row.cards : row.groups.flatMap((group) => group.cards);
}

test('a topic fills its rows, and the next topic starts a new row', () => {
  const gridCards = findCards(['want-water', 'want-no', 'want-help', 'want-milk']);

  expect(buildGridRows(gridCards, 2).map((row) => getIds(getRowCards(row)))).toEqual([
    ['want-water', 'want-no'],
    ['want-help'],
    ['want-milk'],
  ]);
});

test.each([
  [1, 1],
  [3, 1],
  [4, 2],
  [6, 3],
])('a row of %i columns holds %i question groups', (columnCount, groupCount) => {
  expect(buildGridRows(cards, columnCount)[0].groups).toHaveLength(groupCount);
});

describe.each(COLUMN_COUNTS)('the library in %i columns', (columnCount) => {
  const rows = buildGridRows(cards, columnCount);

  test('shows every card once, in built-in order', () => {
    expect(getIds(rows.flatMap(getRowCards))).toEqual(getIds(cards));
  });

  test('keeps each question with its thing card, then its purpose card', () => {
    const groups = rows.flatMap((row) => row.groups ?? []);

    expect(groups.map(({ group, cards: pair }) => [group.id, ...getIds(pair)])).toEqual(
      questionGroups.map(({ id, thingCardId, purposeCardId }) => [id, thingCardId, purposeCardId]),
    );
  });

  test('has unique row keys', () => {
    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });
});

describe('the cards of a set', () => {
  test('are in built-in order, without unknown or repeated ids', () => {
    const setCards = getSetCards(['thing-bowl', 'unknown-card', 'want-water', 'thing-bowl']);

    expect(getIds(setCards)).toEqual(['want-water', 'thing-bowl']);
  });

  test.each(['know-cup-thing', 'know-cup-purpose'])('include the whole group of %s', (cardId) => {
    expect(getIds(getSetCards([cardId]))).toEqual(['know-cup-thing', 'know-cup-purpose']);
  });
});
