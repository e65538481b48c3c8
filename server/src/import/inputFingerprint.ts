import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ImportInput, ImportStep } from './importStep';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const SOURCE_DIRECTORIES = ['core/src', 'server/src'];
const SOURCE_FILE_PATTERN = /\.(lua|sql|ts)$/;

/** Equal for two imports of the same files by the same code, so that one can resume the other. */
export async function computeFingerprint(
  { osmPath, demPaths, seaPath }: ImportInput,
  steps: readonly ImportStep[],
  rootDirectory = ROOT_DIRECTORY,
): Promise<string> {
  const hash = createHash('sha256').update(steps.map(({ title }) => title).join());
  for (const path of [osmPath, ...demPaths].concat(seaPath ?? [])) {
    const { size, mtimeMs } = await stat(path);
    hash.update(JSON.stringify([path, size, mtimeMs]));
  }
  for (const directory of SOURCE_DIRECTORIES.map((path) => join(rootDirectory, path))) {
    for (const path of (await readdir(directory, { recursive: true })).sort()) {
      if (SOURCE_FILE_PATTERN.test(path)) hash.update(readFileSync(join(directory, path)));
    }
  }
  // It pins the version of Valhalla, which builds the routing graphs.
  hash.update(readFileSync(join(rootDirectory, 'server/package.json')));
  return hash.digest('hex');
}
