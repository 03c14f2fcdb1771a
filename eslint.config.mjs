import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** The app's folders, top row first. A folder imports only from the rows below its own. */
const ROWS = [
  ['shell'],
  ['home', 'car'],
  [
    'planner',
    'recording',
    'library',
    'compare',
    'guidance',
    'photos',
    'sky',
    'offline',
    'settings',
  ],
  ['places'],
  ['map'],
  ['ui'],
  ['services'],
];
const APP_FOLDERS = ROWS.flat();
const TESTS = ['**/*.test.{js,mjs}'];

const ban = (regex, message) => ({ regex, message });
const folders = (names) => `^(\\.\\./)+(${names.join('|')})/`;
const restrict = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_DEV = ban(folders(['dev', 'tests', 'bench']), 'Shipped code never imports dev tooling.');
const NO_SERVER = ban(`^@tarnway/server|${folders(['server'])}`, 'Share code through core/.');
const NO_DEVICE = ban(
  `^(expo-(?!status-bar)|react-native-maps|@react-native-(async-storage|community/(?!slider)))|${folders(['drivers'])}`,
  'Use the driver that the entry point hands in.',
);

const layerRules = ROWS.flatMap((row, depth) =>
  row.map((folder) => {
    const above = ['index', ...ROWS.slice(0, depth + 1).flat()].filter((name) => name !== folder);
    const upward = ban(folders(above), 'Imports point down: see docs/architecture.md.');
    return restrict(folder, [upward, NO_DEV, NO_SERVER, NO_DEVICE]);
  }),
);

const NOT_ON_PHONES = 'Hermes, which runs the app on a phone, lacks this.';
const PHONE_GLOBALS = `AbortController AbortSignal FormData TextEncoder URL URLSearchParams
  clearInterval clearTimeout console fetch performance queueMicrotask setInterval setTimeout`.split(
  /\s+/,
);

const hermesRules = {
  files: ['index.js', `{${APP_FOLDERS},drivers,core}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-globals': [
      'error',
      ...Object.keys(globals['shared-node-browser'])
        .filter((name) => !PHONE_GLOBALS.includes(name))
        .map((name) => ({ name, message: 'A phone lacks it, or has only part of it.' })),
    ],
    'no-restricted-syntax': [
      'error',
      ...[
        'Identifier[name=/^(Atomics|FinalizationRegistry|Iterator|SharedArrayBuffer)$/]',
        'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted|formatToParts)$/]',
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
        'Literal[regex.flags=/v/]',
      ].map((selector) => ({ selector, message: NOT_ON_PHONES })),
    ],
  },
};

export default [
  { ignores: ['**/.expo/', '**/.cache/', 'android/', 'ios/', 'data/', 'dist/', 'test-results/'] },
  js.configs.recommended,
  {
    rules: {
      complexity: ['error', 10],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', `{${APP_FOLDERS},drivers,dev,tests}/**/*.js`],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals['shared-node-browser'],
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['dev/**/*.js', 'tests/browser/**'],
    languageOptions: { globals: { ...globals.browser, process: 'readonly' } },
  },
  {
    files: ['server/**', '**/*.mjs', '*.config.js', 'dev/*.config.js', 'tests/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: [`{${APP_FOLDERS},drivers}/**/*.test.js`, 'tests/phone/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['{modules,plugins}/**/*.js'], languageOptions: { sourceType: 'commonjs' } },
  hermesRules,
  ...layerRules,
  restrict('drivers', [ban(folders(APP_FOLDERS), 'Drivers decide nothing.'), NO_DEV, NO_SERVER]),
  restrict('server', [NO_DEV]),
  restrict('core', [
    ban('^(node:|react|expo|@tarnway/server)', 'core/ runs on the phone and the server alike.'),
    NO_DEV,
  ]),
];
