import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { findLandmarkAt } from './landmarks';

it.each([
  [100, 'Le Viote'],
  [1000, 'Parcheggio'],
])('names a stop that is %i m from a locality "%s"', (distanceM, expectedName) => {
  const landmarks = [
    { kind: 'busStop', name: 'Parcheggio', ...createPoint([0, 0]) },
    { kind: 'locality', name: 'Le Viote', ...createPoint([0, distanceM]) },
  ];
  expect(findLandmarkAt(landmarks, createPoint([0, 0])).name).toBe(expectedName);
});
