import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { createRouteIndex } from './routeIndex';
import { sliceRoute } from './sliceRoute';

const routeIndex = createRouteIndex([
  createPoint([0, 0]),
  createPoint([0, 100]),
  createPoint([100, 100]),
  { ...createPoint([900, 100]), isAfterBreak: true },
  createPoint([900, 200]),
]);

describe('sliceRoute', () => {
  it.each([
    ['within one segment', 20, 50, 30],
    ['around a corner', 50, 150, 100],
    ['across a break', 150, 250, 100],
    ['beyond the end', 250, 500, 50],
  ])('has the length of the route %s', (_, fromM, toM, expectedM) => {
    const { distanceM } = getTrackStatistics(sliceRoute(routeIndex, fromM, toM));
    expect(distanceM).toBeCloseTo(expectedM, 1);
  });
});
