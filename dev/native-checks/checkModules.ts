import assert from 'node:assert/strict';
import path from 'node:path';
import { z } from 'zod';
import {
  findFiles,
  IOS_SOURCE_DIRECTORY,
  listNativePackages,
  readText,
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
  assert.deepEqual(Object.keys(dependencies).sort(), listNativePackages().sort());
}

const readSources = (directory: string, pattern: RegExp) =>
  findFiles(directory, pattern).map(readText).join('\n').replace(/\s+/g, ' ');

/** Generates the native interfaces of all libraries, and compares ours with our iOS modules. */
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
}
