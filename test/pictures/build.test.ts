import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildPictures } from '@/scripts/pictures/build';
import { createTemporaryProject, type TemporaryProject } from './temporary-project';

const arrow = { id: 'arrow', template: 'thing', source: 'mark:arrow' };
const red = { id: 'red', template: 'colour', colour: '#E5252A' };

let project: TemporaryProject;

beforeEach(() => {
  project = createTemporaryProject();
});

afterEach(() => {
  project.deleteFiles();
});

function buildCompositions(compositions: object[]) {
  project.writeCompositions('topic.json', compositions);
  return buildPictures(project.compositionsDirectory, project.outputDirectory);
}

function getOutputPath(fileName: string) {
  return path.join(project.outputDirectory, fileName);
}

test('renders a composition to a transparent 512 px WebP file', async () => {
  await buildCompositions([arrow]);

  const metadata = await sharp(getOutputPath('arrow.webp')).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 512, hasAlpha: true });
});

test('writes an index module that requires each picture', async () => {
  await buildCompositions([arrow]);

  expect(fs.readFileSync(getOutputPath('index.ts'), 'utf8')).toContain(
    "'arrow': () => require('./arrow.webp')",
  );
});

test('renders nothing when no composition changed', async () => {
  await buildCompositions([arrow, red]);

  const { renderedIds } = await buildCompositions([arrow, red]);

  expect(renderedIds).toEqual([]);
});

test('renders only the composition that changed', async () => {
  await buildCompositions([arrow, red]);

  const { renderedIds } = await buildCompositions([{ ...arrow, flip: true }, red]);

  expect(renderedIds).toEqual(['arrow']);
});

test('renders a picture again when its output file is missing', async () => {
  await buildCompositions([arrow, red]);
  fs.rmSync(getOutputPath('red.webp'));

  const { renderedIds } = await buildCompositions([arrow, red]);

  expect(renderedIds).toEqual(['red']);
});

test('does not rewrite the index module when the ids are unchanged', async () => {
  await buildCompositions([arrow]);
  fs.utimesSync(getOutputPath('index.ts'), 0, 0);

  await buildCompositions([{ ...arrow, flip: true }]);

  expect(fs.statSync(getOutputPath('index.ts')).mtimeMs).toBe(0);
});

test('deletes the output file of a removed composition', async () => {
  await buildCompositions([arrow, red]);

  await buildCompositions([arrow]);

  expect(fs.existsSync(getOutputPath('red.webp'))).toBe(false);
});
