const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces hoist `node_modules` to the repository root.
  watchFolders: [path.join(__dirname, '../node_modules'), path.join(__dirname, '../core')],
  // Babel inlines these values, so a cached transform would ship those of an earlier build.
  cacheVersion: [process.env.SERVER_URL, process.env.SUPPORT_EMAIL].join(),
});
