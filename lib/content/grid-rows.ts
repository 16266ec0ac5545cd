import { groupBy } from '@/lib/group-by';
import { cards, getQuestionGroup } from './library';
import type { Card, QuestionGroup } from './types';

export interface GroupCards {
  group: QuestionGroup;
  cards: Card[];
}

export type GridRow = { key: string; topicId: string } & (
  { type: 'cards'; cards: Card[] } | { type: 'groups'; groups: GroupCards[] }
);

/** The cards that a set shows, in built-in order. Either card of a question group shows both. */
export function getSetCards(setCardIds: readonly string[]): Card[] {
  const cardIds = new Set(setCardIds);
  return cards.filter((card) => {
    if (card.groupId === null) return cardIds.has(card.id);
    const group = getQuestionGroup(card.groupId);
    return cardIds.has(group.thingCardId) || cardIds.has(group.purposeCardId);
  });
}

export function getGroupsPerRow(columnCount: number): number {
  return Math.max(1, Math.floor(columnCount / 2));
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

function buildTopicRows(topicId: string, topicCards: Card[], columnCount: number): GridRow[] {
  const groups: GroupCards[] = [];
  for (const [groupId, groupCards] of groupBy(topicCards, (card) => card.groupId)) {
    if (groupId !== null) groups.push({ group: getQuestionGroup(groupId), cards: groupCards });
  }
  if (groups.length > 0) {
    return splitIntoChunks(groups, getGroupsPerRow(columnCount)).map((rowGroups, index) => ({
      type: 'groups',
      key: `${topicId}:${index}`,
      topicId,
      groups: rowGroups,
    }));
  }
  return splitIntoChunks(topicCards, columnCount).map((rowCards, index) => ({
    type: 'cards',
    key: `${topicId}:${index}`,
    topicId,
    cards: rowCards,
  }));
}

/** Lays out one grid. Each topic starts on a new row, and a question group is never split. */
export function buildGridRows(gridCards: readonly Card[], columnCount: number): GridRow[] {
  return [...groupBy(gridCards, (card) => card.topicId)].flatMap(([topicId, topicCards]) =>
    buildTopicRows(topicId, topicCards, columnCount),
  );
}
