import { getDistanceM } from '@forcella/core/geometry/sphere';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { createGpsError, GPS_PROFILES } from './gpsError';
import { simulateWalk } from './simulateWalk';

const PATH = [ORIGIN, createPoint([99.5, 0])];

describe('simulateWalk', () => {
  it('takes the moving time plus the rests', () => {
    const fixes = simulateWalk(PATH, { speedMps: 2, rests: [{ distanceM: 40, durationSec: 30 }] });
    expect(fixes.at(-1).timestampMs).toBe(80_000);
  });

  it('repeats a walk for the same seed', () => {
    const createFixes = () =>
      simulateWalk(PATH, { addError: createGpsError(7, GPS_PROFILES.forest) });
    expect(createFixes()).toEqual(createFixes());
  });

  it.each([1, 2, 3])('begins with an ordinary error for seed %i', (seed) => {
    const fix = createGpsError(seed, GPS_PROFILES.forest)(ORIGIN, 0);
    expect(getDistanceM(fix, ORIGIN)).toBeLessThan(2 * fix.accuracyM);
  });

  it('keeps 68% of the errors within the reported accuracy', () => {
    const fixes = simulateWalk([ORIGIN], {
      intervalSec: 20,
      rests: [{ distanceM: 0, durationSec: 100_000 }],
      addError: createGpsError(1, GPS_PROFILES.forest),
    });
    const accurateFixes = fixes.filter((fix) => getDistanceM(fix, ORIGIN) <= fix.accuracyM);
    expect(accurateFixes.length / fixes.length).toBeCloseTo(0.68, 1);
  });
});
