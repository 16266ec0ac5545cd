import fs from 'node:fs';
import assetLicences from '@/assets/licences/assets.json';
import { libraries, paragraphs } from '@/assets/licences/libraries.json';
import { dependencies } from '@/package.json';
import { createLicenceCatalog, splitParagraphs } from '@/scripts/bundles/licences';
import { CONTENT_DIRECTORY } from '@/scripts/support/paths';

function createPackage(name) {
  return { name, licence: 'MIT', directory: `node_modules/${name}` };
}

describe('the licence catalog', () => {
  test('has paragraphs without hard line wraps', () => {
    expect(splitParagraphs('MIT\r\n===\r\n\r\nFree of\r\n  charge.\r\n')).toEqual([
      'MIT',
      'Free of charge.',
    ]);
  });

  test('stores a paragraph that two packages share once', () => {
    const reactCatalog = createLicenceCatalog([createPackage('react')]);
    const catalog = createLicenceCatalog([createPackage('react'), createPackage('react-dom')]);

    expect(catalog.paragraphs).toEqual(reactCatalog.paragraphs);
  });

  test('is not created when a package has no licence text', () => {
    const unlicensedPackage = { name: 'unlicensed', licence: 'MIT', directory: CONTENT_DIRECTORY };

    expect(() => createLicenceCatalog([unlicensedPackage])).toThrow(/unlicensed.*no licence file/);
  });
});

describe('the committed licences', () => {
  test('include every direct dependency', () => {
    const names = libraries.map((library) => library.name);

    expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
  });

  test('have licence terms for every library', () => {
    const librariesWithoutTerms = libraries.filter(
      ({ paragraphIndexes }) => !paragraphIndexes.some((index) => /as is/i.test(paragraphs[index])),
    );

    expect(librariesWithoutTerms).toEqual([]);
  });

  test('have the Apache License 2.0 for the pictures', () => {
    expect(assetLicences.pictures).toMatch(
      /^Apache License Version 2\.0.*END OF TERMS AND CONDITIONS/s,
    );
  });

  test("have the font package's copyright notice and licence", () => {
    const licencePath = 'node_modules/@expo-google-fonts/be-vietnam-pro/LICENSE_FONT';

    expect(splitParagraphs(assetLicences.font)).toEqual(
      splitParagraphs(fs.readFileSync(licencePath, 'utf8')),
    );
  });
});
