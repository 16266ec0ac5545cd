import { cards, parts, questionGroups, subcategories, topics } from '@/lib/content/library';
import type { Card } from '@/lib/content/types';
import { groupBy } from '@/lib/group-by';
import { getIds } from '../support/ids';
import { cardFileNames, getGridId, readContentFile } from './content-queries';

const MAX_TOPIC_CARD_COUNT = 30;

const fileCards = cardFileNames.flatMap((fileName) => readContentFile<Card>(fileName));
const cardsByTopicId = groupBy(cards, (card) => card.topicId);

function getPartGridIds(partId: string): string[] {
  const subcategoryIds = getIds(subcategories.filter((item) => item.partId === partId));
  return subcategoryIds.length > 0 ? subcategoryIds : [partId];
}

/** Returns the ids of the items whose `order` is not their 1-based index in their list. */
function findMisorderedIds(lists: Iterable<{ id: string; order: number }[]>): string[] {
  return [...lists].flatMap((list) =>
    getIds(list.filter((item, index) => item.order !== index + 1)),
  );
}

describe('references', () => {
  test('the library holds every card of every file in content/cards', () => {
    const libraryIds = getIds(cards);

    expect(getIds(fileCards).filter((id) => !libraryIds.includes(id))).toEqual([]);
  });

  test('every sub-category belongs to an existing part', () => {
    const partIds = getIds(parts);

    expect(getIds(subcategories.filter((item) => !partIds.includes(item.partId)))).toEqual([]);
  });

  test('every topic belongs to a grid of its part', () => {
    const invalidTopics = topics.filter(
      (topic) => !getPartGridIds(topic.partId).includes(getGridId(topic)),
    );

    expect(getIds(invalidTopics)).toEqual([]);
  });

  test('every card belongs to an existing topic with the same part and sub-category', () => {
    const invalidCards = fileCards.filter((card) => {
      const topic = topics.find(({ id }) => id === card.topicId);
      return topic?.partId !== card.partId || topic.subcategoryId !== card.subcategoryId;
    });

    expect(getIds(invalidCards)).toEqual([]);
  });
});

describe('topics', () => {
  test('every topic has a card', () => {
    expect(getIds(topics.filter((topic) => !cardsByTopicId.has(topic.id)))).toEqual([]);
  });

  test(`no topic has more than ${MAX_TOPIC_CARD_COUNT} cards`, () => {
    const oversizedTopicIds = [...cardsByTopicId]
      .filter(([, topicCards]) => topicCards.length > MAX_TOPIC_CARD_COUNT)
      .map(([topicId]) => topicId);

    expect(oversizedTopicIds).toEqual([]);
  });
});

// The app displays array order and does not sort.
describe('order', () => {
  test('parts are stored in their order', () => {
    expect(findMisorderedIds([parts])).toEqual([]);
  });

  test('the sub-categories of a part are stored in their order', () => {
    expect(findMisorderedIds(groupBy(subcategories, (item) => item.partId).values())).toEqual([]);
  });

  test('the topics of a grid are stored in their order', () => {
    expect(findMisorderedIds(groupBy(topics, getGridId).values())).toEqual([]);
  });

  test('the cards of a topic are stored in their order', () => {
    expect(findMisorderedIds(cardsByTopicId.values())).toEqual([]);
  });

  test('topics are stored by part, then by sub-category', () => {
    const gridIds = getIds(parts).flatMap(getPartGridIds);
    const sortedTopics = gridIds.flatMap((gridId) =>
      topics.filter((topic) => getGridId(topic) === gridId),
    );

    expect(getIds(topics)).toEqual(getIds(sortedTopics));
  });
});

describe('question groups', () => {
  test('every I know card belongs to an existing group', () => {
    const groupIds = new Set<string | null>(getIds(questionGroups));
    const invalidCards = cards.filter(
      (card) => card.partId === 'know' && !groupIds.has(card.groupId),
    );

    expect(getIds(invalidCards)).toEqual([]);
  });

  test('every card outside I know is single and has no group', () => {
    const invalidCards = cards.filter(
      (card) => card.partId !== 'know' && (card.role !== 'single' || card.groupId !== null),
    );

    expect(getIds(invalidCards)).toEqual([]);
  });

  test('every group has exactly the thing card and the purpose card that it names', () => {
    const actualMembers = questionGroups.map((group) => ({
      groupId: group.id,
      cards: cards
        .filter((card) => card.groupId === group.id)
        .map(({ id, role }) => ({ id, role })),
    }));
    const expectedMembers = questionGroups.map((group) => ({
      groupId: group.id,
      cards: [
        { id: group.thingCardId, role: 'thing' },
        { id: group.purposeCardId, role: 'purpose' },
      ],
    }));

    expect(actualMembers).toEqual(expectedMembers);
  });

  test('every purpose card directly follows its thing card in the same topic', () => {
    const invalidCards = cards.filter((card, index) => {
      const previousCard = cards[index - 1];
      const followsThingCard =
        previousCard?.groupId === card.groupId && previousCard.topicId === card.topicId;
      return card.role === 'purpose' && !followsThingCard;
    });

    expect(getIds(invalidCards)).toEqual([]);
  });
});
