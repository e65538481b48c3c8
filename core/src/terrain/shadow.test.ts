import { getPlainIllumination } from '@forcella/dev/terrain/plainIllumination';
import { createReliefSurface, MOUNTAINS } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTileAddress, getTileBounds } from '../geometry/tiles';
import { convertColumnToLon, convertLatToRow, convertLonToColumn, convertRowToLat } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { createSunRay, getIllumination, listSunwardTiles, RAY_STEP_COUNT } from './shadow';
import { createSurface } from './surface';

/** The sun is due south, 20° high. */
const WINTER_NOON_MS = Date.parse('2027-12-21T11:12Z');
const MIDNIGHT_MS = Date.parse('2027-12-21T23:00Z');
const COLUMN = convertLonToColumn(ORIGIN.lon, HEIGHT_TILE_ZOOM);
const ROW = convertLatToRow(ORIGIN.lat, HEIGHT_TILE_ZOOM);

function illuminateOrigin(relief, timestampMs = WINTER_NOON_MS) {
  return getIllumination(
    createReliefSurface(relief),
    createSunRay(ORIGIN, timestampMs),
    COLUMN,
    ROW,
  );
}

/** A wall 100 m thick from west to east, on a plain at sea level. */
function createWall(southM, heightM) {
  return (_eastM, northM) => (Math.abs(northM + southM) < 50 ? heightM : 0);
}

describe('getIllumination', () => {
  it('is shadow behind a wall that reaches above the sun', () => {
    expect(illuminateOrigin(createWall(2000, 760))).toBe('shadow');
  });

  it('is sunlit behind a wall that stays below the sun', () => {
    expect(illuminateOrigin(createWall(2000, 690))).toBe('sunlit');
  });

  it('is sunlit in front of a wall', () => {
    expect(illuminateOrigin(createWall(-200, 2000))).toBe('sunlit');
  });

  it('finds a wall 9.9 km away, across tile edges', () => {
    expect(illuminateOrigin(createWall(9900, 4500))).toBe('shadow');
  });

  it('ignores a wall beyond 10 km', () => {
    expect(illuminateOrigin(createWall(10_100, 4500))).toBe('sunlit');
  });

  it('does not shade a smooth slope that is almost as steep as the ray', () => {
    expect(illuminateOrigin((_eastM, northM) => 500 - 0.33 * northM)).toBe('sunlit');
  });

  it('is shadow at night, even with no terrain', () => {
    expect(getIllumination(createSurface([]), createSunRay(ORIGIN, MIDNIGHT_MS), COLUMN, ROW)).toBe(
      'shadow',
    );
  });

  it('is unknown by day with no terrain', () => {
    expect(
      getIllumination(createSurface([]), createSunRay(ORIGIN, WINTER_NOON_MS), COLUMN, ROW),
    ).toBe('unknown');
  });

  it('is unknown when the ray crosses missing elevation', () => {
    expect(illuminateOrigin(createWall(2000, NaN))).toBe('unknown');
  });

  it('is shadow when a known wall stands behind missing elevation', () => {
    const [gap, wall] = [createWall(1000, NaN), createWall(2000, 1000)];

    expect(illuminateOrigin((eastM, northM) => gap(eastM, northM) + wall(eastM, northM))).toBe(
      'shadow',
    );
  });

  it('equals plain 30 m sampling on mountains with spikes, voids and missing tiles', () => {
    const surface = createReliefSurface((eastM, northM) => {
      const noise = Math.abs(Math.sin(eastM * 12.9898 + northM * 78.233) * 43_758.5453) % 1;
      return noise < 0.0003 ? NaN : MOUNTAINS(eastM, northM) + (noise > 0.995 ? 400 : 0);
    });
    // Quarters put many samples exactly on the edges of blocks.
    const offset = fc.noBias(fc.integer({ min: -1600, max: 1600 })).map((value) => value / 4);
    const step = fc.oneof(
      fc.constantFrom(-1, -0.25, 0, 0.5, 2),
      fc.noBias(fc.integer({ min: -2300, max: 2300 })).map((value) => value / 1000),
    );
    const rays = fc.record({
      columnStep: step,
      rowStep: step,
      riseM: fc.nat(300).map((value) => value / 10),
      lastHitStep: fc.nat(333),
    });

    fc.assert(
      fc.property(rays, offset, offset, (ray, columnOffset, rowOffset) => {
        const start = [Math.round(COLUMN) + columnOffset, Math.round(ROW) + rowOffset];
        return (
          getIllumination(surface, { ...ray }, ...start) ===
          getPlainIllumination(surface, ray, ...start)
        );
      }),
      { seed: 1, numRuns: 20_000 },
    );
  });
});

describe('listSunwardTiles', () => {
  it('holds the end of every ray that starts within 2 cells of a tile', () => {
    const coordinates = fc.record({
      lat: fc.noBias(fc.integer({ min: 2700, max: 7100 })).map((value) => value / 100),
      lon: fc.noBias(fc.integer({ min: -2500, max: 4500 })).map((value) => value / 100),
    });
    const zooms = fc.integer({ min: 9, max: HEIGHT_TILE_ZOOM });
    const times = fc.noBias(fc.nat(525_600)).map((minute) => WINTER_NOON_MS + minute * 60_000);
    const offsets = fc.constantFrom(-1.5, 257.5);

    fc.assert(
      fc.property(
        coordinates,
        zooms,
        times,
        offsets,
        offsets,
        (coordinate, zoom, timestampMs, left, top) => {
          const address = getTileAddress(coordinate, zoom);
          const scale = 2 ** (HEIGHT_TILE_ZOOM - zoom);
          const [column, row] = [address.x * 256 + left, address.y * 256 + top];
          const start = { lat: convertRowToLat(row, zoom), lon: convertColumnToLon(column, zoom) };
          const { columnStep, rowStep } = createSunRay(start, timestampMs);
          const endX = (column * scale + RAY_STEP_COUNT * columnStep) >> 8;
          const endY = (row * scale + RAY_STEP_COUNT * rowStep) >> 8;
          return listSunwardTiles(getTileBounds(address), timestampMs).some(
            ({ x, y }) => x === endX && y === endY,
          );
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });
});
