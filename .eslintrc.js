const TEST_FILES = ['**/*.test.{js,jsx}'];

const NATIVE_ONLY_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/blur',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
  'react-native-zip-archive',
].map(name => ({name, message: 'Only src/platform/ imports a native-only library.'}));

const BARREL_MODULES = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map(name => ({
  name,
  message: 'Import the single module. The barrel adds thousands of modules to the bundle.',
}));

const UI_LIBRARIES = ['react', 'react-native', 'react-redux', '@reduxjs/toolkit', 'i18next'].map(
  name => ({name, message: 'src/domain/ holds pure functions.'}),
);

// Each directory of src/ and the directories that it must not import.
const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks'];
const FORBIDDEN_LAYERS = {
  components: ['screens', 'data'],
  screens: ['data'],
  hooks: ['screens', 'components'],
  store: UI_LAYERS,
  recording: UI_LAYERS,
  data: [...UI_LAYERS, 'store', 'recording'],
  domain: [...UI_LAYERS, 'store', 'recording', 'data', 'services', 'map', 'theme', 'i18n'],
};
const LAYER_ZONES = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map(forbiddenLayer => `./src/${forbiddenLayer}`),
  message: 'Imports point one way: screens, hooks, store, data, domain.',
}));

const PORTABILITY_RESTRICTIONS = [
  {selector: "Literal[value='web']", message: 'src/ does not check for the web platform.'},
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes does not implement this method.',
  },
];
const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Use a color token from src/theme/.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  ignorePatterns: ['server/', 'src/data/api/generated/', 'dev/.data/', '!.*.js'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.jsx', '.json']}}},
  rules: {
    'no-empty': 'error',
    'no-nested-ternary': 'error',
    'react/jsx-no-leaked-render': ['error', {validStrategies: ['ternary']}],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', '*.config.js', ...TEST_FILES],
      env: {node: true, browser: true},
    },
    {files: ['dev/testing/**', ...TEST_FILES], env: {jest: true}},
    {
      files: ['src/**/*.{js,jsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['accessibilityLabel', 'aria-label', 'label', 'placeholder', 'title'],
            },
          },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...LAYER_ZONES,
              {target: './src', from: './dev', message: 'The release works without dev/.'},
              {
                target: './src/!(platform)/**',
                from: './src/platform',
                message: 'Only index.js imports src/platform/.',
              },
              {target: './src/*.{js,jsx}', from: './src/platform'},
            ],
          },
        ],
        'no-restricted-imports': ['error', {paths: [...NATIVE_ONLY_LIBRARIES, ...BARREL_MODULES]}],
        'no-restricted-syntax': ['error', ...PORTABILITY_RESTRICTIONS, COLOR_RESTRICTION],
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': ['error', ...PORTABILITY_RESTRICTIONS]},
    },
    {
      files: ['src/platform/**'],
      rules: {'no-restricted-imports': ['error', {paths: BARREL_MODULES}]},
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: [...NATIVE_ONLY_LIBRARIES, ...BARREL_MODULES, ...UI_LIBRARIES]},
        ],
      },
    },
    {
      files: ['src/**/*.web.{js,jsx}'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {selector: 'Program', message: 'Put browser stand-ins in dev/, not in a .web twin.'},
        ],
      },
    },
  ],
};
