import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { createFix, createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { createLiveTrack } from './liveTrack';

const SEEDS = [1, 2, 3, 4, 5];

function recordFixes(fixes, liveTrack = createLiveTrack([])) {
  for (const filteredFix of filterFixes(fixes))
    if (filteredFix.quality === 'usable') liveTrack.addFix(filteredFix, 0);
  return liveTrack;
}

function measureFixes(fixes) {
  return recordFixes(fixes).getFigures(0).statistics;
}

function walkNorth(distanceM, options = {}, climbM = 0) {
  return simulateWalk(
    createTrack([
      [0, 0, 1000],
      [0, distanceM, 1000 + climbM],
    ]),
    options,
  );
}

function createRestFixes(durationSec) {
  return Array.from({ length: durationSec + 1 }, (_, second) =>
    createFix({ timestampMs: second * 1000, altitudeM: 1000 }),
  );
}

/** Adds an error with a standard deviation of 4 m that drifts over 30 s. */
function addAltitudeError(fixes, seed) {
  const addError = createGpsError(seed, { accuracyM: 6, correlationSec: 30 });
  const getErrorM = (timestampMs) =>
    (addError(ORIGIN, timestampMs).lat - ORIGIN.lat) * METERS_PER_DEGREE;
  return fixes.map((fix) => ({ ...fix, altitudeM: fix.altitudeM + getErrorM(fix.timestampMs) }));
}

function removeSpeeds(fixes) {
  return fixes.map((fix) => ({ ...fix, speedMps: null }));
}

function zeroSpeeds(fixes) {
  return fixes.map((fix) => ({ ...fix, speedMps: 0 }));
}

/** Returns the relative error of the distance on 20 switchbacks with legs of 60 m. */
function measureSwitchbackError(options, adaptFixes = (fixes) => fixes) {
  const path = createTrack(
    Array.from({ length: 21 }, (_, index) => [(index % 2) * 60, index * 15]),
  );
  const { distanceM } = measureFixes(adaptFixes(simulateWalk(path, options)));
  return Math.abs(distanceM / getTrackStatistics(path).distanceM - 1);
}

describe('sampling', () => {
  it('stores a point every 5 s at rest', () => {
    const { points } = recordFixes(createRestFixes(15));
    expect(points.map((point) => point.timestampMs)).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('stores every fix that is at least 5 m from the last point', () => {
    const fixes = walkNorth(59.9, { speedMps: 6 });
    expect(recordFixes(fixes).points).toHaveLength(fixes.length);
  });

  it.each([
    [50, 1],
    [50.1, 0],
  ])('gives a fix with an accuracy of %d m %d points', (accuracyM, pointCount) => {
    expect(recordFixes([createFix({ accuracyM })]).points).toHaveLength(pointCount);
  });

  it('keeps sampling after the clock is set back', () => {
    const fixes = walkNorth(1000).map((fix, index) =>
      index < 400 ? fix : { ...fix, timestampMs: fix.timestampMs - 3_600_000 },
    );
    expect(measureFixes(fixes).distanceM).toBeGreaterThan(990);
  });
});

describe('distance', () => {
  describe.each([
    ['in forest', GPS_PROFILES.forest, (fixes) => fixes],
    ['with a sensor that gives no speed', GPS_PROFILES.open, removeSpeeds],
  ])('%s', (_, profile, adaptFixes) => {
    it.each(SEEDS)('grows by under 30 m in a 20-minute rest with drift (seed %i)', (seed) => {
      const rests = [{ distanceM: 100, durationSec: 1200 }];
      const fixes = adaptFixes(
        walkNorth(200, { speedMps: 1, rests, addError: createGpsError(seed, profile) }),
      );
      const beforeRestM = measureFixes(fixes.slice(0, 101)).distanceM;
      expect(measureFixes(fixes.slice(0, 1301)).distanceM - beforeRestM).toBeLessThan(30);
    });
  });

  it.each(SEEDS)('is within 5 percent on a walk with drift (seed %i)', (seed) => {
    const fixes = walkNorth(2000, { addError: createGpsError(seed, GPS_PROFILES.open) });
    expect(Math.abs(measureFixes(fixes).distanceM - 2000)).toBeLessThan(100);
  });

  describe.each([0.3, 0.5, 1.1])('on switchbacks at %d m/s', (speedMps) => {
    it.each(['open', 'forest'])('is within 10 percent with %s drift', (profileName) => {
      const addError = createGpsError(1, GPS_PROFILES[profileName]);
      expect(measureSwitchbackError({ speedMps, addError })).toBeLessThan(0.1);
    });

    it.each([
      ['no speed', removeSpeeds],
      ['a speed of 0', zeroSpeeds],
    ])('is within 15 percent with a sensor that gives %s', (_, adaptFixes) => {
      const addError = createGpsError(1, GPS_PROFILES.open);
      expect(measureSwitchbackError({ speedMps, addError }, adaptFixes)).toBeLessThan(0.15);
    });
  });

  it('ignores a single outlier', () => {
    const fixes = walkNorth(200);
    fixes[50] = { ...fixes[50], ...createPoint([150, 55]) };
    expect(measureFixes(fixes).distanceM).toBeLessThanOrEqual(200);
  });

  it.each([500, 50_000])('excludes the jump from a first fix that is %i m off', (errorM) => {
    const fixes = walkNorth(1000);
    fixes[0] = { ...fixes[0], ...createPoint([errorM, 0]) };
    expect(measureFixes(fixes).distanceM).toBeCloseTo(1000, -2);
  });

  it('includes the straight line across a signal gap', () => {
    const fixes = walkNorth(1000).filter((_, index) => index < 100 || index > 700);
    expect(measureFixes(fixes).distanceM).toBeGreaterThan(990);
  });

  it('excludes the movement during a pause', () => {
    const liveTrack = recordFixes(createRestFixes(10));
    liveTrack.endSegment(0);
    recordFixes([createFix({ ...createPoint([0, 500]), timestampMs: 600_000 })], liveTrack);
    expect(liveTrack.getFigures(0).statistics).toMatchObject({ distanceM: 0, durationSec: 10 });
  });
});

describe('ascent', () => {
  it.each(SEEDS)('stays under 100 m on a flat 10 km with noisy altitude (seed %i)', (seed) => {
    expect(measureFixes(addAltitudeError(walkNorth(10_000), seed)).ascentM).toBeLessThan(100);
  });

  it.each(SEEDS)('is within 5 percent on a slow 1,000 m climb (seed %i)', (seed) => {
    const fixes = addAltitudeError(walkNorth(4000, { speedMps: 0.3 }, 1000), seed);
    expect(Math.abs(measureFixes(fixes).ascentM - 1000)).toBeLessThan(50);
  });

  it('does not grow during a rest', () => {
    expect(measureFixes(addAltitudeError(createRestFixes(3600), 1)).ascentM).toBe(0);
  });
});

it('derives the speed from the positions when the sensor always gives 0', () => {
  const fixes = zeroSpeeds(walkNorth(1000, { speedMps: 5 })).slice(0, -1);
  expect(recordFixes(fixes).getFigures(0).speedMps).toBeCloseTo(5, 0);
});

it('has live figures equal to those of the finished track', () => {
  const liveTrack = recordFixes(addAltitudeError(walkNorth(1500, {}, 300), 1));
  liveTrack.endSegment(0);
  expect(liveTrack.getFigures(0).statistics).toEqual(getTrackStatistics(liveTrack.points));
});
