import { createReliefSurface, MOUNTAINS } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertLatToRow, convertLonToColumn } from './grid';
import { computeHorizon, computeShadowMapFromHorizons, listSunDirections } from './horizon';
import { traceShadowMap } from './shadowMap';
import { getSunPosition } from './sun';

const ZOOM = 9;
const SOUTH_DIRECTION = 24;
const timestamps = fc.noBias(fc.nat(525_600)).map((minute) => Date.UTC(2027, 0, 1, 0, minute));

function createWindow(width) {
  const left = Math.round(convertLonToColumn(ORIGIN.lon, ZOOM)) - (width - 1) / 2;
  const top = Math.round(convertLatToRow(ORIGIN.lat, ZOOM)) - (width - 1) / 2;
  return { zoom: ZOOM, left, top, width, height: width };
}

it('stores the angle of a distant ridge in quarter degrees', () => {
  const surface = createReliefSurface((_eastM, northM) => (northM < -5000 ? 882 : 0));
  const [angle] = computeHorizon(surface, createWindow(1), SOUTH_DIRECTION);
  expect(angle / 4).toBeCloseTo(10, 0);
});

it.each([
  ['mountains', MOUNTAINS],
  [
    'mountains with a void',
    (eastM, northM) => (Math.hypot(eastM, northM) < 400 ? NaN : MOUNTAINS(eastM, northM)),
  ],
])('differs from rays in under 1 of 100 samples of %s', (_name, relief) => {
  const surface = createReliefSurface(relief);
  const window = createWindow(32);
  fc.assert(
    fc.property(timestamps, (timestampMs) => {
      const expectedValues = traceShadowMap(surface, window, timestampMs).values;
      const { values } = computeShadowMapFromHorizons(surface, window, timestampMs, (direction) =>
        computeHorizon(surface, window, direction),
      );
      const differing = values.filter((value, index) => value !== expectedValues[index]);
      expect(differing.length / values.length).toBeLessThan(0.01);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('lists the directions on both sides of every risen sun in Europe', () => {
  fc.assert(
    fc.property(fc.integer({ min: 27, max: 81 }), timestamps, (lat, timestampMs) => {
      const { azimuthDeg, elevationDeg } = getSunPosition({ lat, lon: 10 }, timestampMs);
      fc.pre(elevationDeg > 0);
      const direction = Math.floor(azimuthDeg / 7.5);
      expect(listSunDirections(lat)).toEqual(
        expect.arrayContaining([direction, (direction + 1) % 48]),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
