import { createBrokenTrack } from '@forcella/test/builders/progress';
import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../geometry/sphere';
import { formatTileAddress, getTileAddress } from '../geometry/tiles';
import { listJunctionTiles } from './tilesAlongTrack';

describe('listJunctionTiles', () => {
  it('covers every position within 50 m of the track', () => {
    const vertices = fc.array(fc.tuple(fc.nat(5000), fc.nat(5000)), { minLength: 1, maxLength: 4 });
    const offset = fc.constantFrom(-50, 50);
    const spacing = fc.integer({ min: 20, max: 400 });
    const property = fc.property(
      vertices,
      spacing,
      offset,
      offset,
      (points, spacingM, eastM, northM) => {
        const keys = listJunctionTiles(createTrack(points, spacingM)).map(formatTileAddress);
        const missingKeys = createTrack(points, 20)
          .map((point) =>
            formatTileAddress(getTileAddress(offsetCoordinate(point, eastM, northM), 14)),
          )
          .filter((key) => !keys.includes(key));
        expect(missingKeys).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('lists no tiles on the way to a wild point', () => {
    expect(listJunctionTiles([ORIGIN, { lat: 0, lon: 0 }, ORIGIN]).length).toBeLessThanOrEqual(8);
  });

  it('lists no tiles across a break', () => {
    const track = createBrokenTrack('0,0 10,0', '50000,0 50010,0');
    expect(listJunctionTiles(track).length).toBeLessThanOrEqual(8);
  });
});
