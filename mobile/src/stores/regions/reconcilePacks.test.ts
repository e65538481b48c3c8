import { listRegionTileKeys } from '@forcella/core/offline/dataTiles';
import { flushPromises } from '@forcella/test/builders/stores';
import { BOUNDS, completePack, launchWithCompleteRegion } from '../../../jest/launchRegionStore';
import { phone, resetPhone } from '../../../jest/nativeModules';

beforeEach(resetPhone);

describe('after the system has removed the pack', () => {
  async function relaunchWithoutPack(prepareServices?) {
    const { id, relaunchApp } = await launchWithCompleteRegion();
    phone.packs = [];
    return { ...(await relaunchApp(prepareServices)), id };
  }

  async function resumeRegion({ store, id }) {
    store.resumeRegion(id);
    await flushPromises();
  }

  it('lists the region as paused', async () => {
    expect((await relaunchWithoutPack()).getRegion()).toMatchObject({
      state: 'paused',
      progress: 0,
    });
  });

  it('completes the region with no request for a stored tile', async () => {
    const app = await relaunchWithoutPack();
    await resumeRegion(app);
    await completePack();
    expect([app.getStates(), phone.packs.length]).toEqual([['complete'], 1]);
    expect(app.http.getBytes).not.toHaveBeenCalled();
  });

  it('downloads the tiles again when they were removed too', async () => {
    const keys = listRegionTileKeys(BOUNDS);
    const app = await relaunchWithoutPack(({ tileFiles }) => keys.map(tileFiles.deleteFile));
    await resumeRegion(app);
    expect(app.http.getBytes).toHaveBeenCalledTimes(keys.length);
  });

  it('does not take a partial pack for complete when the record cannot be written', async () => {
    const app = await relaunchWithoutPack(({ storage }) => storage.setDiskFull(true));
    await resumeRegion(app);
    expect((await app.relaunchApp()).getStates()).toEqual(['paused']);
  });
});

describe('at launch', () => {
  it('keeps a region complete while the packs cannot be listed', async () => {
    const { relaunchApp } = await launchWithCompleteRegion();
    phone.isPackDatabaseReadable = false;
    expect((await relaunchApp()).getStates()).toEqual(['complete']);
  });

  it('keeps the pack of a region whose record is corrupt', async () => {
    const { services, id, relaunchApp } = await launchWithCompleteRegion();
    services.storage.entries.set(`document/regions/${id}`, '{');
    await relaunchApp();
    expect(phone.packs).toHaveLength(1);
  });

  it('keeps the packs while the records cannot be listed', async () => {
    const { services, store } = await launchWithCompleteRegion();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_IOERR'));
    await store.loadState();
    await flushPromises();
    expect(phone.packs).toHaveLength(1);
  });
});
