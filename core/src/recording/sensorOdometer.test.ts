import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { createFix } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';
import { createSensorOdometer } from './sensorOdometer';

const REST_SEC = 600;

/** Returns the distance of `speedsMps`, read once a second at the position of a long rest. */
function measureAfterRest(speedsMps) {
  const updateOdometer = createSensorOdometer();
  const fixes = [...Array(REST_SEC).fill(0), ...speedsMps].map((speedMps, second) =>
    createFix({ speedMps, timestampMs: second * 1000 }),
  );
  return sumValues(filterFixes(fixes).map((filteredFix) => updateOdometer(filteredFix, 1) ?? 0));
}

it('counts a steady climbing pace from its start while the location filter reports a rest', () => {
  expect(measureAfterRest(Array(30).fill(0.4))).toBeCloseTo(12);
});

it('ignores a spike of the speed in a rest', () => {
  expect(measureAfterRest([3, 2, 0, 0, 0])).toBe(0);
});

it('ignores a speed that jitters below walking pace in a rest', () => {
  expect(measureAfterRest(Array(100).fill([0.05, 0.3, 0.1]).flat())).toBe(0);
});

it('ignores a speed that jitters below walking pace in a halt after a walk', () => {
  const walkMps = Array(30).fill(0.5);
  const haltMps = Array(20).fill([0.05, 0.3, 0.1]).flat();
  expect(measureAfterRest([...walkMps, ...haltMps])).toBeCloseTo(15);
});

it('fills a short dropout with the speed that follows it', () => {
  expect(measureAfterRest([1, 1, 1, 0, 0, 0, 0, 1])).toBeCloseTo(8);
});

it('adds no distance for a halt of 8 s', () => {
  expect(measureAfterRest([1, 1, 1, ...Array(8).fill(0), 1, 1, 1])).toBeCloseTo(6);
});
