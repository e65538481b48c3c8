import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createRouteWithManeuvers,
  createTurn,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../../geometry/sphere';
import { isSilent } from './announcement';

// prettier-ignore
const LINE = [[0, 0], [0, 1000]];

function listAnnouncements(turns, { profile, ...options } = {}) {
  const route = createRouteWithManeuvers(LINE, turns, profile);
  return replaySession(route, createWalk(LINE, options)).filterByType(
    'decisionAhead',
    'decisionReached',
  );
}

const listSpoken = (turns, options) =>
  listAnnouncements(turns, options).filter((entry) => !isSilent(entry));
const listDecisionsM = ({ decision, chainedDecision }) =>
  [decision, chainedDecision].filter(Boolean).map(({ distanceAlongM }) => distanceAlongM);
const summarizeSpeech = (turns, options) =>
  listSpoken(turns, options).map((entry) => `${entry.type} ${listDecisionsM(entry)}`);
const createTurns = (...turnsM) => turnsM.map((turnM) => createTurn(turnM, 'left'));
const BOTH_CALLS = ['decisionAhead 500', 'decisionReached 500'];

describe('on foot', () => {
  it('speaks a turn once, and signals it silently on the spot', () => {
    expect(listAnnouncements(createTurns(500))).toMatchObject([
      { type: 'decisionAhead' },
      { type: 'decisionReached', isSilent: true },
    ]);
  });

  it('speaks two close turns in one sentence', () => {
    expect(summarizeSpeech(createTurns(500, 520))).toEqual(['decisionAhead 500,520']);
  });

  it('speaks a turn once on a steep, slow climb', () => {
    // prettier-ignore
    const climb = [[0, 0, 1000], [0, 200, 1080]];
    const route = createRouteWithManeuvers(climb, createTurns(120, 150));
    const replay = replaySession(route, createWalk(climb, { speedMps: 0.2 }));
    expect(replay.filterByType('decisionReached').map(isSilent)).toEqual([true, true]);
  });

  it('speaks a series of turns in pairs', () => {
    expect(summarizeSpeech(createTurns(500, 525, 550, 575))).toEqual([
      'decisionAhead 500,525',
      'decisionAhead 550,575',
    ]);
  });

  it('repeats the second turn of a pair when a third follows within 20 m', () => {
    expect(summarizeSpeech(createTurns(500, 520, 535))).toEqual([
      'decisionAhead 500,520',
      'decisionReached 520,535',
    ]);
  });

  it('names the path of a chained turn in the same sentence', () => {
    const turns = [createTurn(500, 'left'), createTurn(520, 'right', { routeNumber: '401' })];
    expect(listSpoken(turns)).toMatchObject([{ chainedPathLabel: { text: '401' } }]);
  });

  it('gives the stretch after a chained turn in the same sentence', () => {
    expect(listSpoken(createTurns(100, 120))).toMatchObject([
      { continuationM: expect.closeTo(880, 0) },
    ]);
  });

  it('repeats a turn after a rest just before it', () => {
    expect(
      summarizeSpeech(createTurns(500), { rests: [{ distanceM: 482, durationSec: 120 }] }),
    ).toEqual(BOTH_CALLS);
  });

  it('counts a junction that could be mistaken for the turn, in one sentence', () => {
    expect(listSpoken([createTurn(500, 'left', { precedingJunctionsM: [480] })])).toMatchObject([
      { junctionOrdinal: 2 },
    ]);
  });

  it('speaks a turn behind three such junctions only on the spot', () => {
    const turn = createTurn(500, 'left', { precedingJunctionsM: [455, 470, 485] });
    expect(summarizeSpeech([turn])).toEqual(['decisionReached 500']);
  });

  it('gives the length of a long stretch with the turn before it', () => {
    expect(listSpoken(createTurns(100))).toMatchObject([{ continuationM: expect.closeTo(900, 0) }]);
  });

  it('speaks the turn at the tip of a hairpin that an offset position cuts off', () => {
    // prettier-ignore
    const [hairpin, fixLine] = [[[0, 0], [0, 300], [80, 0]], [[0, 0], [0, 250], [14, 250], [80, 0]]];
    const route = createRouteWithManeuvers(hairpin, createTurns(300));
    const fixes = createWalk(fixLine, { addError: (position) => ({ ...position, accuracyM: 15 }) });
    expect(replaySession(route, fixes).filterByType('decisionAhead')).toHaveLength(1);
  });

  it('speaks every turn, whatever their spacing and the GPS error', () => {
    const gaps = fc.array(fc.integer({ min: 15, max: 80 }), { minLength: 8, maxLength: 8 });
    const property = fc.property(fc.nat(), gaps, (seed, gapsM) => {
      let turnM = 100;
      const turnsM = gapsM.map((gapM) => (turnM += gapM));
      const spoken = listSpoken(createTurns(...turnsM), {
        addError: createGpsError(seed, GPS_PROFILES.forest),
      });
      expect([...new Set(spoken.flatMap(listDecisionsM))]).toEqual(turnsM);
    });
    fc.assert(property, { seed: 1, numRuns: 10 });
  });
});

it('speaks a turn twice on a bike', () => {
  expect(summarizeSpeech(createTurns(500), { profile: 'mtb', speedMps: 6 })).toEqual(BOTH_CALLS);
});

it('speaks each of two close turns twice on a bike', () => {
  expect(summarizeSpeech(createTurns(500, 600), { profile: 'mtb', speedMps: 6 })).toEqual([
    'decisionAhead 500',
    'decisionReached 500,600',
    'decisionReached 600',
  ]);
});

it('speaks a turn at the start before the distance to go', () => {
  const route = createRouteWithManeuvers(LINE, createTurns(20));
  const replay = replaySession(route, createWalk(LINE));
  expect(replay.filterByType('decisionAhead', 'remainder')[0].type).toBe('decisionAhead');
});

it('speaks a turn just after the start when GPS error puts the first fix beyond it', () => {
  const route = createRouteWithManeuvers(LINE, createTurns(12));
  const addError = (position) => ({ ...offsetCoordinate(position, 0, 18), accuracyM: 15 });
  const replay = replaySession(route, createWalk(LINE, { addError }).slice(0, 5));
  expect(replay.filterByType('decisionReached')).toMatchObject([{ isSilent: false }]);
});
