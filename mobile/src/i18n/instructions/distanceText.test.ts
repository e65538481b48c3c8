import { createFormatter } from '../formatter';
import { formatRoundedDistance } from './distanceText';

it.each([
  ['metric', 2240, '2.2\u00a0km'],
  ['metric', 990, '1.0\u00a0km'],
  ['metric', 740, '750\u00a0m'],
  ['imperial', 1687, '1.0\u00a0mi'],
])('rounds once in %s units: %d m is %s', (unitSystem, distanceM, expectedText) => {
  expect(formatRoundedDistance(createFormatter('en-GB', unitSystem), distanceM)).toBe(expectedText);
});
