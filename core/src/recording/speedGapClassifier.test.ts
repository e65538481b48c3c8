import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import {
  createStopAndGo,
  createSwitchbacks,
  measureMeanError,
} from '@forcella/test/builders/recordedDistance';
import { measureFixes, SPEED_SENSORS } from '@forcella/test/builders/recordedTrack';
import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';

// prettier-ignore
const STRAIGHT = createTrack([[0, 0], [0, 1200]]);

const createDropouts = (gapSpeedMps) => (fix, second) =>
  second % 50 < 30 ? fix : { ...fix, speedMps: gapSpeedMps };

describe.each(['open', 'forest'])('the distance with %s drift', (sky) => {
  const profile = GPS_PROFILES[sky];

  describe.each([30, 60])('on %i m legs', (legM) => {
    const path = createSwitchbacks(legM);

    it.each([
      [0.9, null],
      [1.3, 0],
      [4, 0],
    ])(
      'is within 10 percent at %d m/s if the speed is %s for 20 s in 50',
      (speedMps, gapSpeedMps) => {
        const adaptFix = createDropouts(gapSpeedMps);
        expect(measureMeanError(path, { speedMps, adaptFix, profile })).toBeLessThan(0.1);
      },
    );

    it.each([0.3, 0.5, 0.9])(
      'is within 5 percent at %d m/s with a halt of 20 s in 50',
      (speedMps) => {
        const options = {
          ...createStopAndGo(speedMps, 30, 20),
          adaptFix: SPEED_SENSORS['a speed'],
          profile,
        };
        expect(measureMeanError(path, options)).toBeLessThan(0.05);
      },
    );
  });
});

describe.each([
  ['a straight way', STRAIGHT],
  ['60 m legs', createSwitchbacks(60)],
  ['30 m legs', createSwitchbacks(30)],
])('the distance in forest on %s', (_, path) => {
  it.each([
    [0.3, 120, 120],
    [0.3, 300, 600],
    [0.6, 300, 30],
    [1.1, 30, 12],
    [2, 120, 120],
    [4, 30, 60],
  ])(
    'is within 5 percent at %d m/s with a speed, %i s of walking and halts of %i s',
    (speedMps, walkSec, haltSec) => {
      const options = {
        ...createStopAndGo(speedMps, walkSec, haltSec),
        adaptFix: SPEED_SENSORS['a speed'],
        profile: GPS_PROFILES.forest,
      };
      expect(measureMeanError(path, options)).toBeLessThan(0.05);
    },
  );
});

it('takes no halt for a dropout if the drift is 1.5 times the reported accuracy', () => {
  const adaptFix = (fix) => ({ ...fix, accuracyM: fix.accuracyM / 1.5 });
  const options = { ...createStopAndGo(1.1, 60, 60), adaptFix, profile: GPS_PROFILES.forest };
  expect(measureMeanError(createSwitchbacks(30), options)).toBeLessThan(0.05);
});

it('keeps a slow forest climb with a speed of 0 after a start with halts', () => {
  const { rests } = createStopAndGo(0.5, 60, 30);
  const adaptFix = (fix, second) => (second < 900 ? fix : { ...fix, speedMps: 0 });
  const options = {
    speedMps: 0.5,
    rests: rests.slice(0, 9),
    adaptFix,
    profile: GPS_PROFILES.forest,
  };
  expect(measureMeanError(createSwitchbacks(30), options)).toBeLessThan(0.1);
});

it('keeps switchbacks within 10 percent if only the short fast stretches of a climb have a speed', () => {
  const path = createSwitchbacks(30);
  const addError = createGpsError(1, GPS_PROFILES.open);
  // Of every 80 m, 40 m at 1.2 m/s and 40 m at 0.4 m/s.
  const fixes = simulateWalk(path, { speedMps: 0.4 })
    .map((fix, index) => ({ ...fix, speedMps: index % 200 < 100 ? 1.2 : 0 }))
    .filter(({ speedMps }, index) => speedMps === 0 || index % 3 === 0)
    .map((fix, second) => ({
      ...fix,
      ...addError(fix, second * 1000),
      timestampMs: second * 1000,
    }));
  const fraction = measureFixes(fixes).distanceM / getTrackStatistics(path).distanceM;
  expect(Math.abs(fraction - 1)).toBeLessThan(0.1);
});
