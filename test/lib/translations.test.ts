import en from '@/lib/i18n/en.json';
import vi from '@/lib/i18n/vi.json';
import { readSourceFiles } from '../support/source-files';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function mapMessages(catalog, convertMessage) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, message]) => [key, convertMessage(message)]),
  );
}

function findKeys(catalog, isMatch) {
  return flattenCatalog(catalog)
    .filter(([key, message]) => isMatch(message, key))
    .map(([key]) => key);
}

function getPlaceholders(message) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

/** A key is used as a literal, or by a template whose variable part is a literal in the source. */
function createUsageCheck(source) {
  const templatePatterns = [...source.matchAll(/\bt\(`([\w.]+)\$\{[^}]+\}([\w.]*)`/g)].map(
    ([, prefix, suffix]) => new RegExp(`^${prefix}([\\w-]+)${suffix}$`),
  );
  const hasLiteral = (text) => source.includes(`'${text}'`) || /^\d+$/.test(text);
  return (key) =>
    hasLiteral(key) ||
    templatePatterns.some((pattern) => pattern.test(key) && hasLiteral(key.match(pattern)[1]));
}

test('both languages have the same keys', () => {
  expect(findKeys(vi, () => true).sort()).toEqual(findKeys(en, () => true).sort());
});

test('each message has the same placeholders in both languages', () => {
  expect(mapMessages(vi, getPlaceholders)).toEqual(mapMessages(en, getPlaceholders));
});

test('each message has the same number of paragraphs in both languages', () => {
  const countParagraphs = (message) => message.split('\n').length;

  expect(mapMessages(vi, countParagraphs)).toEqual(mapMessages(en, countParagraphs));
});

test('the source uses every key', () => {
  const sourceFiles = readSourceFiles(['app', 'components', 'lib']);
  const isUsed = createUsageCheck(sourceFiles.map(({ text }) => text).join('\n'));

  expect(findKeys(en, (_message, key) => !isUsed(key.replace(PLURAL_SUFFIX, '')))).toEqual([]);
});

describe.each([
  ['English', en],
  ['Vietnamese', vi],
])('the %s catalog', (_language, catalog) => {
  test('is in NFC', () => {
    expect(findKeys(catalog, (message) => message !== message.normalize('NFC'))).toEqual([]);
  });

  test('has no empty message and no stray spaces', () => {
    expect(findKeys(catalog, (message) => /^$|^\s|\s$| {2}/.test(message))).toEqual([]);
  });

  test('has both plural forms of each counted message', () => {
    const getStems = (suffix) =>
      findKeys(catalog, (_message, key) => key.endsWith(suffix)).map((key) =>
        key.replace(PLURAL_SUFFIX, ''),
      );

    expect(getStems('_one')).toEqual(getStems('_other'));
  });

  // i18next would substitute a placeholder that the user typed into the name.
  test("puts a set's name in no message with another placeholder or a nested key", () => {
    const isUnsafe = (message) =>
      message.includes('{{name}}') &&
      (getPlaceholders(message).length > 1 || message.includes('$t('));

    expect(findKeys(catalog, isUnsafe)).toEqual([]);
  });

  test('has ten distinct digit words for the gate', () => {
    expect(new Set(catalog.gate.digitWords.split(' ')).size).toBe(10);
  });
});
