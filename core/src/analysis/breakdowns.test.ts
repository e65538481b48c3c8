import { analyzePoints, analyzeWayChain } from '@forcella/test/builders/analysis';
import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createBrokenTrack } from '@forcella/test/builders/progress';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../route-index/routeIndex';
import { runToCompletion } from '../tasks/slicedTask';
import { analyzeRoute } from './analyzeRoute';

const FORMAT_1 = { footAccess: 'unknown', bikeAccess: 'unknown', surface: null };

function getLengthsM({ lengths }) {
  return Object.fromEntries(lengths.map(({ value, lengthM }) => [value, Math.round(lengthM)]));
}

describe('difficulty', () => {
  it('gives the length of each grade', () => {
    const ways = [{ sacGrade: 2 }, { kind: 'track' }, { sacGrade: 4 }, { sacGrade: 2 }];
    expect(getLengthsM(analyzeWayChain(ways).difficulty)).toEqual({ road: 200, T2: 400, T4: 200 });
  });

  it('takes a trail for experts as T3, although its SAC grade is T2', () => {
    expect(analyzeWayChain([{ sacGrade: 2, caiGrade: 'EE' }]).hardestGrade).toBe('T3');
  });

  it('keeps a trail with no grade apart from roads', () => {
    const { difficulty, hardestGrade } = analyzeWayChain([{}, { kind: 'street' }]);
    expect([getLengthsM(difficulty), hardestGrade]).toEqual([{ road: 200, ungraded: 200 }, null]);
  });

  it('grades a ride on the singletrail scale', () => {
    const ways = [{ sacGrade: 2, mtbGrade: 1 }, { sacGrade: 1 }];
    const { difficulty } = analyzeWayChain(ways, { activity: 'mountainBiking' });
    expect(getLengthsM(difficulty)).toEqual({ S1: 200, ungraded: 200 });
  });

  it('shows a cyclist the grade of an exposed path that is easy to ride', () => {
    const ways = [{ sacGrade: 3, mtbGrade: 1 }];
    expect(analyzeWayChain(ways, { activity: 'mountainBiking' }).hardestGrade).toBe('T3');
  });

  it('does not give the grade of an easy path to a line 45 m beside it', () => {
    const tiles = createJunctionTiles([{ points: '0,0 300,0', sacGrade: 1 }]);
    expect(getLengthsM(analyzePoints('0,45 300,45', tiles).difficulty)).toEqual({ offPath: 300 });
  });

  it('is unknown where tiles are missing', () => {
    const { difficulty, isIncomplete } = analyzePoints('0,0 500,0', []);
    expect([getLengthsM(difficulty), isIncomplete]).toEqual([{ unknown: 500 }, true]);
  });

  it('is unknown below T4 on tiles of format 1', () => {
    const ways = [{ ...FORMAT_1, kind: 'street' }, FORMAT_1, { ...FORMAT_1, sacGrade: 4 }];
    expect(getLengthsM(analyzeWayChain(ways).difficulty)).toEqual({ T4: 200, unknown: 400 });
  });

  it('is incomplete on tiles of format 1 even where the grade is known', () => {
    expect(analyzeWayChain([{ ...FORMAT_1, sacGrade: 4 }]).isIncomplete).toBe(true);
  });
});

describe('surface', () => {
  it('gives the length of each surface', () => {
    const { surface } = analyzeWayChain([{ kind: 'street' }, { surface: 'rock' }, {}]);
    expect(getLengthsM(surface)).toEqual({ paved: 200, rock: 200, unknown: 200 });
  });

  it('does not call a T2 hike paved when its activity is road cycling', () => {
    const ways = [{ sacGrade: 2, surface: 'ground' }, { sacGrade: 2 }];
    const { surface } = analyzeWayChain(ways, { activity: 'roadCycling' });
    expect(getLengthsM(surface)).toEqual({ ground: 200, unknown: 200 });
  });
});

it('divides any track on any paths into ranges with no gap or overlap', () => {
  const position = fc.integer({ min: 0, max: 8 }).map((index) => index * 40);
  const line = fc
    .array(fc.tuple(position, position), { minLength: 2, maxLength: 6 })
    .map((points) => points.join(' '));
  const way = fc.record({ points: line, sacGrade: fc.option(fc.integer({ min: 1, max: 6 })) });
  const ways = fc.array(way, { minLength: 1, maxLength: 5 });
  const segments = fc.array(line, { minLength: 1, maxLength: 2 });
  const property = fc.property(segments, ways, (trackSegments, fixtures) => {
    const routeIndex = createRouteIndex(createBrokenTrack(...trackSegments));
    const options = { activity: 'hiking', date: '2026-07-01' };
    const task = analyzeRoute(routeIndex, createJunctionTiles(fixtures), options);
    const { ranges } = runToCompletion(task).difficulty;
    const limitsM = [0, ...ranges.map(({ endM }) => endM)];
    expect([...ranges.map(({ startM }) => startM), routeIndex.totalDistanceM]).toEqual(limitsM);
    expect(limitsM).toEqual([...limitsM].sort((first, second) => first - second));
  });
  fc.assert(property, { seed: 11, numRuns: 100 });
});
