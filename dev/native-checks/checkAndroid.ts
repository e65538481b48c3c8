import assert from 'node:assert/strict';
import path from 'node:path';
import nativeLibraries from '@forcella/mobile/licences/nativeLibraries.json';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  listNativePackages,
  MOBILE_DIRECTORY,
  readText,
  resolvePackagePath,
  runCommand,
} from './mobileProject';

const DEPENDENCY_GROUP_PATTERN = /^\s*(?:api|implementation)[ (]+(?:group: *)?["']([\w.-]+)/gm;
const GROUPS_WITHOUT_OWN_NOTICE = [
  // Parts of npm packages.
  'app.notifee',
  'io.github.react-native-async-storage',
  // Not built: one is excluded, and the other needs a version in the root project.
  'com.android.installreferrer',
  'com.google.firebase',
];

export function checkKotlin(): void {
  runCommand('ktlint', findFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/));
}

/** Lists the resources that a file defines, as `type/name`. */
function listResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
  return [...readText(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, tag, name]) => `${tag}/${name}`,
  );
}

export function checkAndroidResources(): void {
  const resourcePaths = findFiles(path.join(ANDROID_SOURCE_DIRECTORY, 'res'), /\.(png|xml)$/);
  const resources = new Set(resourcePaths.flatMap(listResources));
  for (const filePath of findFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/)) {
    const xml = readText(filePath);
    assert.equal(XMLValidator.validate(xml), true, `${filePath} is not well-formed`);
    // AppCompat defines the names that start with `abc_`.
    for (const [, resource] of xml.matchAll(/[">]@(\w+\/(?!abc_)\w+)/g)) {
      assert(resources.has(resource), `${filePath} refers to the missing resource ${resource}`);
    }
  }
}

/** Covers the Gradle dependencies that the app and its libraries declare, not what those bring in. */
export function checkGradleLicences(): void {
  const knownGroups = nativeLibraries
    .flatMap(({ groups }) => groups ?? [])
    .concat(GROUPS_WITHOUT_OWN_NOTICE);
  for (const filePath of [
    path.join(MOBILE_DIRECTORY, 'android/app/build.gradle'),
    ...listNativePackages().map((name) => resolvePackagePath(`${name}/android/build.gradle`)),
  ]) {
    for (const [, group] of readText(filePath).matchAll(DEPENDENCY_GROUP_PATTERN)) {
      assert(
        knownGroups.some((knownGroup) => group.startsWith(knownGroup)),
        `${filePath} depends on ${group}, which nativeLibraries.json lacks`,
      );
    }
  }
}
