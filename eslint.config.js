import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const client = (...folders) => folders.map((folder) => `client/src/${folder}`);
const server = (...folders) => folders.map((folder) => `server/src/${folder}`);
const VIEWS = client('navigation', 'screens', 'components');

/** Bars each layer of a list from importing those before it. */
const oneWay = (layers) =>
  layers.slice(1).map((target, at) => ({ target, from: layers.slice(0, at + 1) }));

const LAYERS = [
  { target: 'core/src', from: ['client', 'server', 'scripts', 'e2e', 'test-support'] },
  { target: 'client/src', from: ['server', 'scripts', 'e2e', 'test-support'] },
  { target: 'server/src', from: ['client', 'scripts', 'e2e', 'test-support'] },
  { target: ['e2e', 'test-support'], from: 'scripts' },
  {
    target: ['e2e', 'test-support', 'scripts'],
    from: ['core/__tests__', 'server/__tests__', 'client/__tests__'],
  },
  ...oneWay(server('app.js', 'routes', 'middleware', 'services', 'migrations')),
  ...oneWay([
    ...VIEWS,
    ...client('stores', 'services', 'drawing', 'styles', 'utils', 'data', 'theme'),
  ]),
  {
    target: VIEWS,
    from: client('services/api', 'services/sync'),
    message: 'Components reach the backend through a store.',
  },
];

const SWALLOWED = [
  'CatchClause[param=null]',
  "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression[params.length=0]",
].map((selector) => ({
  selector,
  message: 'Handle the error that you expect; log or pass on others.',
}));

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
const IN_BROWSER = ['client/**/*.web.js', 'client/src/**/{web,webview,canvas}/**'];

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
    files: ['*.js', '{bin,server,scripts,e2e,test-support}/**', 'client/*.config.js'],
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
    files: ['{client,server}/src/**'],
    rules: { 'no-restricted-syntax': ['error', ...SWALLOWED] },
  },
  {
    files: [...VIEWS, ...client('styles')].map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SWALLOWED,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|white$|black$)/i]',
          message: 'Only theme/ names a colour.',
        },
      ],
    },
  },
  {
    files: ['client/src/**'],
    ignores: ['client/src/services/sync/uploadGate.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/api/trips'],
              importNames: ['putPicture'],
              message: 'Only the upload gate sends a photo, and only a confirmed one.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...IN_BROWSER, '{e2e,test-support/flows}/**', 'scripts/bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/{__tests__,__mocks__}/**', 'test-support/server/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'react/prop-types': 'off' },
  },
];
