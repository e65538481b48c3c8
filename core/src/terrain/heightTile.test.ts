import { createReliefTile } from '@forcella/test/builders/relief';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getTileAddress, getTileBounds } from '../geometry/tiles';
import {
  decodeHeightTile,
  encodeHeightTile,
  HEIGHT_TILE_ZOOM,
  sampleGround,
  sampleHeightTile,
} from './heightTile';

const address = getTileAddress(ORIGIN, HEIGHT_TILE_ZOOM);
const getPlaneElevationM = (eastM, northM) => 100 + 0.3 * eastM - 0.1 * northM;
const tile = createReliefTile(getPlaneElevationM, address);

describe('height tile codec', () => {
  it('writes little-endian Int16 values', () => {
    expect([...encodeHeightTile(Int16Array.of(258, -2))]).toEqual([2, 1, 254, 255]);
  });

  it('decodes bytes that start at an odd offset', () => {
    const bytes = Buffer.concat([Buffer.of(0), encodeHeightTile(tile)]).subarray(1);

    expect(decodeHeightTile(bytes)).toEqual(tile);
  });

  it('rejects bytes of the wrong length', () => {
    expect(() => decodeHeightTile(new Uint8Array(10))).toThrow('received 10');
  });
});

describe('sampleHeightTile', () => {
  it('interpolates between samples', () => {
    expect(sampleHeightTile(tile, address, createPoint([-47, 13]))).toBeCloseTo(
      getPlaneElevationM(-47, 13),
      0,
    );
  });

  it('gives neighbouring tiles the same height on their shared edge', () => {
    const edge = { lat: ORIGIN.lat, lon: getTileBounds(address)[2] };
    const neighbor = { ...address, x: address.x + 1 };

    const expectedM = sampleHeightTile(
      createReliefTile(getPlaneElevationM, neighbor),
      neighbor,
      edge,
    );

    expect(sampleHeightTile(tile, address, edge)).toBeCloseTo(expectedM, 3);
  });

  it('returns undefined next to an unknown sample', () => {
    const halfKnownTile = createReliefTile((eastM) => (eastM > 0 ? NaN : 500), address);

    expect(sampleHeightTile(halfKnownTile, address, ORIGIN)).toBeUndefined();
  });
});

describe('sampleGround', () => {
  const bounds = getTileBounds(address);

  it('returns the height and the steepest gradient', () => {
    expect(sampleGround(tile, bounds, createPoint([-47, 13]))).toEqual({
      heightM: expect.closeTo(getPlaneElevationM(-47, 13), 0),
      gradient: expect.closeTo(Math.hypot(0.3, 0.1), 1),
    });
  });

  it('returns the gradient of the flanks on a ridge with a level crest', () => {
    const ridgeTile = createReliefTile((eastM) => Math.min(900, 930 - Math.abs(eastM)), address);

    expect(sampleGround(ridgeTile, bounds, ORIGIN)?.gradient).toBeGreaterThan(0.6);
  });

  it('returns a gradient of 0 on a valley floor', () => {
    const valleyTile = createReliefTile((eastM) => Math.max(900, 870 + Math.abs(eastM)), address);

    expect(sampleGround(valleyTile, bounds, ORIGIN)?.gradient).toBe(0);
  });

  it('reads no sample beyond the edges of the tile', () => {
    const [west, south, east, north] = bounds;

    for (const lat of [south, north])
      for (const lon of [west, east])
        expect(sampleGround(tile, bounds, { lat, lon })?.gradient).toBeLessThan(0.33);
  });

  it('returns undefined next to an unknown sample', () => {
    const halfKnownTile = createReliefTile((eastM) => (eastM > 0 ? NaN : 500), address);

    expect(sampleGround(halfKnownTile, bounds, ORIGIN)).toBeUndefined();
  });
});
