import { createWay } from '@forcella/test/builders/junctionTiles';
import { expect, it } from 'vitest';
import { createSearchRules } from './searchRules';

function createRules(activity, limit, routeWay) {
  const options = { activity, limit, date: '2026-07-01', blockedLines: [] };
  return createSearchRules(options, [{ branch: { edge: { way: createWay(routeWay) } } }]);
}

it.each([
  ['hiking', 'T1', { sacGrade: 1 }, 'T1'],
  ['hiking', 'T1', {}, 'T1'],
  ['hiking', 'T1', { sacGrade: 2 }, 'T2'],
  ['hiking', undefined, { sacGrade: 1 }, 'T3'],
  ['mountainBiking', 'S0', { mtbGrade: 0 }, 'S0'],
  ['mountainBiking', 'S0', { mtbGrade: 1 }, 'S1'],
  ['mountainBiking', undefined, { mtbGrade: 0 }, 'S3'],
])('limits %s with limit %s on a route of %j to %s', (activity, limit, routeWay, expected) => {
  expect(createRules(activity, limit, routeWay).rules.limit).toBe(expected);
});

it('has no penalty for T2 beside a T1 route under the default limit', () => {
  const { getPenaltyFactor } = createRules('hiking', undefined, { sacGrade: 1 });
  expect(getPenaltyFactor({ way: createWay({ sacGrade: 2 }) })).toBe(1);
});
