// Writes output/review-sheet.html: every card's picture and sentences in one printable file.
import fs from 'node:fs';
import path from 'node:path';
import { drawComposition } from './pictures/draw-composition';
import { loadCompositions } from './pictures/load-compositions';
import { renderWebp } from './pictures/rasterize';
import { createReviewSheetHtml } from './review-sheet/create-html';
import { loadContent } from './review-sheet/load-content';
import { listJsonFiles } from './support/json';
import { COMPOSITIONS_DIRECTORY, CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

const PICTURE_SIZE = 240;

async function renderPictureUrls(): Promise<Map<string, string>> {
  const pictureUrls = new Map<string, string>();
  for (const composition of loadCompositions(listJsonFiles(COMPOSITIONS_DIRECTORY))) {
    const image = await renderWebp(composition.id, drawComposition(composition), PICTURE_SIZE);
    pictureUrls.set(composition.id, `data:image/webp;base64,${image.toString('base64')}`);
  }
  return pictureUrls;
}

async function writeReviewSheet(): Promise<void> {
  const content = loadContent(CONTENT_DIRECTORY);
  const html = createReviewSheetHtml(content, await renderPictureUrls());
  const filePath = path.join(OUTPUT_DIRECTORY, 'review-sheet.html');
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(filePath, html);
  console.log(filePath);
}

runScript(writeReviewSheet);
