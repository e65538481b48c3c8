import {
  createRouteWithManeuvers,
  createTurn,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import {
  createBrokenTrack,
  parsePoints,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';
import { runToCompletion } from '../../tasks/slicedTask';
import { buildManeuvers } from '../maneuvers/buildManeuvers';
import { createGuidedRoute } from '../session/guidedRoute';

// prettier-ignore
const PATHS = {
  route: [[0, 0], [0, 500], [-500, 500]],
  approach: [[300, 100], [0, 100], [0, 200]],
  missedTurn: [[0, 0], [0, 2000]],
  missedTurnAndBack: [[0, 0], [0, 600], [0, 500], [-200, 500]],
  turningBackTwice: [[0, 0], [0, 400], [0, 200], [0, 350]],
  fromEnd: [[-500, 500], [-480, 500]],
};
const route = createRouteWithManeuvers(PATHS.route, [createTurn(500, 'left')]);

function replayPath(path) {
  return replaySession(route, createWalk(path));
}

describe('before the route is reached', () => {
  it('gives the distance and direction to it once, with no alarm', () => {
    expect(replayPath(PATHS.approach).filterByType('approaching', 'offRoute')).toMatchObject([
      { distanceM: expect.closeTo(300, 0), direction: { bearingDeg: expect.closeTo(270, 0) } },
    ]);
  });

  it('says on joining which way the route continues', () => {
    const [{ direction }] = replayPath(PATHS.approach).filterByType('joined');
    expect(direction.relativeDeg).toBeCloseTo(90, 0);
  });

  it('tells a user who starts at the end so, and nothing else', () => {
    expect(replayPath(PATHS.fromEnd).announcements).toMatchObject([{ type: 'joinedAtEnd' }]);
  });
});

describe('off route', () => {
  it('warns once', () => {
    expect(replayPath(PATHS.missedTurn).filterByType('offRoute')).toHaveLength(1);
  });

  it('reminds with the position of the route relative to the course', () => {
    const [reminder] = replayPath(PATHS.missedTurn).filterByType('offRouteReminder');
    expect(reminder.distanceM).toBeCloseTo(127, -1);
    expect(Math.abs(reminder.direction.relativeDeg)).toBeCloseTo(180, 0);
  });

  it('reminds at growing intervals', () => {
    const warnings = replayPath(PATHS.missedTurn).filterByType('offRoute', 'offRouteReminder');
    const intervalsSec = warnings.slice(1).map(({ atSec }, index) => atSec - warnings[index].atSec);
    expect(intervalsSec).toEqual([60, 120, 240, 480]);
  });

  it('gives no left or right to a user who stands still and may face any way', () => {
    const fixes = createWalk(PATHS.missedTurn, { rests: [{ distanceM: 570, durationSec: 300 }] });
    const reminders = replaySession(route, fixes).filterByType('offRouteReminder');
    expect(reminders[1].direction.relativeDeg).toBeNull();
  });

  it('confirms the return, with the side as seen from the way back', () => {
    const [{ direction }] = replayPath(PATHS.missedTurnAndBack).filterByType('rejoined');
    expect(direction.relativeDeg).toBeCloseTo(90, 0);
  });

  it('does not repeat a missed turn to a user who returns to it from the other side', () => {
    expect(replayPath(PATHS.missedTurnAndBack).filterByType('decisionReached')).toHaveLength(1);
  });
});

it('announces the wrong direction and its correction', () => {
  const { filterByType } = replayPath(PATHS.turningBackTwice);
  expect(filterByType('wrongDirection', 'directionCorrected')).toMatchObject([
    { type: 'wrongDirection' },
    { type: 'directionCorrected' },
  ]);
});

it.each([0, 40, 300, 600])(
  'gives only the warning on the wrong arm of a loop with a stem of %i m',
  (stemM) => {
    const start = `${-stemM},0`;
    const loop = createRouteWithManeuvers(
      parsePoints(`${start} 1200,0 1200,900 0,900 0,0 ${start}`),
    );
    const { filterByType } = replaySession(loop, createWalk(parsePoints(`${start} 0,0 0,150`)));
    expect(filterByType('approaching', 'wrongDirection')).toMatchObject([
      { type: 'wrongDirection' },
    ]);
  },
);

it('announces the arrival once, as the last announcement', () => {
  const { announcements, filterByType } = replayPath(PATHS.route);
  expect(filterByType('arrived')).toEqual([announcements.at(-1)]);
});

it('announces a gap once, and not again on its far side', () => {
  const routeIndex = createRouteIndex(createBrokenTrack('0,0 300,0', '800,0 1200,0'));
  const maneuvers = runToCompletion(buildManeuvers(routeIndex, [], 'hiking'));
  const { filterByType } = replaySession(
    createGuidedRoute(routeIndex, 'hiking', maneuvers),
    walkAlong('0,0 900,0'),
  );
  expect(filterByType('noticeAhead')).toMatchObject([{ notice: { type: 'gap' } }]);
});

it('tells a user who turns back early on an out-and-back so, and how far it is now', () => {
  const outAndBack = createRouteWithManeuvers(parsePoints(SHAPES.outAndBack));
  const { announcements } = replaySession(outAndBack, createWalk(parsePoints('0,0 1000,0 850,0')));
  expect(announcements.slice(-2)).toMatchObject([
    { type: 'turnedAround' },
    { type: 'remainder', distanceM: expect.closeTo(900, -2) },
  ]);
});

it('corrects only the distance for a user who rejoins an out-and-back on the way home', () => {
  const outAndBack = createRouteWithManeuvers(parsePoints(SHAPES.outAndBack));
  const fixes = createWalk(parsePoints('0,0 600,0 600,200 1500,200 1500,0 1300,0'));
  expect(replaySession(outAndBack, fixes).announcements.slice(-2)).toMatchObject([
    { type: 'rejoined' },
    { type: 'remainder', distanceM: expect.closeTo(1370, -1) },
  ]);
});

describe('after a midway start on a path that the route uses twice', () => {
  const HAIRPIN = '0,0 1000,0 1000,20 0,20';

  function listAnnouncements(outward, walk) {
    const points = parsePoints(outward);
    const outAndBack = createRouteWithManeuvers(points.concat(points.slice(0, -1).reverse()));
    const { filterByType } = replaySession(outAndBack, createWalk(parsePoints(walk)));
    return filterByType('remainder', 'turnedAround', 'jumpedAhead');
  }

  it('gives only the distance of the way home when the fixes drift 45 m off the line', () => {
    expect(listAnnouncements('0,0 2000,0', '1000,28 1000,45 990,0 700,0')).toMatchObject([
      { type: 'remainder', distanceM: expect.closeTo(850, -2) },
    ]);
  });

  it('gives only that distance when the first fixes drift across a hairpin of the way out', () => {
    expect(listAnnouncements(HAIRPIN, '950,0 950,20 930,20 930,0 600,0')).toMatchObject([
      { type: 'remainder', distanceM: expect.closeTo(790, -2) },
    ]);
  });

  it('reports no turnaround from a leg that was only a guess', () => {
    const walk = '950,0 950,20 940,20 1000,20 1000,0 700,0';
    expect(listAnnouncements(HAIRPIN, walk)).toMatchObject([{ type: 'remainder' }]);
  });
});

describe('after a jump to another part of the route', () => {
  const figureEight = '0,0 0,2000 1000,2000 1000,1000 -1000,1000 -1000,0 0,0';
  const listJumps = (points, walk) =>
    replaySession(createRouteWithManeuvers(parsePoints(points)), createWalk(parsePoints(walk)))
      .filterByType('jumpedAhead', 'jumpedBack', 'remainder')
      .slice(1);

  it('tells a user who skips a lobe so, and how far it is now', () => {
    expect(listJumps(figureEight, '0,0 0,1000 -600,1000')).toMatchObject([
      { type: 'jumpedAhead' },
      { type: 'remainder', distanceM: expect.closeTo(2850, -2) },
    ]);
  });

  it('tells a user who begins a lobe again so', () => {
    const [jump] = listJumps(figureEight, '0,0 0,2000 1000,2000 1000,1000 0,1000 0,1400');
    expect(jump).toMatchObject({ type: 'jumpedBack' });
  });

  it('says nothing to a user who returns from the wrong branch after 80 m', () => {
    expect(listJumps(figureEight, '0,0 0,1000 -80,1000 0,1000 0,1400')).toEqual([]);
  });

  it('says nothing after a skip of 300 m', () => {
    expect(listJumps('0,0 500,0 500,150 510,150 510,0 1500,0', '0,0 1000,0')).toEqual([]);
  });

  it('does not repeat the distance after a turnaround', () => {
    expect(listJumps(SHAPES.outAndBack, '0,0 1000,0 500,0')).toHaveLength(1);
  });
});

describe('in the wrong direction', () => {
  const listTypes = (points) =>
    replayPath(parsePoints(points))
      .filterByType('decisionAhead', 'decisionReached', 'wrongDirection')
      .map(({ type }) => type);

  it('announces no turn that the user moves away from', () => {
    const bikeRoute = createRouteWithManeuvers(PATHS.route, [createTurn(500, 'left')], 'mtb');
    const fixes = createWalk(parsePoints('0,0 0,500 -200,500 0,500 0,300'), { speedMps: 5 });
    expect(replaySession(bikeRoute, fixes).announcements.at(-1).type).toBe('wrongDirection');
  });

  it('announces a turn 40 m after the user has turned forward again', () => {
    const types = listTypes('0,0 0,500 -200,500 0,500 0,460 0,500');
    expect(types.slice(types.indexOf('wrongDirection'))).toContain('decisionReached');
  });
});
