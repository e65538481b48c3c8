import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from '@forcella/test/builders/filteredFixes';
import { measureFixes, SPEED_SENSORS, walkNorth } from '@forcella/test/builders/recordedTrack';
import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { createLiveTrack } from './liveTrack';

const SEEDS = [1, 2, 3];
// prettier-ignore
const STRAIGHT = createTrack([[0, 0], [0, 1200]]);
/** Twenty legs of 60 m. */
const SWITCHBACKS = createTrack(
  Array.from({ length: 21 }, (_, index) => [(index % 2) * 60, index * 15]),
);

it('follows a user with no sensor speed on after the points were finalized', () => {
  const liveTrack = createLiveTrack([]);
  const fixes = walkNorth(115, { speedMps: 1 }).map(SPEED_SENSORS['no speed']);
  filterFixes(fixes).forEach((filteredFix, second) => {
    liveTrack.addFix(filteredFix, 0);
    if (second >= 100) liveTrack.finalizePoints();
  });
  expect(liveTrack.getLiveStatistics(0).statistics.distanceM).toBeCloseTo(115, -1);
});

describe.each(Object.entries(SPEED_SENSORS))('the distance with %s', (sensorName, adaptFix) => {
  describe.each(['open', 'forest'])('and %s drift', (sky) => {
    const createError = (seed) => createGpsError(seed, GPS_PROFILES[sky]);

    /** Returns the size of the mean relative error. */
    function measureError(path, speedMps) {
      const distancesM = SEEDS.map((seed) => {
        const fixes = simulateWalk(path, { speedMps, addError: createError(seed) });
        return measureFixes(fixes.map(adaptFix)).distanceM;
      });
      return Math.abs(
        sumValues(distancesM) / SEEDS.length / getTrackStatistics(path).distanceM - 1,
      );
    }

    it.each([1.1, 6, 22])('is within 5 percent on a straight way at %d m/s', (speedMps) => {
      expect(measureError(STRAIGHT, speedMps)).toBeLessThan(0.05);
    });

    it('is within 15 percent on a straight way at climbing pace', () => {
      expect(measureError(STRAIGHT, 0.3)).toBeLessThan(0.15);
    });

    const maxPercent = sensorName === 'a speed' ? 10 : { open: 15, forest: 20 }[sky];
    it.each([0.3, 0.5, 1.1])(
      `is within ${maxPercent} percent on switchbacks at %d m/s`,
      (speedMps) => {
        expect(measureError(SWITCHBACKS, speedMps)).toBeLessThan(maxPercent / 100);
      },
    );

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
