const path = require('node:path');
const { assertReleaseConfig } = require('./releaseConfig');

module.exports = (api) => {
  if (api.env('production')) assertReleaseConfig(process.env);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      require.resolve('./inlineIconsPlugin'),
    ],
    overrides: [
      {
        // Elsewhere the plugin would also inline `process.env` values of the build machine.
        test: (filename) => filename?.endsWith('phoneBuildConfig.ts') ?? false,
        plugins: [
          [
            'module:react-native-dotenv',
            { path: path.join(__dirname, '.env'), allowUndefined: false },
          ],
        ],
      },
    ],
  };
};
