import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { getAllTexts, type TextEntry } from './content-queries';

const CSPELL_PATH = path.resolve(__dirname, '../../node_modules/cspell/bin.mjs');
const FIXTURES_DIRECTORY = path.resolve(__dirname, '../fixtures');
const ENGLISH_CONFIG = 'cspell-english.json';
const VIETNAMESE_CONFIG = 'cspell-vietnamese.json';

/** Runs cspell on `entries` and returns "<id>: <word>" for each word that it rejects. */
function findMisspellings(entries: TextEntry[], configFileName: string): string[] {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    [
      CSPELL_PATH,
      'lint',
      'stdin://content.txt',
      `--config=${path.join(FIXTURES_DIRECTORY, configFileName)}`,
      '--issue-template=$row $text',
      '--no-config-search',
      '--no-color',
      '--no-progress',
      '--no-summary',
    ],
    { input: entries.map(({ text }) => text).join('\n'), encoding: 'utf8' },
  );
  const issues = [...stdout.matchAll(/^(\d+) (.+)$/gm)];
  if (status !== 0 && issues.length === 0) {
    throw new Error(`cspell exited with status ${status}: ${stderr}`);
  }
  return issues.map(([, lineNumber, word]) => `${entries[Number(lineNumber) - 1]?.id}: ${word}`);
}

test('the English text has no misspelling', () => {
  expect(findMisspellings(getAllTexts('en'), ENGLISH_CONFIG)).toEqual([]);
});

test.each(['vi-N', 'vi-S'] as const)('the %s text has no misspelling', (locale) => {
  expect(findMisspellings(getAllTexts(locale), VIETNAMESE_CONFIG)).toEqual([]);
});

// With its default settings, cspell skips short words, ignores accents and accepts any English word.
test('the English configuration rejects typos, US spelling and Vietnamese', () => {
  const entries = [{ id: 'sample', text: 'I wnt the color sữa.' }];

  expect(findMisspellings(entries, ENGLISH_CONFIG)).toEqual([
    'sample: wnt',
    'sample: color',
    'sample: sữa',
  ]);
});

test('the Vietnamese configuration rejects missing accents, old tone placement and English', () => {
  const entries = [{ id: 'sample', text: 'Con muon uống water cho khỏe.' }];

  expect(findMisspellings(entries, VIETNAMESE_CONFIG)).toEqual([
    'sample: muon',
    'sample: water',
    'sample: khỏe',
  ]);
});
