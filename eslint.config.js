const expoConfig = require('eslint-config-expo/flat');
const tailwindPlugin = require('eslint-plugin-better-tailwindcss');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', '{app,components,lib}/**/*.{ts,tsx}'];
const SOURCE_FILES = [...APP_FILES, 'app.config.ts', '{dev,scripts}/**/*.ts'];

// From top to bottom. A layer imports only from itself and from the layers below it.
const LAYERS = [
  ['./app'],
  ['./components'],
  ['./lib/store'],
  ['./lib/playback', './lib/storage', './lib/device'],
  ['./lib/content', './lib/sets', './lib/services'],
  ['./lib/i18n', './lib/theme', './lib/group-by.ts', './lib/ignore-error.ts', './lib/timeout.ts'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import from a layer above it. See LAYERS in eslint.config.js.',
  })),
  {
    target: LAYERS.flat().filter((path) => path !== './lib/device'),
    from: './lib/device',
    message: 'Only index.ts and dev/ import lib/device. Use the interfaces in lib/services.',
  },
  {
    target: ['./index.ts', './app.config.ts', './app', './components', './lib', './scripts'],
    from: ['./dev', './test', './e2e'],
    message: 'Only dev/, test/ and e2e/ import from dev/, test/ and e2e/.',
  },
];

const NETWORK_MESSAGE = 'The app makes no network requests.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_FUNCTIONS = [
  'createDownloadResumable',
  'createDownloadTask',
  'createUploadTask',
  'downloadAsync',
  'downloadFileAsync',
  'DownloadTask',
  'sendBeacon',
  'upload',
  'uploadAsync',
  'UploadTask',
];

// Node and Chromium have these, so no test would reveal a use.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/async-storage',
    'expo-audio',
    'expo-crypto',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-localization',
    'expo-speech',
  ],
  message: 'Only lib/device imports a device module. Use the interfaces in lib/services.',
};

const RESTRICTED_MODULES = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-file-system',
    importNames: ['DownloadTask', 'UploadTask'],
    message: NETWORK_MESSAGE,
  },
  { name: 'expo-file-system/legacy', importNames: NETWORK_FUNCTIONS, message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Linking'], message: 'Use expo-linking, in lib/device.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The index adds 2.7 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
  {
    name: '@expo-google-fonts/be-vietnam-pro',
    message: 'The index adds 2.3 MB of fonts. Import @expo-google-fonts/be-vietnam-pro/<weight>.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'dev/dist', 'assets', 'output', '**/.expo']),
  expoConfig,
  {
    // These rules parse every imported package, and repeat what tsc and the tests check.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      // An async function without await turns a synchronous exception into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_FILES,
    plugins: { 'better-tailwindcss': tailwindPlugin },
    settings: {
      'better-tailwindcss': {
        tailwindConfig: 'tailwind.config.js',
        selectors: {
          extends: [
            { kind: 'attribute', name: '^.+ClassName$', match: [{ type: 'strings' }] },
            {
              kind: 'callee',
              name: '^mergeClasses$',
              match: [{ type: 'strings' }, { type: 'objectKeys' }],
            },
          ],
        },
      },
    },
    rules: {
      'better-tailwindcss/no-concatenated-classes': 'error',
      'better-tailwindcss/no-duplicate-classes': 'error',
      'better-tailwindcss/no-unknown-classes': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            { name: '__DEV__', message: 'Development-only code belongs in dev/.' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_MODULES, patterns: [DEVICE_MODULES] }],
      'no-restricted-properties': [
        'error',
        ...NETWORK_FUNCTIONS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
            'CallExpression[callee.object.name="Platform"] Property[key.name=/^(web|native)$/]',
          ].join(', '),
          message: 'App code has no web platform check. Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  {
    files: ['lib/device/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_MODULES }] },
  },
  {
    files: ['{app,components,lib}/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'App code has no .web file. Pass a stand-in from dev/.' },
      ],
    },
  },
  {
    files: ['scripts/pictures/**/*.ts'],
    // A point is a tuple, and its string form "x,y" is SVG path syntax.
    rules: { '@typescript-eslint/restrict-template-expressions': ['error', { allowArray: true }] },
  },
  {
    files: ['test/**'],
    // A jest.mock factory is hoisted above the imports, so it has to call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
