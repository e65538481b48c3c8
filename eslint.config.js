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
