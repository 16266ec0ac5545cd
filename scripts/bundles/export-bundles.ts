import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../support/json';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  filePath: string;
  byteCount: number;
  /** Relative to the project directory, with forward slashes. Source maps omit JSON modules. */
  sourcePaths: string[];
}

function readBundle(filePath: string): Bundle {
  const { sources } = readJsonFile(`${filePath}.map`, sourceMapSchema);
  return {
    filePath,
    byteCount: fs.statSync(filePath).size,
    sourcePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
  };
}

/** Writes the Android and iOS release bundles to dist, with their source maps. */
export function exportBundles(): Bundle[] {
  // React Native's Hermes compiler for Linux is an x86-64 binary.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', EXPORT_DIRECTORY, '--source-maps'],
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      // Standard output has one line for each picture. Errors go to standard error.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const metadataPath = path.join(EXPORT_DIRECTORY, 'metadata.json');
  const { fileMetadata } = readJsonFile(metadataPath, metadataSchema);
  return PLATFORMS.map((platform) =>
    readBundle(path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle)),
  );
}
