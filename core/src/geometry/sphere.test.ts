import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getBearingDeg, getDistanceM, offsetCoordinate } from './sphere';

it('measures a quarter of the equator', () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 90 })).toBeCloseTo(10_007_557, 0);
});

it('offsets a coordinate by metres', () => {
  expect(getDistanceM(ORIGIN, offsetCoordinate(ORIGIN, 300, 400))).toBeCloseTo(500, 1);
});

it.each([
  [0, 100, 0],
  [100, 0, 90],
  [0, -100, 180],
  [-100, 100, 315],
])('gives the point %i m east and %i m north a bearing of %i°', (eastM, northM, bearingDeg) => {
  expect(getBearingDeg(ORIGIN, createPoint([eastM, northM]))).toBeCloseTo(bearingDeg, 1);
});
