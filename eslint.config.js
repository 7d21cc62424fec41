const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, highest first. Each imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'database',
  'i18n',
  'theme',
  'domain',
];
const UI_LAYERS = ['screens', 'components', 'hooks'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
const NETWORK_MODULES = ['expo/fetch', 'expo-updates', 'expo-network', 'axios'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: higherLayer === 'navigation' && UI_LAYERS.includes(layer) ? ['./routes.ts'] : [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    // The type checker covers these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser code belongs in dev/.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...NETWORK_GLOBALS,
          'downloadFileAsync',
          'createDownloadTask',
          'createUploadTask',
          'upload',
          'openURL',
        ].map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: NETWORK_MODULES, message: NETWORK_MESSAGE },
            { group: ['@reduxjs/*'], importNames: ['fetchBaseQuery'], message: NETWORK_MESSAGE },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|(zod|moment|papaparse)$)',
              message: 'domain/ depends only on zod, moment and papaparse.',
            },
          ],
        },
      ],
    },
  },
]);
