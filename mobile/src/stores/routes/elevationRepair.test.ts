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

const readNoTile = async () => null;
const readHeightTile = async (kind) => (kind === 'heights' ? RAMP_TILE : null);
const readAnyTile = async (kind) => (kind === 'heights' ? RAMP_TILE : new Uint8Array());

async function saveRoute({ readTile, type = 'planned', track = PARTIAL_TRACK }) {
  const { routes, errorLog } = await openLibrary();
  const connectivity = createObservable(false);
  const tileChanges = createEmitter();
  const getTile = jest.fn(readTile);
  createElevationRepair({
    services: { connectivity, meteredConnection: createObservable(false), errorLog },
    routes,
    heights: createHeightSource({ getTile }),
    tileStore: { watchTileChanges: tileChanges.subscribe },
  });
  await routes.saveRoute(createRouteInput({ type, track }));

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
    const { readSummary } = await saveRoute({ readTile: readAnyTile, type });
    expect(await readSummary()).toMatchObject(REPAIRED);
  },
);

it('keeps the statistics marked as minimums while no height tile is available', async () => {
  const { readSummary } = await saveRoute({ readTile: readNoTile });
  expect(await readSummary()).toMatchObject({
    ascentM: 20,
    elevationCoverage: 'partial',
    contentRevision: 1,
  });
});

it('completes a route when the connection returns', async () => {
  const { connectivity, getTile, readSummary } = await saveRoute({ readTile: readNoTile });
  getTile.mockImplementation(readAnyTile);
  connectivity.setState(true);
  expect(await readSummary()).toMatchObject(REPAIRED);
});

it('completes a route when its height tile arrives', async () => {
  const { tileChanges, getTile, readSummary } = await saveRoute({ readTile: readNoTile });
  getTile.mockImplementation(readAnyTile);
  tileChanges.emit({ kind: 'heights', address: ADDRESS });
  expect(await readSummary()).toMatchObject(REPAIRED);
});

describe('a route whose bridges and tunnels are unknown', () => {
  const track = [0, 250, 500].map((eastM) => createPoint([eastM, 0]));

  it('gets no heights', async () => {
    const { readSummary } = await saveRoute({ readTile: readHeightTile, track });
    expect(await readSummary()).toMatchObject({ contentRevision: 1 });
  });

  it('is completed when its path tile arrives', async () => {
    const { tileChanges, getTile, readSummary } = await saveRoute({
      readTile: readHeightTile,
      track,
    });
    getTile.mockImplementation(readAnyTile);
    tileChanges.emit({ kind: 'junctions', address: getTileAddress(ORIGIN, 14) });
    expect(await readSummary()).toMatchObject(REPAIRED);
  });
});
