// Writes assets/licences/libraries.json, which is committed, from the packages that ship in the app.
import fs from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { exportBundles } from './bundles/export-bundles';
import { createLicenceCatalog } from './bundles/licences';
import { listShippedPackages } from './bundles/packages';
import { ASSETS_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

const OUTPUT_PATH = path.join(ASSETS_DIRECTORY, 'licences/libraries.json');

runScript(async () => {
  const catalog = createLicenceCatalog(listShippedPackages(exportBundles()));
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await format(JSON.stringify(catalog), formatOptions));
  console.log(`${OUTPUT_PATH}: ${catalog.libraries.length} libraries`);
});
