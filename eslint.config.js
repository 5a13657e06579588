const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_ONLY = {
  regex: '/(dev|test|bench)/',
  message: 'Production code cannot import dev code.',
};
const DEVICE = { regex: '/services/device/', message: 'Only index.ts imports device services.' };
const SCREENS = {
  regex: '/(screens|components|navigation|hooks|context)/|^react(-native)?$|^expo',
  message: 'Imports point from screens to application to domain.',
};
const APPLICATION = {
  regex: '/(application|services|i18n)(/|$)|^zustand',
  message: 'The domain has no state and no I/O.',
};
const PACKAGE_ROOTS = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import by subpath; the package root bundles everything.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [DEV_ONLY, PACKAGE_ROOTS, ...patterns] }],
  },
});

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.build/', 'ios/', 'android/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/no-duplicates': 'error',
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev,modules,plugins,scripts,bench}/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/theme.',
        },
      ],
    },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['src/**'], [DEVICE]),
  restrictImports(['src/application/**'], [DEVICE, SCREENS]),
  restrictImports(['src/domain/**'], [SCREENS, APPLICATION]),
]);
