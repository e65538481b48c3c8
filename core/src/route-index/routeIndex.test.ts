import {
  createBrokenTrack,
  createRoute,
  parsePoints,
  SHAPES,
} from '@forcella/test/builders/progress';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';
import {
  createRouteIndex,
  getBearingDegAt,
  getCoordinateAt,
  getElevationMAt,
  getRemainingAscentM,
} from './routeIndex';

const metres = fc.integer({ min: 0, max: 300 });
const trackArbitrary = fc
  .array(fc.tuple(fc.tuple(metres, metres, metres), fc.boolean()), { minLength: 1, maxLength: 30 })
  .map((entries) =>
    entries.map(([point, isAfterBreak]) => ({
      ...createPoint(point),
      ...(isAfterBreak && { isAfterBreak }),
    })),
  );

describe('route index', () => {
  it('rejects an empty track', () => {
    expect(() => createRouteIndex([])).toThrow('track must have at least 1 point');
  });

  it('has the same totals as the saved statistics', () => {
    const property = fc.property(trackArbitrary, (track) => {
      const { distanceM, ascentM } = getTrackStatistics(track);
      expect(createRouteIndex(track)).toMatchObject({
        totalDistanceM: distanceM,
        totalAscentM: ascentM,
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it('never lets the remaining ascent rise', () => {
    const property = fc.property(trackArbitrary, metres, (track, distanceM) => {
      const routeIndex = createRouteIndex(track);
      const changeM =
        getRemainingAscentM(routeIndex, distanceM + 20) -
        getRemainingAscentM(routeIndex, distanceM);
      expect(changeM).toBeLessThan(1e-9);
    });
    fc.assert(property, { seed: 2 });
  });

  it('has half of an even climb remaining halfway', () => {
    expect(getRemainingAscentM(createRoute('0,0,1000 2000,0,1800'), 1000)).toBeCloseTo(400, -1);
  });

  it('interpolates the elevation', () => {
    const routeIndex = createRouteIndex(createTrack(parsePoints('0,0,1000 400,0,1200')));
    expect(getElevationMAt(routeIndex, 100)).toBeCloseTo(1050);
  });

  it('has no elevation where the track has none', () => {
    expect(getElevationMAt(createRoute(SHAPES.straight), 100)).toBeNull();
  });

  it('clamps a distance beyond the end', () => {
    const coordinate = getCoordinateAt(createRoute(SHAPES.straight), 9000);
    expect(getDistanceM(coordinate, createPoint([2000, 0]))).toBeCloseTo(0);
  });

  it('measures no bearing across a break', () => {
    const routeIndex = createRouteIndex(createBrokenTrack('0,0 100,0', '100,900 200,900'));
    const bearingsDeg = [99, 101].map((distanceM) =>
      Math.round(getBearingDegAt(routeIndex, distanceM)),
    );
    expect(bearingsDeg).toEqual([90, 90]);
  });

  it('indexes a densely sampled line with few segments', () => {
    const { segments } = createRouteIndex(createTrack(parsePoints(SHAPES.loop), 0.2));
    expect(segments.fromIndexes).toHaveLength(4);
  });
});
