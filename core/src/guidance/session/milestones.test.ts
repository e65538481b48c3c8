import {
  createRouteWithManeuvers,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { findNextMilestone, listMilestones } from './milestones';

const LINE = [
  [0, 0],
  [2000, 0],
];
const MANEUVERS = [
  { type: 'landmark', kind: 'saddle', name: 'Joch', distanceAlongM: 600 },
  { type: 'poi', category: 'hut', name: 'Cabin', distanceAlongM: 900 },
  { type: 'landmark', kind: 'peak', name: 'Horn', distanceAlongM: 1200 },
];

function findMilestoneAfter(...vertices) {
  const route = createRouteWithManeuvers(LINE, MANEUVERS);
  const tiles = createJunctionTiles(
    ['0,0 2000,0'],
    [{ kind: 'water', name: null, ...createPoint([400, 20]) }],
  );
  const milestones = listMilestones(route.routeIndex, tiles, route.maneuvers);
  const { session } = replaySession(route, createWalk([[0, 0], ...vertices]));
  return findNextMilestone({ ...route, milestones }, session);
}

it('gives the distance and the time to an unnamed spring', () => {
  expect(findMilestoneAfter([100, 0])).toMatchObject({
    kind: 'water',
    distanceM: expect.closeTo(300, -1),
    durationSec: expect.closeTo(270, -2),
  });
});

it("skips a saddle for the user's own hut", () => {
  expect(findMilestoneAfter([500, 0])).toMatchObject({ name: 'Cabin' });
});

it('has none after the last summit', () => {
  expect(findMilestoneAfter([1300, 0])).toBeNull();
});

it('has none off the route', () => {
  expect(findMilestoneAfter([200, 0], [200, 150])).toBeNull();
});
