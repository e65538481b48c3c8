import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import {
  createRoute,
  replayProgress,
  replayWalk,
  SHAPES,
  walkAlong,
} from '@forcella/test/builders/progress';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';

const HOUR_MS = 3_600_000;

describe('position on a route that overlaps itself', () => {
  it.each([0, 12, 45])(
    'has the full length remaining %i m before the start of a loop',
    (northM) => {
      expect(replayWalk(SHAPES.loop, `0,${northM}`).remainingM).toBeCloseTo(2000, 0);
    },
  );

  it('has 3.9 km remaining 100 m into a 2 km + 2 km out-and-back', () => {
    expect(replayWalk(SHAPES.outAndBack, '0,0 100,0').remainingM).toBeCloseTo(3900, 0);
  });

  it('skips no lobe at the crossing of a figure-eight', () => {
    const { states } = replayWalk(SHAPES.figureEight, '-400,-12 200,-12');
    expect(Math.max(...states.map(({ distanceAlongM }) => distanceAlongM))).toBeCloseTo(600, 0);
  });

  it('returns to where it was after a short wrong turn onto a later part', () => {
    const { state } = replayWalk(SHAPES.figureEight, '-400,0 0,0 0,-120 0,0 60,0');
    expect(state.distanceAlongM).toBeCloseTo(460, 0);
  });

  it.each([
    { lap: 1, prefix: '0,0', expectedM: 450 },
    { lap: 2, prefix: SHAPES.loop, expectedM: 2450 },
  ])('stays on lap $lap after a detour', ({ prefix, expectedM }) => {
    const { state } = replayWalk(SHAPES.twoLaps, `${prefix} 100,0 100,-400 400,-400 400,0 450,0`);
    expect(state.distanceAlongM).toBeCloseTo(expectedM, 0);
  });

  it('stays on the first lap after a detour that touches a later part', () => {
    const route = '0,0 3000,0 3000,200 0,200 0,0 3000,0';
    const { state } = replayWalk(route, '0,0 500,0 500,200 450,200 450,0 600,0');
    expect(state.distanceAlongM).toBeCloseTo(600, 0);
  });

  it('stays on the first lap where the second was recorded closer to the user', () => {
    const { state } = replayWalk('0,0 50,15 3000,15 3000,500 0,500 0,0 3000,0', '0,0 2900,0');
    expect(state.distanceAlongM).toBeCloseTo(2900, -1);
  });

  it('keeps each lap where the two were recorded with different errors', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const [noisyLap, cleanLap] = [GPS_PROFILES.forest, GPS_PROFILES.open].map((profile) =>
        walkAlong(SHAPES.loop, { intervalSec: 8, addError: createGpsError(seed, profile) }),
      );
      const fixes = walkAlong(SHAPES.twoLaps, { intervalSec: 5 });
      const { eventTypes } = replayProgress(createRouteIndex([...noisyLap, ...cleanLap]), fixes);
      expect(eventTypes).toEqual(['routeJoined', 'arrived']);
    });
    fc.assert(property, { seed: 1, numRuns: 10 });
  });

  it('moves to the return leg when the user turns back early', () => {
    expect(replayWalk(SHAPES.outAndBack, '0,0 1000,0 750,0').remainingM).toBeCloseTo(750, 0);
  });

  it('moves to the return leg when the user turns back just above a hairpin', () => {
    const route = '-2000,0 400,0 400,25 0,25 0,1500 0,25 400,25 400,0 -2000,0';
    const { remainingM } = replayWalk(route, '0,0 400,0 400,25 370,25 400,25 400,0 250,0');
    expect(remainingM).toBeCloseTo(2250, 0);
  });

  it('raises no alarm below a summit whose descent was recorded 15 m beside the ascent', () => {
    const { eventTypes, remainingM } = replayWalk('0,0 2000,0 2000,15 0,15', '0,0 2000,0 1800,0');
    expect(remainingM).toBeCloseTo(1800, 0);
    expect(eventTypes).not.toContain('wrongDirectionDetected');
  });

  it('moves to the return leg without an alarm when the user turns 40 m short', () => {
    expect(replayWalk(SHAPES.outAndBack, '0,0 1960,0 0,0').eventTypes).not.toContain(
      'wrongDirectionDetected',
    );
  });

  it.each([
    { offsetM: 35, line: '35,1900 35,100' },
    { offsetM: 48, line: '20,1900 48,1400 48,100' },
  ])('takes a skier on the ascent track to be on a descent $offsetM m beside it', ({ line }) => {
    const ascent = walkAlong('0,0 0,2000');
    const startTimestampMs = ascent.at(-1).timestampMs;
    const descent = walkAlong('0,2000 0,500', { speedMps: 15, startTimestampMs });
    const routeIndex = createRoute(`0,0 0,2000 ${line} 0,0`);
    expect(replayProgress(routeIndex, ascent.concat(descent)).remainingM).toBeCloseTo(500, -2);
  });

  it('moves past a summit spur that the user skips, with no alarm', () => {
    const { eventTypes } = replayWalk('0,0 1000,0 1000,300 1000,0 2000,0', '0,0 1080,0');
    expect(eventTypes).toEqual(['routeJoined', 'positionJumped']);
  });

  it('finds the return leg without an alarm when resumed there hours later', () => {
    const fixes = [
      ...walkAlong('0,0 800,0'),
      ...walkAlong('800,0 700,0', { startTimestampMs: 3 * HOUR_MS }),
    ];
    const { eventTypes, remainingM } = replayProgress(createRoute(SHAPES.outAndBack), fixes);
    expect([eventTypes, Math.round(remainingM)]).toEqual([
      ['routeJoined', 'positionJumped', 'turnedAround'],
      700,
    ]);
  });

  it('stays on the outward leg when resumed there hours later', () => {
    const fixes = [
      ...walkAlong('0,0 800,0'),
      ...walkAlong('800,0 900,0', { startTimestampMs: 3 * HOUR_MS }),
    ];
    expect(replayProgress(createRoute(SHAPES.outAndBack), fixes).eventTypes).toEqual([
      'routeJoined',
    ]);
  });
});

describe('position at a rest in the recorded track', () => {
  /** 1.6 km of GPS drift around 1000,0. */
  const drift = `1000,0${' 1012,9 995,-14 1018,-6 990,12'.repeat(15)} 1000,0`;

  it('is on the return leg 65 m after the rest, with no alarm', () => {
    const { eventTypes, remainingM } = replayWalk(`0,0 ${drift} 0,0`, '0,0 1000,0 935,0');
    expect(remainingM).toBeCloseTo(935, 0);
    expect(eventTypes).not.toContain('wrongDirectionDetected');
  });

  it('follows a return leg that curves around the rest', () => {
    const [ascent, descent] = ['0,30 1030,30 1030,0', '1030,0 1030,30'];
    const { remainingM } = replayWalk(
      `${ascent} ${drift} ${descent} 0,30`,
      `${ascent} 1000,0 ${descent} 1010,30`,
    );
    expect(remainingM).toBeCloseTo(1010, 0);
  });

  it('stays on an outward leg that crosses the drift before it gets there', () => {
    const route = `0,10 1050,10 1050,-30 ${drift} 1050,-30 1050,10 0,10`;
    expect(replayWalk(route, '0,2 1020,2').state.distanceAlongM).toBeCloseTo(1020, 0);
  });
});

describe('joining', () => {
  it('gives distance and direction to the route, with no alarm, before it is reached', () => {
    const { state, eventTypes } = replayWalk(SHAPES.straight, '300,-900 300,-700');
    expect(eventTypes).toEqual([]);
    expect(state).toMatchObject({
      status: 'approaching',
      wayToRoute: { distanceM: expect.closeTo(700, 0), bearingDeg: expect.closeTo(0, 0) },
    });
  });

  it('joins midway', () => {
    expect(replayWalk(SHAPES.straight, '800,-200 800,0 900,0').remainingM).toBeCloseTo(1100, 0);
  });

  it('begins a loop whose last stretch the user followed to its start', () => {
    const { state } = replayWalk(SHAPES.loop, '-100,200 0,200 0,0 20,0');
    expect(state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(20, 0) });
  });

  it.each([
    { shape: 'an out-and-back', route: '200,0 2000,0 0,0' },
    { shape: 'a loop', route: '200,0 1000,0 1000,1000 0,1000 0,0' },
  ])(
    'leads to the start of $shape that was recorded from 200 m after the trailhead',
    ({ route }) => {
      const { states, eventTypes } = replayWalk(route, '0,0 300,0');
      expect(eventTypes).toEqual(['routeJoined']);
      expect(Math.max(...states.map(({ distanceAlongM }) => distanceAlongM))).toBeCloseTo(100, 0);
    },
  );

  it('keeps its progress when the route soon passes its start again', () => {
    const { states } = replayWalk('0,0 90,0 0,0 0,3000 500,0 0,0', '0,20 0,0 90,0 0,0 0,100');
    const laterDistancesM = states.slice(170).map(({ distanceAlongM }) => distanceAlongM);
    expect(Math.min(...laterDistancesM)).toBeGreaterThan(140);
  });
});
