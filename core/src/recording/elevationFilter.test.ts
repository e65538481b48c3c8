import {
  addAltitudeError,
  measureFixes,
  recordFixes,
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

    it('is within 8 percent on average with drifting altitudes', () => {
      const fixes = simulateHillWalk(speedMps);
      const ascentsM = SEEDS.map((seed) => measureAscentM(addAltitudeError(fixes, seed)));
      expect(Math.abs(sumValues(ascentsM) / SEEDS.length - 300)).toBeLessThan(24);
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

/** Sharp peaks with a gradient of 30%. */
function simulateRidgeWalk(heightM) {
  return walkNorth(4000, { speedMps: 1 }).map((fix, distanceM) => ({
    ...fix,
    altitudeM: 1100 - Math.abs(((0.3 * distanceM) % (2 * heightM)) - heightM),
  }));
}

it.each([
  [60, 4],
  [30, 3],
])('loses under 10 percent on sharp %i m peaks with a drift of %i m', (heightM, errorM) => {
  const fixes = simulateRidgeWalk(heightM);
  const ascentsM = SEEDS.map(
    (seed) => measureFixes(addAltitudeError(fixes, seed, { errorM })).ascentM,
  );
  expect(sumValues(ascentsM) / SEEDS.length).toBeGreaterThan(0.9 * measureFixes(fixes).ascentM);
});

it('keeps the shape of a hill after its top', () => {
  const fixes = simulateRidgeWalk(60).slice(0, 3900);
  const errorsM = recordFixes(fixes)
    .points.slice(200)
    .map(({ ele, timestampMs }) => Math.abs(ele - fixes[timestampMs / 1000].altitudeM));
  expect(Math.max(...errorsM)).toBeLessThan(2);
});

it.each([
  ['white noise of 2 m', { errorM: 2, correlationSec: 0.01 }],
  ['a drift of 3 m over 100 s', { errorM: 3, correlationSec: 100 }],
])('counts ten 30 m hills within 15 percent with %s', (_, error) => {
  const fixes = simulateHillWalk(1.1);
  const ascentsM = SEEDS.map((seed) => measureFixes(addAltitudeError(fixes, seed, error)).ascentM);
  expect(Math.abs(sumValues(ascentsM) / SEEDS.length - 300)).toBeLessThan(45);
});

it('counts a climb with no horizontal movement', () => {
  const fixes = walkNorth(10, { speedMps: 0.005 }, 200);
  expect(measureFixes(addAltitudeError(fixes, 1)).ascentM).toBeGreaterThan(180);
});
