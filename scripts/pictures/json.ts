import fs from 'node:fs';
import { z } from 'zod';
import { runWithErrorContext } from './errors';

export function parseWithSchema<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function readJsonFile<Output>(filePath: string, schema: z.ZodType<Output>): Output {
  return runWithErrorContext(filePath, () =>
    parseWithSchema(schema, JSON.parse(fs.readFileSync(filePath, 'utf8'))),
  );
}
