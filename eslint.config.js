import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx,js}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@forcella/|(\\.\\./)+)(dev|test)(/|$)',
  message: 'Shipped code must not import dev/ or test/.',
};

const ALL_SETTLED = "MemberExpression[object.name='Promise'][property.name='allSettled']";

/** Handlers that cannot log a failure, since they do not receive it. */
const PARAMETERLESS_HANDLERS = [
  'CatchClause[param=null]',
  "CallExpression[callee.property.name='catch'] > :function[params.length=0]",
  "CallExpression[callee.property.name='then'] > :function:nth-child(2)[params.length=0]",
];

function forbidDiscardedErrors(files, selectors) {
  const message = 'Log or rethrow the error. In the app, use errorLog.runBestEffort or logError.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))],
    },
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'mobile/android/',
    'mobile/ios/',
    'mobile/*/dist/',
    'coverage/',
    'data/',
    'screenshots/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error', 'max-lines': ['error', { max: 400 }] } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  forbidDiscardedErrors(['{core,server}/src/**'], [ALL_SETTLED]),
  forbidDiscardedErrors(['mobile/src/**'], [ALL_SETTLED, ...PARAMETERLESS_HANDLERS]),
  restrictImports(['server/src/**']),
  restrictImports(['mobile/src/**', 'mobile/index.js'], {
    regex: '^(node:|@forcella/server|react-dom|react-native-web$)',
    message: 'The phone app runs without Node and without a DOM.',
  }),
  restrictImports(['core/src/**'], {
    regex: '^(node:|react|@forcella/)',
    message: 'core has no I/O, no React and no dependency on another workspace.',
  }),
  {
    files: ['{core,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      // Hermes does not provide these.
      'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', 'crypto'],
      'no-restricted-properties': ['error', { object: 'AbortSignal', property: 'timeout' }],
    },
  },
);
