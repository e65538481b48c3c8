import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createRouteWithManeuvers,
  createTurn,
  createWalk,
  replaySession,
} from '@forcella/test/builders/guidedRoute';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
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

  it('speaks again before a third close turn', () => {
    expect(summarizeSpeech(createTurns(500, 520, 540))).toEqual([
      'decisionAhead 500,520',
      'decisionReached 520,540',
    ]);
  });

  it('names the path of a chained turn on the spot', () => {
    const turns = [createTurn(500, 'left'), createTurn(520, 'right', { routeNumber: '401' })];
    expect(listSpoken(turns)[1].pathLabel.text).toBe('401');
  });

  it('repeats a turn after a rest just before it', () => {
    expect(
      summarizeSpeech(createTurns(500), { rests: [{ distanceM: 482, durationSec: 120 }] }),
    ).toEqual(BOTH_CALLS);
  });

  it('repeats a turn behind a junction that could be mistaken for it', () => {
    expect(summarizeSpeech([createTurn(500, 'left', { precedingJunctionsM: [480] })])).toEqual(
      BOTH_CALLS,
    );
  });

  it('gives the length of a long stretch with the turn before it', () => {
    expect(listSpoken(createTurns(100))).toMatchObject([{ continuationM: expect.closeTo(900, 0) }]);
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
