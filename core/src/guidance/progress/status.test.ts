import {
  createBrokenTrack,
  createRoute,
  replayProgress,
  replayWalk,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';

describe('off route', () => {
  it('reports offRoute after 10 s beyond 50 m', () => {
    const { states } = replayWalk(SHAPES.straight, '100,0.5 100,100');
    expect(states.findIndex(({ status }) => status === 'offRoute')).toBe(60);
  });

  it('stays on route after 8 s beyond 50 m', () => {
    expect(replayWalk(SHAPES.straight, '100,0 100,54 100,0').eventTypes).toEqual(['routeJoined']);
  });

  it('warns once while the user walks 45 to 55 m beside the line', () => {
    const weave = Array.from(
      { length: 30 },
      (_, index) => `${100 + index * 40},${index % 2 ? 55 : 45}`,
    );
    const { eventTypes } = replayWalk(SHAPES.straight, `0,0 ${weave.join(' ')}`);
    expect(eventTypes).toEqual(['routeJoined', 'routeLeft']);
  });

  it('raises no alarm while the offset lies within the error of the fixes', () => {
    const fixes = walkAlong('0,0 100,60 300,60').map((fix) => ({ ...fix, accuracyM: 45 }));
    expect(replayProgress(createRoute(SHAPES.straight), fixes).eventTypes).toEqual(['routeJoined']);
  });

  it('points back to the nearest point of the route', () => {
    expect(replayWalk(SHAPES.straight, '0,0 300,200').state.wayToRoute).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      bearingDeg: expect.closeTo(180, 0),
    });
  });

  it('is the only alarm on a path that forks off backward at a sharp angle', () => {
    const { eventTypes } = replayWalk(SHAPES.straight, '0,0 800,0 600,75');
    expect(eventTypes).toEqual(['routeJoined', 'routeLeft']);
  });

  it('is the only alarm on a path that runs back 15 m beside the route for 200 m', () => {
    const { eventTypes } = replayWalk(SHAPES.straight, '0,0 800,0 790,15 600,15 600,100');
    expect(eventTypes).toEqual(['routeJoined', 'routeLeft']);
  });

  it('rejoins where the user meets the route again', () => {
    const { state, eventTypes } = replayWalk(SHAPES.loop, '0,0 200,0 200,500 150,500');
    expect(eventTypes).toEqual(['routeJoined', 'routeLeft', 'routeRejoined']);
    expect(state.distanceAlongM).toBeCloseTo(1350, 0);
  });
});

describe('gap in the track', () => {
  const routeIndex = createRouteIndex(createBrokenTrack('0,0 300,0', '2000,0 2500,0 2000,0'));

  it('raises no alarm while the user crosses it on any line', () => {
    const { eventTypes } = replayProgress(
      routeIndex,
      walkAlong('0,0 300,0 1000,400 2000,0 2100,0'),
    );
    expect(eventTypes).toEqual(['routeJoined', 'routeJoined']);
  });

  it('points to the far side, although the near side is closer', () => {
    const { state } = replayProgress(routeIndex, walkAlong('0,0 500,0'));
    expect(state.wayToRoute.distanceM).toBeCloseTo(1500, 0);
  });

  it('raises the alarm for a wrong turn just after it', () => {
    expect(replayProgress(routeIndex, walkAlong('0,0 2000,0 2000,100')).state.status).toBe(
      'offRoute',
    );
  });

  it('raises the alarm for a user who heads far away from a short one', () => {
    const shortGapIndex = createRouteIndex(createBrokenTrack('0,0 300,0', '380,0 900,0'));
    expect(replayProgress(shortGapIndex, walkAlong('0,0 300,0 300,250')).state.status).toBe(
      'offRoute',
    );
  });

  it('adds no distance', () => {
    expect(replayProgress(routeIndex, walkAlong('0,0 2010,0')).state.distanceAlongM).toBeCloseTo(
      310,
      0,
    );
  });
});
