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
  'encoding-sniffer',
  'entities',
  'flatbush',
  'flatqueue',
  'nanoid',
  'p-limit',
  'standard-navigation',
  'suncalc',
  'uuid',
  'yocto-queue',
];

/** Tests of code with no branch for a platform, which run only once. */
const PLATFORM_INDEPENDENT_TESTS = [
  '<rootDir>/src/(api|i18n|storage|stores|tasks)/',
  '<rootDir>/integration/(planner|tours)',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    // In Jest's sandbox, each lookup of a global is a slow call into Node.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
    setupFiles: ['<rootDir>/jest/nativeModules.js'],
    transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/jest/transformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [
    createProject('android'),
    { ...createProject('ios'), testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS },
  ],
  globalSetup: '<rootDir>/integration/support/globalSetup.js',
  // With a cold cache, the first render of a test file transpiles React Native.
  testTimeout: 180_000,
};
