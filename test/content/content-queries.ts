import fs from 'node:fs';
import path from 'node:path';
import { cards, parts, questionGroups, subcategories, topics } from '@/lib/content/library';
import { getCardText, getQuestionText, getTitle, type Locale } from '@/lib/content/locale';
import type { Card, Topic } from '@/lib/content/types';
import { groupBy } from '@/lib/group-by';
import { listJsonFiles } from '@/scripts/support/json';
import { CONTENT_DIRECTORY } from '@/scripts/support/paths';
import { getIds } from '../support/ids';

export interface TextEntry {
  id: string;
  text: string;
}

export const cardFileNames = listJsonFiles(path.join(CONTENT_DIRECTORY, 'cards')).map(
  (filePath) => `cards/${path.basename(filePath)}`,
);

/** Reads a file of content/ from disk, bypassing the library's imports. */
export function readContentFile<Item>(relativePath: string): Item[] {
  return JSON.parse(fs.readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8'));
}

/** A grid is a sub-category, or a part that has none. */
export function getGridId(item: Card | Topic): string {
  return item.subcategoryId ?? item.partId;
}

export function getGridCards(gridId: string): Card[] {
  return cards.filter((card) => getGridId(card) === gridId);
}

/** Returns one list of ids for each key that more than one item has. */
export function findDuplicates<Item extends { id: string }>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): string[][] {
  return [...groupBy(items, getKey).values()].filter((group) => group.length > 1).map(getIds);
}

export function getCardTexts(locale: Locale): TextEntry[] {
  return cards.map((card) => ({ id: card.id, text: getCardText(card, locale) }));
}

export function getQuestionTexts(locale: Locale): TextEntry[] {
  return questionGroups.map((group) => ({ id: group.id, text: getQuestionText(group, locale) }));
}

export function getTitleTexts(locale: Locale): TextEntry[] {
  return [...parts, ...subcategories, ...topics].map((item) => ({
    id: item.id,
    text: getTitle(item, locale),
  }));
}

export function getAllTexts(locale: Locale): TextEntry[] {
  return [...getCardTexts(locale), ...getQuestionTexts(locale), ...getTitleTexts(locale)];
}
