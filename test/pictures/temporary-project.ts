import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Creates a temporary directory with an empty compositions directory. */
export function createTemporaryProject() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'liu-lo-pictures-'));
  const compositionsDirectory = path.join(rootDirectory, 'compositions');
  fs.mkdirSync(compositionsDirectory);

  return {
    compositionsDirectory,
    outputDirectory: path.join(rootDirectory, 'cards'),
    writeCompositions(fileName: string, compositions: object[]) {
      const filePath = path.join(compositionsDirectory, fileName);
      fs.writeFileSync(filePath, JSON.stringify(compositions));
      return filePath;
    },
    deleteFiles() {
      fs.rmSync(rootDirectory, { recursive: true });
    },
  };
}

export type TemporaryProject = ReturnType<typeof createTemporaryProject>;
