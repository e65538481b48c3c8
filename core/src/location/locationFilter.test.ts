import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { walkAlong } from '@forcella/test/builders/progress';
import { createFix, createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { createLocationFilter } from './locationFilter';

/** Filters a walk of 300 m whose last `count` fixes have `overrides`. */
function filterWithLastFixes(count, overrides) {
  const fixes = walkAlong('0,0 300,0').slice(0, 301);
  return filterFixes(
    fixes.map((fix, index) => (index > 300 - count ? { ...fix, ...overrides } : fix)),
    { hasTicks: false },
  ).at(-1);
}

const setSensorSpeed = (fixes, speedMps) => fixes.map((fix) => ({ ...fix, speedMps }));
const addFixAt = (filter, timeSec) => filter.filterFix(createFix({ timestampMs: timeSec * 1000 }));

/** Returns a filter that has had one fix, and then none for `durationSec`. */
function createSilentFilter(durationSec) {
  const filter = createLocationFilter();
  addFixAt(filter, 0);
  filter.applyTick(durationSec);
  return filter;
}

describe('quality', () => {
  it('is inaccurate beyond 50 m', () => {
    expect(filterWithLastFixes(1, { accuracyM: 50 }).quality).toBe('usable');
    expect(filterWithLastFixes(1, { accuracyM: 51 }).quality).toBe('inaccurate');
  });

  it.each([290_000, 299_000])('is late for timestampMs %i after 299,000', (timestampMs) => {
    expect(filterWithLastFixes(1, { timestampMs })).toMatchObject({
      quality: 'late',
      timeSec: 299,
    });
  });

  it('is outlier for a position out of reach', () => {
    expect(filterWithLastFixes(10, createPoint([300, 900])).quality).toBe('outlier');
  });

  it('is usable, after a jump, once such a position has persisted for 10 s', () => {
    expect(filterWithLastFixes(11, createPoint([300, 900]))).toMatchObject({
      quality: 'usable',
      isAfterJump: true,
    });
  });

  it('is outlier for a fix 800 m away after a minute of silence', () => {
    const overrides = { ...createPoint([300, 800]), timestampMs: 360_000, accuracyM: 40 };
    expect(filterWithLastFixes(1, overrides).quality).toBe('outlier');
  });

  it.each([22, 35])('is usable throughout a descent at %i m/s with no sensor speed', (speedMps) => {
    const fixes = setSensorSpeed(walkAlong('0,0 2000,0', { speedMps }), null);
    expect(filterFixes(fixes).every(({ quality }) => quality === 'usable')).toBe(true);
  });

  it('reports no jump after a tunnel in which the sensor repeats its position', () => {
    const fixes = walkAlong('0,0 4000,0', { speedMps: 6 }).map((fix, index, all) =>
      index > 100 && index < 400 ? { ...all[100], timestampMs: fix.timestampMs, speedMps: 0 } : fix,
    );
    const filteredFixes = filterFixes(fixes);
    expect(filteredFixes.some(({ isAfterJump }) => isAfterJump)).toBe(false);
    expect(filteredFixes.slice(410).every(({ quality }) => quality === 'usable')).toBe(true);
  });
});

describe('time', () => {
  it.each([-3_600_000, 3_600_000])('excludes a clock change of %i ms', (changeMs) => {
    expect(filterWithLastFixes(1, { timestampMs: 300_000 + changeMs })).toMatchObject({
      quality: 'usable',
      timeSec: 300,
      isAfterClockChange: true,
    });
  });

  it('includes an hour that the ticks saw pass', () => {
    expect(addFixAt(createSilentFilter(3600), 3600).timeSec).toBe(3600);
  });
});

describe('signal', () => {
  it('is lost after 30 s with no usable fix', () => {
    expect(createSilentFilter(25).isSignalLost()).toBe(false);
    expect(createSilentFilter(30).isSignalLost()).toBe(true);
  });

  it('returns with the third fix in a row', () => {
    const filter = createSilentFilter(30);
    const filteredFixes = [31, 32, 33].map((timeSec) => addFixAt(filter, timeSec));
    expect(filteredFixes.map(({ isSignalLost }) => isSignalLost)).toEqual([true, true, false]);
  });
});

describe('motion', () => {
  const rests = [{ distanceM: 100, durationSec: 1800 }];

  it('has the speed of the sensor and the course of the positions', () => {
    expect(filterFixes(walkAlong('0,0 100,0'))[90].motion).toEqual({
      kind: 'measured',
      speedMps: expect.closeTo(1),
      courseDeg: expect.closeTo(90, 0),
    });
  });

  it.each([0, null])('is inferred from the positions when the sensor speed is %s', (speedMps) => {
    const fixes = setSensorSpeed(walkAlong('0,0 100,0', { speedMps: 0.6 }), speedMps);
    expect(filterFixes(fixes)[90].motion).toMatchObject({
      kind: 'inferred',
      speedMps: expect.closeTo(0.6),
    });
  });

  it('is never resting on a slow climb under trees', () => {
    const addError = createGpsError(1, GPS_PROFILES.forest);
    const fixes = setSensorSpeed(walkAlong('0,0 1000,0', { speedMps: 0.55, addError }), 0);
    expect(filterFixes(fixes).some(({ motion }) => motion.kind === 'resting')).toBe(false);
  });

  it('locates a rest more precisely than single fixes do', () => {
    const addError = createGpsError(1, GPS_PROFILES.forest);
    const { motion } = filterFixes(walkAlong('0,0 100,0', { rests, addError }))[1800];
    expect(getDistanceM(motion.center, createPoint([100, 0]))).toBeLessThan(5);
  });

  it.each([
    ['a speed spike', { speedMps: 0.8 }],
    ['an offset of 18 m', createPoint([100, 18])],
  ])('keeps a rest when every second fix has %s', (_, overrides) => {
    const fixes = walkAlong('0,0 120,0', { rests }).map((fix, index) =>
      index > 1000 && index % 2 === 0 ? { ...fix, ...overrides } : fix,
    );
    const kinds = filterFixes(fixes.slice(0, 1040)).map(({ motion }) => motion.kind);
    expect(new Set(kinds.slice(1000))).toEqual(new Set(['resting']));
  });

  it('ends a rest within 20 m when the sensor gives no speed', () => {
    const fixes = setSensorSpeed(walkAlong('0,0 120,0', { rests }), null);
    expect(filterFixes(fixes).at(-1).motion.kind).toBe('inferred');
  });

  it('ends a rest at once when the sensor gives a walking speed', () => {
    expect(filterFixes(walkAlong('0,0 120,0', { rests }))[1904].motion.kind).toBe('measured');
  });
});
