import {
  BASIC_NEEDS_CARD_IDS,
  cards,
  parts,
  questionGroups,
  SAMPLE_CARD_ID,
  subcategories,
  topics,
} from '@/lib/content/library';
import releasedCardIds from '@/test/fixtures/released-card-ids.json';
import { getIds } from '../support/ids';
import { findDuplicates, getGridId } from './content-queries';

const ID_PREFIX_BY_GRID_ID: Record<string, string> = {
  know: 'know-',
  want: 'want-',
  body: 'body-',
  mind: 'mind-',
  things: 'thing-',
  colours: 'colour-',
  seeing: 'seeing-',
  hearing: 'hearing-',
};

const cardIds = getIds(cards);

test.each<{ name: string; items: readonly { id: string }[] }>([
  { name: 'part', items: parts },
  { name: 'sub-category', items: subcategories },
  { name: 'topic', items: topics },
  { name: 'question group', items: questionGroups },
  { name: 'card', items: cards },
])('every $name id is unique', ({ items }) => {
  expect(findDuplicates(items, (item) => item.id)).toEqual([]);
});

test('every card id starts with the prefix of its grid', () => {
  const invalidCards = cards.filter((card) => {
    const prefix = ID_PREFIX_BY_GRID_ID[getGridId(card)];
    return prefix === undefined || !card.id.startsWith(prefix);
  });

  expect(getIds(invalidCards)).toEqual([]);
});

test('every card id that the app references exists', () => {
  const referencedIds = [...BASIC_NEEDS_CARD_IDS, SAMPLE_CARD_ID];

  expect(referencedIds.filter((id) => !cardIds.includes(id))).toEqual([]);
});

// Stored photos, recordings and sets reference card ids, so removing or renaming one orphans them.
test('every released card id still exists', () => {
  expect(releasedCardIds.filter((id) => !cardIds.includes(id))).toEqual([]);
});

test('every card id is listed in released-card-ids.json', () => {
  expect(cardIds.filter((id) => !releasedCardIds.includes(id))).toEqual([]);
});
