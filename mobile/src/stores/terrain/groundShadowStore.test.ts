import { getTileRange } from '@forcella/core/geometry/tiles';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createGroundShadowStore } from './groundShadowStore';

const PATCHES = getTileRange([11.5, 46.5, 11.5, 46.5], 15);

function createStore(storedBytes = new Uint8Array(HEIGHT_TILE_BYTES)) {
  const readStoredTile = jest.fn(async () => storedBytes);
  const store = createGroundShadowStore({ readStoredTile }, createFakeErrorLog());
  const results = [];
  store.subscribe(({ features }) =>
    results.push(features.map(({ properties }) => properties.illumination)),
  );
  function requestHours(...hours) {
    for (const hour of hours)
      store.setRequest({ patches: PATCHES, timestampMs: Date.UTC(2027, 2, 15, hour) });
    return flushPromises();
  }
  return { readStoredTile, results, requestHours };
}

it('shades a plain at midnight and not at noon', async () => {
  const { results, requestHours } = createStore();
  await requestHours(0);
  await requestHours(12);
  expect(results).toEqual([['shadow'], []]);
});

it('skips the times that the slider has passed', async () => {
  const { results, requestHours } = createStore();
  await requestHours(0, 1, 2, 12);
  expect(results).toEqual([[]]);
});

it('reads no tile again for another time', async () => {
  const { readStoredTile, requestHours } = createStore();
  await requestHours(8);
  readStoredTile.mockClear();
  await requestHours(9);
  expect(readStoredTile).not.toHaveBeenCalled();
});

it('marks ground with no stored heights as unknown', async () => {
  const { results, requestHours } = createStore(null);
  await requestHours(12);
  expect(results).toEqual([['unknown']]);
});
