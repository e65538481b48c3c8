import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import mobilePackage from '@forcella/mobile/package.json';
import { z } from 'zod';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
  resolvePackagePath,
  runReactNative,
} from './mobileProject';

const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({}), ios: z.object({}) }) }),
  ),
});

export function checkAutolinking(): void {
  const { dependencies } = configSchema.parse(JSON.parse(runReactNative(['config'])));
  const nativePackages = Object.keys(mobilePackage.dependencies).filter((name) =>
    existsSync(resolvePackagePath(`${name}/android/src`)),
  );
  assert.deepEqual(Object.keys(dependencies).sort(), nativePackages.sort());
}

const readSources = (directory: string, pattern: RegExp) =>
  findFiles(directory, pattern).map(readText).join('\n').replace(/\s+/g, ' ');

/** Generates the native interfaces of all libraries, and compares ours with their implementations. */
export function checkCodegen(temporaryDirectory: string): void {
  const outputDirectory = path.join(temporaryDirectory, 'codegen');
  runReactNative(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);

  const header = readSources(outputDirectory, /\/ios\/.*\/ForcellaSpec\.h$/);
  const protocols =
    header.match(/@protocol .*?@end/g) ?? assert.fail('ForcellaSpec.h has no protocol');
  const objectiveC = readSources(IOS_SOURCE_DIRECTORY, /\.mm$/);
  for (const [signature] of protocols.join().matchAll(/- \([^;]+/g)) {
    assert(
      objectiveC.includes(`${signature} {`),
      `No Objective-C++ method has the signature ${signature}`,
    );
  }

  for (const filePath of findFiles(ANDROID_SOURCE_DIRECTORY, /Module\.kt$/)) {
    const kotlin = readText(filePath);
    const specName = /Native\w+Spec/.exec(kotlin)?.[0];
    const java = readSources(outputDirectory, new RegExp(`/${specName}\\.java$`));
    assert(java, `${filePath} extends no generated class`);
    for (const [, methodName] of java.matchAll(/public abstract \w+ (\w+)\(/g)) {
      assert(
        kotlin.includes(`override fun ${methodName}(`),
        `${filePath} does not implement ${methodName}`,
      );
    }
  }
}
