import { expect, it } from 'vitest';
import { getArrivalEvent } from './arrivalEvent';

const ARRIVAL = { wasArrived: false, isArrived: true, isDriving: false, wayBeyond: null };
const REVOKED = {
  wasArrived: true,
  isArrived: false,
  isDriving: false,
  wayBeyond: { distanceM: 115, followedM: 0 },
};

it('reports an arrival only when it begins', () => {
  expect(getArrivalEvent(ARRIVAL)).toBe('destinationReached');
  expect(getArrivalEvent({ ...ARRIVAL, wasArrived: true })).toBeNull();
});

it('reports no arrival while the recording ends at an earlier one', () => {
  expect(getArrivalEvent({ ...ARRIVAL, wayBeyond: REVOKED.wayBeyond })).toBeNull();
});

it('continues the recording when the user sets off along the route again', () => {
  expect(getArrivalEvent(REVOKED)).toBe('recordingStarted');
});

it('leaves the recording ended when a car follows the route', () => {
  expect(getArrivalEvent({ ...REVOKED, isDriving: true })).toBeNull();
});

it.each([
  [400, null],
  [600, 'recordingStarted'],
])('reports for %i m of 1,000 m slower than a car: %s', (followedM, expected) => {
  const wayBeyond = { distanceM: 1000, followedM };
  expect(getArrivalEvent({ ...REVOKED, wasArrived: false, wayBeyond })).toBe(expected);
});
