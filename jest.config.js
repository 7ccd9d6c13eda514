// Tests compare local times, so every machine uses the time zone of the Alps.
process.env.TZ = 'Europe/Vienna';

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@maplibre/maplibre-react-native',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  'encoding-sniffer',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];
const EXTERNAL_TEST_PATTERN = '\\.external\\.test\\.js$';

function createProject(displayName, platform, overrides) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
    testPathIgnorePatterns: [EXTERNAL_TEST_PATTERN],
    transform: {'^.+\\.(jsx|mjs)$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    ...overrides,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'ios', {testMatch: ['**/*.test.{js,jsx}']}),
    createProject('android', 'android', {
      testMatch: ['**/*.acceptance.test.jsx', '**/src/platform/**/*.test.{js,jsx}'],
    }),
    createProject('external', 'ios', {
      testRegex: EXTERNAL_TEST_PATTERN,
      testPathIgnorePatterns: [],
    }),
  ],
};
