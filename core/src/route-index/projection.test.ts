import { createBrokenTrack, createRoute, SHAPES } from '@forcella/test/builders/progress';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { findNearestPoint, findPasses } from './projection';
import { createRouteIndex } from './routeIndex';

describe('findPasses', () => {
  it('finds both legs of an out-and-back', () => {
    const passes = findPasses(createRoute(SHAPES.outAndBack), createPoint([300, 20]), 50);
    expect(passes.map(({ distanceAlongM }) => Math.round(distanceAlongM))).toEqual([300, 3700]);
  });

  it('finds one pass outside of a corner', () => {
    expect(findPasses(createRoute(SHAPES.loop), createPoint([510, -10]), 50)).toHaveLength(1);
  });

  it('finds nothing on the straight line across a break', () => {
    const routeIndex = createRouteIndex(createBrokenTrack('0,0 100,0', '900,0 1000,0'));
    expect(findPasses(routeIndex, createPoint([500, 0]), 50)).toEqual([]);
  });
});

describe('findNearestPoint', () => {
  it('agrees with a search through every metre of the track', () => {
    const metres = fc.integer({ min: -300, max: 300 });
    const point = fc.tuple(metres, metres);
    const property = fc.property(
      fc.array(point, { minLength: 1, maxLength: 15 }),
      point,
      (vertices, local) => {
        const position = createPoint(local);
        const distancesM = createTrack(vertices, 1).map((other) => getDistanceM(position, other));
        const { offsetM } = findNearestPoint(createRouteIndex(createTrack(vertices, 20)), position);
        expect(Math.abs(offsetM - Math.min(...distancesM))).toBeLessThan(1);
      },
    );
    fc.assert(property, { seed: 3 });
  });
});
