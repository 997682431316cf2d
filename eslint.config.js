const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/readers/**'];
const TOOLING_FILES = ['*.config.js', 'plugins/**', 'dev/**', 'e2e/**', ...TEST_FILES];

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['storage', 'exporters'],
  ['models'],
  ['utils'],
];

const LAYER_ZONES = LAYERS.map((layer, index) => ({
  target: layer,
  from: ['adapters', 'widgets', ...LAYERS.slice(0, index).flat()],
  message: 'Imports go one way, and adapters arrive as arguments. See docs/architecture.md.',
}));

const DEVICE_LIBRARIES = {
  group: [
    'expo-*',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-ai/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Device libraries are imported in adapters/ only.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network call.';
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const HERMES_GLOBALS = [
  'AbortController',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'clearInterval',
  'clearTimeout',
  'console',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

module.exports = [
  { ignores: ['android', 'ios', '**/dist', '**/.expo', 'coverage', '**/test-results'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
    },
  },
  {
    ignores: TOOLING_FILES,
    languageOptions: {
      globals: Object.fromEntries(HERMES_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-console': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: 'exporters', from: 'storage', message: 'Exporters receive loaded data.' },
            { target: 'storage', from: 'exporters' },
            {
              target: ['App.js', 'navigation', 'screens', 'components'],
              from: 'storage',
              message: 'Read and write through a hook or a service.',
            },
            { target: '.', from: ['dev', 'e2e'], message: 'App code must work without dev/.' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: 'globalThis', message: 'Name the global directly, so that lint rules apply.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'toBase64' },
          { property: 'fromBase64' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['App.js', '{components,contexts,hooks,navigation,screens}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert', 'Linking', 'Share'] }],
          patterns: [DEVICE_LIBRARIES],
        },
      ],
    },
  },
  {
    files: ['{exporters,models,services,storage,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|tanstack|gorhom)',
              message: 'This layer imports neither React nor a device library.',
            },
          ],
        },
      ],
    },
  },
  { files: ['utils/logError.js'], rules: { 'no-console': 'off' } },
  { files: TOOLING_FILES, languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
