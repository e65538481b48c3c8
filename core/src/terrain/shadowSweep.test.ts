import { createReliefSurface, MOUNTAINS } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { expandBounds, getBounds } from '../geometry/bounds';
import { convertLatToRow, convertLonToColumn } from './grid';
import { traceShadowMap } from './shadowMap';
import { computeShadowMap } from './shadowSweep';

const WINTER_NOON_MS = Date.parse('2027-12-21T11:12Z');
const SAMPLE_COUNT = 64;

const SURFACES = {
  mountains: createReliefSurface(MOUNTAINS),
  'mountains with a void': createReliefSurface((eastM, northM) =>
    Math.hypot(eastM - 300, northM + 500) < 250 ? NaN : MOUNTAINS(eastM, northM),
  ),
};

function getDifferingFraction(surface, zoom, timestampMs, center = ORIGIN) {
  const window = {
    zoom,
    left: Math.round(convertLonToColumn(center.lon, zoom)) - SAMPLE_COUNT / 2 + 0.5,
    top: Math.round(convertLatToRow(center.lat, zoom)) - SAMPLE_COUNT / 2 + 0.5,
    width: SAMPLE_COUNT,
    height: SAMPLE_COUNT,
  };
  const expectedValues = traceShadowMap(surface, window, timestampMs).values;
  const { values } = computeShadowMap(surface, window, timestampMs);
  return values.filter((value, index) => value !== expectedValues[index]).length / values.length;
}

it.each(Object.keys(SURFACES))('differs from rays in under 1 of 100 samples of %s', (name) => {
  const times = fc.noBias(fc.nat(525_600)).map((minute) => WINTER_NOON_MS + minute * 60_000);
  fc.assert(
    fc.property(fc.integer({ min: 9, max: 12 }), times, (zoom, timestampMs) => {
      expect(getDifferingFraction(SURFACES[name], zoom, timestampMs)).toBeLessThan(0.01);
    }),
    { seed: 1, numRuns: 150 },
  );
});

it('agrees with a ray per sample in every direction of the midnight sun', () => {
  const center = { lat: 70, lon: 20 };
  const surface = createReliefSurface(MOUNTAINS, expandBounds(getBounds([center]), 2000));
  for (const zoom of [10, 12]) {
    for (let hour = 0; hour < 24; hour++) {
      const timestampMs = Date.UTC(2027, 5, 21, hour);
      expect(getDifferingFraction(surface, zoom, timestampMs, center)).toBeLessThan(0.01);
    }
  }
});

it('ends the shadow of a wall after 10 km, as a ray per sample does', () => {
  const surface = createReliefSurface((_eastM, northM) =>
    Math.abs(northM + 10_000) < 50 ? 4500 : 0,
  );
  expect(getDifferingFraction(surface, 12, WINTER_NOON_MS)).toBe(0);
});
