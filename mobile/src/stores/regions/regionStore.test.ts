import { listRegionTileKeys } from '@forcella/core/offline/dataTiles';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import { flushPromises } from '@forcella/test/builders/stores';
import {
  advancePack,
  BOUNDS,
  completePack,
  launchStore,
  launchWithCompleteRegion,
  launchWithRegion,
} from '../../../jest/launchRegionStore';
import { phone, resetPhone } from '../../../jest/nativeModules';

const DATA_TILE_BYTES =
  listRegionTileKeys(BOUNDS).filter((key) => key.startsWith('heights')).length * HEIGHT_TILE_BYTES;

beforeEach(resetPhone);

const countActivePacks = () => phone.packs.filter((pack) => pack.isActive).length;

describe('downloading', () => {
  it('completes with the size of the pack and the data tiles', async () => {
    const { getRegion } = await launchWithRegion();
    await completePack();
    expect(getRegion()).toMatchObject({
      state: 'complete',
      progress: 1,
      sizeBytes: 640_000 + DATA_TILE_BYTES,
    });
  });

  it('downloads one region at a time, oldest first', async () => {
    const { addRegion, getStates } = await launchWithRegion();
    await addRegion();
    expect(getStates()).toEqual(['queued', 'downloading']);
    await completePack();
    expect(getStates()).toEqual(['downloading', 'complete']);
  });

  it('stops the pack on pause', async () => {
    const { store, id, getStates } = await launchWithRegion();
    store.pauseRegion(id);
    await flushPromises();
    expect(getStates()).toEqual(['paused']);
    expect(countActivePacks()).toBe(0);
  });

  it('keeps its progress when a resume follows a pause at once', async () => {
    const { store, id, http, getRegion } = await launchWithRegion();
    await advancePack(320);
    const { progress } = getRegion();
    http.getBytes.mockClear();
    store.pauseRegion(id);
    store.resumeRegion(id);
    await flushPromises();
    await advancePack(64);
    expect(getRegion()).toMatchObject({ state: 'downloading', progress });
    expect(http.getBytes).not.toHaveBeenCalled();
  });

  it('waits while offline', async () => {
    const { services, getStates, passTime } = await launchWithRegion();
    services.connectivity.setState(false);
    await passTime(2000);
    expect(getStates()).toEqual(['queued']);
  });

  it('continues when the connection returns', async () => {
    const { services, passTime } = await launchWithRegion();
    services.connectivity.setState(false);
    await passTime(2000);
    services.connectivity.setState(true);
    await flushPromises();
    expect(countActivePacks()).toBe(1);
  });

  it('stops and deletes nothing when Pro is lost', async () => {
    const { entitlement } = await launchWithRegion();
    entitlement.setState({ pro: false });
    await flushPromises();
    expect(phone.packs).toMatchObject([{ isActive: false }]);
  });
});

describe('failures', () => {
  afterEach(() => jest.restoreAllMocks());

  it('fails after three retries of a pack whose requests fail', async () => {
    const { services, getStates, passTime } = await launchWithRegion();
    const startDownload = jest.spyOn(services.offlinePacks, 'startDownload');
    await passTime(180, phone.failPackRequest);
    expect(startDownload).toHaveBeenCalledTimes(3);
    expect(getStates()).toEqual(['failed']);
    expect(countActivePacks()).toBe(0);
  });

  it('fails after three retries of a junction tile', async () => {
    const { http, addRegion, getStates, passTime } = await launchStore();
    http.getBytes.mockRejectedValue(new Error('Status 500'));
    await addRegion();
    await passTime(60);
    const [[firstPath]] = http.getBytes.mock.calls;
    expect(http.getBytes.mock.calls.filter(([path]) => path === firstPath)).toHaveLength(4);
    expect(getStates()).toEqual(['failed']);
  });

  it('fails when a tile cannot be written', async () => {
    const { services, addRegion, getStates, passTime } = await launchStore();
    services.tileFiles.setDiskFull(true);
    await addRegion();
    await passTime(60);
    expect(getStates()).toEqual(['failed']);
  });

  it('leaves no gap after one tile among others has failed', async () => {
    const { http, addRegion, getRegion, passTime } = await launchStore();
    http.getBytes.mockResolvedValueOnce(new Uint8Array()).mockRejectedValueOnce(new Error('500'));
    await addRegion();
    expect(getRegion().dataTiles.count).toBe(1);
    await passTime(3);
    expect(getRegion().dataTiles).toEqual({
      count: listRegionTileKeys(BOUNDS).length,
      sizeBytes: DATA_TILE_BYTES,
    });
  });

  it('fails within 6 minutes when a pack stalls with no error', async () => {
    const { getStates, passTime } = await launchWithRegion();
    await passTime(360);
    expect(getStates()).toEqual(['failed']);
  });

  it('completes a failed region after Retry', async () => {
    const { store, id, getStates, passTime } = await launchWithRegion();
    await passTime(360);
    store.resumeRegion(id);
    await flushPromises();
    await completePack();
    expect(getStates()).toEqual(['complete']);
  });

  it('reports a retry from 20 s of no progress until the next progress', async () => {
    const { store, passTime } = await launchWithRegion();
    await passTime(25);
    expect(store.isRetrying.getState()).toBe(true);
    await advancePack(64);
    expect(store.isRetrying.getState()).toBe(false);
  });

  it('stops restarting a pack that needs 2 minutes for each step', async () => {
    const { services, getStates, passTime } = await launchWithRegion();
    await passTime(170);
    const startDownload = jest.spyOn(services.offlinePacks, 'startDownload');
    for (let step = 1; step <= 3; step++) {
      await passTime(120);
      await advancePack(step * 64);
    }
    expect(startDownload).not.toHaveBeenCalled();
    expect(getStates()).toEqual(['downloading']);
  });

  it('does not fail while each retry makes progress', async () => {
    const { getStates, passTime } = await launchWithRegion();
    for (let step = 1; step <= 6; step++) {
      await advancePack(step * 64);
      await passTime(40, phone.failPackRequest);
    }
    expect(getStates()).toEqual(['downloading']);
  });

  it('does not fail in the background', async () => {
    const { services, getStates, passTime } = await launchWithRegion();
    services.visibility.setState(false);
    await passTime(180, phone.failPackRequest);
    services.visibility.setState(true);
    await flushPromises();
    expect(getStates()).toEqual(['downloading']);
  });
});

describe('renameRegion', () => {
  it('keeps the name of a running download after a kill', async () => {
    const { store, id, relaunchApp } = await launchWithRegion();
    await Promise.all([store.renameRegion(id, ' Rätikon '), completePack()]);
    expect((await relaunchApp()).getRegion()).toMatchObject({ name: 'Rätikon', state: 'complete' });
  });

  it('rejects and keeps the previous name on a full disk', async () => {
    const { services, store, id, getRegion } = await launchWithRegion();
    services.storage.setDiskFull(true);
    await expect(store.renameRegion(id, 'Rätikon')).rejects.toThrow();
    expect(getRegion().name).toBe('Region');
  });
});

describe('after a kill', () => {
  it('continues with the same pack', async () => {
    const { getStates } = await (await launchWithRegion()).relaunchApp();
    await completePack();
    expect(getStates()).toEqual(['complete']);
    expect(phone.packs).toHaveLength(1);
  });

  it('leaves a paused region paused', async () => {
    const { store, id, relaunchApp } = await launchWithRegion();
    store.pauseRegion(id);
    await flushPromises();
    expect((await relaunchApp()).getStates()).toEqual(['paused']);
    expect(countActivePacks()).toBe(0);
  });
});

describe('deleteRegion', () => {
  it('leaves a pack that cannot be deleted to the next launch', async () => {
    const { services, store, id, relaunchApp } = await launchWithCompleteRegion();
    jest.spyOn(services.offlinePacks, 'deletePack').mockRejectedValue(new Error('SQLITE_FULL'));
    await store.deleteRegion(id);
    await relaunchApp();
    expect(phone.packs).toEqual([]);
  });

  it('keeps the region complete when its record cannot be removed', async () => {
    const { services, store, id, getStates } = await launchWithCompleteRegion();
    jest.spyOn(services.storage, 'removeMany').mockRejectedValue(new Error('SQLITE_IOERR'));
    await expect(store.deleteRegion(id)).rejects.toThrow();
    expect([getStates(), phone.packs.length]).toEqual([['complete'], 1]);
  });

  it('is not undone by a rename during the removal of the record', async () => {
    const { services, store, id, relaunchApp } = await launchWithCompleteRegion();
    const { removeMany } = services.storage;
    let rename;
    jest.spyOn(services.storage, 'removeMany').mockImplementationOnce((keys) => {
      rename = store.renameRegion(id, 'Rätikon');
      return removeMany(keys);
    });
    await store.deleteRegion(id);
    await expect(rename).rejects.toThrow(id);
    expect((await relaunchApp()).getStates()).toEqual([]);
  });

  it('deletes a running download with its pack, also on a full disk', async () => {
    const { services, store, id, relaunchApp } = await launchWithRegion();
    services.storage.setDiskFull(true);
    await store.deleteRegion(id);
    expect(phone.packs).toEqual([]);
    expect((await relaunchApp()).getStates()).toEqual([]);
  });

  it('deletes the pack of a region whose record is corrupt', async () => {
    const { services, id, relaunchApp } = await launchWithRegion();
    await completePack();
    for (const key of await services.storage.getAllKeys()) await services.storage.setItem(key, '{');
    const { store } = await relaunchApp();
    expect(store.getState().corruptIds).toEqual([id]);
    await store.deleteRegion(id);
    expect(phone.packs).toEqual([]);
  });
});

describe('estimateRegion', () => {
  it('counts unfinished downloads against the free space', async () => {
    const { services, estimateRegion, addRegion } = await launchStore();
    services.files.freeSpaceBytes = 500e6 + (await estimateRegion()).sizeBytes;
    await addRegion();
    await expect(addRegion()).rejects.toThrow('notEnoughSpace');
  });

  it('cancels an estimate when a newer one starts', async () => {
    const { estimateRegion } = await launchStore();
    const results = await Promise.allSettled([estimateRegion(), estimateRegion()]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it("refuses an area outside the server's map", async () => {
    const { estimateRegion } = await launchStore();
    expect((await estimateRegion([-70, 40, -69.9, 40.1])).limitError).toBe('noMapData');
  });
});
