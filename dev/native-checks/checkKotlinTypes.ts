import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import mobilePackage from '@forcella/mobile/package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  REACT_ANDROID_DIRECTORY,
  resolvePackagePath,
  runCommand,
} from './mobileProject';

/** The packages of React Native that our code uses. All of it would take minutes. */
const REACT_SOURCE_PATTERN =
  /\/facebook\/react\/((bridge|defaults|module\/model|turbomodule\/core\/interfaces)\/)?\w+\.kt$/;
/**
 * With no SDK, every Android name is unresolved. Only these diagnostics are errors in the source.
 */
const SOURCE_ERROR_PATTERN =
  /\[(ABSTRACT_\w+_NOT_IMPLEMENTED|ARGUMENT_TYPE_MISMATCH|INVISIBLE_REFERENCE|NAMED_PARAMETER_NOT_FOUND|NO_VALUE_FOR_PARAMETER|NOTHING_TO_OVERRIDE|OVERRIDING_FINAL_MEMBER|TOO_MANY_ARGUMENTS|UNSAFE_CALL|VIRTUAL_MEMBER_HIDDEN|\w+_ON_OVERRIDE)\]|Unresolved reference '(specs|Native\w+Spec|emit\w+)'/;

/** Runs the two scripts that Gradle runs. `react-native codegen` would ignore our Java package. */
function generateJavaSpecs(temporaryDirectory: string): string {
  const { name, jsSrcsDir, android } = mobilePackage.codegenConfig;
  const schemaPath = path.join(temporaryDirectory, 'schema.json');
  const outputDirectory = path.join(temporaryDirectory, 'specs');
  runCommand(process.execPath, [
    resolvePackagePath('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
    ...['--platform', 'android', schemaPath, jsSrcsDir],
  ]);
  runCommand(process.execPath, [
    resolvePackagePath('react-native/scripts/generate-specs-cli.js'),
    ...['--platform', 'android', '--schemaPath', schemaPath, '--outputDir', outputDirectory],
    ...['--libraryName', name, '--javaPackageName', android.javaPackageName],
  ]);
  return path.join(outputDirectory, 'java');
}

/** Returns the errors in our files. Each starts with `path:line:column`. */
function compileKotlin(temporaryDirectory: string): string[] {
  const { stderr, error } = spawnSync(
    'kotlinc',
    [
      ...['-J-Xmx2g', '-nowarn', '-Xrender-internal-diagnostic-names'],
      ...['-d', path.join(temporaryDirectory, 'classes')],
      `-Xjava-source-roots=${REACT_ANDROID_DIRECTORY},${generateJavaSpecs(temporaryDirectory)}`,
      ...findFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/),
      ...findFiles(REACT_ANDROID_DIRECTORY, REACT_SOURCE_PATTERN),
    ],
    { cwd: ANDROID_SOURCE_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error) throw error;
  const errors = stderr
    .split(/^(?=\S+:\d+:\d+: error: )/m)
    .filter((text) => /^\S*java\/app\/forcella\//.test(text));
  assert(errors.length > 0, `kotlinc did not reach our Android imports: ${stderr.slice(0, 1000)}`);
  return errors;
}

const getLineId = (error: string) => error.split(':', 2).join(':');

/** Checks our overrides and calls against the generated specs and React Native's sources. */
export function checkKotlinTypes(temporaryDirectory: string): void {
  const errors = compileKotlin(temporaryDirectory);
  const androidLineIds = new Set(
    errors
      .filter(
        (error) => error.includes('[UNRESOLVED_REFERENCE') && !SOURCE_ERROR_PATTERN.test(error),
      )
      .map(getLineId),
  );
  const faults = errors.filter(
    (error) => SOURCE_ERROR_PATTERN.test(error) && !androidLineIds.has(getLineId(error)),
  );
  assert(faults.length === 0, faults.join(''));
}
