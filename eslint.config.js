const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

// A directory may import from its own row and the rows below it.
const LAYERS = [
  ['screens', 'navigation'],
  ['store'],
  ['workflows'],
  ['database', 'services'],
  ['models'],
  ['utils'],
];
const UI_DIRECTORIES = ['components', 'theme', 'i18n'];

const getSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: getSourcePaths(directories),
  from: getSourcePaths([...LAYERS.slice(0, index + 1).flat(), ...UI_DIRECTORIES]),
}));

// A split view renders the detail of another screen in its pane.
const SPLIT_VIEW_IMPORTS = {
  gallery: ['pourDetail/PourDetailView.tsx', 'pourDetail/PourActionModal.tsx'],
  paints: ['paintDetail/PaintDetailView.tsx', 'paintDetail/PaintActionModal.tsx'],
};

const screenZones = readdirSync(`${__dirname}/src/screens`).map(directory => ({
  target: `./src/screens/${directory}`,
  from: './src/screens',
  except: [...new Set([directory, 'shared']), ...(SPLIT_VIEW_IMPORTS[directory] ?? [])],
  message: 'Move code that several screens use to src/components or src/screens/shared.',
}));

// Node implements these APIs, so tests cannot detect that Hermes does not.
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'throwIfAborted' },
  ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'supportedValuesOf'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(api => ({ ...api, message: 'This API is unavailable in React Native on Hermes.' }));

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'crypto',
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc verifies imported names.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: ['./src', './index.ts'], from: './dev' },
            {
              target: getSourcePaths(UI_DIRECTORIES),
              from: getSourcePaths(['screens', 'navigation', 'store', 'workflows', 'database']),
            },
            {
              target: getSourcePaths([...UI_DIRECTORIES, ...LAYERS.slice(0, 3).flat(), 'database']),
              from: './src/services/native',
              message: 'Only entry points import native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
