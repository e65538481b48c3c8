import { expect, it } from 'vitest';
import { getArrivalEvent } from './arrivalEvent';

const REVOKED = { wasArrived: true, isArrived: false, activity: 'hiking' };

it('reports an arrival only when it begins', () => {
  const arrival = { isArrived: true, activity: 'hiking', speedMps: 1 };
  expect(getArrivalEvent({ ...arrival, wasArrived: false })).toBe('destinationReached');
  expect(getArrivalEvent({ ...arrival, wasArrived: true })).toBeNull();
});

it('continues the recording when a walker sets off along the route again', () => {
  expect(getArrivalEvent({ ...REVOKED, speedMps: 1.2 })).toBe('recordingStarted');
});

it('continues the recording when a skier descends along the route', () => {
  expect(getArrivalEvent({ ...REVOKED, activity: 'skiTouring', speedMps: 12 })).toBe(
    'recordingStarted',
  );
});

it('leaves the recording ended when a car follows the route', () => {
  expect(getArrivalEvent({ ...REVOKED, speedMps: 9 })).toBeNull();
});
