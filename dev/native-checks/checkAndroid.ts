import assert from 'node:assert/strict';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { ANDROID_SOURCE_DIRECTORY, findFiles, readText, runCommand } from './mobileProject';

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
