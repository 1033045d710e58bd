const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  hooks: ['state', 'storage', 'firebase', 'services', 'content', 'domain'],
  state: ['storage', 'firebase', 'services', 'content', 'domain'],
  storage: ['domain'],
  firebase: ['domain'],
  services: ['domain'],
  content: ['domain'],
  components: ['constants', 'domain'],
  constants: [],
  domain: [],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
  })),
  { target: 'functions/src', from: 'src', except: ['domain', 'content'] },
  { target: ['index.ts', 'src'], from: 'functions' },
  { target: ['index.ts', 'src', 'functions/src'], from: ['dev', 'test', 'scripts'] },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const WHOLE_PACKAGE_IMPORTS = ['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import a subpath: Metro bundles everything that a package index exports.',
}));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from src/constants.',
};

const CLOCK_READ = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'domain has no clock: take the time as a parameter.',
};

module.exports = defineConfig([
  globalIgnores(['**/build', '**/.expo', 'dev/public', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    // Metro evaluates a module at its first `require`, which is how large data loads on first use.
    // Jest's mock factories need `require` too.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'WebAssembly', 'Buffer'],
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS, patterns: ['node:*'] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: WHOLE_PACKAGE_IMPORTS,
          patterns: [{ regex: '^(node:|@?react|@?expo\\b|firebase|zustand)' }],
        },
      ],
      'no-restricted-syntax': ['error', CLOCK_READ],
    },
  },
]);
