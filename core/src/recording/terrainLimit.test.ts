import { filterFixes } from '@forcella/test/builders/filteredFixes';
import {
  addAltitudeError,
  measureFixes,
  recordFixes,
  SPEED_SENSORS,
} from '@forcella/test/builders/recordedTrack';
import {
  createGroundReader,
  createHills,
  getLevelM,
  getNorthM,
  SLOW_DRIFT,
  walkProfile,
} from '@forcella/test/builders/heightProfile';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLiveTrack } from './liveTrack';

const SEEDS = [1, 2, 3, 4, 5];

/** Level, with a triangle of `heightM` from 500 m to 1,500 m. */
const createPeak = (heightM) => (northM) =>
  1000 + heightM * Math.max(0, 1 - Math.abs(northM - 1000) / 500);

const measureAscentM = (fixes, profile, crossGradient = 0) =>
  measureFixes(fixes, createGroundReader(profile, crossGradient)).ascentM;

describe.each(SEEDS)('with slow drift (seed %i)', (seed) => {
  it('counts under 10 m on a level 10 km', () => {
    const fixes = addAltitudeError(walkProfile(getLevelM, 10_000), seed, SLOW_DRIFT);
    expect(measureFixes(fixes).ascentM).toBeGreaterThan(50);
    expect(measureAscentM(fixes, getLevelM)).toBeLessThan(10);
  });

  it('counts ten 30 m hills within 15 percent', () => {
    const hills = createHills(30, 800);
    const fixes = addAltitudeError(walkProfile(hills, 8000), seed, SLOW_DRIFT);
    expect(Math.abs(measureAscentM(fixes, hills) - 300)).toBeLessThan(45);
  });

  it('counts under 10 m on level ground when it is stopped during a swing', () => {
    const fixes = addAltitudeError(walkProfile(getLevelM, 500 * seed), seed, SLOW_DRIFT);
    expect(measureAscentM(fixes, getLevelM)).toBeLessThan(10);
  });
});

it('takes under 3 percent off exact hills of any size that the terrain shows', () => {
  const hillsArbitrary = fc.record({
    speedMps: fc.constantFrom(0.9, 1.3, 4, 7, 12),
    heightM: fc.integer({ min: 10, max: 100 }),
    periodM: fc.integer({ min: 400, max: 1200 }),
    modelOffsetM: fc.integer({ min: -100, max: 100 }),
  });
  fc.assert(
    fc.property(hillsArbitrary, ({ speedMps, heightM, periodM, modelOffsetM }) => {
      const hills = createHills(heightM, periodM);
      const fixes = walkProfile(hills, 10 * periodM, speedMps);
      const ascentM = measureAscentM(fixes, (northM) => hills(northM) + modelOffsetM);
      expect(ascentM).toBeGreaterThan(0.97 * measureFixes(fixes).ascentM);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('keeps a summit that the model rounds off', () => {
  const getRoundedPeakM = (northM) => Math.min(1170, createPeak(200)(northM));
  const fixes = walkProfile(createPeak(200), 2000);
  expect(measureAscentM(fixes, getRoundedPeakM)).toBeCloseTo(measureFixes(fixes).ascentM, 0);
});

it('keeps the hills of a path across a steep slope, which the model cannot resolve', () => {
  const fixes = walkProfile(createHills(15, 400), 4000);
  expect(measureAscentM(fixes, getLevelM, 0.6)).toBeCloseTo(measureFixes(fixes).ascentM, 0);
});

it('counts a rise of 120 m above level ground in full, and the way down', () => {
  const fixes = walkProfile(createPeak(120), 2000);
  expect(measureFixes(fixes, createGroundReader(getLevelM))).toMatchObject({
    ascentM: expect.closeTo(120, -1),
    descentM: expect.closeTo(120, -1),
  });
});

it.each([0.5, 3])('has no step in a rise above level ground, with a drift of %d m', (errorM) => {
  const fixes = addAltitudeError(walkProfile(createPeak(120), 2000), 1, { errorM });
  const liveTrack = recordFixes(fixes, createLiveTrack([], createGroundReader(getLevelM)));
  const elevationsM = liveTrack.points.flatMap(({ ele }) => ele ?? []);
  const stepsM = elevationsM.slice(1).map((ele, index) => Math.abs(ele - elevationsM[index]));
  expect(Math.max(...stepsM)).toBeLessThan(8);
});

it('follows the way back from a rise above level ground within 10 m', () => {
  const peak = createPeak(120);
  const fixes = addAltitudeError(walkProfile(peak, 2000), 1, { errorM: 3 });
  const { points } = recordFixes(fixes, createLiveTrack([], createGroundReader(getLevelM)));
  const errorsM = points
    .filter((point) => getNorthM(point) > 1000)
    .map((point) => Math.abs(point.ele - peak(getNorthM(point))));
  expect(Math.max(...errorsM)).toBeLessThan(10);
});

it('counts 30 m hills that the terrain lacks if the altitudes drift by only 0.5 m', () => {
  const fixes = addAltitudeError(walkProfile(createHills(30, 800), 8000), 1, { errorM: 0.5 });
  expect(measureAscentM(fixes, getLevelM)).toBeGreaterThan(270);
});

it.each(SEEDS)('adds under 6 m when an arrival finalizes the points 30 times (seed %i)', (seed) => {
  const getRampM = (northM) => 1000 + Math.min(60, northM / 10);
  const fixes = addAltitudeError(walkProfile(getRampM, 1500), seed);
  const liveTrack = createLiveTrack([], createGroundReader(getRampM));
  filterFixes(fixes).forEach((filteredFix, index) => {
    if (filteredFix.quality === 'usable') liveTrack.addFix(filteredFix, 0);
    if (index >= fixes.length - 90 && index % 3 === 0) liveTrack.finalizePoints();
  });
  const { ascentM } = liveTrack.getLiveStatistics(0).statistics;
  expect(ascentM - measureAscentM(fixes, getRampM)).toBeLessThan(6);
});

it('adds nothing for a gorge below a bridge', () => {
  expect(measureAscentM(walkProfile(getLevelM, 2000), createPeak(-80))).toBe(0);
});

it('counts a hill within 10 percent after a first altitude that was 30 m too high', () => {
  const getAltitudeM = (northM) => createPeak(40)(northM) + 30 * Math.exp(-northM / 100);
  const ascentM = measureAscentM(walkProfile(getAltitudeM, 2000), createPeak(40));
  expect(ascentM).toBeGreaterThan(0.9 * measureFixes(walkProfile(createPeak(40), 2000)).ascentM);
});

it('corrects all points to within 6 m after a first altitude that was 30 m too high', () => {
  const getAltitudeM = (northM) => 1000 + 30 * Math.exp(-northM / 50);
  const fixes = addAltitudeError(walkProfile(getAltitudeM, 2000), 1, { errorM: 2 });
  const { points } = recordFixes(fixes, createLiveTrack([], createGroundReader(getLevelM)));
  const errorsM = points.flatMap(({ ele }) => (ele === undefined ? [] : Math.abs(ele - 1000)));
  expect(Math.max(...errorsM)).toBeLessThan(6);
});

it('returns to the altitude of the sensor within hours', () => {
  const hills = createHills(30, 800);
  const fixes = walkProfile((northM) => hills(northM) + 30 * Math.exp(-northM / 100), 22_000);
  const { points } = recordFixes(fixes, createLiveTrack([], createGroundReader(hills)));
  expect(Math.abs(points.at(-1).ele - 1030)).toBeLessThan(3);
});

it('counts a slow climb with a speed of 0', () => {
  const getClimbM = (northM) => 1000 + 0.2 * northM;
  const fixes = walkProfile(getClimbM, 200, 0.2).map(SPEED_SENSORS['a speed of 0']);
  expect(Math.abs(measureAscentM(fixes, getClimbM) - 40)).toBeLessThan(3);
});

it('counts the hills on both sides of the edge of the terrain data', () => {
  const hills = createHills(30, 800);
  const fixes = walkProfile(hills, 8000);
  const getPartialHillsM = (northM) => (Math.sin(northM / 370) > 0 ? hills(northM) : NaN);
  expect(measureAscentM(fixes, getPartialHillsM)).toBeCloseTo(measureFixes(fixes).ascentM, -1);
});
