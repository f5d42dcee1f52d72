const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SERVER_MODULES = ['@chockmark/server/*', 'node:*'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** The directories of app/src. Each imports only those before it. */
const APP_LAYERS = [
  'constants',
  'utils',
  'services',
  'theme',
  'storage',
  'runtime',
  'routes',
  'components',
  'features/nav',
  'features/emergency',
  'features/cockpit',
  'features/checklists',
  'features/mail',
  'features/logbook',
  'features/aircraft',
  'features/backup',
  'features/settings',
  'navigation',
];

/** Forbids production files matching `files` to import dev/, test/ and `forbiddenModules`. */
function restrictImports(files, forbiddenModules) {
  const patterns = [
    {
      regex: '^(@chockmark|(\\.\\./)*\\.\\.)/(dev|test|scripts|bench)(/|$)',
      message: 'Production code must not import development or test code.',
    },
    {
      regex: '(^|/)\\.\\./|^@chockmark/app/src/',
      message: 'Import from the root: @/ in the app, @chockmark/<workspace>/ elsewhere.',
    },
    {
      group: forbiddenModules,
      message: 'This import violates the dependency direction in docs/architecture.md.',
    },
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'playwright-report/', 'test-results/']),
  expoConfig,
  {
    // tsc already resolves imports, and these rules parse every imported package a second time.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map(({ rules }) => rules)),
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [...TEST_FILES, 'test/browser/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['app/index.ts', 'app/src/**'], SERVER_MODULES),
  APP_LAYERS.map((layer, index) =>
    restrictImports(
      [`app/src/${layer}/**`],
      [
        ...SERVER_MODULES,
        '@/createApp',
        ...APP_LAYERS.slice(index + 1).map((laterLayer) => `@/${laterLayer}/*`),
      ],
    ),
  ),
  {
    files: ['app/src/*/**'],
    ignores: APP_LAYERS.map((layer) => `app/src/${layer}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Add this directory to APP_LAYERS.' },
      ],
    },
  },
  {
    files: ['app/src/**/*.tsx', 'app/src/features/*/hooks/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'runTransaction',
          message: 'A view calls a service or repository, which runs the transaction.',
        },
      ],
    },
  },
  restrictImports(['server/src/**'], ['@/*', '@chockmark/app/*']),
  restrictImports(
    ['core/src/**'],
    ['@/*', '@chockmark/app/*', '@chockmark/server/*', 'node:*', 'react', 'react-*', 'expo', 'expo-*'],
  ),
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'fetch', 'setTimeout', 'setInterval'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core takes the current time as a parameter.' },
        { object: 'Math', property: 'random', message: 'core is deterministic.' },
      ],
    },
  },
]);
