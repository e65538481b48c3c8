import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import {
  addAltitudeError,
  measureFixes,
  recordFixes,
  SPEED_SENSORS,
  walkNorth,
} from '@forcella/test/builders/recordedTrack';
import { createFix, createPoint, ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';

const createRestFixes = (durationSec) =>
  Array.from({ length: durationSec + 1 }, (_, second) => createFix({ timestampMs: second * 1000 }));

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

describe.each(Object.entries(SPEED_SENSORS))('with %s from the sensor', (_, adaptFix) => {
  const createWalkFixes = (distanceM, options?) => walkNorth(distanceM, options).map(adaptFix);

  it('ignores a single outlier', () => {
    const fixes = createWalkFixes(200);
    fixes[50] = { ...fixes[50], ...createPoint([150, 55]) };
    expect(measureFixes(fixes).distanceM).toBeLessThanOrEqual(200);
  });

  it.each([500, 50_000])('keeps no trace of a first fix that is %i m off', (errorM) => {
    const fixes = createWalkFixes(300);
    fixes[0] = { ...fixes[0], ...createPoint([errorM, 0]) };
    expect(measureFixes(fixes).distanceM).toBeCloseTo(300, -2);
    expect(getDistanceM(recordFixes(fixes).points[0], ORIGIN)).toBeLessThan(20);
  });

  it('includes the straight line across a signal gap', () => {
    const fixes = createWalkFixes(1000).filter((_, index) => index < 100 || index > 700);
    expect(measureFixes(fixes).distanceM).toBeGreaterThan(990);
  });

  it.each([150, 800])('ignores a fix that is %i m off after a signal gap', (errorM) => {
    const fixes = createWalkFixes(1000).filter((_, index) => index < 100 || index >= 400);
    fixes[100] = { ...fixes[100], ...createPoint([errorM, 440]), accuracyM: 40 };
    expect(Math.abs(measureFixes(fixes).distanceM - 1000)).toBeLessThan(2);
  });

  it('includes a tunnel in which the sensor repeats its last position', () => {
    const fixes = createWalkFixes(3000, { speedMps: 6 }).map((fix, index, all) =>
      index > 100 && index < 400 ? { ...all[100], timestampMs: fix.timestampMs, speedMps: 0 } : fix,
    );
    expect(measureFixes(fixes).distanceM).toBeCloseTo(3000, -2);
  });

  it('records fixes that are a minute apart', () => {
    expect(measureFixes(createWalkFixes(1320, { intervalSec: 60 })).distanceM).toBeGreaterThan(
      1300,
    );
  });

  it('shows the speed', () => {
    const fixes = createWalkFixes(1000, { speedMps: 5 }).slice(0, 196);
    expect(recordFixes(fixes).getLiveStatistics(0).speedMps).toBeGreaterThan(4);
  });

  it('has live statistics equal to those of its points', () => {
    const addError = createGpsError(1, GPS_PROFILES.forest);
    const fixes = addAltitudeError(walkNorth(1500, { addError }, 300), 1).map(adaptFix);
    const { points, getLiveStatistics } = recordFixes(fixes);
    const { distanceM, ascentM } = getTrackStatistics(points);
    expect(getLiveStatistics(0).statistics).toMatchObject({
      distanceM: expect.closeTo(distanceM),
      ascentM,
    });
  });
});

it('never changes a point that it has reported as final', () => {
  const rests = [{ distanceM: 900, durationSec: 900 }];
  const addError = createGpsError(1, GPS_PROFILES.forest);
  const fixes = walkNorth(2000, { rests, addError }).map((fix, second) => ({
    ...fix,
    altitudeM: 1000 + 20 * Math.sin(second / 100),
    speedMps: second % 1500 < 200 ? fix.speedMps : null,
  }));
  const liveTrack = recordFixes([]);
  const finalPoints = [];
  for (const filteredFix of filterFixes(addAltitudeError(fixes, 1))) {
    liveTrack.addFix(filteredFix, 0);
    const { finalPointCount } = liveTrack.getLiveStatistics(0);
    finalPoints.push(...liveTrack.points.slice(finalPoints.length, finalPointCount));
  }
  expect(finalPoints.length).toBeGreaterThan(liveTrack.points.length - 200);
  expect(liveTrack.points.slice(0, finalPoints.length)).toEqual(finalPoints);
});

it('excludes the movement during a pause', () => {
  const liveTrack = recordFixes(createRestFixes(10));
  liveTrack.endSegment(0);
  recordFixes([createFix({ ...createPoint([0, 500]), timestampMs: 600_000 })], liveTrack);
  expect(liveTrack.getLiveStatistics(0).statistics).toMatchObject({
    distanceM: 0,
    durationSec: 10,
  });
});

it('keeps the time that was paused before the first fix', () => {
  const liveTrack = recordFixes([]);
  liveTrack.endSegment(40);
  expect(
    recordFixes(createRestFixes(10), liveTrack).getLiveStatistics(0).statistics.durationSec,
  ).toBe(50);
});

it('keeps finite statistics, equal to those of its points, on any sequence of fixes', () => {
  const stepArbitrary = fc.record({
    intervalSec: fc.constantFrom(1, 1, 1, 0.2, 0, 5, 20, 400, -3, -3600),
    eastM: fc.constantFrom(0, 1, -1, 4, -6, 25, 900),
    northM: fc.integer({ min: -3, max: 3 }),
    accuracyM: fc.constantFrom(0, 3, 15, 50, 200),
    altitudeM: fc.option(fc.constantFrom(1000, 1003, 1100, 0)),
    speedMps: fc.option(fc.constantFrom(0, 0.15, 1, 30), { freq: 2 }),
  });
  const property = fc.property(fc.array(stepArbitrary, { minLength: 150 }), (steps) => {
    let [timeSec, eastM, northM] = [1e6, 0, 0];
    const fixes = steps.map((step) => {
      const position = createPoint([(eastM += step.eastM), (northM += step.northM)]);
      const timestampMs = Math.round((timeSec += step.intervalSec) * 1000);
      return createFix({ ...step, ...position, timestampMs });
    });
    const liveTrack = recordFixes(fixes);
    liveTrack.endSegment(3);
    const { statistics } = liveTrack.getLiveStatistics(0);
    expect(statistics).toEqual(getTrackStatistics(liveTrack.points));
    expect(statistics.distanceM + statistics.ascentM + statistics.durationSec).toBeLessThan(
      Infinity,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
});
