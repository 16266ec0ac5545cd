import fs from 'node:fs';
import path from 'node:path';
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

/** Returns the paths of the JSON files in `directory`, sorted by name. */
export function listJsonFiles(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}
