import { createRouteWithManeuvers, replaySession } from '@forcella/test/builders/guidedRoute';
import { parsePoints, SHAPES, walkAlong } from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';
import { createCheckpoint, resumeSession } from './checkpoint';
import { getInstruction } from './instruction';
import { getRemainder } from './remainder';
import { reverseSession } from './reverseSession';

const [straight, loop, outAndBack] = [SHAPES.straight, SHAPES.loop, SHAPES.outAndBack].map(
  (shape) => createRouteWithManeuvers(parsePoints(shape)),
);

const getSessionAfter = (route, walk) => replaySession(route, walkAlong(walk)).session;
const getRemainderAfter = (route, walk) => getRemainder(route, getSessionAfter(route, walk));

function listSpokenDistancesM({ announcements }) {
  return announcements
    .filter(({ type }) => type === 'remainder')
    .map(({ distanceM }) => Math.round(distanceM));
}

describe('the remainder', () => {
  it('includes the distance and time of the way back to the route', () => {
    const remainder = getRemainderAfter(straight, '500,0 500,2300');
    expect(remainder.distanceM).toBeCloseTo(3800, -1);
    expect(remainder.durationSec / getRemainderAfter(straight, '500,0').durationSec).toBeCloseTo(
      3800 / 1500,
      1,
    );
  });

  it('counts the route from where an approaching user will meet it', () => {
    expect(getRemainderAfter(straight, '1200,300').distanceM).toBeCloseTo(1100, -1);
  });

  it('counts the return leg alone for a user who left the route there', () => {
    expect(getRemainderAfter(outAndBack, '0,0 2000,0 900,0 900,200').distanceM).toBeCloseTo(
      1100,
      -1,
    );
  });

  it('includes the climb to the route', () => {
    const ridge = createRouteWithManeuvers(parsePoints('0,0,1500 2000,0,1500'));
    const fixes = walkAlong('500,800').map((fix) => ({ ...fix, altitudeM: 1200 }));
    expect(getRemainder(ridge, replaySession(ridge, fixes).session).ascentM).toBeCloseTo(300);
  });

  it('ends, like the instructions, where the user joined a loop', () => {
    const session = getSessionAfter(loop, '500,200 500,500 0,500 0,0 300,0');
    expect(getRemainder(loop, session).distanceM).toBeCloseTo(400, 0);
    expect(getInstruction(loop, session).distanceM).toBeCloseTo(400, 0);
  });
});

describe('the spoken distance', () => {
  it('waits until the user is on the route', () => {
    expect(listSpokenDistancesM(replaySession(straight, walkAlong('0,300 0,100')))).toEqual([]);
  });

  it('is what is left at a midway start', () => {
    expect(listSpokenDistancesM(replaySession(loop, walkAlong('500,500 300,500')))).toEqual([1000]);
  });

  it('is the way back after an early reverse', () => {
    const reversed = createRouteWithManeuvers(parsePoints('2000,0 0,0'));
    expect(
      listSpokenDistancesM(reverseSession(reversed, getSessionAfter(straight, '0,0 90,0'))),
    ).toEqual([90]);
  });

  it('is that of the return leg after a late resume there', () => {
    const checkpoint = createCheckpoint(getSessionAfter(outAndBack, '0,0 800,0'));
    const { session } = resumeSession(outAndBack, checkpoint);
    const replay = replaySession(outAndBack, walkAlong('1000,0 800,0'), session);
    expect(listSpokenDistancesM(replay)).toEqual([expect.closeTo(835, -1)]);
  });

  it('is not that of the way out after 40 m of GPS drift along it', () => {
    const replay = replaySession(outAndBack, walkAlong('1000,0 1040,0 700,0'));
    expect(listSpokenDistancesM(replay)).toEqual([expect.closeTo(825, -2)]);
  });
});
