import { createCopyName, createSetNameSchema } from '@/lib/sets/set-name';

function getNameError(name, usedNames = []) {
  return createSetNameSchema(usedNames).safeParse({ name }).error?.issues[0].message ?? null;
}

describe('a set name', () => {
  test('is trimmed and stored in NFC', () => {
    const { name } = createSetNameSchema([]).parse({ name: ' Bài 1\n'.normalize('NFD') });

    expect(name).toBe('Bài 1');
  });

  test.each([
    ['empty', '', 'nameRequired'],
    ['only whitespace', ' \t\u00a0', 'nameRequired'],
    ['1 letter', 'a', null],
    ['40 letters between spaces', ` ${'a'.repeat(40)} `, null],
    ['41 letters', 'a'.repeat(41), 'nameTooLong'],
    ['40 decomposed letters', 'ệ'.normalize('NFD').repeat(40), null],
    ['40 emoji', '🐦'.repeat(40), null],
  ])('that is %s is validated by its length in code points', (_title, name, expectedError) => {
    expect(getNameError(name)).toBe(expectedError);
  });

  test.each([
    ['case and surrounding spaces', ' bài 1 '],
    ['upper case', 'BÀI 1'],
    ['inner spaces', 'Bài  1'],
    ['Unicode form', 'Bài 1'.normalize('NFD')],
  ])('conflicts with one that differs only in %s', (_title, name) => {
    expect(getNameError(name, ['Other', 'Bài 1'])).toBe('nameUsed');
  });

  test.each(['Bè', 'Be'])('%s does not conflict with Bé', (name) => {
    expect(getNameError(name, ['Bé'])).toBeNull();
  });
});

describe('a copy name', () => {
  test('appends the label', () => {
    expect(createCopyName('Bài 1', 'bản sao', ['Bài 1'])).toBe('Bài 1 (bản sao)');
  });

  test('takes the first unused number, ignoring case', () => {
    const usedNames = ['Meals', 'MEALS (COPY)', 'Meals (copy 2)', 'Meals (copy 4)'];

    expect(createCopyName('Meals', 'copy', usedNames)).toBe('Meals (copy 3)');
  });

  test('truncates a long name between code points', () => {
    expect(createCopyName('🐦'.repeat(40), 'copy', [])).toBe(`${'🐦'.repeat(33)} (copy)`);
  });

  test('stays valid through 199 copies of a 40-character name', () => {
    const usedNames = ['Bài học về các con vật nuôi trong nhà số'];
    while (usedNames.length < 200) {
      const copyName = createCopyName(usedNames[0], 'bản sao', usedNames);
      expect(getNameError(copyName, usedNames)).toBeNull();
      usedNames.push(copyName);
    }
  });
});
