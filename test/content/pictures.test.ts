import fs from 'node:fs';
import path from 'node:path';
import { cards, parts, subcategories, topics } from '@/lib/content/library';
import { drawComposition } from '@/scripts/pictures/draw-composition';
import { loadCompositions } from '@/scripts/pictures/load-compositions';
import { listJsonFiles } from '@/scripts/support/json';
import { ART_DIRECTORY, ASSETS_DIRECTORY, COMPOSITIONS_DIRECTORY } from '@/scripts/support/paths';
import { expandTemplate } from '@/scripts/pictures/templates';
import { getIds } from '../support/ids';
import { findDuplicates, getGridId } from './content-queries';

const MAX_TOTAL_BYTES = 16_000_000;
const PICTURES_DIRECTORY = path.join(ASSETS_DIRECTORY, 'cards');

/** Compositions that the app's code names directly. */
const APP_COMPOSITION_IDS = ['brand-bird'];

const compositions = loadCompositions(listJsonFiles(COMPOSITIONS_DIRECTORY));
const compositionIds = getIds(compositions);
const illustratedItems = [...parts, ...subcategories, ...topics, ...cards];

function listFileNames(directory: string, extension: string): string[] {
  return fs.readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
}

describe('compositions', () => {
  test('every imageAsset has a composition', () => {
    const invalidItems = illustratedItems.filter(
      (item) => !compositionIds.includes(item.imageAsset),
    );

    expect(getIds(invalidItems)).toEqual([]);
  });

  test('every composition that the app references exists', () => {
    expect(APP_COMPOSITION_IDS.filter((id) => !compositionIds.includes(id))).toEqual([]);
  });

  test('every composition is used', () => {
    const usedIds = [...APP_COMPOSITION_IDS, ...illustratedItems.map((item) => item.imageAsset)];

    expect(compositionIds.filter((id) => !usedIds.includes(id))).toEqual([]);
  });

  test.each([
    { directory: 'objects', namespace: 'object' },
    { directory: 'marks', namespace: 'mark' },
  ])('every SVG file in art/$directory is used', ({ directory, namespace }) => {
    const layersJson = JSON.stringify(compositions.map(expandTemplate));
    const unusedFileNames = listFileNames(path.join(ART_DIRECTORY, directory), '.svg').filter(
      (fileName) => !layersJson.includes(`"${namespace}:${path.basename(fileName, '.svg')}"`),
    );

    expect(unusedFileNames).toEqual([]);
  });

  test('no two cards of a grid have the same imageAsset', () => {
    expect(findDuplicates(cards, (card) => `${getGridId(card)} ${card.imageAsset}`)).toEqual([]);
  });

  test('no two cards of a grid have compositions that draw the same markup', () => {
    const markupById = new Map(compositions.map((item) => [item.id, drawComposition(item)]));

    expect(
      findDuplicates(cards, (card) => `${getGridId(card)} ${markupById.get(card.imageAsset)}`),
    ).toEqual([]);
  });
});

// `npm test` builds the pictures first.
describe('built pictures', () => {
  test('every composition has a built picture', () => {
    const fileNames = listFileNames(PICTURES_DIRECTORY, '.webp');

    expect(compositionIds.filter((id) => !fileNames.includes(`${id}.webp`))).toEqual([]);
  });

  test('the built pictures total under 16 MB', () => {
    const totalBytes = listFileNames(PICTURES_DIRECTORY, '.webp')
      .map((fileName) => fs.statSync(path.join(PICTURES_DIRECTORY, fileName)).size)
      .reduce((sum, byteCount) => sum + byteCount, 0);

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});
