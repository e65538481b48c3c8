import { expect, it } from 'vitest';
import { removeDrift } from './removeDrift';

it.each([1, 2])('leaves a path of %i samples unchanged', (sampleCount) => {
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    eastM: 3,
    northM: 4 + index,
    timeSec: 5 * index,
    errorRadiusM: 5,
  }));
  const path = structuredClone(samples);
  removeDrift(path, 1);
  expect(path).toEqual(samples);
});
