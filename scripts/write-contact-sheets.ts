// Usage: tsx scripts/write-contact-sheets.ts [--output DIRECTORY] [--size PIXELS] [FILE...]
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import type { Composition } from './pictures/composition-schema';
import { drawComposition } from './pictures/draw-composition';
import { loadCompositions } from './pictures/load-compositions';
import { renderPng } from './pictures/rasterize';
import { listJsonFiles } from './support/json';
import { COMPOSITIONS_DIRECTORY, OUTPUT_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

const PICTURES_PER_SHEET = 30;
const COLUMN_COUNT = 6;
const GAP = 12;
const LABEL_HEIGHT = 20;
const PICTURE_BACKGROUND = '<rect width="128" height="128" fill="#FFF8EC"/>';
const SHEET_BACKGROUND = '#E4E0D8';

function createLabel(pictureNumber: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="${LABEL_HEIGHT}">` +
      `<text y="15" font-family="sans-serif" font-size="14">${pictureNumber}</text></svg>`,
  );
}

async function writeSheet(
  compositions: Composition[],
  pictureSize: number,
  filePath: string,
): Promise<void> {
  const cellWidth = pictureSize + GAP;
  const cellHeight = pictureSize + LABEL_HEIGHT;
  const overlays: OverlayOptions[] = [];
  for (const [index, composition] of compositions.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
    const markup = PICTURE_BACKGROUND + drawComposition(composition);
    const picture = await renderPng(composition.id, markup, pictureSize);
    overlays.push(
      { input: createLabel(index + 1), left, top },
      { input: picture, left, top: top + LABEL_HEIGHT },
    );
  }
  const width = GAP + Math.min(COLUMN_COUNT, compositions.length) * cellWidth;
  const height = GAP + Math.ceil(compositions.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: SHEET_BACKGROUND } })
    .composite(overlays)
    .toFile(filePath);
}

async function writeContactSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: path.join(OUTPUT_DIRECTORY, 'contact-sheets') },
      size: { type: 'string', default: '160' },
    },
  });
  const pictureSize = Number(values.size);
  if (!Number.isInteger(pictureSize) || pictureSize < 32) {
    throw new Error(`--size must be an integer of at least 32, received "${values.size}"`);
  }
  const filePaths = positionals.length > 0 ? positionals : listJsonFiles(COMPOSITIONS_DIRECTORY);
  const compositions = loadCompositions(filePaths);
  const [firstFilePath = ''] = filePaths;
  const baseName = filePaths.length === 1 ? path.basename(firstFilePath, '.json') : 'sheet';

  fs.mkdirSync(values.output, { recursive: true });
  for (let offset = 0; offset < compositions.length; offset += PICTURES_PER_SHEET) {
    const sheetCompositions = compositions.slice(offset, offset + PICTURES_PER_SHEET);
    const sheetPath = path.join(
      values.output,
      `${baseName}-${offset / PICTURES_PER_SHEET + 1}.png`,
    );
    await writeSheet(sheetCompositions, pictureSize, sheetPath);
    const key = sheetCompositions.map(({ id }, index) => `${index + 1} ${id}`).join(', ');
    console.log(`${sheetPath}\n  ${key}`);
  }
}

runScript(writeContactSheets);
