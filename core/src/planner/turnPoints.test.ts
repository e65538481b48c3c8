import { createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { convertRouteToPlan } from './routeConversion';
import { hasOnlyTurnPoints, routeBetweenTurnPoints } from './turnPoints';

const VERTICES = [
  [0, 0],
  [0, 200],
  [0, 200],
  [300, 200],
  [300, 1200],
];
const ROUTE = {
  type: 'imported',
  activity: 'hiking',
  track: createTrack(VERTICES),
  waypoints: [],
  distanceM: 1500,
};

it.each([
  ['a few distant points', {}, true],
  ['a dense line', { track: createTrack(VERTICES, 50) }, false],
  ['a line drawn by hand', { type: 'planned' }, false],
])('tells whether %s needs paths between its points', (_, overrides, expected) => {
  expect(hasOnlyTurnPoints({ ...ROUTE, ...overrides })).toBe(expected);
});

it('asks the router for a path between each two distinct turn points', () => {
  const { points, segments } = routeBetweenTurnPoints(convertRouteToPlan(ROUTE));
  expect(points).toEqual([0, 1, 3, 4].map((index) => ROUTE.track[index]));
  expect(segments.map(({ kind }) => kind)).toEqual(['pending', 'pending', 'pending']);
});
