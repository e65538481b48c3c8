import { createBrokenTrack } from '@forcella/test/builders/progress';
import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../geometry/sphere';
import { formatTileAddress, getTileAddress } from '../geometry/tiles';
import { runToCompletion } from '../tasks/slicedTask';
import { listJunctionTiles, listTilesAlongTrack } from './tilesAlongTrack';

describe('listTilesAlongTrack', () => {
  it.each([
    [50, 14],
    [1500, 14],
    [1500, 12],
  ])('covers every position within %i m of the track at zoom %i', (offsetM, zoom) => {
    const vertices = fc.array(fc.tuple(fc.nat(5000), fc.nat(5000)), { minLength: 1, maxLength: 4 });
    const offset = fc.constantFrom(-offsetM, offsetM);
    const spacing = fc.integer({ min: 20, max: 400 });
    const property = fc.property(
      vertices,
      spacing,
      offset,
      offset,
      (points, spacingM, eastM, northM) => {
        const listing = listTilesAlongTrack(createTrack(points, spacingM), zoom, offsetM + 25);
        const keys = runToCompletion(listing).map(formatTileAddress);
        const missingKeys = createTrack(points, 20)
          .map((point) =>
            formatTileAddress(getTileAddress(offsetCoordinate(point, eastM, northM), zoom)),
          )
          .filter((key) => !keys.includes(key));
        expect(missingKeys).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('listJunctionTiles', () => {
  it('lists no tiles on the way to a wild point', () => {
    expect(listJunctionTiles([ORIGIN, { lat: 0, lon: 0 }, ORIGIN]).length).toBeLessThanOrEqual(8);
  });

  it('lists no tiles across a break', () => {
    const track = createBrokenTrack('0,0 10,0', '50000,0 50010,0');
    expect(listJunctionTiles(track).length).toBeLessThanOrEqual(8);
  });
});
