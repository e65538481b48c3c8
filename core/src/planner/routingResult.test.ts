import { createPlan, listSegmentKinds } from '@forcella/test/builders/plan';
import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { reversePlan } from './editPlan';
import { summarizePlan } from './planSummary';
import { applyRoute, applyRoutingFailure } from './routingResult';

/** Starts 10 m from the plan's first point and ends 200 m from its second. */
const ROUTE = {
  track: createTrack([
    [0, 10],
    [1000, 10],
    [1000, 200],
  ]),
};

const routeFirstSegment = (plan) => applyRoute(plan, plan.segments[0], ROUTE);

describe('applyRoute', () => {
  it('moves free points onto the path', () => {
    expect(routeFirstSegment(createPlan('pending')).plan.points).toMatchObject([
      ROUTE.track[0],
      ROUTE.track[2],
    ]);
  });

  it('reports only the point that was moved far', () => {
    expect(routeFirstSegment(createPlan('pending')).offsets).toEqual([
      { pointIndex: 1, distanceM: expect.closeTo(200), isMoved: true },
    ]);
  });

  it('leads straight to a point at which original geometry starts', () => {
    const { plan } = routeFirstSegment(createPlan('pending', 'original'));
    expect(runToCompletion(summarizePlan(plan)).distanceM).toBeCloseTo(1190 + 200 + 1000, 0);
  });
});

describe('applyRoutingFailure', () => {
  const reversedPlan = reversePlan(createPlan('routed'));
  const failSegment = (failure) =>
    applyRoutingFailure(reversedPlan, reversedPlan.segments[0], failure);

  it('keeps a reversed line when the server does not respond', () => {
    expect(failSegment({ code: 'unavailable' })).toBe(reversedPlan);
  });

  it('drops a reversed line that the router refuses', () => {
    expect(listSegmentKinds(failSegment({ code: 'noConnection', waypointIndex: 1 }))).toEqual([
      'failed',
    ]);
  });
});
