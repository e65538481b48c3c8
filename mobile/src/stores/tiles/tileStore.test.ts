import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { getTileKey } from '@forcella/core/offline/dataTiles';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import { MAX_CONCURRENT_REQUESTS } from '../../api/httpClient';
import { createDocumentStorage } from '../../storage/documentStorage';
import { MAX_CACHE_BYTES } from './tileRetention';
import { createTileStore } from './tileStore';

const ADDRESS = { z: 14, x: 8715, y: 5795 };
const KEY = getTileKey('junctions', ADDRESS);
const BYTES = encodeJunctionTile({ address: ADDRESS, edges: [], landmarks: [], sanctuaries: [] });
const FORMAT_1_BYTES = Uint8Array.of(1, 14, 0, 0, 0, 0, 0);
const HEIGHT_BYTES = new Uint8Array(HEIGHT_TILE_BYTES);
const HTML_BYTES = new TextEncoder().encode('<html>Hotel Wi-Fi</html>');

function createStore(bytes = BYTES, services = createFakeServices()) {
  const getBytes = jest.fn().mockResolvedValue(bytes);
  const storage = createDocumentStorage(services.storage, services.errorLog);
  const store = createTileStore(services, storage, { getBytes });
  return {
    services,
    getBytes,
    store,
    getTile: () => store.getTile('junctions', ADDRESS),
    relaunchApp: (nextBytes = bytes) => createStore(nextBytes, createRelaunchedServices(services)),
  };
}

describe('reading', () => {
  it('returns a stored tile offline after a relaunch', async () => {
    const { getTile, relaunchApp } = createStore();
    await getTile();
    const relaunched = relaunchApp();
    relaunched.services.connectivity.setState(false);
    expect(await relaunched.getTile()).toEqual(BYTES);
  });

  it('returns null for a tile that is neither stored nor reachable', async () => {
    const { getBytes, getTile } = createStore();
    getBytes.mockRejectedValue(new Error('Aborted'));
    expect(await getTile()).toBeNull();
  });

  it('sends no request for readStoredTile', async () => {
    const { getBytes, store } = createStore();
    expect(await store.readStoredTile('junctions', ADDRESS)).toBeNull();
    expect(getBytes).not.toHaveBeenCalled();
  });

  it('shares one request between concurrent calls', async () => {
    const { getBytes, getTile } = createStore();
    await Promise.all([getTile(), getTile()]);
    expect(getBytes).toHaveBeenCalledTimes(1);
  });

  async function createStalledStore() {
    const { getBytes, getTile, store } = createStore();
    await getTile();
    getBytes.mockClear().mockReturnValue(new Promise(() => {}));
    for (let x = 0; x < 20; x++) void store.getTile('junctions', { ...ADDRESS, x });
    await flushPromises();
    return { getBytes, getTile };
  }

  it('limits the concurrent requests', async () => {
    const { getBytes, getTile } = await createStalledStore();
    await getTile();
    expect(getBytes).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
  });

  it('returns a stored tile while all requests hang', async () => {
    const { getTile } = await createStalledStore();
    expect(await getTile()).toEqual(BYTES);
  });

  it('refreshes a stored tile in the background after a relaunch', async () => {
    const { getTile, relaunchApp } = createStore();
    await getTile();
    const relaunched = relaunchApp(new Uint8Array());
    await relaunched.getTile();
    await flushPromises();
    expect(await relaunched.getTile()).toEqual(new Uint8Array());
  });

  it.each([
    ['reports a refresh that changes the tile', new Uint8Array(), 1],
    ['reports no refresh that leaves the tile equal', BYTES, 0],
  ])('%s', async (_, bytes, expectedCount) => {
    const { getTile, relaunchApp } = createStore();
    await getTile();
    const { store } = relaunchApp(bytes);
    const listener = jest.fn();
    store.watchTileChanges(listener);
    await store.downloadTile(KEY);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

it('asks again at the next launch for a tile that arrived in format 1', async () => {
  const { store, relaunchApp } = createStore(FORMAT_1_BYTES);
  await store.loadIndex();
  await store.downloadTile(KEY);
  await store.saveIndex();
  const relaunched = relaunchApp().store;
  await relaunched.loadIndex();
  expect([store.needsDownload(KEY), relaunched.needsDownload(KEY)]).toEqual([false, true]);
});

describe.each([
  ['missing', undefined],
  ['corrupt', '{'],
  // The fake rejects a read of a value of this size.
  ['unreadable', ' '.repeat(3e6)],
])('with an index document that is %s', (_, record) => {
  const getKey = (x) => getTileKey('junctions', { ...ADDRESS, x });
  const EMPTY_BYTES = new Uint8Array();

  async function launchWithTiles(files) {
    const app = createStore();
    if (record) app.services.storage.entries.set('document/tiles/index', record);
    await Promise.all(files.map((bytes, x) => app.services.tileFiles.writeFile(getKey(x), bytes)));
    await app.store.loadIndex();
    return files.map((_, x) => app.store.needsDownload(getKey(x)));
  }

  it('needs no download of tiles in the current format', async () => {
    expect(await launchWithTiles([BYTES, EMPTY_BYTES])).toEqual([false, false]);
  });

  it('needs a download of a tile in format 1, and then of the empty tiles', async () => {
    expect(await launchWithTiles([BYTES, FORMAT_1_BYTES, EMPTY_BYTES])).toEqual([
      false,
      true,
      true,
    ]);
  });
});

it('reads no tile file at a launch that follows a rebuild of the index', async () => {
  const { services, store, relaunchApp } = createStore();
  await services.tileFiles.writeFile(KEY, BYTES);
  await store.loadIndex();
  await store.saveIndex();
  const readFile = jest.spyOn(services.tileFiles, 'readFile');
  await relaunchApp().store.loadIndex();
  expect(readFile).not.toHaveBeenCalled();
});

describe('on a full disk', () => {
  it('returns a downloaded tile, and does not report it as stored', async () => {
    const { services, store, getTile } = createStore();
    services.tileFiles.setDiskFull(true);
    expect([await getTile(), store.hasTiles([KEY])]).toEqual([BYTES, false]);
  });

  it('rejects an explicit download', async () => {
    const { services, store } = createStore();
    services.tileFiles.setDiskFull(true);
    await expect(store.downloadTile(KEY)).rejects.toThrow(KEY);
  });

  it("logs the cause without the tile's address", async () => {
    const { services, getTile } = createStore();
    services.tileFiles.setDiskFull(true);
    await getTile();
    const [entry] = await services.errorLog.readEntries();
    expect(entry).toContain('tiles.write Error, ENOSPC');
    expect(entry).not.toContain(String(ADDRESS.x));
  });
});

describe.each([
  ['junctions', BYTES],
  ['heights', HEIGHT_BYTES],
])('an invalid %s tile', (kind, validBytes) => {
  it.each([
    ['HTML', HTML_BYTES],
    ['truncated', validBytes.slice(0, -1)],
  ])('is not stored when it is %s', async (_, bytes) => {
    const { store } = createStore(bytes);
    expect(await store.getTile(kind, ADDRESS)).toBeNull();
    expect(await store.readStoredTile(kind, ADDRESS)).toBeNull();
  });

  it('does not replace the stored tile in a background refresh', async () => {
    const { store, relaunchApp } = createStore(validBytes);
    await store.getTile(kind, ADDRESS);
    await relaunchApp(HTML_BYTES).store.getTile(kind, ADDRESS);
    await flushPromises();
    expect(await store.readStoredTile(kind, ADDRESS)).toBe(validBytes);
  });
});

describe('eviction', () => {
  const CAPACITY = Math.floor(MAX_CACHE_BYTES / HEIGHT_TILE_BYTES);
  const getAddress = (x) => ({ z: 12, x, y: 0 });
  const getKey = (x) => getTileKey('heights', getAddress(x));

  async function openStore(app) {
    await app.store.loadIndex();
    app.store.setAllOwnersKnown(true);
    return app;
  }

  async function createFullStore() {
    const app = await openStore(createStore(HEIGHT_BYTES));
    for (let x = 0; x < CAPACITY; x++) await app.store.downloadTile(getKey(x));
    return app;
  }

  /** Adds one tile, and returns the columns of those that are no longer stored. */
  async function exceedLimit({ store, services }) {
    await store.downloadTile(getKey(CAPACITY));
    await flushPromises();
    const keys = (await services.tileFiles.listFiles('heights')).map(
      ({ name }) => `heights/${name}`,
    );
    return [...Array(CAPACITY + 1).keys()].filter((x) => !keys.includes(getKey(x)));
  }

  it('deletes the least recently used tile above the limit', async () => {
    const app = await createFullStore();
    await app.store.readStoredTile('heights', getAddress(0));
    expect(await exceedLimit(app)).toEqual([1]);
  });

  it('keeps the order of use across a relaunch', async () => {
    const app = await createFullStore();
    await app.store.readStoredTile('heights', getAddress(0));
    app.services.visibility.setState(false);
    await flushPromises();
    expect(await exceedLimit(await openStore(app.relaunchApp()))).toEqual([1]);
  });

  it('does not count retained tiles against the limit', async () => {
    const app = await createFullStore();
    app.store.retainTiles({ id: 'route', tileKeys: [getKey(0)] });
    expect(await exceedLimit(app)).toEqual([]);
  });

  it('deletes nothing while an owner is unknown', async () => {
    const app = await createFullStore();
    app.store.setAllOwnersKnown(false);
    await app.store.clearCache();
    expect(await exceedLimit(app)).toEqual([]);
  });

  it('does not report a tile as stored that was being read during its eviction', async () => {
    const { store, services } = await openStore(createStore());
    await store.downloadTile(KEY);
    const read = flushPromises().then(() => BYTES);
    jest.spyOn(services.tileFiles, 'readFile').mockReturnValue(read);
    jest.spyOn(services.tileFiles, 'deleteFile').mockReturnValue(read.then(flushPromises));
    await Promise.all([store.readStoredTile('junctions', ADDRESS), store.clearCache()]);
    expect(store.hasTiles([KEY])).toBe(false);
  });

  it('clears a tile only after its last owner has released it', async () => {
    const { store } = await openStore(createStore());
    await store.downloadTile(KEY);
    const owners = ['tour', 'region'].map((id) => ({ id, tileKeys: [KEY] }));
    owners.forEach(store.retainTiles);
    const results = [];
    for (const owner of owners) {
      store.releaseTiles(owner);
      await store.clearCache();
      results.push(await store.readStoredTile('junctions', ADDRESS));
    }
    expect(results).toEqual([BYTES, null]);
  });
});
