import { analyzePoints, analyzeWayChain } from '@forcella/test/builders/analysis';
import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createRoute, parsePoints } from '@forcella/test/builders/progress';
import { createReliefSurface } from '@forcella/test/builders/relief';
import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { createRouteWindow } from '../map-matching/routeWindows';
import { clampToRange } from '../math/clampToRange';
import { sumValues } from '../math/sumValues';
import { joinAnalyses } from './joinAnalyses';

/** Rises eastward from `ORIGIN` in bands of 400 m. */
const terrain = createReliefSurface((eastM) =>
  sumValues(
    [20, 32, 37, 43].map(
      (slopeDeg, index) =>
        clampToRange(eastM - index * 400, 0, 400) * Math.tan(slopeDeg * RADIANS_PER_DEGREE),
    ),
  ),
);
const SKIS = { activity: 'skiTouring', terrain };

function analyzeInTwoWindows(points, borderM, tiles, options) {
  const route = createRoute(points);
  const windows = [createRouteWindow(route, 0, borderM), createRouteWindow(route, borderM)];
  return joinAnalyses(
    windows.map((window) => analyzePoints(points, tiles, { ...options, window })),
  );
}

describe('steep ground', () => {
  const TRAVERSE = '1000,0 1000,300';

  it('reports an ungraded path that crosses a slope of 37°', () => {
    expect(
      analyzePoints(TRAVERSE, createJunctionTiles([TRAVERSE]), { terrain }).findings,
    ).toMatchObject([{ kind: 'steepUngraded', lengthM: expect.closeTo(300, 0) }]);
  });

  it('does not report one on a slope of 32°', () => {
    const tiles = createJunctionTiles(['600,0 600,300']);
    expect(analyzePoints('600,0 600,300', tiles, { terrain }).findings).toEqual([]);
  });

  it('reports a steep section of 80 m that a window border halves', () => {
    const tiles = createJunctionTiles([TRAVERSE]);
    expect(analyzeInTwoWindows('1000,0 1000,80', 40, tiles, { terrain }).findings).toMatchObject([
      { kind: 'steepUngraded', lengthM: expect.closeTo(80, 0) },
    ]);
  });

  it('trusts the grade of a graded path', () => {
    const tiles = createJunctionTiles([{ points: TRAVERSE, sacGrade: 1 }]);
    expect(analyzePoints(TRAVERSE, tiles, { terrain }).findings).toEqual([]);
  });

  it('reports a straight line that follows no path', () => {
    const tiles = createJunctionTiles(['800,0 800,300', '1200,0 1200,300']);
    expect(analyzePoints(TRAVERSE, tiles, { terrain }).findings).toMatchObject([
      { kind: 'steepOffPath' },
    ]);
  });

  it('is incomplete without heights only where a grade is missing', () => {
    const analyses = [analyzeWayChain([{}]), analyzeWayChain([{ sacGrade: 1 }])];
    expect(analyses.map(({ isIncomplete }) => isIncomplete)).toEqual([true, false]);
  });
});

describe('ski tours', () => {
  function createSanctuaryTiles(...rings) {
    const sanctuary = {
      name: 'Gamswald',
      rings: rings.map((ring) => parsePoints(ring).map(createPoint)),
      closures: [{ mode: 'foot', firstDay: '11-15', lastDay: '04-15', weekdays: null }],
    };
    return createJunctionTiles(['0,-300 1000,-300', '0,300 1000,300'], [], [sanctuary]);
  }
  const SQUARE = '200,-200 600,-200 600,200 200,200 200,-200';

  it('gives the length on slopes over 30°, 35° and 40°', () => {
    expect(analyzePoints('0,0 1500,0', [], SKIS).slopes.steepTerrain).toMatchObject([
      { minDeg: 30, lengthM: expect.closeTo(1100, -2) },
      { minDeg: 35, lengthM: expect.closeTo(700, -2) },
      { minDeg: 40, lengthM: expect.closeTo(300, -2) },
    ]);
  });

  it('counts slopes as unknown, not as flat, without heights', () => {
    const { slopes } = analyzePoints('0,0 1500,0', [], { activity: 'skiTouring' });
    expect(slopes.unknownM).toBeCloseTo(1500, 0);
  });

  it('reports a wildlife sanctuary that the tour crosses', () => {
    expect(analyzePoints('0,0 1000,0', createSanctuaryTiles(SQUARE), SKIS).findings).toMatchObject([
      { kind: 'sanctuary', name: 'Gamswald', lengthM: expect.closeTo(400, -2) },
    ]);
  });

  it('reports a crossing of 50 m that a window border halves', () => {
    const tiles = createSanctuaryTiles(SQUARE);
    expect(analyzeInTwoWindows('300,0 350,0', 25, tiles, SKIS).findings).toMatchObject([
      { kind: 'sanctuary', lengthM: expect.closeTo(50, 0) },
    ]);
  });

  it.each([
    ['2026-01-10', 1],
    ['2026-07-01', 0],
  ])('gives a hike through a winter sanctuary on %s %i findings', (date, count) => {
    const { findings } = analyzePoints('0,0 1000,0', createSanctuaryTiles(SQUARE), { date });
    expect(findings).toHaveLength(count);
  });

  it('does not report a tour that stays in a hole of the sanctuary', () => {
    const tiles = createSanctuaryTiles(SQUARE, '250,-50 550,-50 550,50 250,50 250,-50');
    expect(analyzePoints('300,0 500,0', tiles, SKIS).findings).toEqual([]);
  });

  it('reports only the alpine grades of the summer paths', () => {
    const ways = [{ sacGrade: 3, visibility: 'faint' }, { sacGrade: 4 }];
    expect(analyzeWayChain(ways, SKIS).findings).toMatchObject([{ grade: 'T4' }]);
  });
});
