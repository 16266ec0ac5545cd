import { z } from 'zod';
import { runWithErrorContext } from '../support/errors';
import { parseWithSchema, readJsonFile } from '../support/json';
import { compositionSchema, type Composition } from './composition-schema';

const compositionFileSchema = z.array(z.looseObject({ id: z.string() }));

/** Reads and validates `filePaths` in order. Throws on an invalid composition or a duplicate id. */
export function loadCompositions(filePaths: string[]): Composition[] {
  const compositions: Composition[] = [];
  const filePathById = new Map<string, string>();
  for (const filePath of filePaths) {
    for (const entry of readJsonFile(filePath, compositionFileSchema)) {
      const firstFilePath = filePathById.get(entry.id);
      if (firstFilePath) {
        throw new Error(
          `Duplicate composition id "${entry.id}" in ${firstFilePath} and ${filePath}`,
        );
      }
      filePathById.set(entry.id, filePath);
      compositions.push(
        runWithErrorContext(`Composition "${entry.id}" in ${filePath}`, () =>
          parseWithSchema(compositionSchema, entry),
        ),
      );
    }
  }
  return compositions;
}
