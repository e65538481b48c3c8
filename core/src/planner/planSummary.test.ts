import { createPlan } from '@forcella/test/builders/plan';
import { createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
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
  expect(runToCompletion(summarizePlan(plan)).durationSec / 60).toBeCloseTo(expectedMin);
});

it('adds no step where a recording meets a routed segment', () => {
  const segments = [
    {
      kind: 'original',
      track: createTrack(
        [
          [0, 0, 950],
          [1000, 0, 950],
        ],
        100,
      ),
    },
    {
      kind: 'routed',
      track: createTrack(
        [
          [1000, 0, 1000],
          [2000, 0, 1000],
        ],
        100,
      ),
    },
  ];
  expect(runToCompletion(summarizePlan({ profile: 'hike', segments })).ascentM).toBe(0);
});

it('reports a segment without elevations', () => {
  expect(runToCompletion(summarizePlan(createPlan('hand'))).elevationCoverage).toBe('none');
});

it('gives the profile of a dense zigzag the distance of the whole line', () => {
  const track = createTrack(
    Array.from({ length: 50_001 }, (_, index) => [(index % 2) * 3, index * 4, 1000]),
  );
  const plan = { ...createPlan('original'), segments: [{ kind: 'original', track }] };
  const { distanceM, elevationProfile } = runToCompletion(summarizePlan(plan));
  expect(elevationProfile.samples.at(-1).distanceM).toBeCloseTo(distanceM);
});
