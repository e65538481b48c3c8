import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import mobilePackage from '@forcella/mobile/package.json';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const ANDROID_SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main');
export const IOS_SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/Forcella');
export const REACT_ANDROID_DIRECTORY = resolvePackagePath(
  'react-native/ReactAndroid/src/main/java',
);

export function resolvePackagePath(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', relativePath);
}

export function listNativePackages(): string[] {
  return Object.keys(mobilePackage.dependencies).filter((name) =>
    existsSync(resolvePackagePath(`${name}/android/src`)),
  );
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Lists the absolute paths of the files under `directory` whose path matches `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath));
}

/** Returns the command's standard output. Throws when it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runReactNative(
  commandArguments: string[],
  environment?: Record<string, string>,
): string {
  return runCommand(
    process.execPath,
    [resolvePackagePath('react-native/cli.js'), ...commandArguments],
    environment,
  );
}
