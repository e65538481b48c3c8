import { expect, it } from 'vitest';
import { getArrivalEvent } from './arrivalEvent';

const ARRIVAL = { wasArrived: false, isArrived: true, isFollowing: false };
const REVOKED = { wasArrived: true, isArrived: false, isFollowing: true };

it('reports an arrival only when it begins', () => {
  expect(getArrivalEvent('guiding', ARRIVAL)).toBe('destinationReached');
  expect(getArrivalEvent('guiding', { ...ARRIVAL, wasArrived: true })).toBeNull();
});

it('reports no arrival while the recording ends at an earlier one', () => {
  expect(getArrivalEvent('arrived', ARRIVAL)).toBeNull();
});

it('continues the recording when the user sets off along the route again', () => {
  expect(getArrivalEvent('arrived', REVOKED)).toBe('routeSet');
});

it('leaves a paused recording paused', () => {
  expect(getArrivalEvent('guidingPaused', REVOKED)).toBeNull();
});
