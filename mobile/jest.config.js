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

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFiles: ['<rootDir>/jest/nativeModules.js'],
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // With a cold cache, the first render of a test file transpiles React Native.
  testTimeout: 180_000,
};
