import { statfs } from 'node:fs/promises';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { expect, it } from 'vitest';
import { assertFreeSpace } from './diskSpace';
import { chooseNodeStorage } from './nodeStorage';

it('adds up the requirements of directories on one file system', async () => {
  const directory = await createTemporaryDirectory();
  const { bavail, bsize } = await statfs(directory);
  const requirement = { directory, byteCount: 0.7 * bavail * bsize };

  await assertFreeSpace([requirement]);

  await expect(assertFreeSpace([requirement, requirement])).rejects.toThrow(directory);
});

it.each([
  ['a province', 0.3e9, 'memory'],
  ['a country', 5e9, 'table'],
  ['Europe', 33e9, 'flatFile'],
])('for %s of %d bytes, chooses the node storage %s', (_extract, osmBytes, expectedKind) => {
  expect(chooseNodeStorage(osmBytes).kind).toBe(expectedKind);
});
