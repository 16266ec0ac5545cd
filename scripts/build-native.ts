// Writes the Android and iOS release bundles to dist and checks their contents.
import { exportBundles } from './bundles/export-bundles';
import { listShippedPackages } from './bundles/packages';
import { listReleaseErrors } from './bundles/release-errors';
import { runScript } from './support/run-script';

runScript(async () => {
  const bundles = exportBundles();
  for (const { filePath, byteCount } of bundles) {
    console.log(`${filePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  }

  const sourcePaths = bundles.flatMap((bundle) => bundle.sourcePaths);
  const packageNames = listShippedPackages(bundles).map(({ name }) => name);
  const errors = listReleaseErrors(sourcePaths, packageNames);
  if (errors.length > 0) throw new Error(errors.join('\n'));
  console.log(`No development source is bundled; all ${packageNames.length} packages are credited`);
});
