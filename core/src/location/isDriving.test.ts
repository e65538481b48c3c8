import { expect, it } from 'vitest';
import { isDriving } from './isDriving';

it.each([
  ['hiking', 1.2, false],
  ['hiking', 9, true],
  ['skiTouring', 12, false],
  ['crossCountrySkiing', 7, false],
  ['crossCountrySkiing', 14, true],
])('judges %s at %d m/s as driving: %s', (activity, speedMps, expected) => {
  expect(isDriving(activity, speedMps)).toBe(expected);
});
