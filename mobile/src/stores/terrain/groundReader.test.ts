import { getTileAddress } from '@forcella/core/geometry/tiles';
import { encodeHeightTile, HEIGHT_TILE_ZOOM } from '@forcella/core/terrain/heightTile';
import { createReliefTile } from '@forcella/test/builders/relief';
import { flushPromises } from '@forcella/test/builders/stores';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { createEmitter } from '../../events/observable';
import { createGroundReader } from './groundReader';

const ADDRESS = getTileAddress(ORIGIN, HEIGHT_TILE_ZOOM);
const LEVEL_BYTES = encodeHeightTile(createReliefTile(() => 700, ADDRESS));

function createReader(storedBytes) {
  const changes = createEmitter();
  const readStoredTile = jest.fn(async () => storedBytes);
  const readGround = createGroundReader({ readStoredTile, watchTileChanges: changes.subscribe });
  async function loadGround(coordinate = ORIGIN) {
    readGround(coordinate);
    await flushPromises();
    return readGround(coordinate);
  }
  return { changes, readStoredTile, loadGround };
}

it('returns the ground once its tile has been read', async () => {
  expect(await createReader(LEVEL_BYTES).loadGround()).toEqual({ heightM: 700, gradient: 0 });
});

it.each([
  ['is not stored', null],
  ['has no data', new Uint8Array()],
  ['is truncated', LEVEL_BYTES.slice(0, 100)],
])('returns undefined for a tile that %s', async (_, bytes) => {
  expect(await createReader(bytes).loadGround()).toBeUndefined();
});

it('reads a missing tile again when it has been downloaded', async () => {
  const { changes, readStoredTile, loadGround } = createReader(null);
  await loadGround();
  readStoredTile.mockResolvedValue(LEVEL_BYTES);
  changes.emit({ kind: 'heights', address: ADDRESS });
  expect(await loadGround()).toMatchObject({ heightM: 700 });
});

it('reads each tile once on a way that alternates between two', async () => {
  const { readStoredTile, loadGround } = createReader(LEVEL_BYTES);
  for (const eastM of [0, 10_000, 0, 10_000]) await loadGround(createPoint([eastM, 0]));
  expect(readStoredTile).toHaveBeenCalledTimes(2);
});

it('keeps four tiles in memory', async () => {
  const { readStoredTile, loadGround } = createReader(LEVEL_BYTES);
  for (const index of [0, 1, 2, 3, 4, 0]) await loadGround(createPoint([index * 10_000, 0]));
  expect(readStoredTile).toHaveBeenCalledTimes(6);
});
