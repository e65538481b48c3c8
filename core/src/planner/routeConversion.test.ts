import { createPlan } from '@forcella/test/builders/plan';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { movePoint, reversePlan } from './editPlan';
import { isUnresolved } from './plan';
import { getPlanTrack } from './planSummary';
import { convertRouteToPlan, getPlanWaypoints } from './routeConversion';
import { applyRoutingFailure } from './routingResult';

/** A zigzag of 4 km with a break before every seventh point. */
const LINE = createTrack(
  Array.from({ length: 100 }, (_, index) => [index * 40, (index % 2) * 30, 1000 + index]),
).map((point, index) => (index % 7 === 6 ? { ...point, isAfterBreak: true } : point));

function openRoute(track, waypoints = []) {
  return convertRouteToPlan({ activity: 'hiking', track, waypoints, ...getTrackStatistics(track) });
}

const reopenPlan = (plan) => openRoute(getPlanTrack(plan), getPlanWaypoints(plan));

it('keeps every position, elevation and break of a recording, and none of its times', () => {
  const recording = LINE.map((point, index) => ({ ...point, timestampMs: index * 1000 }));
  expect(getPlanTrack(openRoute(recording))).toEqual(LINE);
});

it('keeps the line beyond the neighbours of a moved point', () => {
  const plan = movePoint(openRoute(LINE), 1, createPoint([500, 500]), 'hand');
  expect(getPlanTrack(plan).slice(-70)).toEqual(LINE.slice(-70));
});

it('restores the line when it is reversed twice', () => {
  expect(getPlanTrack(reversePlan(reversePlan(openRoute(LINE))))).toEqual(LINE);
});

it('gives a long line 17 points', () => {
  expect(
    openRoute(
      createTrack(
        [
          [0, 0],
          [0, 90_000],
        ],
        50,
      ),
    ).points,
  ).toHaveLength(17);
});

it('opens a line of one point', () => {
  expect(openRoute([createPoint([0, 0])])).toMatchObject({
    points: [createPoint([0, 0])],
    segments: [],
  });
});

it('restores the modes of a saved plan', () => {
  const plan = createPlan('hand', 'routed', 'hand');
  expect(reopenPlan(plan)).toEqual(plan);
});

it('does not take saved original geometry for hand segments', () => {
  expect(reopenPlan(openRoute(LINE))).toEqual(openRoute(LINE));
});

it('reopens a segment that could not be routed as one that still can be', () => {
  const plan = createPlan('pending');
  const failedPlan = applyRoutingFailure(plan, plan.segments[0], { code: 'unavailable' });
  expect(reopenPlan(failedPlan).segments.map(isUnresolved)).toEqual([true]);
});
