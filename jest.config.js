const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Packages that are published as untranspiled or ES module code.
const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createPhoneProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/test/{device,screens}/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // The first test of a file pays for transforming the modules that the routes load.
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(device|screens)/'],
      moduleNameMapper,
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
  ],
};
