import { getTileAddress } from '@forcella/core/geometry/tiles';
import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { createReliefTile } from '@forcella/test/builders/relief';
import { flushPromises } from '@forcella/test/builders/stores';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { createEmitter, createObservable } from '../../events/observable';
import { createHeightSource } from '../terrain/heightSource';
import { createElevationRepair } from './elevationRepair';

const ADDRESS = getTileAddress(ORIGIN, 12);
const RAMP_TILE = encodeHeightTile(createReliefTile((eastM) => 1000 + 0.2 * eastM, ADDRESS));
/** Climbs 100 m, of which the first 20 m are known. */
const PARTIAL_TRACK = [
  createPoint([0, 0, 1050]),
  createPoint([100, 0, 1070]),
  createPoint([500, 0]),
];
const REPAIRED = { ascentM: expect.closeTo(100, -0.5), elevationCoverage: 'complete' };

async function saveRoute({ hasTile, type = 'planned' }) {
  const { routes, errorLog } = await openLibrary();
  const connectivity = createObservable(false);
  const tileChanges = createEmitter();
  const getTile = jest.fn(async () => (hasTile ? RAMP_TILE : null));
  createElevationRepair({
    services: { connectivity, errorLog },
    routes,
    heights: createHeightSource({ getTile }),
    tileStore: { watchTileChanges: tileChanges.subscribe },
  });
  await routes.saveRoute(createRouteInput({ type, track: PARTIAL_TRACK }));

  async function readSummary() {
    await flushPromises();
    return routes.getState().summaries[0];
  }
  await readSummary();
  return { connectivity, tileChanges, getTile, readSummary };
}

it.each(['planned', 'imported', 'recorded'])(
  'completes a %s route once it is saved',
  async (type) => {
    const { readSummary } = await saveRoute({ hasTile: true, type });
    expect(await readSummary()).toMatchObject(REPAIRED);
  },
);

it('keeps the statistics marked as minimums while no height tile is available', async () => {
  const { readSummary } = await saveRoute({ hasTile: false });
  expect(await readSummary()).toMatchObject({
    ascentM: 20,
    elevationCoverage: 'partial',
    contentRevision: 1,
  });
});

it('completes a route when the connection returns', async () => {
  const { connectivity, getTile, readSummary } = await saveRoute({ hasTile: false });
  getTile.mockResolvedValue(RAMP_TILE);
  connectivity.setState(true);
  expect(await readSummary()).toMatchObject(REPAIRED);
});

it('completes a route when its height tile arrives', async () => {
  const { tileChanges, getTile, readSummary } = await saveRoute({ hasTile: false });
  getTile.mockResolvedValue(RAMP_TILE);
  tileChanges.emit({ kind: 'heights', address: ADDRESS });
  expect(await readSummary()).toMatchObject(REPAIRED);
});
