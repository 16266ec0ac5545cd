import * as z from 'zod/mini';

const MAX_SET_NAME_LENGTH = 40;

function normalizeName(name: string): string {
  return name.trim().normalize('NFC');
}

/** Names that differ only in case, spacing or Unicode form clash. Tone marks are significant. */
function getComparisonKey(name: string): string {
  return normalizeName(name).replace(/\s+/g, ' ').toLowerCase();
}

function isNameUsed(name: string, usedNames: readonly string[]): boolean {
  const key = getComparisonKey(name);
  return usedNames.some((usedName) => getComparisonKey(usedName) === key);
}

export type SetNameError = 'nameRequired' | 'nameTooLong' | 'nameUsed';

/** Each message is a `SetNameError`, the name of its translation. */
export function createSetNameSchema(usedNames: readonly string[]) {
  return z.object({
    name: z.string().check(
      z.overwrite(normalizeName),
      z.minLength(1, 'nameRequired' satisfies SetNameError),
      z.refine(
        (name) => [...name].length <= MAX_SET_NAME_LENGTH,
        'nameTooLong' satisfies SetNameError,
      ),
      z.refine((name) => !isNameUsed(name, usedNames), 'nameUsed' satisfies SetNameError),
    ),
  });
}

/** Returns "name (copy)", "name (copy 2)" and so on, with `name` cut to fit the length limit. */
export function createCopyName(name: string, copyLabel: string, usedNames: readonly string[]) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${copyNumber})`;
    const stem = [...name].slice(0, MAX_SET_NAME_LENGTH - [...suffix].length).join('');
    const copyName = stem.trimEnd() + suffix;
    if (!isNameUsed(copyName, usedNames)) return copyName;
  }
}
