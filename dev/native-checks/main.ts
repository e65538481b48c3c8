// Usage: npm run check-native [-- NAME...]
// Checks the phone app as far as that is possible without a platform SDK.
// Needs ktlint and kotlinc on PATH.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidResources, checkGradleLicences, checkKotlin } from './checkAndroid';
import { checkReleaseBundle, checkReleaseNeedsConfig } from './checkBundle';
import { checkAndroidImports, checkIosImports } from './checkImports';
import { checkPropertyLists, checkSwift, checkXcodeProject } from './checkIos';
import { checkKotlinTypes } from './checkKotlinTypes';
import { checkAutolinking, checkCodegen } from './checkModules';

const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  kotlin: checkKotlin,
  'kotlin-types': checkKotlinTypes,
  'android-resources': checkAndroidResources,
  swift: checkSwift,
  'xcode-project': checkXcodeProject,
  'property-lists': checkPropertyLists,
  'android-imports': checkAndroidImports,
  'ios-imports': checkIosImports,
  licences: checkGradleLicences,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'release-config': checkReleaseNeedsConfig,
  'android-bundle': (directory) => checkReleaseBundle('android', directory),
  'ios-bundle': (directory) => checkReleaseBundle('ios', directory),
};

const allNames = Object.keys(CHECKS);
const names = process.argv.length > 2 ? process.argv.slice(2) : allNames;
const unknownName = names.find((name) => !allNames.includes(name));
if (unknownName)
  throw new RangeError(`NAME must be one of ${allNames.join(', ')}, received ${unknownName}`);

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'forcella-native-'));
for (const name of names) {
  try {
    CHECKS[name](temporaryDirectory);
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n`, error);
    process.exitCode = 1;
  }
}
rmSync(temporaryDirectory, { recursive: true });
