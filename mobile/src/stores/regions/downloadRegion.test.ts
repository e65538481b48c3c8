import { listRegionTileKeys } from '@forcella/core/offline/dataTiles';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { createHttpClient } from '../../api/httpClient';
import { phoneOfflinePackService } from '../../services/offline-packs/phoneOfflinePackService';
import { downloadRegion } from './downloadRegion';

const BOUNDS = [11.5, 46.5, 11.55, 46.53];
const KEYS = listRegionTileKeys(BOUNDS);

beforeEach(resetPhone);
afterEach(() => phoneOfflinePackService.deletePack('1'));

/** The server responds with status 503 to the first `refusalCount` requests for each data tile. */
function startDownload(refusalCount) {
  const requestTimesByKey = Object.fromEntries(KEYS.map((key) => [key, []]));
  let nowSec = 0;
  const http = createHttpClient({
    config: { serverUrl: '' },
    fetch: async (key) =>
      requestTimesByKey[key].push(nowSec) > refusalCount
        ? new Response()
        : new Response(null, { status: 503, headers: { 'Retry-After': '3' } }),
  });
  const services = { ...createFakeServices(), offlinePacks: phoneOfflinePackService };
  const dataTiles = { count: 0, sizeBytes: 0 };
  const region = { id: '1', bounds: BOUNDS, layerIds: [], maxZoom: 14, progress: 0, dataTiles };
  let state = 'downloading';
  downloadRegion({
    services,
    tiles: {
      loadIndex: async () => {},
      hasTiles: () => true,
      downloadTile: async (key) => (await http.getBytes(key)).length,
    },
    premiumToken: { refreshToken: async () => null },
    signal: new AbortController().signal,
    getRegion: () => region,
    onProgress: (changes) => Object.assign(region, changes),
    onRetry: () => {},
  }).then(
    () => (state = 'complete'),
    () => (state = 'failed'),
  );

  async function advanceTime(durationSec, onSecond = () => {}) {
    await flushPromises();
    for (const endSec = nowSec + durationSec; nowSec < endSec;) {
      nowSec++;
      onSecond();
      services.clock.advanceTime(1000);
      await flushPromises();
    }
  }
  return { region, requestTimesByKey, advanceTime, getState: () => state };
}

describe('with an overloaded server', () => {
  it('repeats a data tile after Retry-After, and then backs off', async () => {
    const { requestTimesByKey, advanceTime } = startDownload(3);
    await advanceTime(20);
    expect(requestTimesByKey[KEYS[0]]).toEqual([0, 3, 6, 12]);
  });

  it('stores every data tile although each is refused five times', async () => {
    const { region, advanceTime } = startDownload(5);
    await advanceTime(15 * KEYS.length);
    expect(region.dataTiles.count).toBe(KEYS.length);
  });

  it('fails within 5 minutes when every request is refused', async () => {
    const { getState, advanceTime } = startDownload(Infinity);
    await advanceTime(300);
    expect(getState()).toBe('failed');
  });

  it('completes a pack that gets status 503 for 2 minutes before each step', async () => {
    const { getState, advanceTime } = startDownload(0);
    for (const completedCount of [64, 128, 192]) {
      await advanceTime(120, () => phone.failPackRequest(503));
      phone.advancePacks({ completedCount, requiredCount: 192, sizeBytes: completedCount });
    }
    await advanceTime(1);
    expect(getState()).toBe('complete');
  });
});
