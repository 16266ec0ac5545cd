import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@/scripts/support/paths';

/** Reads every TypeScript file under `directories`, which are relative to the project. */
export function readSourceFiles(directories: string[]) {
  return directories
    .map((directory) => path.join(PROJECT_DIRECTORY, directory))
    .flatMap((directory) =>
      fs
        .readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => ({ filePath, text: fs.readFileSync(filePath, 'utf8') }));
}
