import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const client = (...folders) => folders.map((folder) => `client/src/${folder}`);
const VIEWS = client('screens', 'components', 'navigation');

// Imports run one way: screens → stores → services → core, and routes → services → core.
const LAYERS = [
  { target: 'core', from: ['client', 'server', 'scripts'] },
  { target: 'client', from: ['server', 'scripts'] },
  { target: 'server', from: ['client', 'scripts'] },
  { target: 'server/src/services', from: 'server/src/routes' },
  { target: client('services', 'utils'), from: [...VIEWS, ...client('stores')] },
  { target: client('stores'), from: VIEWS },
  { target: client('components'), from: client('screens') },
];

const PHONE_GLOBALS = Object.fromEntries(
  `AbortController Blob FormData TextDecoder TextEncoder URL URLSearchParams __DEV__ atob btoa
  cancelAnimationFrame clearInterval clearTimeout console fetch process requestAnimationFrame
  require setInterval setTimeout`
    .split(/\s+/)
    .map((name) => [name, 'readonly']),
);

const NOT_ON_PHONE = [
  ...['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'].map((property) => ({ property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'signal', property: 'reason' },
].map((entry) => ({ ...entry, message: 'Hermes or React Native lacks it.' }));

// A browser's globals exist on the web, and on the phone only inside the video's WebView.
const IN_BROWSER = ['client/**/*.web.js', 'client/src/**/{web,webview}/**'];

export default [
  {
    ignores: [
      '**/*.json',
      '**/dist/',
      '**/coverage/',
      'client/{.expo,android,ios}/',
      'e2e/output/',
      '.data/',
    ],
  },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.native.js', '.web.js'] } },
      'import/ignore': ['node_modules', '\\.json$'],
    },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYERS }],
    },
  },
  {
    files: ['*.js', '{bin,server,scripts,e2e}/**', 'client/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['core/src/**', 'client/{App.js,index.js,src/**}'],
    ignores: IN_BROWSER,
    rules: { 'no-restricted-properties': ['error', ...NOT_ON_PHONE] },
  },
  {
    files: ['client/**'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: { globals: PHONE_GLOBALS, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...hooks.configs.recommended.rules,
      'react/no-unused-prop-types': 'error',
    },
  },
  {
    files: [...VIEWS, ...client('styles')].map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|white$|black$)/i]',
          message: 'Only theme/ names a colour.',
        },
      ],
    },
  },
  {
    files: [...IN_BROWSER, 'e2e/**', 'scripts/bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/{__tests__,__mocks__}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'react/prop-types': 'off' },
  },
];
