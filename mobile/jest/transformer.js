// babel-jest with one cache for both platforms. Jest keeps a cache for each project, and would
// transpile the same files twice.
const { createHash, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest').default;

/** Apart from a file's path and source, Babel's output depends on these. */
const CONFIGURATION_FILES = [
  '../babel.config.js',
  '../inlineIconsPlugin.js',
  '../.env.test',
  '@babel/core/package.json',
  '@mdi/js/package.json',
  '@react-native/babel-preset/package.json',
  'babel-jest/package.json',
];

const hashValues = (...values) => createHash('sha1').update(values.join('\0')).digest('hex');

const babel = createTransformer({ configFile: require.resolve('../babel.config.js') });
const configurationHash = hashValues(
  ...CONFIGURATION_FILES.map((name) => fs.readFileSync(require.resolve(name), 'utf8')),
);

function getCacheKey(source, filePath, { instrument }) {
  return hashValues(configurationHash, path.relative(__dirname, filePath), instrument, source);
}

function transformSource(source, filePath, options) {
  const directory = path.join(options.config.cacheDirectory, 'forcella-transforms');
  const cachePath = path.join(directory, getCacheKey(source, filePath, options));
  if (fs.existsSync(cachePath)) return JSON.parse(fs.readFileSync(cachePath, 'utf8'));

  const result = babel.process(source, filePath, options);
  // Another worker must not read a partly written file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
