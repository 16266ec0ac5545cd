import { libraries } from '../../assets/licences/libraries.json';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e)\//;

/** Returns one message for each bundled source path or shipped package that blocks a release. */
export function listReleaseErrors(sourcePaths: string[], packageNames: string[]): string[] {
  const licensedNames = new Set(libraries.map((library) => library.name));
  return [
    ...[...new Set(sourcePaths)]
      .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
      .map((sourcePath) => `Development source ${sourcePath} is in a release bundle`),
    ...packageNames
      .filter((name) => !licensedNames.has(name))
      .map((name) => `Package ${name} is not in libraries.json; run npm run build:licences`),
  ];
}
