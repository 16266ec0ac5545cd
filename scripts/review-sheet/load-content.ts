import path from 'node:path';
import { z } from 'zod';
import { listJsonFiles, readJsonFile } from '../support/json';

// These schemas hold only the fields that the review sheet prints.
const topicSchema = z.object({
  id: z.string(),
  titleVi: z.string(),
  titleEn: z.string(),
});

const questionGroupSchema = z.object({
  questionVi: z.string(),
  questionEn: z.string(),
  thingCardId: z.string(),
});

const cardSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  textEn: z.string(),
  textViNorth: z.string(),
  textViSouth: z.string(),
  imageAsset: z.string(),
  order: z.number(),
});

export type Topic = z.infer<typeof topicSchema>;
export type QuestionGroup = z.infer<typeof questionGroupSchema>;
export type Card = z.infer<typeof cardSchema>;

export interface Content {
  topics: Topic[];
  questionGroups: QuestionGroup[];
  cards: Card[];
}

export function loadContent(contentDirectory: string): Content {
  return {
    topics: readJsonFile(path.join(contentDirectory, 'topics.json'), z.array(topicSchema)),
    questionGroups: readJsonFile(
      path.join(contentDirectory, 'question-groups.json'),
      z.array(questionGroupSchema),
    ),
    cards: listJsonFiles(path.join(contentDirectory, 'cards')).flatMap((filePath) =>
      readJsonFile(filePath, z.array(cardSchema)),
    ),
  };
}
