import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { createSwitchbacks, measureMeanError } from '@forcella/test/builders/recordedDistance';
import {
  measureFixes,
  readUnknownGround,
  recordFixes,
  SPEED_SENSORS,
  walkNorth,
} from '@forcella/test/builders/recordedTrack';
import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { interpolateCoordinate } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { createLiveTrack } from './liveTrack';

const SEEDS = [1, 2, 3];
// prettier-ignore
const STRAIGHT = createTrack([[0, 0], [0, 1200]]);
const SWITCHBACKS = createSwitchbacks(60);

it('follows a user with no sensor speed on after the points were finalized', () => {
  const liveTrack = createLiveTrack([], readUnknownGround);
  const fixes = walkNorth(115, { speedMps: 1 }).map(SPEED_SENSORS['no speed']);
  filterFixes(fixes).forEach((filteredFix, second) => {
    liveTrack.addFix(filteredFix, 0);
    if (second >= 100) liveTrack.finalizePoints();
  });
  expect(liveTrack.getLiveStatistics(0).statistics.distanceM).toBeCloseTo(115, -1);
});

it('has final points at once on a ride with no sensor speed', () => {
  const addError = createGpsError(1, GPS_PROFILES.bike);
  const fixes = walkNorth(1500, { speedMps: 6, addError }).map(SPEED_SENSORS['no speed']);
  const liveTrack = recordFixes(fixes.map((fix) => ({ ...fix, altitudeM: null })));
  expect(liveTrack.getLiveStatistics(0).finalPointCount).toBe(liveTrack.points.length);
});

it.each([0.3, 0.6, 1.1])(
  'keeps 30 m legs at %d m/s if accuracyM is three times too large',
  (speedMps) => {
    const adaptFix = (fix) => ({ ...fix, accuracyM: 3 * fix.accuracyM, speedMps: null });
    const options = { speedMps, adaptFix, profile: GPS_PROFILES.open };
    expect(measureMeanError(createSwitchbacks(30), options)).toBeLessThan(0.2);
  },
);

it.each([0.3, 1.1, 4])(
  'keeps 20 m legs within 10 percent at %d m/s if accuracyM is three times too large',
  (speedMps) => {
    const adaptFix = (fix) => ({ ...fix, accuracyM: 3 * fix.accuracyM, speedMps: null });
    const options = { speedMps, adaptFix, profile: GPS_PROFILES.open };
    expect(measureMeanError(createSwitchbacks(20), options)).toBeLessThan(0.1);
  },
);

it('keeps 30 m legs in forest within 10 percent at 4 m/s with no speed', () => {
  const options = {
    speedMps: 4,
    adaptFix: SPEED_SENSORS['no speed'],
    profile: GPS_PROFILES.forest,
  };
  expect(measureMeanError(createSwitchbacks(30), options)).toBeLessThan(0.1);
});

it.each([20, 30])('keeps the line through a fix every 5 s on %i m legs at 4 m/s', (legM) => {
  const fixes = simulateWalk(createSwitchbacks(legM), { speedMps: 4, intervalSec: 5 });
  const { distanceM } = measureFixes(fixes.map(SPEED_SENSORS['no speed']));
  expect(distanceM / getTrackStatistics(fixes).distanceM).toBeCloseTo(1, 1);
});

describe('the distance in forest with no speed', () => {
  const options = { adaptFix: SPEED_SENSORS['no speed'], profile: GPS_PROFILES.forest };

  it('is within 5 percent on 30 m legs with a fix every 5 s', () => {
    const path = createSwitchbacks(30);
    expect(measureMeanError(path, { ...options, intervalSec: 5 })).toBeLessThan(0.05);
  });

  it.each([0.3, 0.6, 1.1])(
    'is within 20 percent on a straight way at %d m/s if accuracyM is 40 percent too small',
    (speedMps) => {
      const adaptFix = (fix) => ({ ...fix, accuracyM: 0.6 * fix.accuracyM, speedMps: null });
      expect(measureMeanError(STRAIGHT, { ...options, speedMps, adaptFix })).toBeLessThan(0.2);
    },
  );

  it.each(SEEDS)('is never 150 m short while it records 60 m legs (seed %i)', (seed) => {
    const addError = createGpsError(seed, options.profile);
    const fixes = simulateWalk(SWITCHBACKS, { speedMps: 1, addError }).map(options.adaptFix);
    const liveTrack = createLiveTrack([], readUnknownGround);
    const shortfallsM = filterFixes(fixes).map((filteredFix) => {
      if (filteredFix.quality === 'usable') liveTrack.addFix(filteredFix, 0);
      return filteredFix.timeSec - liveTrack.getLiveStatistics(0).statistics.distanceM;
    });
    expect(Math.max(...shortfallsM)).toBeLessThan(150);
  });

  it('is within 8 percent on a straight way at climbing pace with a fix every 10 s', () => {
    const error = measureMeanError(STRAIGHT, { ...options, speedMps: 0.3, intervalSec: 10 });
    expect(error).toBeLessThan(0.08);
  });
});

describe.each([0.3, 1.1, 2.5])('the distance on switchbacks at %d m/s', (speedMps) => {
  const options = { speedMps, adaptFix: SPEED_SENSORS['a speed'] };

  it.each([12, 20, 60])('is within 3 percent with a speed and %i m legs', (legM) => {
    const profile = GPS_PROFILES.open;
    expect(measureMeanError(createSwitchbacks(legM), { ...options, profile })).toBeLessThan(0.03);
  });

  it('is within 3 percent with a speed if the receiver rounds each hairpin', () => {
    const path = createSwitchbacks(20);
    const fixes = simulateWalk(path, { speedMps });
    fixes.slice(1).forEach((fix, index) => {
      Object.assign(fix, interpolateCoordinate(fixes[index], fix, 0.5));
    });
    const fraction = measureFixes(fixes).distanceM / getTrackStatistics(path).distanceM;
    expect(Math.abs(fraction - 1)).toBeLessThan(0.03);
  });

  it('is within 6 percent with no speed, exact fixes and 20 m legs', () => {
    const path = createSwitchbacks(20);
    const fixes = simulateWalk(path, { speedMps }).map(SPEED_SENSORS['no speed']);
    const fraction = measureFixes(fixes).distanceM / getTrackStatistics(path).distanceM;
    expect(Math.abs(fraction - 1)).toBeLessThan(0.06);
  });
});

it.each([2, 3, 4, 6])('keeps 60 m legs within 10 percent at %d m/s with no speed', (speedMps) => {
  const options = { speedMps, adaptFix: SPEED_SENSORS['no speed'], profile: GPS_PROFILES.open };
  expect(measureMeanError(SWITCHBACKS, options)).toBeLessThan(0.1);
});

it('adds under 5 percent for the noise of the sensor speed at climbing pace', () => {
  const noiseMps = [-0.22, 0.1, -0.15, 0.22, 0, 0.15, -0.1];
  const adaptFix = (fix, index) => ({ ...fix, speedMps: fix.speedMps + noiseMps[index % 7] });
  const options = { speedMps: 0.3, adaptFix, profile: GPS_PROFILES.forest };
  expect(measureMeanError(SWITCHBACKS, options)).toBeLessThan(0.05);
});

it('keeps switchbacks within 5 percent with a fix every 5 s if every third speed is 0', () => {
  const adaptFix = (fix, index) => (index % 3 === 2 ? { ...fix, speedMps: 0 } : fix);
  const options = { speedMps: 0.5, intervalSec: 5, adaptFix, profile: GPS_PROFILES.forest };
  expect(measureMeanError(createSwitchbacks(20), options)).toBeLessThan(0.05);
});

it.each([0.3, 0.5])(
  'keeps forest switchbacks within 15 percent at %d m/s if the speed is 0 for 20 s in 50',
  (speedMps) => {
    const adaptFix = (fix, second) => (second % 50 < 30 ? fix : { ...fix, speedMps: 0 });
    const options = { speedMps, adaptFix, profile: GPS_PROFILES.forest };
    expect(measureMeanError(SWITCHBACKS, options)).toBeLessThan(0.15);
  },
);

it('is within 3 percent on a forest ride with a halt every 200 m', () => {
  const rests = [1, 2, 3, 4, 5].map((index) => ({ distanceM: 200 * index, durationSec: 60 }));
  const options = { speedMps: 6, rests, adaptFix: SPEED_SENSORS['a speed'] };
  expect(measureMeanError(STRAIGHT, { ...options, profile: GPS_PROFILES.forest })).toBeLessThan(
    0.03,
  );
});

describe.each(Object.entries(SPEED_SENSORS))('the distance with %s', (sensorName, adaptFix) => {
  describe.each(['open', 'forest'])('and %s drift', (sky) => {
    const createError = (seed) => createGpsError(seed, GPS_PROFILES[sky]);

    const measureError = (path, speedMps) =>
      measureMeanError(path, { speedMps, adaptFix, profile: GPS_PROFILES[sky] });

    it.each([1.1, 6, 22])('is within 3 percent on a straight way at %d m/s', (speedMps) => {
      expect(measureError(STRAIGHT, speedMps)).toBeLessThan(0.03);
    });

    it('is within 8 percent on a straight way at climbing pace', () => {
      expect(measureError(STRAIGHT, 0.3)).toBeLessThan(0.08);
    });

    const maxPercent = sensorName === 'a speed' ? 5 : 15;
    it.each([0.3, 0.5, 1.1])(
      `is within ${maxPercent} percent on switchbacks at %d m/s`,
      (speedMps) => {
        expect(measureError(SWITCHBACKS, speedMps)).toBeLessThan(maxPercent / 100);
      },
    );

    it.each([0.3, 0.5, 1.1])(
      `is within ${maxPercent} percent on switchbacks with 30 m legs at %d m/s`,
      (speedMps) => {
        expect(measureError(createSwitchbacks(30), speedMps)).toBeLessThan(maxPercent / 100);
      },
    );

    it('is within 10 percent with a halt of one minute every 120 m', () => {
      const rests = Array.from({ length: 9 }, (_, index) => ({
        distanceM: 120 * (index + 1),
        durationSec: 60,
      }));
      const options = { rests, adaptFix, profile: GPS_PROFILES[sky] };
      expect(measureMeanError(STRAIGHT, options)).toBeLessThan(0.1);
    });

    it.each([1, 2, 3, 4, 5])('grows by under 30 m in a 20-minute rest (seed %i)', (seed) => {
      const rests = [{ distanceM: 100, durationSec: 1200 }];
      const fixes = walkNorth(200, { speedMps: 1, rests, addError: createError(seed) }).map(
        adaptFix,
      );
      const beforeRestM = measureFixes(fixes.slice(0, 101)).distanceM;
      expect(measureFixes(fixes.slice(0, 1301)).distanceM - beforeRestM).toBeLessThan(30);
    });
  });
});

describe.each([
  ['white noise', { profile: { accuracyM: 8, correlationSec: 0.01 } }],
  ['drift over 10 s', { profile: { accuracyM: 15, correlationSec: 10 } }],
  ['drift over 100 s', { profile: { accuracyM: 15, correlationSec: 100 } }],
  ['a fix every 3 s', { profile: GPS_PROFILES.forest, intervalSec: 3 }],
])('the distance with no speed and %s', (_, errorOptions) => {
  const options = { ...errorOptions, speedMps: 0.8, adaptFix: SPEED_SENSORS['no speed'] };

  it('is within 5 percent on a straight way', () => {
    expect(measureMeanError(STRAIGHT, options)).toBeLessThan(0.05);
  });

  it('is within 10 percent on switchbacks with 30 m legs', () => {
    expect(measureMeanError(createSwitchbacks(30), options)).toBeLessThan(0.1);
  });

  it.each(SEEDS)('stays under 5 m in a rest of one hour (seed %i)', (seed) => {
    const rests = [{ distanceM: 1, durationSec: 3600 }];
    const addError = createGpsError(seed, options.profile);
    const fixes = walkNorth(2, { ...options, rests, addError }).map(options.adaptFix);
    expect(measureFixes(fixes).distanceM).toBeLessThan(5);
  });
});
