import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  listNativePackages,
  REACT_ANDROID_DIRECTORY,
  readText,
  resolvePackagePath,
  ROOT_DIRECTORY,
} from './mobileProject';

/** The Gradle plugin writes these during the build. */
const GENERATED_CLASSES = [
  'com.facebook.react.BuildConfig',
  'com.facebook.react.PackageList',
  'com.facebook.react.R',
  'com.facebook.react.ReactNativeApplicationEntryPoint',
];
/** Codegen writes each library's view interfaces into this package. */
const GENERATED_PACKAGE = 'com.facebook.react.viewmanagers';
/** Tests, and sources for the old architecture. */
const UNBUILT_SOURCE_PATTERN = /\/src\/(androidTest|test|oldarch|paper)\//;

const CLASS_IMPORT_PATTERN =
  /^import (?:static )?(com\.facebook\.react(?:\.[a-z]\w*)*\.[A-Z]\w*)/gm;
const HEADER_IMPORT_PATTERN = /^\s*#\s*(?:import|include) <((?:React\w*|RCT\w+|react)\/[^>]+)>/gm;
/** Codegen writes these for each library's views. */
const GENERATED_HEADER_PATTERN =
  /^react\/renderer\/components\/\w+\/(ComponentDescriptors|EventEmitters|Props|RCTComponentViewHelpers|ShadowNodes|States)\.h$/;

/** Imported only when a library is built for macOS. */
const MACOS_HEADER = 'React/RCTUIKit.h';

function findLibraryFiles(directoryNames: string[], pattern: RegExp): string[] {
  return listNativePackages()
    .flatMap((name) => directoryNames.map((child) => resolvePackagePath(`${name}/${child}`)))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => findFiles(directory, pattern))
    .filter((filePath) => !UNBUILT_SOURCE_PATTERN.test(path.relative(ROOT_DIRECTORY, filePath)));
}

function assertImportsExist(
  filePaths: string[],
  importPattern: RegExp,
  isResolved: (name: string, source: string) => boolean,
): void {
  const failures = filePaths.flatMap((filePath) => {
    const source = readText(filePath);
    return [...source.matchAll(importPattern)]
      .filter(([, name]) => !isResolved(name, source))
      .map(([, name]) => `${path.relative(ROOT_DIRECTORY, filePath)} imports the missing ${name}`);
  });
  assert(failures.length === 0, failures.join('\n'));
}

function listDeclaredClasses(filePath: string): string[] {
  const source = readText(filePath);
  const packageName = /^package ([\w.]+)/m.exec(source)?.[1];
  return [
    ...source.matchAll(/^[\w@ ]*?(?:class|interface|object|enum|typealias) ([A-Z]\w*)/gm),
  ].map(([, className]) => `${packageName}.${className}`);
}

/** React Native removes classes with most releases, and a library that imports one does not build. */
export function checkAndroidImports(): void {
  const sourcePattern = /\.(java|kt)$/;
  const filePaths = [
    ...findFiles(ANDROID_SOURCE_DIRECTORY, sourcePattern),
    ...findLibraryFiles(['android/src'], sourcePattern),
  ];
  const classNames = new Set([
    ...GENERATED_CLASSES,
    ...findFiles(REACT_ANDROID_DIRECTORY, sourcePattern).flatMap(listDeclaredClasses),
  ]);
  assertImportsExist(
    filePaths,
    CLASS_IMPORT_PATTERN,
    (name) => classNames.has(name) || name.startsWith(GENERATED_PACKAGE),
  );
}

/** CocoaPods flattens a pod's headers, so only the C++ ones are found by their path. */
export function checkIosImports(): void {
  const sourcePattern = /\.(cpp|h|mm?)$/;
  const filePaths = [
    ...findFiles(IOS_SOURCE_DIRECTORY, sourcePattern),
    ...findLibraryFiles(['apple', 'common', 'cpp', 'ios'], sourcePattern),
  ];
  const reactHeaderPaths = findFiles(resolvePackagePath('react-native'), /\.h$/);
  const libraryFileNames = new Set(filePaths.map((filePath) => path.basename(filePath)));
  assertImportsExist(filePaths, HEADER_IMPORT_PATTERN, (name, source) => {
    const suffix = `/${name.startsWith('react/') ? name : path.basename(name)}`;
    return (
      reactHeaderPaths.some((headerPath) => headerPath.endsWith(suffix)) ||
      libraryFileNames.has(path.basename(name)) ||
      GENERATED_HEADER_PATTERN.test(name) ||
      name === MACOS_HEADER ||
      source.includes(`__has_include(<${name}>)`)
    );
  });
}
