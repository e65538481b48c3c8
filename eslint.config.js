import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx,js}', 'mobile/integration/**', 'test/**'];

/** The directories of each `src`, from the top layer down. Each imports only from later lines. */
const LAYERS = {
  mobile: [
    ['navigation'],
    ['screens'],
    ['map'],
    ['components'],
    ['hooks'],
    ['context'],
    ['stores'],
    ['api', 'i18n', 'storage', 'styles', 'views'],
    ['services'],
    ['events', 'specs', 'tasks'],
  ],
  server: [
    ['base-map', 'junctions', 'map-assets', 'places', 'premium', 'routing', 'terrain', 'tours'],
    ['elevation', 'ways'],
    ['tiles'],
    ['http', 'import'],
    ['database'],
    ['errors', 'validation'],
  ],
  core: [
    ['gpx', 'guidance', 'offline', 'outing', 'places', 'planner', 'recording'],
    ['analysis', 'map-style', 'tours'],
    ['map-matching'],
    ['route-index', 'routing'],
    ['junctions', 'terrain'],
    ['api', 'statistics'],
    ['elevation', 'location', 'power', 'ways'],
    ['geometry'],
    ['math', 'model', 'tasks'],
  ],
};

/** How many directories can lie between `src` and a file. */
const DIRECTORY_DEPTHS = [1, 2, 3, 4];

const NON_PHONE_IMPORTS = {
  regex: '^(node:|@forcella/server|react-dom|react-native-web$)',
  message: 'The phone app runs without Node and without a DOM.',
};

const IMPURE_IMPORTS = {
  regex: '^(node:|react|@forcella/)',
  message: 'core has no I/O, no React and no dependency on another workspace.',
};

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

/** One-word names that React, Node or a standard data structure prescribes. */
const CONVENTIONAL_NAMES = ['subscribe', 'unsubscribe', 'emit', 'close', 'enqueue'];
const ONE_WORD = `/^(?!(${CONVENTIONAL_NAMES.join('|')})$)[a-z]+$/`;

const ONE_WORD_FUNCTIONS = {
  selector: [
    `FunctionDeclaration[id.name=${ONE_WORD}]`,
    `VariableDeclarator[init.type=/FunctionExpression$/][id.name=${ONE_WORD}]`,
    `TSInterfaceBody > [typeAnnotation.typeAnnotation.type='TSFunctionType'][key.name=${ONE_WORD}]`,
  ].join(),
  message: 'Name a function with a verb and a noun.',
};

function forbidDiscardedErrors(files, selectors) {
  const message = 'Log or rethrow the error. In the app, use errorLog.runBestEffort or logError.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ONE_WORD_FUNCTIONS,
        ...selectors.map((selector) => ({ selector, message })),
      ],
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

/** A later entry replaces a rule's options, so each one repeats the workspace's `patterns`. */
function enforceLayers(workspace, ...patterns) {
  return LAYERS[workspace].flatMap((directories, index, layers) => {
    // A further `..` leaves `src`, for a generated asset.
    const allowedDirectories = [...layers.slice(index + 1).flat(), '\\.\\.'];
    return DIRECTORY_DEPTHS.map((depth) => {
      const files = directories.map((name) => `${workspace}/src/${name}${'/*'.repeat(depth)}`);
      return restrictImports(files, ...patterns, {
        regex: `^(\\.\\./){${depth}}(?!(${allowedDirectories.join('|')})/)`,
        message: `Import only from a lower layer of LAYERS.${workspace} in eslint.config.js.`,
      });
    });
  });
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
  { rules: { 'no-restricted-syntax': ['error', ONE_WORD_FUNCTIONS] } },
  forbidDiscardedErrors(['{core,server}/src/**'], [ALL_SETTLED]),
  forbidDiscardedErrors(['mobile/src/**'], [ALL_SETTLED, ...PARAMETERLESS_HANDLERS]),
  restrictImports(['server/src/**']),
  restrictImports(['mobile/src/**', 'mobile/index.js'], NON_PHONE_IMPORTS),
  restrictImports(['core/src/**'], IMPURE_IMPORTS),
  enforceLayers('server'),
  enforceLayers('mobile', NON_PHONE_IMPORTS),
  enforceLayers('core', IMPURE_IMPORTS),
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
