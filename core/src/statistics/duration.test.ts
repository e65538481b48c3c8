import { expect, it } from 'vitest';
import { estimateDurationSec } from './duration';

it.each([
  ['hike', 4000, 900, 3.5],
  ['hike', 12_000, 300, 3.5],
  ['mtb', 30_000, 600, 3],
  ['road', 50_000, 1200, 4],
])('estimates %s over %i m with %i m of ascent at %d h', (profile, distanceM, ascentM, hours) => {
  expect(estimateDurationSec(profile, distanceM, ascentM)).toBe(hours * 3600);
});
