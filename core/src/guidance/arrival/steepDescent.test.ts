import {
  createRouteWithManeuvers,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { expect, it } from 'vitest';

const OCTOBER_AFTERNOON_MS = Date.parse('2026-10-15T16:00:00+02:00');

function countSunsetWarnings(descentM) {
  // prettier-ignore
  const route = createRouteWithManeuvers([[0, 0, 500 + descentM], [0, 7100, 500]]);
  // prettier-ignore
  const fixes = createWalk([[0, 0], [0, 10]], { startTimestampMs: OCTOBER_AFTERNOON_MS });
  return replaySession(route, fixes).filterByType('arrivalAfterSunset').length;
}

it('warns of the sunset at once when 7 km with 1,600 m of descent begin at 16:00 in October', () => {
  expect(countSunsetWarnings(1600)).toBe(1);
});

it('does not warn for the same distance on level ground', () => {
  expect(countSunsetWarnings(0)).toBe(0);
});
