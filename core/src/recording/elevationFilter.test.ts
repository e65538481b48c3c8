import {
  addAltitudeError,
  measureFixes,
  SPEED_SENSORS,
  walkNorth,
} from '@forcella/test/builders/recordedTrack';
import { describe, expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';

const SEEDS = [1, 2, 3, 4, 5];

/** Ten hills, 800 m apart. */
function simulateHillWalk(speedMps, heightM = 30) {
  return walkNorth(8000, { speedMps }).map((fix, second) => ({
    ...fix,
    altitudeM: 1015 - (heightM / 2) * Math.cos((2 * Math.PI * second * speedMps) / 800),
  }));
}

function shiftAltitudes(fixes, fromSec, toSec, shiftM) {
  return fixes.map((fix, second) =>
    second >= fromSec && second < toSec ? { ...fix, altitudeM: fix.altitudeM + shiftM } : fix,
  );
}

describe.each(['a speed', 'no speed'])('the ascent with %s', (sensorName) => {
  const measureAscentM = (fixes) => measureFixes(fixes.map(SPEED_SENSORS[sensorName])).ascentM;

  describe.each([1.1, 4, 7])('over ten 30 m hills at %d m/s', (speedMps) => {
    it('is within 15 percent with exact altitudes', () => {
      expect(Math.abs(measureAscentM(simulateHillWalk(speedMps)) - 300)).toBeLessThan(45);
    });

    it('is within 15 percent on average with drifting altitudes', () => {
      const fixes = simulateHillWalk(speedMps);
      const ascentsM = SEEDS.map((seed) => measureAscentM(addAltitudeError(fixes, seed)));
      expect(Math.abs(sumValues(ascentsM) / SEEDS.length - 300)).toBeLessThan(45);
    });
  });

  it.each(SEEDS)('stays under 50 m on a flat 10 km (seed %i)', (seed) => {
    expect(measureAscentM(addAltitudeError(walkNorth(10_000), seed))).toBeLessThan(50);
  });

  it.each(SEEDS)('is within 2 percent on a slow 1,000 m climb (seed %i)', (seed) => {
    const fixes = addAltitudeError(walkNorth(4000, { speedMps: 0.3 }, 1000), seed);
    expect(Math.abs(measureAscentM(fixes) - 1000)).toBeLessThan(20);
  });

  it('does not grow during a rest', () => {
    const fixes = walkNorth(2, { rests: [{ distanceM: 1, durationSec: 3600 }] });
    expect(measureAscentM(addAltitudeError(fixes, 1))).toBe(0);
  });
});

it.each([
  ['the first 2 s', 0, 2],
  ['the first 40 s', 0, 40],
  ['2 s on the way', 300, 302],
  ['a minute on the way', 300, 360],
])('ignores altitudes that are 100 m off for %s', (_, fromSec, toSec) => {
  expect(measureFixes(shiftAltitudes(walkNorth(1000), fromSec, toSec, -100))).toMatchObject({
    ascentM: 0,
    descentM: 0,
    distanceM: expect.closeTo(1000, -1),
  });
});

it.each([1, 5, 10])('counts 10 m hills from a barometer that reports every %i s', (intervalSec) => {
  const fixes = simulateHillWalk(1.1, 10).filter((_, second) => second % intervalSec === 0);
  expect(measureFixes(fixes).ascentM).toBeGreaterThan(60);
});

it('loses under 10 percent to drifting altitudes on the sharp peaks of a ridge', () => {
  const fixes = walkNorth(4000, { speedMps: 1 }).map((fix, distanceM) => ({
    ...fix,
    altitudeM: 1030 - 0.3 * Math.abs((distanceM % 400) - 200),
  }));
  const ascentsM = SEEDS.map((seed) => measureFixes(addAltitudeError(fixes, seed)).ascentM);
  expect(sumValues(ascentsM) / SEEDS.length).toBeGreaterThan(0.9 * measureFixes(fixes).ascentM);
});

it('counts a climb with no horizontal movement', () => {
  const fixes = walkNorth(10, { speedMps: 0.005 }, 200);
  expect(measureFixes(addAltitudeError(fixes, 1)).ascentM).toBeGreaterThan(180);
});
