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
import { reverseTrack } from '../../model/track';
import { createRouteIndex } from '../../route-index/routeIndex';
import { reverseProgress } from './progressState';

function replayReversal(routePoints: string, walkBefore: string, walkAfter: string) {
  const routeIndex = createRoute(routePoints);
  const fixes = walkAlong(walkBefore);
  const reversedIndex = createRouteIndex(reverseTrack(routeIndex.track));
  return replayProgress(
    reversedIndex,
    walkAlong(walkAfter, { startTimestampMs: fixes.at(-1).timestampMs }),
    reverseProgress(reversedIndex, replayProgress(routeIndex, fixes).state),
  );
}

describe('wrong direction', () => {
  it.each([
    { title: 'after turning around', route: SHAPES.straight, walk: '0,0 800,0 700,0' },
    { title: 'when starting at the end', route: SHAPES.straight, walk: '2000,0 1900,0' },
    { title: 'when starting a loop the other way', route: SHAPES.loop, walk: '0,0 0,150' },
    {
      title: 'when entering the loop of a lollipop the other way',
      route: SHAPES.lollipop,
      walk: '-500,0 0,0 0,150',
    },
    {
      title: 'after rejoining backward',
      route: SHAPES.straight,
      walk: '0,0 300,0 300,200 1200,200 1200,0 1100,0',
    },
    {
      title: 'when the two arms of a loop part at 30°',
      route: '0,0 1000,0 870,500 0,0',
      walk: '0,0 130,75',
    },
    { title: 'on the first of two laps', route: SHAPES.twoLaps, walk: '0,0 500,0 500,400 500,300' },
  ])('is detected within 150 m $title', ({ route, walk }) => {
    expect(replayWalk(route, walk).eventTypes).toContain('wrongDirectionDetected');
  });

  it('is reported once on the wrong arm of a loop, whatever the GPS error', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const addError = createGpsError(seed, GPS_PROFILES.forest);
      const { eventTypes } = replayWalk(SHAPES.loop, '0,0 0,400', { addError });
      expect(eventTypes.filter((type) => type === 'wrongDirectionDetected')).toHaveLength(1);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('lasts where another part of the route runs forward 30 m beside the wrong arm', () => {
    const route = '0,0 1000,0 1000,300 30,300 30,800 200,800 200,1000 0,1000 0,0';
    const { state, eventTypes } = replayWalk(route, '0,0 0,700');
    expect(state.status).toBe('wrongDirection');
    expect(eventTypes).not.toContain('positionJumped');
  });

  it('lasts where the two arms of a loop come within 15 m of each other for 150 m', () => {
    const route = '0,0 100,150 15,300 15,450 800,1000 -800,1000 0,450 0,300 -100,150 0,0';
    const { state, eventTypes } = replayWalk(route, '0,0 -100,150 0,300 0,450 -160,560');
    expect(state.status).toBe('wrongDirection');
    expect(eventTypes).not.toContain('directionCorrected');
  });

  it('is detected where a part kilometres ahead runs forward 25 m beside the wrong arm', () => {
    const route = '0,-500 0,0 1000,0 1000,-25 -600,-25 -600,-900 -900,0 0,0 0,-500';
    const { state } = replayWalk(route, '0,-500 0,0 -200,0');
    expect(state.status).toBe('wrongDirection');
  });

  it('is not reported to a user who reaches the stem of a round trip along its end', () => {
    const route = '0,0 100,150 0,300 0,3000 0,300 -100,150 0,0';
    const { states } = replayWalk(route, '0,0 -100,150 0,300 0,500');
    expect(Math.max(...states.map(({ distanceAlongM }) => distanceAlongM))).toBeCloseTo(560, -1);
  });

  it('ends for a skier on the ascent track once the recorded descent is beside it again', () => {
    const route = '0,0 0,2000 35,1900 35,1700 120,1600 120,1300 35,1200 35,100 0,0';
    expect(replayWalk(route, '0,0 0,2000 0,1100').eventTypes.at(-1)).toBe('directionCorrected');
  });

  it('is detected within 150 m where the line lies 20 m beside the path', () => {
    expect(replayWalk(SHAPES.straight, '0,20 800,20 650,20').state.status).toBe('wrongDirection');
  });

  it('is detected within 300 m on a side path 25 m beside the route', () => {
    const { state } = replayWalk(SHAPES.straight, '0,0 800,0 800,25 500,25');
    expect(state.status).toBe('wrongDirection');
  });

  it('ends when the user turns around again', () => {
    const { eventTypes } = replayWalk(SHAPES.straight, '0,0 800,0 500,0 570,0');
    expect(eventTypes).toEqual(['routeJoined', 'wrongDirectionDetected', 'directionCorrected']);
  });

  it('is reported once on the way down a series of switchbacks', () => {
    const descent = SHAPES.switchbacks.split(' ').slice(3).reverse().join(' ');
    expect(replayWalk(SHAPES.switchbacks, descent).eventTypes).toEqual([
      'routeJoined',
      'wrongDirectionDetected',
    ]);
  });

  it('is not caused by GPS drift during an hour of rest', () => {
    const { eventTypes } = replayWalk(SHAPES.outAndBack, '0,0 1000,0', {
      rests: [{ distanceM: 600, durationSec: 3600 }],
      addError: createGpsError(1, GPS_PROFILES.forest),
    });
    expect(eventTypes).toEqual(['routeJoined']);
  });
});

describe('reverseProgress', () => {
  it('turns a wrong direction into the right one', () => {
    expect(replayReversal(SHAPES.straight, '2000,0 1800,0', '1800,0 0,0').eventTypes).toEqual([
      'arrived',
    ]);
  });

  it.each(['straight', 'loop'])('arrives after a reversal 90 m into the %s route', (shape) => {
    expect(replayReversal(SHAPES[shape], '0,0 90,0', '90,0 0,0').eventTypes).toEqual(['arrived']);
  });

  it('keeps the lap', () => {
    expect(
      replayReversal(SHAPES.twoLaps, `${SHAPES.loop} 300,0`, '300,0 200,0').remainingM,
    ).toBeCloseTo(2200, 0);
  });

  it('leaves the whole loop ahead when reversed at its start', () => {
    expect(replayReversal(SHAPES.loop, '0,0', '0,0 0,20').remainingM).toBeCloseTo(1980, 0);
  });

  it('keeps the user off route without a second alarm', () => {
    const { state, eventTypes } = replayReversal(SHAPES.straight, '0,0 300,200', '300,200 300,250');
    expect([state.status, eventTypes]).toEqual(['offRoute', []]);
  });
});
