import { GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createStopAndGo,
  createSwitchbacks,
  measureMeanError,
} from '@forcella/test/builders/recordedDistance';
import { SPEED_SENSORS } from '@forcella/test/builders/recordedTrack';
import { expect, it } from 'vitest';
import { removeReversals } from './removeReversals';

/** Returns the corrected positions of a path along the east axis, to the metre. */
function correctPositions(positionsM) {
  const path = positionsM.map((eastM, index) => ({
    eastM,
    northM: 0,
    timeSec: 5 * index,
    errorRadiusM: 5,
  }));
  removeReversals(path);
  return path.map(({ eastM }) => Math.round(eastM));
}

it('holds the farthest position through a short reversal', () => {
  expect(correctPositions([0, 20, 40, 37, 39, 36, 45, 60])).toEqual([
    0, 20, 40, 40, 40, 40, 45, 60,
  ]);
});

it('keeps the short steps after a hairpin', () => {
  const positionsM = [0, 20, 40, 37, 34, 31, 20, 0];
  expect(correctPositions(positionsM)).toEqual(positionsM);
});

it('keeps short legs of equal length', () => {
  const positionsM = [1, 7, 1, 7, 1, 7];
  expect(correctPositions(positionsM)).toEqual(positionsM);
});

it.each([
  [0.9, 30, 20],
  [1.3, 30, 20],
  [0.9, 60, 40],
])(
  'adds under 8 percent at %d m/s with no speed, %i s of walking and halts of %i s',
  (speedMps, walkSec, haltSec) => {
    const options = {
      ...createStopAndGo(speedMps, walkSec, haltSec),
      adaptFix: SPEED_SENSORS['no speed'],
      profile: GPS_PROFILES.open,
    };
    expect(measureMeanError(createSwitchbacks(60), options)).toBeLessThan(0.08);
  },
);
