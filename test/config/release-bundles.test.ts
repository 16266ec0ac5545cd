import fs from 'node:fs';
import assetLicences from '@/assets/licences/assets.json';
import { libraries, paragraphs } from '@/assets/licences/libraries.json';
import { dependencies } from '@/package.json';
import { createLicenceCatalog, splitParagraphs } from '@/scripts/bundles/licences';
import { listPackageDirectories } from '@/scripts/bundles/packages';
import { listReleaseErrors } from '@/scripts/bundles/release-errors';

function createPackage(name) {
  return { name, licence: 'MIT', directory: `node_modules/${name}` };
}

describe('the bundle check', () => {
  test.each(['dev/index.ts', 'test/fakes/speaker.ts', 'e2e/support/app.ts'])(
    'rejects a bundle that contains %s',
    (sourcePath) => {
      expect(listReleaseErrors([sourcePath], [])).toEqual([expect.stringContaining(sourcePath)]);
    },
  );

  test('rejects a package whose licence the app does not show', () => {
    expect(listReleaseErrors([], ['react', 'axios'])).toEqual([expect.stringContaining('axios')]);
  });

  test("accepts lib/device and a package's own dev directory", () => {
    const sourcePaths = ['lib/device/speaker.ts', 'node_modules/expo/dev/index.js'];

    expect(listReleaseErrors(sourcePaths, [])).toEqual([]);
  });

  test('attributes a source file to its innermost package', () => {
    const sourcePaths = ['index.ts', 'node_modules/a/node_modules/@scope/b/lib/index.js'];

    expect(listPackageDirectories(sourcePaths)).toEqual(['node_modules/a/node_modules/@scope/b']);
  });
});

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
    const unlicensedPackage = { name: 'unlicensed', licence: 'MIT', directory: __dirname };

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
