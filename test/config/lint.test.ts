import { spawnSync } from 'node:child_process';

const LAYER_RULE = 'import/no-restricted-paths';
const IMPORT_RULE = 'no-restricted-imports';
const GLOBAL_RULE = 'no-restricted-globals';
const PROPERTY_RULE = 'no-restricted-properties';
const SYNTAX_RULE = 'no-restricted-syntax';
const CLASS_RULE = 'better-tailwindcss/no-unknown-classes';

// Type-aware linting accepts only paths in the TypeScript project. Their contents are replaced.
const ROUTE = 'app/index.tsx';
const COMPONENT = 'components/ui/text.tsx';
const STORE = 'lib/store/store.ts';
const PLAYBACK = 'lib/playback/sentence-player.ts';
const STORAGE = 'lib/storage/record-store.ts';
const DEVICE = 'lib/device/speaker.ts';
const CONTENT = 'lib/content/library.ts';
const SETS = 'lib/sets/set-name.ts';
const SERVICES = 'lib/services/speech.ts';

const VIOLATIONS = [
  [COMPONENT, "import '@/app/index';", LAYER_RULE],
  [STORE, "import '@/components/ui/text';", LAYER_RULE],
  [PLAYBACK, "import '@/lib/store/store';", LAYER_RULE],
  [STORAGE, "import '../store/store';", LAYER_RULE],
  [DEVICE, "import '@/lib/store/store';", LAYER_RULE],
  [CONTENT, "import '@/lib/storage/schemas';", LAYER_RULE],
  [SETS, "import '@/lib/storage/schemas';", LAYER_RULE],
  [SERVICES, "import '@/lib/playback/sentence-player';", LAYER_RULE],
  [ROUTE, "import '@/lib/device/speaker';", LAYER_RULE],
  [PLAYBACK, "import '@/lib/device/speaker';", LAYER_RULE],
  ['index.ts', "import '@/dev/services/speaker';", LAYER_RULE],
  [COMPONENT, "import '@/test/fakes/speaker';", LAYER_RULE],
  [STORE, "import '@/test/fixtures/required-cards.json';", LAYER_RULE],
  ['scripts/build-icons.ts', "import '../e2e/support/app';", LAYER_RULE],
  [COMPONENT, "import 'expo-speech';", IMPORT_RULE],
  [STORE, "import 'expo-file-system/legacy';", IMPORT_RULE],
  [STORAGE, "import '@react-native-async-storage/async-storage';", IMPORT_RULE],
  [COMPONENT, "export { Linking } from 'react-native';", IMPORT_RULE],
  [COMPONENT, "export { Button } from '@/components/ui/button';", 'import/no-cycle'],
  [COMPONENT, 'export const view = <i className="bg-red-500" />;', CLASS_RULE],
  [COMPONENT, 'export const view = <i contentContainerClassName="gapp-2" />;', CLASS_RULE],
  [COMPONENT, "mergeClasses('p-2', isWide && 'gapp-2');", CLASS_RULE],
  [COMPONENT, "cva('p-2', { variants: { size: { small: 'gapp-2' } } });", CLASS_RULE],
  [STORE, 'Promise.resolve();', '@typescript-eslint/no-floating-promises'],
  [CONTENT, '[2, 1].toSorted();', PROPERTY_RULE],
  [CONTENT, 'Object.groupBy([], String);', PROPERTY_RULE],
  [CONTENT, 'new Intl.PluralRules();', PROPERTY_RULE],
  [CONTENT, 'new Intl.Segmenter();', PROPERTY_RULE],
  [COMPONENT, 'export const isDevelopment = __DEV__;', GLOBAL_RULE],
  [COMPONENT, "export const isWeb = Platform.OS === 'web';", SYNTAX_RULE],
  [DEVICE, 'Platform.select({ web: 1, default: 2 });', SYNTAX_RULE],
  ['components/ui/text.web.js', 'export {};', SYNTAX_RULE],
  [COMPONENT, "export { Check } from 'lucide-react-native';", IMPORT_RULE],
  [COMPONENT, "export { useFonts } from '@expo-google-fonts/be-vietnam-pro';", IMPORT_RULE],
];

const NETWORK_VIOLATIONS = [
  [DEVICE, 'void fetch(url);', GLOBAL_RULE],
  [STORE, 'void globalThis.fetch(url);', GLOBAL_RULE],
  [COMPONENT, 'new XMLHttpRequest();', GLOBAL_RULE],
  [COMPONENT, 'new WebSocket(url);', GLOBAL_RULE],
  [COMPONENT, 'new EventSource(url);', GLOBAL_RULE],
  [DEVICE, "export { fetch } from 'expo/fetch';", IMPORT_RULE],
  [DEVICE, "export { downloadAsync } from 'expo-file-system/legacy';", IMPORT_RULE],
  [DEVICE, 'void File.downloadFileAsync(url, directory);', PROPERTY_RULE],
  [DEVICE, 'void file.upload(url);', PROPERTY_RULE],
];

const VALID_SAMPLES = [
  [STORAGE, "import '@/lib/playback/voice-selection';"],
  [DEVICE, "import 'expo-speech';"],
  ['index.ts', "import '@/lib/device/speaker';"],
  ['dev/index.ts', "import '@/lib/device/speaker';"],
  [COMPONENT, "export type { LucideIcon } from 'lucide-react-native';"],
  [COMPONENT, 'export const view = <i className="bg-primary p-2" />;'],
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
