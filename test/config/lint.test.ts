import { spawnSync } from 'node:child_process';

const LAYER_RULE = 'import/no-restricted-paths';
const IMPORT_RULE = 'no-restricted-imports';
const GLOBAL_RULE = 'no-restricted-globals';
const PROPERTY_RULE = 'no-restricted-properties';
const SYNTAX_RULE = 'no-restricted-syntax';
const CLASS_RULE = 'better-tailwindcss/no-unknown-classes';

// Type-aware linting accepts only paths in the TypeScript project. Their contents are replaced.
const ROUTE_PATH = 'app/index.tsx';
const COMPONENT_PATH = 'components/ui/text.tsx';
const STORE_PATH = 'lib/store/store.ts';
const PLAYBACK_PATH = 'lib/playback/sentence-player.ts';
const STORAGE_PATH = 'lib/storage/record-store.ts';
const DEVICE_PATH = 'lib/device/speaker.ts';
const CONTENT_PATH = 'lib/content/library.ts';
const SETS_PATH = 'lib/sets/set-name.ts';
const SERVICES_PATH = 'lib/services/speech.ts';

const VIOLATIONS = [
  [COMPONENT_PATH, "import '@/app/index';", LAYER_RULE],
  [STORE_PATH, "import '@/components/ui/text';", LAYER_RULE],
  [PLAYBACK_PATH, "import '@/lib/store/store';", LAYER_RULE],
  [STORAGE_PATH, "import '../store/store';", LAYER_RULE],
  [DEVICE_PATH, "import '@/lib/store/store';", LAYER_RULE],
  [CONTENT_PATH, "import '@/lib/storage/schemas';", LAYER_RULE],
  [SETS_PATH, "import '@/lib/storage/schemas';", LAYER_RULE],
  [SERVICES_PATH, "import '@/lib/playback/sentence-player';", LAYER_RULE],
  [ROUTE_PATH, "import '@/lib/device/speaker';", LAYER_RULE],
  [PLAYBACK_PATH, "import '@/lib/device/speaker';", LAYER_RULE],
  ['index.ts', "import '@/dev/services/speaker';", LAYER_RULE],
  [COMPONENT_PATH, "import '@/test/fakes/speaker';", LAYER_RULE],
  [STORE_PATH, "import '@/test/fixtures/required-cards.json';", LAYER_RULE],
  ['scripts/build-icons.ts', "import '../e2e/support/app';", LAYER_RULE],
  [COMPONENT_PATH, "import 'expo-speech';", IMPORT_RULE],
  [STORE_PATH, "import 'expo-file-system/legacy';", IMPORT_RULE],
  [STORAGE_PATH, "import '@react-native-async-storage/async-storage';", IMPORT_RULE],
  [COMPONENT_PATH, "export { Linking } from 'react-native';", IMPORT_RULE],
  [COMPONENT_PATH, "export { Button } from '@/components/ui/button';", 'import/no-cycle'],
  [COMPONENT_PATH, 'export const view = <i className="bg-red-500" />;', CLASS_RULE],
  [COMPONENT_PATH, 'export const view = <i contentContainerClassName="gapp-2" />;', CLASS_RULE],
  [COMPONENT_PATH, "mergeClasses('p-2', isWide && 'gapp-2');", CLASS_RULE],
  [COMPONENT_PATH, "cva('p-2', { variants: { size: { small: 'gapp-2' } } });", CLASS_RULE],
  [STORE_PATH, 'Promise.resolve();', '@typescript-eslint/no-floating-promises'],
  [CONTENT_PATH, '[2, 1].toSorted();', PROPERTY_RULE],
  [CONTENT_PATH, 'Object.groupBy([], String);', PROPERTY_RULE],
  [CONTENT_PATH, 'new Intl.PluralRules();', PROPERTY_RULE],
  [CONTENT_PATH, 'new Intl.Segmenter();', PROPERTY_RULE],
  [COMPONENT_PATH, 'export const isDevelopment = __DEV__;', GLOBAL_RULE],
  [COMPONENT_PATH, "export const isWeb = Platform.OS === 'web';", SYNTAX_RULE],
  [DEVICE_PATH, 'Platform.select({ web: 1, default: 2 });', SYNTAX_RULE],
  ['components/ui/text.web.js', 'export {};', SYNTAX_RULE],
  [COMPONENT_PATH, "export { Check } from 'lucide-react-native';", IMPORT_RULE],
  [COMPONENT_PATH, "export { useFonts } from '@expo-google-fonts/be-vietnam-pro';", IMPORT_RULE],
];

const NETWORK_VIOLATIONS = [
  [DEVICE_PATH, 'void fetch(url);', GLOBAL_RULE],
  [STORE_PATH, 'void globalThis.fetch(url);', GLOBAL_RULE],
  [COMPONENT_PATH, 'new XMLHttpRequest();', GLOBAL_RULE],
  [COMPONENT_PATH, 'new WebSocket(url);', GLOBAL_RULE],
  [COMPONENT_PATH, 'new EventSource(url);', GLOBAL_RULE],
  [DEVICE_PATH, "export { fetch } from 'expo/fetch';", IMPORT_RULE],
  [DEVICE_PATH, "export { downloadAsync } from 'expo-file-system/legacy';", IMPORT_RULE],
  [DEVICE_PATH, 'void File.downloadFileAsync(url, directory);', PROPERTY_RULE],
  [DEVICE_PATH, 'void file.upload(url);', PROPERTY_RULE],
];

const VALID_SAMPLES = [
  [STORAGE_PATH, "import '@/lib/playback/voice-selection';"],
  [DEVICE_PATH, "import 'expo-speech';"],
  ['index.ts', "import '@/lib/device/speaker';"],
  ['dev/index.ts', "import '@/lib/device/speaker';"],
  [COMPONENT_PATH, "export type { LucideIcon } from 'lucide-react-native';"],
  [COMPONENT_PATH, 'export const view = <i className="bg-primary p-2" />;'],
];

let ruleIdsBySample;

// ESLint loads its configuration with import(), which Jest's module sandbox does not support.
beforeAll(() => {
  const samples = [...VIOLATIONS, ...NETWORK_VIOLATIONS, ...VALID_SAMPLES];
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('./lint-samples')],
    {
      input: JSON.stringify(samples),
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw new Error(`lint-samples.js exited with status ${status}: ${stderr}`);
  ruleIdsBySample = JSON.parse(stdout);
});

function getRuleIds(filePath, code) {
  return ruleIdsBySample[`${filePath}: ${code}`];
}

test.each(VIOLATIONS)('lint rejects in %s: %s', (filePath, code, ruleId) => {
  expect(getRuleIds(filePath, code)).toContain(ruleId);
});

test.each(NETWORK_VIOLATIONS)(
  'acceptance check 10: lint rejects the network API in %s: %s',
  (filePath, code, ruleId) => {
    expect(getRuleIds(filePath, code)).toContain(ruleId);
  },
);

test.each(VALID_SAMPLES)('lint accepts in %s: %s', (filePath, code) => {
  expect(getRuleIds(filePath, code)).toEqual([]);
});
