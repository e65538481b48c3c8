import { createWay } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';
import { assessDifficulty } from './assessDifficulty';

/** Each item is 100 m of a path. */
function assessWays(activity, ways) {
  const segments = ways.map((attributes) => ({
    distanceM: 100,
    way: { attributes: createWay(attributes) },
  }));
  return assessDifficulty(activity, segments);
}

describe('assessDifficulty', () => {
  it.each([
    ['hiking', [{ sacGrade: 1 }, { kind: 'track' }, { isTrail: false }], 'easy'],
    ['hiking', [{ sacGrade: 1 }, { sacGrade: 2 }], 'medium'],
    ['hiking', [{ sacGrade: 1 }, { sacGrade: 3 }, {}], 'hard'],
    ['hiking', [{ sacGrade: 1, isViaFerrata: true }], 'hard'],
    ['hiking', [{ sacGrade: 2, caiGrade: 'EE' }], 'hard'],
    ['mountainBiking', [{ mtbGrade: 0 }, { mtbGrade: 1 }], 'easy'],
    ['mountainBiking', [{ mtbGrade: 3 }], 'hard'],
    ['mountainBiking', [{ mtbGrade: 1, sacGrade: 4 }], 'hard'],
    ['skiTouring', [{ pisteDifficulty: 'advanced' }], 'hard'],
    ['crossCountrySkiing', [{ pisteDifficulty: 'novice' }], 'easy'],
  ])('grades %s on %j as %s', (activity, ways, expectedDifficulty) => {
    expect(assessWays(activity, ways).difficulty).toBe(expectedDifficulty);
  });

  it.each([
    ['hiking', [{ sacGrade: 1 }, {}]],
    ['hiking', [{ surface: 'rock' }]],
    ['mountainBiking', [{ sacGrade: 1 }]],
    ['skiTouring', [{ kind: 'track' }]],
    ['climbing', [{ isTrail: false }]],
  ])('does not call %s on %j easy, for lack of a grade', (activity, ways) => {
    expect(assessWays(activity, ways)).toMatchObject({
      difficulty: 'medium',
      ungradedDistanceM: 100,
    });
  });

  it('locates and measures the hardest sections', () => {
    const { hardest } = assessWays('hiking', [
      { sacGrade: 2 },
      { sacGrade: 4 },
      {},
      { sacGrade: 4 },
    ]);
    expect(hardest).toEqual({ grade: { scale: 'sac', level: 4 }, distanceM: 200, offsetM: 100 });
  });
});
