import assert from 'node:assert/strict';
import path from 'node:path';
import { z } from 'zod';
import {
  readText,
  resolvePackagePath,
  ROOT_DIRECTORY,
  runCommand,
  runReactNative,
} from './mobileProject';

const RELEASE_ENVIRONMENT = {
  SERVER_URL: 'https://release.forcella.example',
  SUPPORT_EMAIL: 'release@forcella.example',
};
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const DEVELOPMENT_FILE_PATTERN = /^(dev|test|mobile\/jest|server)\/|^(core|mobile)\/.*\.test\./;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function buildBundle(
  platform: string,
  bundlePath: string,
  environment: Record<string, string>,
): void {
  const outputArguments = [
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  ];
  // Both native builds leave minification to Hermes.
  const modeArguments = ['--platform', platform, '--dev', 'false', '--minify', 'false'];
  runReactNative(
    ['bundle', '--entry-file', 'index.js', ...modeArguments, ...outputArguments],
    environment,
  );
}

export function checkReleaseBundle(platform: 'android' | 'ios', temporaryDirectory: string): void {
  const bundlePath = path.join(temporaryDirectory, `${platform}.js`);
  buildBundle(platform, bundlePath, RELEASE_ENVIRONMENT);
  assert(
    readText(bundlePath).includes(RELEASE_ENVIRONMENT.SERVER_URL),
    'The bundle lacks SERVER_URL',
  );

  const { sources } = sourceMapSchema.parse(JSON.parse(readText(`${bundlePath}.map`)));
  const sourcePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, source));
  assert(sourcePaths.includes('mobile/index.js'), 'The source map does not list mobile/index.js');
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_FILE_PATTERN.test(sourcePath)),
    [],
  );

  const hermesc = resolvePackagePath(`hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`);
  runCommand(hermesc, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

export function checkReleaseNeedsConfig(temporaryDirectory: string): void {
  const bundlePath = path.join(temporaryDirectory, 'unconfigured.js');
  assert.throws(
    () => buildBundle('android', bundlePath, { ...RELEASE_ENVIRONMENT, SERVER_URL: '' }),
    /SERVER_URL must be/,
  );
}
