import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ACTIVITIES } from '../model/activity';
import { estimateSlopeDurationSec, getMaxSpeedMps } from './gradientPace';

const HOUR_SEC = 3600;
const activities = fc.constantFrom(...ACTIVITIES);

it.each([
  ['hiking', 4000, 0],
  ['hiking', 1200, 360],
  ['hiking', 2500, -500],
  ['mountainBiking', 15_000, 0],
  ['roadCycling', 25_000, 0],
  ['roadCycling', 12_000, 600],
  ['skiTouring', 6000, -1200],
])('gives %s one hour for %i m with a rise of %i m', (activity, distanceM, riseM) => {
  expect(estimateSlopeDurationSec(activity, distanceM, riseM)).toBeCloseTo(HOUR_SEC);
});

it('keeps the vertical speed on a vertical wall', () => {
  expect(estimateSlopeDurationSec('hiking', 0, 360)).toBeCloseTo(HOUR_SEC);
});

it('takes no time for no distance', () => {
  expect(estimateSlopeDurationSec('hiking', 0, 0)).toBe(0);
});

it('takes longer for more ascent over the same distance', () => {
  const property = fc.property(activities, fc.nat(900), (activity, riseM) => {
    expect(estimateSlopeDurationSec(activity, 1000, riseM + 1)).toBeGreaterThan(
      estimateSlopeDurationSec(activity, 1000, riseM),
    );
  });
  fc.assert(property, { seed: 1 });
});

it('never exceeds the maximum speed', () => {
  const rises = fc.integer({ min: -900, max: 900 });
  const property = fc.property(activities, rises, (activity, riseM) => {
    const speedMps = 1000 / estimateSlopeDurationSec(activity, 1000, riseM);
    expect(speedMps).toBeLessThan(getMaxSpeedMps(activity) + 1e-9);
  });
  fc.assert(property, { seed: 1 });
});
