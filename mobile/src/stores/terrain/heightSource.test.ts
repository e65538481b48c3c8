import { formatTileAddress, getTileAddress } from '@forcella/core/geometry/tiles';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createReliefTile } from '@forcella/test/builders/relief';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createHeightSource } from './heightSource';

const encodeRampTile = (address) =>
  encodeHeightTile(createReliefTile((eastM) => 1000 + 0.1 * eastM, address));

function createSource(getBytes = encodeRampTile, ways = ['0,0 100,0']) {
  const pathTiles = new Map(
    createJunctionTiles(ways).map((tile) => [
      formatTileAddress(tile.address),
      encodeJunctionTile(tile),
    ]),
  );
  const getTile = jest.fn(async (kind, address) =>
    kind === 'heights' ? getBytes(address) : (pathTiles.get(formatTileAddress(address)) ?? null),
  );
  return { getTile, ...createHeightSource({ getTile }) };
}

describe('fillElevations', () => {
  it('fills a track across a tile edge', async () => {
    const track = await createSource().fillElevations(
      createTrack([
        [0, 0],
        [8000, 0],
      ]),
    );

    expect(track.map(({ ele }) => Math.round(ele))).toEqual([1000, 1800]);
  });

  it('keeps the elevations, times and breaks that points have', async () => {
    const track = [createPoint([0, 0, 5]), { ...ORIGIN, timestampMs: 7, isAfterBreak: true }];

    expect(await createSource().fillElevations(track)).toMatchObject(track);
  });

  it.each([
    ['a bridge over a gorge', { isBridge: true }, -100, 0],
    ['a tunnel through a ridge', { isTunnel: true }, 100, 0],
    ['a path over a ridge', {}, 100, 100],
  ])('gives %s its own height range', async (_title, way, reliefM, expectedRangeM) => {
    const getHeightM = (eastM) => 1000 + (Math.abs(eastM - 500) < 150 ? reliefM : 0);
    const source = createSource(
      (address) => encodeHeightTile(createReliefTile(getHeightM, address)),
      ['0,0 300,0', { points: '300,0 700,0', ...way }, '700,0 1000,0'],
    );

    const track = await source.fillElevations(
      createTrack(
        [
          [0, 4],
          [1000, 4],
        ],
        17,
      ),
    );

    const elevationsM = track.map(({ ele }) => ele);
    expect(Math.max(...elevationsM) - Math.min(...elevationsM)).toBeCloseTo(expectedRangeM, 0);
  });

  it('reads each height tile once', async () => {
    const { getTile, fillElevations } = createSource();

    await fillElevations(
      createTrack([
        [0, 0],
        [8000, 0],
        [0, 0],
      ]),
    );

    expect(getTile.mock.calls.filter(([kind]) => kind === 'heights')).toHaveLength(2);
  });

  it.each([
    ['out of reach', null],
    ['outside the coverage', new Uint8Array(0)],
    ['garbage', new Uint8Array(100)],
  ])('returns the track itself when its tile is %s', async (_problem, bytes) => {
    const track = [ORIGIN];

    expect(await createSource(() => bytes).fillElevations(track)).toBe(track);
  });

  it('downloads nothing for a track across a continent', async () => {
    const { getTile, fillElevations } = createSource();

    await fillElevations(
      createTrack(
        [
          [0, 0],
          [2_000_000, 0],
        ],
        5000,
      ),
    );

    expect(getTile).not.toHaveBeenCalled();
  });
});

describe('readSurface', () => {
  const address = getTileAddress(ORIGIN, 12);

  it('leaves out a tile that is outside the coverage', async () => {
    const surface = await createSource(() => new Uint8Array(0)).readSurface([address]);

    expect(surface.tileRows).toEqual([]);
  });

  it('rejects at the first tile that is unavailable', async () => {
    const { getTile, readSurface } = createSource(() => null);
    const addresses = Array.from({ length: 30 }, (_, x) => ({ ...address, x }));

    await expect(readSurface(addresses)).rejects.toThrow('is not available');
    expect(getTile.mock.calls.length).toBeLessThan(10);
  });
});
