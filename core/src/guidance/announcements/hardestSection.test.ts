import {
  createRouteWithManeuvers,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import { parsePoints, SHAPES } from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';

const createWarning = (hazard, distanceAlongM) => ({
  type: 'warning',
  hazard,
  distanceAlongM,
  lengthM: 100,
});

function replayWarnings(warnings, walkPoints) {
  const route = createRouteWithManeuvers(parsePoints(SHAPES.straight), warnings);
  return replaySession(route, createWalk(parsePoints(walkPoints)));
}

describe('hardest section', () => {
  const warnings = [createWarning('T3', 400), createWarning('T5', 900), createWarning('T4', 1600)];

  it('is announced once at the start, with its distance', () => {
    expect(replayWarnings(warnings, '0,0 1300,0').filterByType('hardestSection')).toMatchObject([
      { hazard: 'T5', distanceM: expect.closeTo(900, -1), atSec: 0 },
    ]);
  });

  it('is the hardest of those ahead for a user who joins midway', () => {
    expect(replayWarnings(warnings, '1200,0 1300,0').filterByType('hardestSection')).toMatchObject([
      { hazard: 'T4', distanceM: expect.closeTo(400, -1) },
    ]);
  });

  it('is announced again when late tiles reveal a harder one', () => {
    const fixes = createWalk(parsePoints('0,0 100,0'));
    const createRoute = (maneuvers) =>
      createRouteWithManeuvers(parsePoints(SHAPES.straight), maneuvers);
    const { session } = replaySession(createRoute(warnings.slice(0, 1)), fixes.slice(0, 10));
    const { filterByType } = replaySession(createRoute(warnings), fixes.slice(10), session);
    expect(filterByType('hardestSection')).toMatchObject([{ hazard: 'T5' }]);
  });
});
