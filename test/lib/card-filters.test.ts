import { filterCards, NO_FILTERS } from '@/lib/content/card-filters';
import { findCards } from '@/lib/content/library';

const CARD_IDS = ['thing-bowl', 'want-water', 'colour-red', 'thing-cow'];

const RECORD_LOOKUP = {
  isInSet: (cardId) => ['want-water', 'thing-cow'].includes(cardId),
  hasRecording: (cardId) => ['want-water', 'thing-bowl'].includes(cardId),
  hasPhoto: (cardId) => ['colour-red', 'thing-bowl'].includes(cardId),
};

test.each([
  [{}, CARD_IDS],
  [{ partId: 'see' }, ['thing-bowl', 'colour-red', 'thing-cow']],
  [{ subcategoryId: 'things' }, ['thing-bowl', 'thing-cow']],
  [{ topicId: 'things-kitchen' }, ['thing-bowl']],
  [{ setId: 'a' }, ['want-water', 'thing-cow']],
  [{ hasRecording: true }, ['thing-bowl', 'want-water']],
  [{ hasRecording: false }, ['colour-red', 'thing-cow']],
  [{ hasPhoto: true }, ['thing-bowl', 'colour-red']],
  [{ partId: 'see', hasRecording: false, hasPhoto: true }, ['colour-red']],
  [{ setId: 'a', hasPhoto: true }, []],
])('the filters %j keep %j, in the given order', (filters, expectedIds) => {
  const filteredCards = filterCards(
    findCards(CARD_IDS),
    { ...NO_FILTERS, ...filters },
    RECORD_LOOKUP,
  );

  expect(filteredCards.map((card) => card.id)).toEqual(expectedIds);
});
