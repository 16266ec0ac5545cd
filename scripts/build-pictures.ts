// Renders every composition to assets/cards/<id>.webp and writes assets/cards/index.ts.
import path from 'node:path';
import { buildPictures } from './pictures/build';
import { ASSETS_DIRECTORY, COMPOSITIONS_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

runScript(async () => {
  const { pictureCount, renderedIds, deletedFileNames } = await buildPictures(
    COMPOSITIONS_DIRECTORY,
    path.join(ASSETS_DIRECTORY, 'cards'),
  );
  console.log(
    `${pictureCount} pictures: ${renderedIds.length} rendered, ${deletedFileNames.length} deleted`,
  );
});
