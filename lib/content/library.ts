import partsJson from '@/content/parts.json';
import questionGroupsJson from '@/content/question-groups.json';
import subcategoriesJson from '@/content/subcategories.json';
import topicsJson from '@/content/topics.json';
import { groupBy } from '@/lib/group-by';
import { cardFiles } from './card-files';
import type { Card, Part, QuestionGroup, Subcategory, Topic } from './types';

// The tests validate the bundled files, including their order, so launch does not.
export const parts = partsJson as Part[];
export const subcategories = subcategoriesJson as Subcategory[];
export const topics = topicsJson as Topic[];
export const questionGroups = questionGroupsJson as QuestionGroup[];

const cardsByTopicId = groupBy(cardFiles.flat() as Card[], (card) => card.topicId);

/** Every card in display order: by part, sub-category, topic, then position. */
export const cards: readonly Card[] = topics.flatMap((topic) => cardsByTopicId.get(topic.id) ?? []);

/** No, help, toilet and pain: what the Set editor offers to add to a set that hides them. */
export const BASIC_NEEDS_CARD_IDS = ['want-no', 'want-help', 'want-toilet', 'body-hurts-here'];

/** Shown and spoken as the sample in Settings. */
export const SAMPLE_CARD_ID = 'want-water';

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a lookup for ids that come from built-in content, where a miss is a programming error. */
function createLookup<Item>(itemsById: Map<string, Item>, itemType: string) {
  return (id: string): Item => {
    const item = itemsById.get(id);
    if (!item) throw new Error(`Unknown ${itemType} id "${id}"`);
    return item;
  };
}

const cardsById = indexById(cards);

export const getCard = createLookup(cardsById, 'card');
export const getPart = createLookup(indexById(parts), 'part');
export const getSubcategory = createLookup(indexById(subcategories), 'subcategory');
export const getTopic = createLookup(indexById(topics), 'topic');
export const getQuestionGroup = createLookup(indexById(questionGroups), 'question group');

/** Looks up an id from a route or a stored record, which may name no card of this release. */
export function findCard(cardId: string): Card | undefined {
  return cardsById.get(cardId);
}

export function findCards(cardIds: readonly string[]): Card[] {
  return cardIds.map(findCard).filter((card) => card !== undefined);
}

export function getPartSubcategories(partId: string | null): Subcategory[] {
  return subcategories.filter((subcategory) => subcategory.partId === partId);
}
