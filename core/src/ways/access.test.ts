import { createWay } from '@forcella/test/builders/junctionTiles';
import { createRules } from '@forcella/test/builders/travelRules';
import { describe, expect, it } from 'vitest';
import { findRestriction } from './access';

function findWayRestriction(profile, attributes, rules) {
  return findRestriction(createWay(attributes), 'forward', createRules(profile, rules));
}

describe('findRestriction', () => {
  it.each([
    ['hike', { footAccess: 'unknown' }, 'unknown'],
    ['hike', { footAccess: 'none', sacGrade: 5 }, 'banned'],
    ['mtb', { bikeAccess: 'backward' }, 'oneWay'],
    ['hike', { uiaaGrade: 3 }, 'unsuitable'],
    ['hike', { uiaaGrade: 1 }, 'tooHard'],
    ['hike', { visibility: 'pathless', sacGrade: 2 }, 'unsuitable'],
    ['hike', { visibility: 'pathless', sacGrade: 5 }, 'tooHard'],
    ['mtb', { sacGrade: 4, mtbGrade: 2 }, 'unsuitable'],
    ['mtb', { sacGrade: 4, mtbGrade: 5 }, 'tooHard'],
    ['road', { kind: 'street', surface: 'cobbles' }, 'unsuitable'],
    ['road', { kind: 'street', surface: null }, null],
  ])('gives %s on %j the restriction %s', (profile, attributes, expected) => {
    expect(findWayRestriction(profile, attributes)).toBe(expected);
  });

  it.each([
    ['11-01', '03-14', '2027-03-14', 'closed'],
    ['11-01', '03-14', '2027-11-01', 'closed'],
    ['11-01', '03-14', '2027-10-31', null],
    ['03-15', '09-15', '2027-01-08', null],
    ['2026-08-25', '2026-09-28', '2026-09-01', 'closed'],
    ['2026-08-25', '2026-09-28', '2027-09-01', null],
    ['03-15', '09-15', null, null],
  ])(
    'gives a way closed from %s to %s on %s the restriction %s',
    (firstDay, lastDay, date, expected) => {
      const closures = [{ mode: 'foot', firstDay, lastDay, weekdays: null }];
      expect(findWayRestriction('hike', { closures }, { date })).toBe(expected);
    },
  );

  it('does not apply a closure for cyclists to hikers', () => {
    const closures = [{ mode: 'bike', firstDay: '02-01', lastDay: '11-30', weekdays: null }];
    expect(findWayRestriction('hike', { closures })).toBeNull();
  });
});
