import { createWay } from '@forcella/test/builders/junctionTiles';
import { expect, it } from 'vitest';
import { getHikeGrade, isUngraded } from './difficulty';

it.each([
  [{}, null],
  [{ sacGrade: 2, caiGrade: 'EE' }, 'T3'],
  [{ sacGrade: 4, caiGrade: 'E' }, 'T4'],
  [{ sacGrade: 2, caiGrade: 'EEA' }, 'viaFerrata'],
  [{ sacGrade: 3, uiaaGrade: 2 }, 'T6'],
  [{ sacGrade: 1, hasLadder: true }, 'T3'],
  [{ sacGrade: 2, hasRope: true }, 'T2'],
  [{ hasRope: true }, 'T3'],
])('grades a path with %j as %s on foot', (attributes, expectedGrade) => {
  expect(getHikeGrade(createWay(attributes))).toBe(expectedGrade);
});

it('takes an easy walk for ungraded on a bike', () => {
  const way = createWay({ sacGrade: 1 });
  expect([isUngraded(way, 'hike'), isUngraded(way, 'mtb')]).toEqual([false, true]);
});
