import { execFileSync } from 'node:child_process';
import { z } from 'zod';
import { parseWithSchema } from '../support/json';

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

function runAutolinking<Output>(command: string, platform: string, schema: z.ZodType<Output>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return parseWithSchema(schema, JSON.parse(output));
}

/** Lists the directories of the packages whose native code is linked into either app. */
export function listNativeModuleDirectories(): string[] {
  const directories = ['android', 'ios'].flatMap((platform) => {
    const expoModules = runAutolinking('search', platform, expoModulesSchema);
    const { dependencies } = runAutolinking(
      'react-native-config',
      platform,
      reactNativeConfigSchema,
    );
    return [
      ...Object.values(expoModules).map(({ path }) => path),
      ...Object.values(dependencies).map(({ root }) => root),
    ];
  });
  return [...new Set(directories)];
}
