import { listRegionTileKeys } from '@forcella/core/offline/dataTiles';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeOfflinePacks } from '@forcella/test/fakes/fakeOfflinePacks';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileFiles } from '@forcella/test/fakes/fakeTileFiles';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';
import fc from 'fast-check';

const BOUNDS = [11.5, 46.5, 11.501, 46.501];
const TILE_KEYS = listRegionTileKeys(BOUNDS);
const STYLE = { sprite: 'sprite', sources: {} };
/** The style and the four files of its sprite. */
const PACK_RESOURCE_COUNT = 5;

const fetchResource = async (url) => ({
  ok: true,
  arrayBuffer: async () => Buffer.from(url.startsWith('sprite') ? '' : JSON.stringify(STYLE)),
});

const createDisk = (disk?) => ({
  records: new Map(disk?.records),
  tiles: new Map(disk?.tiles),
  packs: new Map(disk?.packs),
});

/** Launches on a copy of `initialDisk`. `onWrite` gets the disk that a kill at that write leaves. */
async function launchApp(initialDisk, { isOnline, isDiskFull, onWrite = undefined }) {
  const storage = createFakeKeyValueStorage(initialDisk.records);
  const disk = { ...createDisk(initialDisk), records: storage.entries };
  const { tiles, packs } = disk;
  const conditions = { isDiskFull };

  function wrapRemoval(remove) {
    return async (...parameters) => {
      onWrite?.(disk);
      await remove(...parameters);
    };
  }
  function wrapWrite(write) {
    return async (...parameters) => {
      if (conditions.isDiskFull) throw new Error('ENOSPC');
      await wrapRemoval(write)(...parameters);
    };
  }

  const services = {
    ...createFakeServices(),
    fetch: createFakeTileServer().fetch,
    storage: {
      ...storage,
      setItem: wrapWrite(storage.setItem),
      setMany: wrapWrite(storage.setMany),
      removeMany: wrapRemoval(storage.removeMany),
    },
    tileFiles: {
      ...createFakeTileFiles(tiles),
      writeFile: wrapWrite((path, bytes) => tiles.set(path, bytes)),
      deleteFile: wrapRemoval((path) => tiles.delete(path)),
    },
    offlinePacks: createFakeOfflinePacks(fetchResource, {
      get: (key) => packs.get(key),
      keys: () => packs.keys(),
      set: wrapWrite((key, bytes) => packs.set(key, bytes)),
      delete: wrapRemoval((key) => packs.delete(key)),
    }),
  };
  services.billing.setPro(true);
  services.connectivity.setState(isOnline);
  return { ...(await launchStores(services)).stores, services, disk, conditions };
}

const listRegionIds = ({ regions }) => regions.getState().regions.map(({ id }) => id);
const listPackResourceIds = ({ disk }) => [...disk.packs.keys()].map((key) => key.split(' ')[0]);

function applyToOldestRegion(action) {
  return (app) => {
    const id = listRegionIds(app).at(-1);
    return id && action(app.regions, id);
  };
}

const STEPS = {
  add: ({ regions }) =>
    regions.addRegion('Valley', {
      definition: { bounds: BOUNDS, layerIds: [], maxZoom: 14 },
      tileCount: 1,
      sizeBytes: 1,
    }),
  pause: applyToOldestRegion((regions, id) => regions.pauseRegion(id)),
  resume: applyToOldestRegion((regions, id) => regions.resumeRegion(id)),
  rename: applyToOldestRegion((regions, id) => regions.renameRegion(id, 'Ridge')),
  delete: applyToOldestRegion((regions, id) => regions.deleteRegion(id)),
  clearCache: ({ tileStore }) => tileStore.clearCache(),
  fillDisk: ({ conditions }) => void (conditions.isDiskFull = true),
  freeDisk: ({ conditions }) => void (conditions.isDiskFull = false),
};

/** Starts each step `writeCount` writes after the previous one, or else once the app is idle. */
async function listDisksAtEveryWrite(steps) {
  const disks = [];
  let onWrite = () => {};
  const app = await launchApp(createDisk(), {
    isOnline: true,
    isDiskFull: false,
    onWrite(disk) {
      disks.push(createDisk(disk));
      onWrite();
    },
  });
  for (const [name, writeCount = Infinity] of steps) {
    const endIndex = disks.length + writeCount;
    const writes = new Promise((resolve) => {
      onWrite = () => disks.length >= endIndex && resolve();
    });
    void app.services.errorLog.runBestEffort('step', () => STEPS[name](app));
    await Promise.race([writes, flushPromises()]);
  }
  await flushPromises();
  return [...disks, createDisk(app.disk)];
}

/** Offline and on a full disk, a launch can repair nothing by writing. */
async function relaunchAtEveryWrite(steps) {
  const apps = [];
  for (const disk of await listDisksAtEveryWrite(steps)) {
    const app = await launchApp(disk, { isOnline: false, isDiskFull: true });
    const { completeRegions } = app.regions.getState();
    await flushPromises();
    await app.tileStore.clearCache();
    apps.push({ ...app, completeRegions });
  }
  return apps;
}

const stepsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...Object.keys(STEPS), 'delete'),
      fc.option(fc.nat(2 * TILE_KEYS.length), { nil: Infinity, freq: 2 }),
    ),
    { minLength: 3, maxLength: 6 },
  )
  .chain((steps) => fc.nat(4 * TILE_KEYS.length).map((count) => [['add', count], ...steps]));

const EXAMPLES = [
  [['add'], ['delete']],
  [['add'], ['fillDisk'], ['delete']],
  [['add', 10], ['pause'], ['resume'], ['delete']],
  [['add'], ['delete', 1], ['rename']],
];

function assertAfterEveryKill(checkApp) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    (await relaunchAtEveryWrite(steps)).forEach(checkApp);
  });
  return fc.assert(property, { seed: 1, numRuns: 12, examples: EXAMPLES.map((steps) => [steps]) });
}

describe('after a kill at any write', () => {
  it('lists a region as complete only with its whole pack and its tiles', async () => {
    let checkedCount = 0;
    await assertAfterEveryKill((app) => {
      for (const { id } of app.completeRegions) {
        checkedCount++;
        const resourceIds = listPackResourceIds(app).filter((packId) => packId === id);
        expect(resourceIds).toHaveLength(PACK_RESOURCE_COUNT);
        expect(TILE_KEYS.filter((key) => !app.disk.tiles.has(key))).toEqual([]);
      }
    });
    expect(checkedCount).toBeGreaterThan(0);
  });

  it('keeps no pack and no tile without a listed region', () =>
    assertAfterEveryKill((app) => {
      const regionIds = listRegionIds(app);
      expect(listPackResourceIds(app).filter((id) => !regionIds.includes(id))).toEqual([]);
      if (regionIds.length === 0) expect([...app.disk.tiles.keys()]).toEqual([]);
    }));
});
