import { describe, expect, it } from 'vitest';
import { assessDifficulty } from './assessDifficulty';

/** Each item is 100 m of a path. */
function assessWays(activity, ways) {
  const segments = ways.map((attributes) => ({
    distanceM: 100,
    way: { attributes: { highway: 'path', ...attributes } },
  }));
  return assessDifficulty(activity, segments);
}

describe('assessDifficulty', () => {
  it.each([
    ['hiking', [{ sacGrade: 1 }, { highway: 'track' }, { surface: 'asphalt' }], 'easy'],
    ['hiking', [{ sacGrade: 1 }, { sacGrade: 2 }], 'medium'],
    ['hiking', [{ sacGrade: 1 }, { sacGrade: 3 }, {}], 'hard'],
    ['hiking', [{ sacGrade: 1, isViaFerrata: true }], 'hard'],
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
    ['hiking', [{ highway: 'footway', surface: 'rock' }]],
    ['mountainBiking', [{ sacGrade: 1 }]],
    ['skiTouring', [{ highway: 'track' }]],
    ['climbing', [{ highway: 'footway' }]],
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
