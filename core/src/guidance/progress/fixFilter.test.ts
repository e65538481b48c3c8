import {
  createRoute,
  replayProgress,
  replayWalk,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';

const routeIndex = createRoute(SHAPES.straight);

/** Replays a walk of 300 m whose last `count` fixes have `overrides`. */
function replayWithLastFixes(count: number, overrides: object) {
  const fixes = walkAlong('0,0 300,0').slice(0, 301);
  return replayProgress(
    routeIndex,
    fixes.map((fix, index) => (index > 300 - count ? { ...fix, ...overrides } : fix)),
  );
}

describe('fix filter', () => {
  it('raises no alarm from a wild fix', () => {
    expect(replayWithLastFixes(1, createPoint([300, 900])).state.status).toBe('onRoute');
  });

  it('keeps the position when wild fixes land on another part of the route', () => {
    expect(replayWithLastFixes(5, createPoint([2000, 0])).state.distanceAlongM).toBeCloseTo(295, 0);
  });

  it('believes a jump that persists for 10 s', () => {
    expect(replayWithLastFixes(11, createPoint([1500, 0])).state.distanceAlongM).toBeCloseTo(
      1500,
      0,
    );
  });

  it('ignores a minute of inaccurate fixes', () => {
    const { state } = replayWithLastFixes(60, { ...createPoint([300, 250]), accuracyM: 600 });
    expect(state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(240, 0) });
  });

  it('ignores a fix that arrives late', () => {
    const { state } = replayWithLastFixes(1, { ...createPoint([290, 0]), timestampMs: 290_000 });
    expect(state.distanceAlongM).toBeCloseTo(299, 0);
  });

  it.each([-3_600_000, 3_600_000])('keeps guiding after the clock changes by %i ms', (changeMs) => {
    const fixes = walkAlong('0,0 400,0 400,70').map((fix, index) => ({
      ...fix,
      timestampMs: fix.timestampMs + (index > 200 ? changeMs : 0),
    }));
    expect(replayProgress(routeIndex, fixes).eventTypes).toEqual(['routeJoined', 'routeLeft']);
  });

  it('follows a descent at 90 km/h', () => {
    expect(replayWalk(SHAPES.straight, '0,0 1000,0', { speedMps: 25 }).remainingM).toBeCloseTo(
      1000,
      0,
    );
  });
});
