import { createPoint, createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { createRouteIndex } from '../route-index/routeIndex';
import { createTimeProfile, getDurationsSec, sumDurationsSec } from './timeProfile';

const HOUR_SEC = 3600;
const createProfile = (track) =>
  createTimeProfile('hiking', track, createRouteIndex(track).distancesM);
const getHours = (track, fromM, toM) =>
  sumDurationsSec(getDurationsSec(createProfile(track), fromM, toM)) / HOUR_SEC;
const UP_ACROSS_DOWN = createTrack([
  [0, 0, 1000],
  [0, 1800, 1360],
  [0, 5800, 1360],
  [0, 8300, 860],
]);

it('sums the time of each incline apart', () => {
  expect(getDurationsSec(createProfile(UP_ACROSS_DOWN))).toEqual({
    uphill: expect.closeTo(HOUR_SEC),
    level: expect.closeTo(HOUR_SEC),
    downhill: expect.closeTo(HOUR_SEC),
  });
});

it('gives the time between two distances', () => {
  expect(getHours(UP_ACROSS_DOWN, 900, 2800)).toBeCloseTo(0.75);
});

it('adds under 5% for 3 m of elevation noise on level ground', () => {
  const track = Array.from({ length: 1001 }, (_, index) =>
    createPoint([0, index * 4, 500 + 3 * (index % 2)]),
  );
  expect(getHours(track)).toBeCloseTo(1, 1);
});

it('takes a track with no elevations as level', () => {
  expect(getHours([createPoint([0, 0]), createPoint([0, 4000])])).toBeCloseTo(1);
});

it('adds no time across a break', () => {
  const track = [
    createPoint([0, 0, 500]),
    createPoint([0, 2000, 500]),
    { ...createPoint([0, 5000, 2000]), isAfterBreak: true },
    createPoint([0, 7000, 2000]),
  ];
  expect(getHours(track)).toBeCloseTo(1);
});

it('takes no time for a single point', () => {
  expect(getHours([createPoint([0, 0, 500])])).toBe(0);
});
