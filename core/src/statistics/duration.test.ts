import { expect, it } from 'vitest';
import { ACTIVITIES } from '../model/activity';
import { estimateDurationSec } from './duration';
import { estimateSlopeDurationSec } from './gradientPace';

it.each([
  ['hiking', 4000, 900, 3.5],
  ['hiking', 12_000, 300, 3.5],
  ['running', 18_000, 500, 2.5],
  ['mountainBiking', 30_000, 600, 3],
  ['roadCycling', 50_000, 1200, 4],
])('estimates %s over %i m with %i m of ascent at %d h', (activity, distanceM, ascentM, hours) => {
  expect(estimateDurationSec(activity, distanceM, ascentM)).toBe(hours * 3600);
});

it.each(ACTIVITIES)('estimates %s on level ground as guidance does', (activity) => {
  expect(estimateDurationSec(activity, 10_000, 0)).toBeCloseTo(
    estimateSlopeDurationSec(activity, 10_000, 0),
  );
});
