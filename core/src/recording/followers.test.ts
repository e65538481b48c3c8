import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { measureFixes, recordFixes, SPEED_SENSORS } from '@forcella/test/builders/recordedTrack';
import { createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';

const SWITCHBACKS = createTrack(
  Array.from({ length: 25 }, (_, index) => [(index % 2) * 50, index * 12]),
);
/** 30 ski turns, 10 m wide and 20 m apart. */
const SKI_TURNS = createTrack(
  Array.from({ length: 601 }, (_, northM) => [5 * Math.sin((Math.PI * northM) / 20), northM]),
);

const scaleSpeed = (factor) => (fix) => ({ ...fix, speedMps: fix.speedMps * factor });

/** Returns the size of the relative error of the distance. */
function measureError(path, fixes) {
  return Math.abs(measureFixes(fixes).distanceM / getTrackStatistics(path).distanceM - 1);
}

/** Returns the largest distance of a stored point from `path`, to within 0.25 m. */
function measureMaxOffsetM(path, fixes) {
  const positions = simulateWalk(path, { speedMps: 0.5 });
  const liveTrack = recordFixes(fixes);
  liveTrack.endSegment(0);
  return Math.max(
    ...liveTrack.points.map((point) =>
      Math.min(...positions.map((position) => getDistanceM(point, position))),
    ),
  );
}

it.each([1.03, 1.1])(
  'draws no spur at a hairpin if the speed is %d times the true one',
  (factor) => {
    const fixes = simulateWalk(SWITCHBACKS).map(scaleSpeed(factor));
    expect(measureMaxOffsetM(SWITCHBACKS, fixes)).toBeLessThan(1);
  },
);

it('keeps a skier on the turns if the speed is 10 percent low', () => {
  const fixes = simulateWalk(SKI_TURNS, { speedMps: 8 }).map(scaleSpeed(0.9));
  expect(measureMaxOffsetM(SKI_TURNS, fixes)).toBeLessThan(1.5);
});

it('keeps ski turns within 7 percent with no speed', () => {
  const fixes = simulateWalk(SKI_TURNS, { speedMps: 8 }).map(SPEED_SENSORS['no speed']);
  expect(measureError(SKI_TURNS, fixes)).toBeLessThan(0.07);
});

it('keeps the distance of ski turns with no speed if each fix repeats after 3 ms', () => {
  const fixes = simulateWalk(SKI_TURNS, { speedMps: 8 }).map(SPEED_SENSORS['no speed']);
  const repeatedFixes = fixes.flatMap((fix) => [fix, { ...fix, timestampMs: fix.timestampMs + 3 }]);
  expect(measureFixes(repeatedFixes).distanceM).toBeCloseTo(measureFixes(fixes).distanceM, -1);
});

it('keeps 90 percent of the line through the fixes with no speed and a fix every 10 s', () => {
  const fixes = simulateWalk(SWITCHBACKS, { speedMps: 4.7, intervalSec: 10 });
  const { distanceM } = measureFixes(fixes.map(SPEED_SENSORS['no speed']));
  expect(distanceM).toBeGreaterThan(0.9 * getTrackStatistics(fixes).distanceM);
});

it.each([null, 0])(
  'keeps switchbacks within 10 percent if the speed is %s for 20 s in 50',
  (speedMps) => {
    const addError = createGpsError(1, GPS_PROFILES.open);
    const fixes = simulateWalk(SWITCHBACKS, { speedMps: 0.8, addError }).map((fix, second) =>
      second % 50 < 30 ? fix : { ...fix, speedMps },
    );
    expect(measureError(SWITCHBACKS, fixes)).toBeLessThan(0.1);
  },
);

it('stores the first point after a signal gap in a hairpin at the position of its time', () => {
  const allFixes = simulateWalk(SWITCHBACKS, { speedMps: 1 });
  const { points } = recordFixes(allFixes.filter((_, second) => second < 48 || second > 85));
  const point = points.find(({ timestampMs }) => timestampMs > 85_000);
  expect(getDistanceM(point, allFixes[point.timestampMs / 1000])).toBeLessThan(3);
});

it('adds under 1 percent for short halts with exact fixes and no speed', () => {
  const path = createTrack(
    Array.from({ length: 261 }, (_, index) => [3 * Math.sin(index / 3.5), index * 5]),
  );
  const rests = Array.from({ length: 22 }, (_, index) => ({
    distanceM: 55 * (index + 1),
    durationSec: 3 + ((23 * index) % 40),
  }));
  const fixes = simulateWalk(path, { speedMps: 1.2, rests }).map(SPEED_SENSORS['no speed']);
  expect(measureError(path, fixes)).toBeLessThan(0.01);
});
