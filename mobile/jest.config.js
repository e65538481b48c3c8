const fs = require('node:fs');
const path = require('node:path');

/** Packages that ship untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@maplibre',
  '@mhpdev',
  '@notifee',
  '@sayem314',
  'd3-[^/]*',
  'encoding-sniffer',
  'entities',
  'flatbush',
  'flatqueue',
  'internmap',
  'nanoid',
  'p-limit',
  'standard-navigation',
  'suncalc',
  'uuid',
  'yocto-queue',
];

/** Lists the tests that import neither React Native nor the native stubs, and so run only once. */
function listPlatformIndependentTests() {
  const sourceDirectory = path.join(__dirname, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /\.test\.tsx?$/.test(name))
    .filter(
      (name) =>
        !/react-native|\/jest\/|\/integration\//.test(
          fs.readFileSync(path.join(sourceDirectory, name), 'utf8'),
        ),
    );
}

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    // In Jest's sandbox, each lookup of a global is a slow call into Node.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
    // As in Metro. The package's prebuilt `main` logs a deep-import warning when it loads.
    moduleNameMapper: { '^react-native-webview$': 'react-native-webview/src/index.ts' },
    setupFiles: ['<rootDir>/jest/nativeModules.js'],
    transform: { '^.+\\.(m?js|ts|tsx)$': '<rootDir>/jest/transformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [
    createProject('android'),
    {
      ...createProject('ios'),
      // The planner and the tour catalog call no native module that the acceptance checks do not.
      testPathIgnorePatterns: [...listPlatformIndependentTests(), 'integration/(planner|tours)'],
    },
  ],
  globalSetup: '<rootDir>/integration/support/globalSetup.js',
  // With a cold cache, the first render of a test file transpiles React Native.
  testTimeout: 180_000,
};
