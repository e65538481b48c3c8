import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { measureLine } from './lineMetrics';

const HOUR_SEC = 3600;
const measureSlope = (activity, distanceM, riseM, catalogSec) =>
  runToCompletion(
    measureLine(
      [createPoint([0, 0, 2000]), createPoint([0, distanceM, 2000 + riseM])],
      activity,
      catalogSec,
    ),
  );

it('reports the longer time of a steep descent beside that of the formula', () => {
  expect(measureSlope('hiking', 7500, -1500)).toMatchObject({
    durationSec: expect.closeTo(1.875 * HOUR_SEC),
    longerTime: { durationSec: expect.closeTo(3 * HOUR_SEC), reason: 'steepDescent' },
  });
});

it('reports the longer time of a climb on which a bike is pushed', () => {
  expect(measureSlope('mountainBiking', 2000, 600).longerTime.reason).toBe('steepAscent');
});

it("reports no longer time when a tour's own time allows for the descent", () => {
  expect(measureSlope('hiking', 7500, -1500, 2.75 * HOUR_SEC).longerTime).toBeNull();
});

it.each([
  ['a gentle descent', 'hiking', 8000, -800],
  ['a steep climb on foot', 'hiking', 3000, 1200],
  ['a descent on skis', 'skiTouring', 7500, -1500],
  ['a flight of steps', 'hiking', 40, -15],
])('reports no longer time for %s', (_title, activity, distanceM, riseM) => {
  expect(measureSlope(activity, distanceM, riseM).longerTime).toBeNull();
});

it('reports the shorter time with which guidance starts on a steep climb', () => {
  expect(measureSlope('hiking', 3600, 720)).toMatchObject({
    durationSec: expect.closeTo(2.85 * HOUR_SEC),
    guidanceSec: expect.closeTo(2 * HOUR_SEC),
  });
});

it('reports no second time where the two agree', () => {
  expect(measureSlope('hiking', 8000, 0).guidanceSec).toBeNull();
});
