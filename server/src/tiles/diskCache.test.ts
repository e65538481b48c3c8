import { readdir, stat, statfs, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { expect, it, vi } from 'vitest';
import { createDiskCache, TILE_DIRECTORIES } from './diskCache';
import { writeTileFile } from './tileFiles';

const TILE = Buffer.alloc(4096, 1);
const MAX_TILE_COUNT = 8;
const WRITE_TIMEOUT_MS = 4000;

/** Each operation uses a new cache, as another process would. */
async function createDisk(maxBytes = MAX_TILE_COUNT * TILE.length) {
  const importDirectory = await createTemporaryDirectory();
  const openCache = () =>
    createDiskCache({
      importDirectory,
      maxBytes,
      onFailed: vi.fn(),
    });
  return {
    importDirectory,
    readTile: (key) => openCache().readTile(key),
    async writeTiles(name, count) {
      for (let index = 0; index < count; index++)
        await openCache().writeTile(`${name}/${index}`, TILE);
    },
  };
}

it('stays within its limit across processes', async () => {
  const { importDirectory, writeTiles } = await createDisk();
  await writeTiles('base', 31);
  const paths = await readdir(importDirectory, { recursive: true });
  expect(paths.filter((path) => /\d$/.test(path))).toHaveLength(MAX_TILE_COUNT - 1);
});

it('reports no failure when processes rotate at the same time', async () => {
  const maxBytes = 100 * TILE.length;
  const { importDirectory, writeTiles } = await createDisk(maxBytes);
  await writeTiles('base', 99);
  const options = { importDirectory, maxBytes, onFailed: vi.fn() };
  await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      createDiskCache(options).writeTile(`slope/${index}`, TILE),
    ),
  );
  expect(options.onFailed).not.toHaveBeenCalled();
});

it('starts a new generation when the current one is larger than the free space', async () => {
  const { importDirectory, writeTiles } = await createDisk(Infinity);
  await writeTiles('base', 1);
  const { blocks, bsize } = await statfs(importDirectory);
  await truncate(join(importDirectory, 'tiles/usage'), Math.ceil((blocks * bsize) / TILE.length));
  await writeTiles('slope', 1);
  expect(await readdir(importDirectory)).toEqual([TILE_DIRECTORIES.previous]);
});

it('evicts an unread tile before one that was read', async () => {
  const { importDirectory, readTile, writeTiles } = await createDisk();
  await writeTiles('base', 4);
  await readTile('base/0');
  const getUsage = async () => (await stat(join(importDirectory, 'tiles/usage'))).size;
  await expect.poll(getUsage, { timeout: WRITE_TIMEOUT_MS }).toBe(1);
  await writeTiles('slope', 4);
  expect(await readdir(join(importDirectory, TILE_DIRECTORIES.previous, 'base'))).toEqual(['0']);
});

it('never evicts a prerendered tile', async () => {
  const { importDirectory, readTile, writeTiles } = await createDisk();
  await writeTileFile(join(importDirectory, TILE_DIRECTORIES.prerendered, 'base/0'), TILE);
  await writeTiles('slope', 20);
  expect(await readTile('base/0')).toEqual(TILE);
});
