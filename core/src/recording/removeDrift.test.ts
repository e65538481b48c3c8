import { expect, it } from 'vitest';
import { removeDrift } from './removeDrift';

it.each([1, 2])('returns a path of %i samples unchanged', (sampleCount) => {
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    eastM: 3,
    northM: 4 + index,
    timeSec: 5 * index,
    errorRadiusM: 5,
  }));
  expect(removeDrift(samples)).toEqual(samples);
});
