import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { expect, it } from 'vitest';
import { computeFingerprint } from './inputFingerprint';

const INPUT = { osmPath: fileURLToPath(import.meta.url), demPaths: [] };
const SOURCE_PATHS = [
  'server/src/ways/ways.lua',
  'core/src/terrain/heightTile.ts',
  'server/package.json',
];

it.each(SOURCE_PATHS)('changes with %s', async (changedPath) => {
  const rootDirectory = await createTemporaryDirectory();
  for (const path of SOURCE_PATHS) {
    await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
    await writeFile(join(rootDirectory, path), '');
  }
  const fingerprint = await computeFingerprint(INPUT, [], rootDirectory);
  await writeFile(join(rootDirectory, changedPath), 'new');
  expect(await computeFingerprint(INPUT, [], rootDirectory)).not.toBe(fingerprint);
});
