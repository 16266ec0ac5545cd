import { z } from 'zod';
import type { Card, Part, QuestionGroup, Subcategory, Topic } from '@/lib/content/types';
import { cardFileNames, readContentFile } from './content-queries';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const partIdSchema = z.enum(['know', 'want', 'feel', 'see']);
const textSchema = z.string().min(1);
const orderSchema = z.int().positive();

const navigationFields = {
  titleVi: textSchema,
  titleEn: textSchema,
  imageAsset: idSchema,
  order: orderSchema,
};

const partSchema: z.ZodType<Part> = z.strictObject({ id: partIdSchema, ...navigationFields });

const subcategorySchema: z.ZodType<Subcategory> = z.strictObject({
  id: idSchema,
  partId: partIdSchema,
  ...navigationFields,
});

const topicSchema: z.ZodType<Topic> = z.strictObject({
  id: idSchema,
  partId: partIdSchema,
  subcategoryId: idSchema.nullable(),
  ...navigationFields,
});

const questionGroupSchema: z.ZodType<QuestionGroup> = z.strictObject({
  id: idSchema,
  questionVi: textSchema,
  questionEn: textSchema,
  thingCardId: idSchema,
  purposeCardId: idSchema,
});

const cardSchema: z.ZodType<Card> = z.strictObject({
  id: idSchema,
  partId: partIdSchema,
  subcategoryId: idSchema.nullable(),
  topicId: idSchema,
  groupId: idSchema.nullable(),
  role: z.enum(['thing', 'purpose', 'single']),
  textEn: textSchema,
  textViNorth: textSchema,
  textViSouth: textSchema,
  imageAsset: idSchema,
  order: orderSchema,
});

const contentFiles = [
  { fileName: 'parts.json', schema: partSchema },
  { fileName: 'subcategories.json', schema: subcategorySchema },
  { fileName: 'topics.json', schema: topicSchema },
  { fileName: 'question-groups.json', schema: questionGroupSchema },
  ...cardFileNames.map((fileName) => ({ fileName, schema: cardSchema })),
];

test.each(contentFiles)('$fileName matches its schema', ({ fileName, schema }) => {
  const errors = readContentFile<{ id: string }>(fileName).flatMap((item) => {
    const { error } = schema.safeParse(item);
    return error ? [`${item.id}: ${z.prettifyError(error)}`] : [];
  });

  expect(errors).toEqual([]);
});
