import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createRoute,
  replayProgress,
  replayWalk,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import { createFix, createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';
import { createProgressState, progressCheckpointSchema } from './progressState';

const STEP_M = 4;
/** By reported accuracy, about the largest position error of 144 seeded walks. */
const MAX_ERRORS_M = { 5: 36, 8: 40, 15: 77 };
/** Switchback legs that lie closer together than the GPS error can be confused for a while. */
const MAX_SWITCHBACK_ERRORS_M = { 5: 62, 8: 92, 15: 195 };

const walkArbitrary = fc.record({
  shape: fc.constantFrom(...Object.values(SHAPES)),
  profile: fc.constantFrom(...Object.values(GPS_PROFILES)),
  intervalSec: fc.constantFrom(1, 2, 5),
  seed: fc.nat(),
});

function createWalk({ shape, profile, intervalSec, seed }) {
  const options = {
    intervalSec,
    speedMps: STEP_M / intervalSec,
    addError: createGpsError(seed, profile),
  };
  return { routeIndex: createRoute(shape), fixes: walkAlong(shape, options) };
}

const gridPoint = fc
  .tuple(fc.nat(5), fc.nat(5))
  .map(([column, row]) => createPoint([column * 40, row * 40]));

function restoreFromJson(state) {
  return progressCheckpointSchema.parse(JSON.parse(JSON.stringify(state)));
}

describe('updateProgress', () => {
  it('raises no alarm for a user who follows the route', () => {
    const property = fc.property(walkArbitrary, (walk) => {
      const { routeIndex, fixes } = createWalk(walk);
      const statuses = replayProgress(routeIndex, fixes).states.map(({ status }) => status);
      expect(
        statuses.filter((status) => status === 'offRoute' || status === 'wrongDirection'),
      ).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('never loses a user who follows the route', () => {
    const property = fc.property(walkArbitrary, (walk) => {
      const { routeIndex, fixes } = createWalk(walk);
      const { states } = replayProgress(routeIndex, fixes);
      const errorsM = states.map(({ distanceAlongM }, index) =>
        Math.abs(distanceAlongM - index * STEP_M),
      );
      const maxErrorsM = walk.shape === SHAPES.switchbacks ? MAX_SWITCHBACK_ERRORS_M : MAX_ERRORS_M;
      expect(Math.max(...errorsM)).toBeLessThan(maxErrorsM[walk.profile.accuracyM]);
    });
    fc.assert(property, { seed: 2, numRuns: 60 });
  });

  it('continues from a checkpoint to the arrival, with no alarm', () => {
    const property = fc.property(walkArbitrary, fc.nat(250), (walk, fixCount) => {
      const { routeIndex, fixes } = createWalk(walk);
      const stored = restoreFromJson(replayProgress(routeIndex, fixes.slice(0, fixCount)).state);
      const resumed = createProgressState(routeIndex, stored);
      const { state, eventTypes } = replayProgress(routeIndex, fixes.slice(fixCount), resumed);
      expect(state.status).toBe('arrived');
      expect(eventTypes).not.toContain('routeLeft');
      expect(eventTypes).not.toContain('wrongDirectionDetected');
    });
    fc.assert(property, { seed: 3, numRuns: 20 });
  });

  it('keeps a storable state on the route for any track and any fixes', () => {
    const point = fc
      .tuple(gridPoint, fc.boolean())
      .map(([position, isAfterBreak]) => ({ ...position, isAfterBreak }));
    const fix = fc
      .tuple(gridPoint, fc.nat(300_000), fc.nat(70))
      .map(([position, timestampMs, accuracyM]) =>
        createFix({ ...position, timestampMs, accuracyM }),
      );
    const property = fc.property(
      fc.array(point, { minLength: 1 }),
      fc.array(fix, { minLength: 20 }),
      (track, fixes) => {
        const routeIndex = createRouteIndex(track);
        for (const state of replayProgress(routeIndex, fixes).states) {
          expect(restoreFromJson(state).distanceAlongM).toBeLessThan(
            routeIndex.totalDistanceM + 1e-6,
          );
        }
      },
    );
    fc.assert(property, { seed: 4 });
  });

  it.each([
    { quality: 'wild', count: 5, overrides: createPoint([2000, 0]) },
    { quality: 'inaccurate', count: 60, overrides: { ...createPoint([300, 250]), accuracyM: 600 } },
  ])('keeps its position through $count $quality fixes', ({ count, overrides }) => {
    const fixes = walkAlong(`0,0 ${200 + count},0`).map((fix, index) =>
      index > 200 ? { ...fix, ...overrides } : fix,
    );
    const { state } = replayProgress(createRoute(SHAPES.straight), fixes);
    expect(state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(200, 0) });
  });

  it('follows a track with duplicate points', () => {
    const { eventTypes } = replayWalk('0,0 0,0 300,0 300,0 300,300 300,300', '0,0 300,0 300,300');
    expect(eventTypes).toEqual(['routeJoined', 'arrived']);
  });
});
