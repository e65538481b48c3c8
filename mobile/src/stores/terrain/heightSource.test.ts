import { getTileAddress } from '@forcella/core/geometry/tiles';
import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createReliefTile } from '@forcella/test/builders/relief';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createHeightSource } from './heightSource';

const encodeRampTile = (address) =>
  encodeHeightTile(createReliefTile((eastM) => 1000 + 0.1 * eastM, address));

function createSource(getBytes = encodeRampTile) {
  const getTile = jest.fn(async (_kind, address) => getBytes(address));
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

  it('reads each tile once', async () => {
    const { getTile, fillElevations } = createSource();

    await fillElevations(
      createTrack([
        [0, 0],
        [8000, 0],
        [0, 0],
      ]),
    );

    expect(getTile).toHaveBeenCalledTimes(2);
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
