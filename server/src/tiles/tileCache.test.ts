import { access, mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { describe, expect, it, vi } from 'vitest';
import { createTileCache } from './tileCache';

const ADDRESS = { z: 14, x: 1, y: 2 };
const TILE = Buffer.alloc(1000, 1);
const WRITE_TIMEOUT_MS = 4000;

const createSource = () => ({ contentType: 'image/png', getTile: vi.fn(async () => TILE) });
const createDisk = async () => ({
  importDirectory: await createTemporaryDirectory(),
  maxBytes: 1e6,
  onFailed: vi.fn(),
});

describe('createTileCache', () => {
  it('renders once for concurrent and later requests', async () => {
    const source = createSource();
    const { getTile } = createTileCache().cacheInMemory('base', source);
    await Promise.all([getTile(ADDRESS), getTile(ADDRESS)]);
    await getTile(ADDRESS);
    expect(source.getTile).toHaveBeenCalledOnce();
  });

  it.each([
    [1, false],
    [2, true],
  ])(
    'after %i of 2 requests are abandoned, has aborted their render: %s',
    async (count, isAborted) => {
      const source = createSource();
      source.getTile.mockReturnValue(new Promise(() => {}));
      const { getTile } = createTileCache().cacheInMemory('base', source);
      const controllers = [new AbortController(), new AbortController()];
      for (const { signal } of controllers) void getTile(ADDRESS, { clientId: 'a', signal });
      await vi.waitFor(() => expect(source.getTile).toHaveBeenCalled());
      for (const controller of controllers.slice(0, count)) controller.abort();
      expect(source.getTile.mock.calls[0][1].signal.aborted).toBe(isAborted);
    },
  );

  it('renders again after a failure', async () => {
    const source = createSource();
    source.getTile.mockRejectedValueOnce(new Error('down'));
    const { getTile } = createTileCache().cacheInMemory('base', source);
    await expect(getTile(ADDRESS)).rejects.toThrow('down');
    expect(await getTile(ADDRESS)).toEqual(TILE);
  });

  it('answers a slow request after other tiles have filled the cache', async () => {
    const source = createSource();
    let finishRendering;
    source.getTile.mockReturnValueOnce(new Promise((resolve) => (finishRendering = resolve)));
    const { getTile } = createTileCache({ maxMemoryBytes: 8000 }).cacheInMemory('base', source);
    const slowTile = getTile(ADDRESS);
    for (const x of [2, 3, 4]) await getTile({ ...ADDRESS, x });
    finishRendering(TILE);
    expect(await slowTile).toEqual(TILE);
  });

  it('evicts the least recently used tile beyond its memory limit', async () => {
    const source = createSource();
    const { getTile } = createTileCache({ maxMemoryBytes: 8000 }).cacheInMemory('base', source);
    for (const x of [1, 2, 1]) await getTile({ ...ADDRESS, x });
    expect(source.getTile).toHaveBeenCalledTimes(3);
  });

  it('keeps the map tiles while shadow tiles fill the memory', async () => {
    const source = createSource();
    const cache = createTileCache({ maxMemoryBytes: 8000 });
    const { getTile } = cache.cacheOnDisk('base', source);
    await getTile(ADDRESS);
    for (let time = 0; time < 10; time++)
      await cache.cacheInMemory(`shadow/${time}`, createSource()).getTile(ADDRESS);
    await getTile(ADDRESS);
    expect(source.getTile).toHaveBeenCalledOnce();
  });

  it('renders the tiles that it cannot read, and reports that once', async () => {
    const disk = await createDisk();
    const { getTile } = createTileCache({ disk }).cacheOnDisk('base', createSource());
    for (const y of [2, 3]) {
      await mkdir(join(disk.importDirectory, `tiles/base/14/1/${y}`), { recursive: true });
      expect(await getTile({ ...ADDRESS, y })).toEqual(TILE);
    }
    expect(disk.onFailed).toHaveBeenCalledOnce();
  });

  it('shares tiles on disk with another process', async () => {
    const [source, disk] = [createSource(), await createDisk()];
    await createTileCache({ disk }).cacheOnDisk('base', source).getTile(ADDRESS);
    await vi.waitFor(
      () => access(join(disk.importDirectory, 'tiles/base/14/1/2')),
      WRITE_TIMEOUT_MS,
    );
    expect(await createTileCache({ disk }).cacheOnDisk('base', source).getTile(ADDRESS)).toEqual(
      TILE,
    );
    expect(source.getTile).toHaveBeenCalledOnce();
  });

  it('writes no file for an empty tile', async () => {
    const disk = await createDisk();
    const source = { ...createSource(), getTile: async () => Buffer.alloc(0) };
    await createTileCache({ disk }).cacheOnDisk('base', source).getTile(ADDRESS);
    expect(await readdir(disk.importDirectory)).toEqual([]);
  });

  it('serves a tile that it cannot write', async () => {
    const disk = await createDisk();
    await writeFile(join(disk.importDirectory, 'tiles'), 'not a directory');
    expect(
      await createTileCache({ disk }).cacheOnDisk('base', createSource()).getTile(ADDRESS),
    ).toEqual(TILE);
    await vi.waitFor(() => expect(disk.onFailed).toHaveBeenCalledOnce(), WRITE_TIMEOUT_MS);
  });
});
