import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../support/json';
import type { Bundle } from './export-bundles';
import { listNativeModuleDirectories } from './native-modules';

const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;
const manifestSchema = z.object({ name: z.string(), license: z.string() });

export interface ShippedPackage {
  name: string;
  licence: string;
  directory: string;
}

/** Lists the innermost npm package directory of each source path that has one. */
export function listPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

/** Lists the npm packages that reach a phone as JavaScript or native code, sorted by name. */
export function listShippedPackages(bundles: Bundle[]): ShippedPackage[] {
  const directories = [
    ...listPackageDirectories(bundles.flatMap((bundle) => bundle.sourcePaths)),
    ...listNativeModuleDirectories(),
  ];
  const packagesByName = new Map<string, ShippedPackage>();
  for (const directory of directories) {
    const { name, license } = readJsonFile(path.join(directory, 'package.json'), manifestSchema);
    packagesByName.set(name, { name, licence: license, directory });
  }
  return [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
