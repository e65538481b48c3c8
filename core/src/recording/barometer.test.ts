import { filterFixes } from '@forcella/test/builders/filteredFixes';
import {
  createGroundReader,
  createHills,
  getLevelM,
  getNorthM,
  SLOW_DRIFT,
  walkProfile,
} from '@forcella/test/builders/heightProfile';
import {
  addAltitudeError,
  addPressure,
  measureFixes,
  readUnknownGround,
  recordFixes,
} from '@forcella/test/builders/recordedTrack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLiveTrack } from './liveTrack';

const SEEDS = [1, 2, 3];
const HILLS = createHills(30, 800);
const getClimbM = (northM) => 1000 + 0.2 * northM;

/** The pressure follows `profile`, and the GPS altitude drifts around it. */
function simulateOuting(profile, distanceM, { seed = 1, speedMps = 1.1, ...air } = {}) {
  const fixes = addPressure(walkProfile(profile, distanceM, speedMps), { seed: seed + 1, ...air });
  return addAltitudeError(fixes, seed, SLOW_DRIFT);
}

const changeAltitudes = (fixes, getErrorM) =>
  fixes.map((fix, second) => ({ ...fix, altitudeM: fix.altitudeM + getErrorM(second) }));
const changePressures = (fixes, getPressureHpa) =>
  fixes.map((fix, second) => ({ ...fix, pressureHpa: getPressureHpa(fix.pressureHpa, second) }));

const measureAscentM = (fixes, terrain?) =>
  measureFixes(fixes, terrain && createGroundReader(terrain)).ascentM;

function getMaxErrorM({ points }, profile) {
  const errorsM = points.map((point) => Math.abs(point.ele - profile(getNorthM(point))));
  return Math.max(...errorsM.filter(Number.isFinite));
}

it('counts hills of any size that the terrain lacks within 10 m and 2 percent in all', () => {
  const hillsArbitrary = fc.record({
    seed: fc.nat(1000),
    speedMps: fc.constantFrom(0.9, 1.3, 4, 7),
    heightM: fc.integer({ min: 8, max: 60 }),
    periodM: fc.integer({ min: 600, max: 1000 }),
  });
  const property = fc.property(hillsArbitrary, ({ heightM, periodM, ...options }) => {
    const fixes = simulateOuting(createHills(heightM, periodM), 10 * periodM, options);
    const errorM = measureAscentM(fixes, getLevelM) - 10 * heightM;
    expect(Math.abs(errorM)).toBeLessThan(10 + 0.2 * heightM);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

describe.each(SEEDS)('with seed %i', (seed) => {
  it('counts under 10 m on a level 10 km with no terrain', () => {
    expect(measureAscentM(simulateOuting(getLevelM, 10_000, { seed }))).toBeLessThan(10);
  });

  it.each([-15, 15])(
    'counts a 1,200 m climb within 1.5 percent in air %i K off',
    (temperatureOffsetK) => {
      const fixes = simulateOuting(getClimbM, 6000, { seed, speedMps: 0.6, temperatureOffsetK });
      expect(Math.abs(measureAscentM(fixes) - 1200)).toBeLessThan(18);
    },
  );

  it('counts under half of the 70 m by which a front lowers the pressure in 8 hours', () => {
    const fixes = simulateOuting(getLevelM, 32_000, { seed, trendHpa: -1 });
    expect(measureAscentM(fixes)).toBeLessThan(35);
  });
});

describe('after a first altitude that is 80 m too low', () => {
  const addInitialError = (fixes) =>
    changeAltitudes(fixes, (second) => -80 * Math.exp(-second / 60));
  const fixes = addInitialError(addPressure(walkProfile(getLevelM, 4000)));

  it('counts no ascent', () => {
    expect(measureAscentM(fixes)).toBe(0);
  });

  it('corrects all points to within 3 m', () => {
    expect(getMaxErrorM(recordFixes(fixes), getLevelM)).toBeLessThan(3);
  });

  it('corrects the points of a running recording to within 10 m after 5 minutes', () => {
    expect(getMaxErrorM(recordFixes(fixes.slice(0, 300)), getLevelM)).toBeLessThan(10);
  });

  it('also corrects points that an early arrival has made final', () => {
    const liveTrack = createLiveTrack([], readUnknownGround);
    filterFixes(fixes).forEach((filteredFix, second) => {
      liveTrack.addFix(filteredFix, 0);
      if (second === 60) liveTrack.finalizePoints();
    });
    expect(getMaxErrorM(liveTrack, getLevelM)).toBeLessThan(3);
  });

  it('counts no ascent if the signal is lost before GPS has corrected it', () => {
    expect(measureAscentM(fixes.filter((_, second) => second < 20 || second > 900))).toBe(0);
  });
});

it('keeps the scale for warm air across a pause every 15 minutes', () => {
  const [standardM, warmM] = [0, 15].map((temperatureOffsetK) => {
    const fixes = simulateOuting(getClimbM, 6000, { speedMps: 0.6, temperatureOffsetK });
    const liveTrack = createLiveTrack([], readUnknownGround);
    for (let second = 0; second < fixes.length; second += 900)
      recordFixes(fixes.slice(second, second + 900), liveTrack).endSegment(0);
    return liveTrack.getLiveStatistics(0).statistics.ascentM;
  });
  expect(Math.abs(warmM / standardM - 1)).toBeLessThan(0.01);
});

it('counts no descent for the cold air of a paused lift ride of 800 m', () => {
  const getLiftM = (northM) => 1000 + Math.min(800, Math.max(0, northM - 1000));
  const fixes = addPressure(walkProfile(getLiftM, 8000), { temperatureOffsetK: -20 });
  const liveTrack = createLiveTrack([], readUnknownGround);
  recordFixes(fixes.slice(0, 900), liveTrack).endSegment(0);
  recordFixes(fixes.slice(1700), liveTrack).endSegment(0);
  expect(liveTrack.getLiveStatistics(0).statistics.descentM).toBe(0);
});

it.each([-1, 1])(
  'counts nothing for a night indoors while the pressure changes by %i hPa an hour',
  (trendHpa) => {
    const fixes = walkProfile(getLevelM, 2000).map((fix, second) => ({
      ...fix,
      timestampMs: fix.timestampMs + (second < 900 ? 0 : 36_000_000),
    }));
    expect(measureFixes(addPressure(fixes, { trendHpa }))).toMatchObject({
      ascentM: 0,
      descentM: 0,
    });
  },
);

it('counts under 10 m on a level path where GPS is 60 m off for a fifth of the time', () => {
  const getErrorM = (second) => (second % 600 > 480 ? 60 : 0);
  const fixes = changeAltitudes(addPressure(walkProfile(getLevelM, 8000)), getErrorM);
  expect(measureAscentM(fixes)).toBeLessThan(10);
});

describe('counts hills that the terrain lacks within 5 percent', () => {
  it.each([
    ['a pressure in every third fix', (hpa, second) => (second % 3 ? undefined : hpa)],
    ['steps of 0.1 hPa', (hpa) => Math.round(hpa * 10) / 10],
    ['no pressure in the first minute', (hpa, second) => (second < 60 ? undefined : hpa)],
    ['a spike of 5 hPa each minute', (hpa, second) => (second % 60 === 30 ? hpa + 5 : hpa)],
  ])('with %s', (_, getPressureHpa) => {
    const fixes = changePressures(simulateOuting(HILLS, 8000), getPressureHpa);
    expect(Math.abs(measureAscentM(fixes, getLevelM) - 300)).toBeLessThan(15);
  });
});

describe('counts hills within 15 percent from GPS and the terrain', () => {
  it.each([
    ['is stuck', () => 900],
    ['stops with the screen', (hpa, second) => (second < 1000 ? hpa : undefined)],
    ['is shaken in an airtight bag', (hpa, second) => hpa + 2 * Math.sin(second * second)],
  ])('when the barometer %s', (_, getPressureHpa) => {
    const fixes = changePressures(simulateOuting(HILLS, 8000), getPressureHpa);
    expect(Math.abs(measureAscentM(fixes, HILLS) - 300)).toBeLessThan(45);
  });
});

it.each([-10, 2, 30])(
  'misses under 150 m of a climb in a rigid case that gains %i hPa an hour',
  (trendHpa) => {
    const getPressureHpa = (_, second) => 900 + (trendHpa * second) / 3600;
    const fixes = changePressures(
      simulateOuting(getClimbM, 6000, { speedMps: 0.6 }),
      getPressureHpa,
    );
    expect(Math.abs(measureAscentM(fixes, getClimbM) - 1200)).toBeLessThan(150);
  },
);

it('notices a rigid case within two hills that GPS and the terrain both show', () => {
  const getPressureHpa = (_, second) => 900 + 0.03 * Math.sin(second);
  const fixes = changePressures(simulateOuting(HILLS, 8000), getPressureHpa);
  const gpsFixes = changePressures(fixes, () => undefined);
  expect(measureAscentM(gpsFixes, HILLS) - measureAscentM(fixes, HILLS)).toBeLessThan(60);
});
