import { createPlan, T2_GRADES } from '@forcella/test/builders/plan';
import { createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { summarizePlan } from './planSummary';

it.each([
  ['hike', 150],
  ['mtb', 76],
  ['road', 69.6],
])('estimates 4 km and 600 m for %s at %d minutes', (profile, expectedMin) => {
  const track = createTrack(
    [
      [0, 0, 1000],
      [0, 4000, 1600],
    ],
    100,
  );
  const plan = { profile, points: [track[0], track.at(-1)], segments: [{ kind: 'hand', track }] };
  expect(summarizePlan(plan).durationSec / 60).toBeCloseTo(expectedMin);
});

it('counts a hand segment as ungraded', () => {
  expect(summarizePlan(createPlan('routed', 'hand')).grades).toEqual({
    ...T2_GRADES,
    hasUngradedSections: true,
  });
});

it('reports a segment without elevations', () => {
  expect(summarizePlan(createPlan('hand')).lacksElevations).toBe(true);
});
