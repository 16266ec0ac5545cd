import { listPackageDirectories } from '@/scripts/bundles/packages';
import { listReleaseErrors } from '@/scripts/bundles/release-errors';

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
