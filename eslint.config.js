const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Forbids production files matching `files` to import dev/, test/ and `forbiddenModules`. */
function restrictImports(files, forbiddenModules) {
  const patterns = [
    {
      regex: '^(@chockmark|(\\.\\./)*\\.\\.)/(dev|test|scripts|bench)(/|$)',
      message: 'Production code must not import development or test code.',
    },
    { group: forbiddenModules, message: 'This import violates the workspace dependency direction.' },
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
  restrictImports(['app/index.ts', 'app/src/**'], ['@chockmark/server/*', '**/server/src/**', 'node:*']),
  restrictImports(['server/src/**'], ['@chockmark/app/*', '**/app/src/**']),
  restrictImports(
    ['core/src/**'],
    [
      '@/*',
      '@chockmark/app/*',
      '@chockmark/server/*',
      '**/app/src/**',
      '**/server/src/**',
      'node:*',
      'react',
      'react-*',
      'expo',
      'expo-*',
    ],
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
