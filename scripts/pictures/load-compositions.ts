import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { compositionSchema, type Composition } from './composition-schema';
import { runWithErrorContext } from './errors';
import { parseWithSchema, readJsonFile } from './json';

const compositionFileSchema = z.array(z.looseObject({ id: z.string() }));

export function listCompositionFiles(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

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
