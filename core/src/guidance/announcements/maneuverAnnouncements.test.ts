import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createRouteWithManeuvers,
  createTurn,
  createWalk,
  MORNING_MS,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkpointSchema, createCheckpoint, resumeSession } from '../session/checkpoint';
import { alignSession } from '../session/session';
import { reverseSession } from '../session/reverseSession';

// prettier-ignore
const LINE = [[0, 0], [0, 1000]];
const LATER = { startTimestampMs: MORNING_MS + 700_000 };

function walkLine(fromM, toM, options) {
  return createWalk(
    [fromM, toM].map((northM) => [0, northM]),
    options,
  );
}

function replayLine(maneuvers, { profile, ...options } = {}) {
  return replaySession(
    createRouteWithManeuvers(LINE, maneuvers, profile),
    createWalk(LINE, options),
  );
}

function listDecisions({ filterByType }) {
  return filterByType('decisionAhead', 'decisionReached').map(
    ({ type, decision }) => `${type} ${decision.distanceAlongM}`,
  );
}

describe('timing', () => {
  it('announces a turn about 20 s ahead on foot', () => {
    const [{ distanceM }] = replayLine([createTurn(500, 'left')]).filterByType('decisionAhead');
    expect(distanceM / 1.1).toBeCloseTo(20, -1);
  });

  it('announces a turn again just before it', () => {
    const [{ atM }] = replayLine([createTurn(500, 'left')]).filterByType('decisionReached');
    expect(atM).toBeCloseTo(492, -1);
  });

  it('announces a turn 25 s ahead on a bike', () => {
    const replay = replayLine([createTurn(500, 'left')], { profile: 'mtb', speedMps: 6 });
    expect(replay.filterByType('decisionAhead')[0].distanceM / 6).toBeGreaterThan(23.9);
  });

  it('chains a close turn to the one before it', () => {
    const replay = replayLine([createTurn(500, 'left'), createTurn(525, 'right')]);
    expect(replay.filterByType('decisionAhead')[0].chainedDecision.side).toBe('right');
    expect(listDecisions(replay)).toEqual([
      'decisionAhead 500',
      'decisionReached 500',
      'decisionReached 525',
    ]);
  });

  it('holds a turn back until the one before it is passed', () => {
    const replay = replayLine([createTurn(500, 'left'), createTurn(520, 'right')], {
      profile: 'mtb',
      speedMps: 6,
    });
    expect(replay.filterByType('decisionReached')[1].atM).toBeGreaterThan(500);
  });

  it('stays silent about a turn that was passed without a signal', () => {
    const route = createRouteWithManeuvers(LINE, [createTurn(500, 'left')]);
    const fixes = createWalk(LINE, { speedMps: 1 }).filter(
      (_, second) => second < 450 || second > 510,
    );
    expect(listDecisions(replaySession(route, fixes))).toEqual([]);
  });

  it('stays silent about a turn that is passed backwards', () => {
    const route = createRouteWithManeuvers(LINE, [createTurn(500, 'left')]);
    expect(listDecisions(replaySession(route, walkLine(540, 400)))).toEqual([]);
  });

  it('announces every turn once and in time, whatever the GPS error', () => {
    const turnsM = [150, 180, 400, 460, 800];
    const turns = turnsM.map((turnM) => createTurn(turnM, 'left'));
    const speeds = fc.double({ min: 0.6, max: 3, noNaN: true });
    const property = fc.property(fc.nat(), speeds, (seed, speedMps) => {
      const addError = createGpsError(seed, GPS_PROFILES.bike);
      const rests = [{ distanceM: 395, durationSec: 600 }];
      const replay = replayLine(turns, { speedMps, addError, rests });
      const reached = replay.filterByType('decisionReached');
      expect(reached.map(({ decision }) => decision.distanceAlongM)).toEqual(turnsM);
      expect(reached.filter(({ decision, atM }) => atM > decision.distanceAlongM + 3)).toEqual([]);
      expect(new Set(listDecisions(replay)).size).toBe(listDecisions(replay).length);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('a turn 20 m after a straight crossing', () => {
  const turn = createTurn(500, 'left', { precedingJunctionsM: [300, 480] });

  it('is announced as the second junction, well before the first', () => {
    const [{ junctionOrdinal, atM }] = replayLine([turn]).filterByType('decisionAhead');
    expect(junctionOrdinal).toBe(2);
    expect(atM).toBeLessThan(470);
  });

  it('is called only after the crossing, also at speed', () => {
    const replay = replayLine([turn], { profile: 'mtb', speedMps: 7 });
    expect(replay.filterByType('decisionReached')[0].atM).toBeGreaterThan(480);
  });
});

describe('after an interruption', () => {
  const route = createRouteWithManeuvers(LINE, [createTurn(500, 'left')]);
  const BOTH_ANNOUNCEMENTS = ['decisionAhead 500', 'decisionReached 500'];

  it('speaks the next turn after a shortcut', () => {
    // prettier-ignore
    const detour = [[0, 0], [0, 300], [400, 300], [400, 500], [0, 500], [0, 1000]];
    const turns = [createTurn(700, 'left'), createTurn(1500, 'right')];
    const replay = replaySession(createRouteWithManeuvers(detour, turns), createWalk(LINE));
    expect(listDecisions(replay)).toEqual(['decisionAhead 1500', 'decisionReached 1500']);
  });

  it('speaks the next turn on a reversed route', () => {
    const reversedRoute = createRouteWithManeuvers([...LINE].reverse(), [createTurn(500, 'right')]);
    const { session } = reverseSession(
      reversedRoute,
      replaySession(route, walkLine(0, 700)).session,
    );
    const replay = replaySession(reversedRoute, walkLine(700, 0, LATER), session);
    expect(listDecisions(replay)).toEqual(BOTH_ANNOUNCEMENTS);
  });

  it('speaks a turn again for a user who went back and approaches it anew', () => {
    const fixes = createWalk([0, 520, 350, 600].map((northM) => [0, northM]));
    expect(listDecisions(replaySession(route, fixes))).toEqual([
      ...BOTH_ANNOUNCEMENTS,
      ...BOTH_ANNOUNCEMENTS,
    ]);
  });

  it('continues between the two announcements of a turn after a resume', () => {
    const fixes = createWalk(LINE, { speedMps: 1 });
    const json = JSON.stringify(
      createCheckpoint(replaySession(route, fixes.slice(0, 480)).session),
    );
    const { session } = resumeSession(route, checkpointSchema.parse(JSON.parse(json)));
    expect(listDecisions(replaySession(route, fixes.slice(480), session))).toEqual([
      'decisionReached 500',
    ]);
  });

  function replaceManeuversAt(positionM, maneuvers) {
    const fixes = createWalk(LINE, { speedMps: 1 });
    const newRoute = createRouteWithManeuvers(LINE, maneuvers);
    const { session } = replaySession(route, fixes.slice(0, positionM));
    return replaySession(newRoute, fixes.slice(positionM), alignSession(newRoute, session));
  }

  it('does not repeat a turn that junction data moves by a few metres', () => {
    expect(listDecisions(replaceManeuversAt(495, [createTurn(508, 'left')]))).toEqual([]);
  });

  it('speaks a turn that junction data adds before an announced one', () => {
    const replay = replaceManeuversAt(478, [createTurn(485, 'right'), createTurn(503, 'left')]);
    expect(listDecisions(replay)).toEqual(['decisionReached 485', 'decisionReached 503']);
  });
});

it('speaks the first turn to a user who passed the end of a loop on the way to its start', () => {
  // prettier-ignore
  const loop = [[0, 0], [0, 500], [500, 500], [500, 0], [60, 0]];
  const route = createRouteWithManeuvers(loop, [createTurn(30, 'left')]);
  const fixes = createWalk([
    [80, -20],
    [60, 0],
    [0, 0],
    [0, 100],
  ]);
  expect(listDecisions(replaySession(route, fixes))).toContain('decisionReached 30');
});

describe('notices', () => {
  const warning = { type: 'warning', hazard: 'T4', lengthM: 300, distanceAlongM: 500 };

  function listWarnings({ filterByType }) {
    return filterByType('noticeAhead').filter(({ notice }) => notice.type === 'warning');
  }

  it('warns once, 50 m before a hard section', () => {
    expect(listWarnings(replayLine([warning]))).toMatchObject([{ atM: expect.closeTo(450, -1) }]);
  });

  it('gives a user who joins within a hard section its remaining length', () => {
    const replay = replaySession(createRouteWithManeuvers(LINE, [warning]), walkLine(600, 700));
    expect(listWarnings(replay)).toMatchObject([
      { distanceM: 0, notice: { lengthM: expect.closeTo(200, -1) } },
    ]);
  });

  it('does not warn a user who joins after a hard section', () => {
    const replay = replaySession(createRouteWithManeuvers(LINE, [warning]), walkLine(850, 900));
    expect(listWarnings(replay)).toEqual([]);
  });

  it('keeps the order of the route when a turn comes first', () => {
    const { filterByType } = replayLine([createTurn(470, 'left'), warning]);
    const [first, second] = filterByType('decisionReached', 'noticeAhead');
    expect([first.type, second.type]).toEqual(['decisionReached', 'noticeAhead']);
  });
});
