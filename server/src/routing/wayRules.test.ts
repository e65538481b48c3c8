import { ROUTING_PROFILES } from '@forcella/core/model/activity';
import { createWay } from '@forcella/test/builders/way';
import { describe, expect, it } from 'vitest';
import { getGrades, getWayDifficulty, isWayAllowed } from './wayRules';

describe('isWayAllowed', () => {
  it.each([
    ['a residential street', ['hike', 'mtb', 'road'], { tags: { highway: 'residential' } }],
    ['a paved track', ['hike', 'mtb', 'road'], { tags: { highway: 'track', tracktype: 'grade1' } }],
    ['a gravel road', ['hike', 'mtb'], { tags: { highway: 'tertiary', surface: 'fine_gravel' } }],
    ['a track of unknown surface', ['hike', 'mtb'], { tags: { highway: 'track' } }],
    ['a partly paved path', ['hike', 'mtb'], { tags: { surface: 'asphalt;gravel' } }],
    ['a T3 path that is graded S3', ['hike', 'mtb'], { sacGrade: 3, mtbGrade: 3 }],
    ['a T3 path with no MTB grade', ['hike'], { sacGrade: 3 }],
    ['an S4 trail', ['hike'], { mtbGrade: 4 }],
    ['an S0 trail with a cycling ban', ['hike'], { mtbGrade: 0, isCyclingBanned: true }],
    ['a trail with a walking ban', ['mtb'], { isWalkingBanned: true }],
    ['a T4 path that is graded S2', [], { sacGrade: 4, mtbGrade: 2 }],
    ['a via ferrata', [], { isViaFerrata: true }],
    ['pathless terrain', [], { tags: { trail_visibility: 'no' } }],
    ['a motorroad', [], { tags: { highway: 'primary', motorroad: 'yes' } }],
    ['a planned road', [], { tags: { highway: 'proposed' } }],
  ])('opens %s to %j', (_, expectedProfiles, attributes) => {
    const way = createWay(attributes);
    expect(ROUTING_PROFILES.filter((profile) => isWayAllowed(way, profile))).toEqual(
      expectedProfiles,
    );
  });
});

describe('getGrades', () => {
  const isUngraded = (attributes, profile) =>
    getGrades(getWayDifficulty(createWay(attributes)), profile).hasUngradedSections;

  it('reports a path with no grade as ungraded', () => {
    expect(isUngraded({}, 'hike')).toBe(true);
  });

  it('does not take a hiking grade for an MTB grade', () => {
    expect(isUngraded({ sacGrade: 1 }, 'mtb')).toBe(true);
  });

  it('expects no grade of a forest road', () => {
    expect(isUngraded({ tags: { highway: 'track' } }, 'hike')).toBe(false);
  });
});
