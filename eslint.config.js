const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['*.ts', '{domain,src,functions/src,dev}/**/*.{ts,tsx}'];

const DEV_CODE = {
  regex: '(^|/)(dev|test)/',
  message: 'Shipped code cannot import dev/ or test/.',
};
const FIREBASE = {
  regex: '^@?firebase',
  message: 'Only api/ directories and shared/firebase import Firebase.',
};
const REACT = { regex: '^(react|expo|zustand)', message: 'domain/ is independent of React.' };
const APP_CODE = {
  regex: '^@/|(^|/)src/',
  message: 'This directory cannot import the app or the functions.',
};
const SERVER_CODE = {
  regex: '(^|/)functions/src/',
  message: 'The app cannot import the functions.',
};
const FEATURES = { regex: '(^|/)features/', message: 'shared/ cannot import a feature.' };
const SHELL = { regex: '(^|/)shell/', message: 'Only an entry point imports the shell.' };
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
  message: 'Import another feature through its index: @/features/<name>.',
};
const SIBLING_FEATURE = { ...FEATURE_INTERNALS, regex: '^\\.\\./' };

function forbidImports(files, ...patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.local',
    'functions/lib',
    'android',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'max-lines': ['error', 250],
      'import/namespace': ['error', { allowComputed: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@domain/**', group: 'internal', position: 'before' },
            { pattern: '@/**', group: 'internal' },
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: SOURCE_FILES,
    ignores: ['playwright.config.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },

  forbidImports('index.ts'),
  forbidImports('domain/**', FIREBASE, REACT, APP_CODE),
  forbidImports('functions/src/**', APP_CODE),
  forbidImports('src/shell/**', SERVER_CODE, FIREBASE, FEATURE_INTERNALS),
  forbidImports('src/shared/**', SERVER_CODE, SHELL, FEATURES, FIREBASE),
  forbidImports('src/shared/{api,firebase}/**', SERVER_CODE, SHELL, FEATURES),
  forbidImports(
    'src/features/*/*',
    SERVER_CODE,
    SHELL,
    FIREBASE,
    FEATURE_INTERNALS,
    SIBLING_FEATURE,
  ),
  forbidImports('src/features/*/{model,ui}/**', SERVER_CODE, SHELL, FIREBASE, FEATURE_INTERNALS),
  forbidImports('src/features/*/api/**', SERVER_CODE, SHELL, FEATURE_INTERNALS),

  {
    files: ['index.ts', '{domain,src}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point provides stand-ins.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'Segmenter', 'RelativeTimeFormat', 'getRandomValues'].map((property) => ({
          property,
          message: 'Hermes does not provide it.',
        })),
      ],
    },
  },
]);
