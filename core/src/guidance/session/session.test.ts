import {
  createRouteWithManeuvers,
  createWalk,
  MORNING_MS,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { describe, expect, it } from 'vitest';
import { getRemainder } from './remainder';
import { startSession } from './session';
import { reverseSession } from './reverseSession';

const HOUR_SEC = 3600;
// prettier-ignore
const PATHS = {
  climb: [[0, 0, 1000], [0, 4000, 1900]],
  halfClimb: [[0, 0], [0, 2000]],
  outAndBack: [[0, 0], [0, 2000], [0, 0]],
  loop: [[0, 0], [0, 500], [500, 500], [500, 0], [0, 0]],
};
const route = createRouteWithManeuvers(PATHS.climb);
const FORMULA_SPEED_MPS = 4000 / (3.5 * HOUR_SEC);

describe('arrival time', () => {
  it('is 2 h 30 min away for 4 km with 900 m of ascent', () => {
    expect(getRemainder(route, startSession(route).session).durationSec / HOUR_SEC).toBeCloseTo(
      2.5,
      1,
    );
  });

  it('keeps the pace through a lunch break', () => {
    const fixes = createWalk(PATHS.halfClimb, {
      speedMps: FORMULA_SPEED_MPS,
      rests: [{ distanceM: 1800, durationSec: HOUR_SEC }],
    });
    const { durationSec } = getRemainder(route, replaySession(route, fixes).session);
    expect(durationSec / HOUR_SEC).toBeCloseTo(1.75, 1);
  });

  it('adapts to a faster user', () => {
    const fixes = createWalk(PATHS.halfClimb, { speedMps: 1.5 * FORMULA_SPEED_MPS });
    const { durationSec } = getRemainder(route, replaySession(route, fixes).session);
    expect(durationSec / HOUR_SEC).toBeLessThan(1.35);
  });

  it('warns once when it falls after sunset', () => {
    const fixes = createWalk(PATHS.halfClimb, {
      speedMps: FORMULA_SPEED_MPS,
      startTimestampMs: Date.UTC(2026, 5, 21, 16),
    });
    const warnings = replaySession(route, fixes).filterByType('arrivalAfterSunset');
    expect(warnings.map(({ sunsetMs }) => new Date(sunsetMs).getUTCHours())).toEqual([19]);
  });

  it('does not warn when it falls before sunset', () => {
    const { filterByType } = replaySession(route, createWalk(PATHS.halfClimb));
    expect(filterByType('arrivalAfterSunset')).toEqual([]);
  });
});

it.each([-1, 1])('keeps guiding when the clock changes by %d h', (changeHours) => {
  const fixes = createWalk(PATHS.halfClimb, { speedMps: 1 }).map((fix, second) =>
    second < 1000
      ? fix
      : { ...fix, timestampMs: MORNING_MS + (second + changeHours * HOUR_SEC) * 1000 },
  );
  const { session } = replaySession(route, fixes);
  expect(session.progress.distanceAlongM).toBeCloseTo(2000, 0);
});

it('stays on the outward leg when the clock is set forward', () => {
  const fixes = createWalk(PATHS.halfClimb, { speedMps: 1 }).map((fix, second) =>
    second < 1500 ? fix : { ...fix, timestampMs: fix.timestampMs + HOUR_SEC * 1000 },
  );
  const { session } = replaySession(
    createRouteWithManeuvers(PATHS.outAndBack),
    fixes.slice(0, 1505),
  );
  expect(session.progress.distanceAlongM).toBeCloseTo(1504, -1);
});

it('leaves the whole loop ahead when it is reversed at the start', () => {
  const { session } = replaySession(
    createRouteWithManeuvers(PATHS.loop),
    createWalk(PATHS.loop).slice(0, 1),
  );
  const reversedPath = [...PATHS.loop].reverse();
  const reversedRoute = createRouteWithManeuvers(reversedPath);
  const fixes = createWalk(reversedPath, { speedMps: 1 }).slice(0, 101);
  const replay = replaySession(
    reversedRoute,
    fixes,
    reverseSession(reversedRoute, session).session,
  );
  expect(getRemainder(reversedRoute, replay.session).distanceM).toBeCloseTo(1900, 0);
});
