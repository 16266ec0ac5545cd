import { getPart, getTopic } from '@/lib/content/library';
import type { Card, Part, Topic } from '@/lib/content/types';
import { groupBy } from '@/lib/group-by';

/** `cardIds` are the cards that the row's checkbox acts on. */
export type ChecklistRow = { key: string; cardIds: string[] } & (
  | { type: 'part'; part: Part }
  | { type: 'topic'; topic: Topic; isExpanded: boolean }
  | { type: 'card'; card: Card }
);

function getIds(cards: Card[]): string[] {
  return cards.map((card) => card.id);
}

/** Groups `cards` by part and topic, keeping the order in which each first appears. */
export function buildChecklistRows(
  cards: readonly Card[],
  isTopicExpanded: (topicId: string) => boolean,
): ChecklistRow[] {
  const rows: ChecklistRow[] = [];
  for (const [partId, partCards] of groupBy(cards, (card) => card.partId)) {
    const part = getPart(partId);
    rows.push({ type: 'part', key: `part:${partId}`, part, cardIds: getIds(partCards) });

    for (const [topicId, topicCards] of groupBy(partCards, (card) => card.topicId)) {
      const topic = getTopic(topicId);
      const isExpanded = isTopicExpanded(topicId);
      const cardIds = getIds(topicCards);
      rows.push({ type: 'topic', key: `topic:${topicId}`, topic, isExpanded, cardIds });
      if (!isExpanded) continue;
      for (const card of topicCards) {
        rows.push({ type: 'card', key: card.id, card, cardIds: [card.id] });
      }
    }
  }
  return rows;
}
