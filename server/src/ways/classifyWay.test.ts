import { parseTags } from '@forcella/test/builders/osm';
import { describe, expect, it } from 'vitest';
import { classifyWay } from './classifyWay';

function classifyTags(tagText, routes = [], lengthM = 50) {
  return classifyWay({ tags: { highway: 'path', ...parseTags(tagText) }, routes, lengthM });
}

const createHikingRoute = (caiScale) => ({ activity: 'hiking', caiScale });

describe('classifyWay', () => {
  it.each([
    ['sac_scale=Demanding alpine hiking', { sacGrade: 5 }],
    ['sac_scale=hiking - alpine_hiking', { sacGrade: 4 }],
    ['sac_scale=alpine', { sacGrade: 4 }],
    ['sac_scale=T3+', { sacGrade: 3 }],
    ['sac_scale=constructor', { sacGrade: null }],
    ['cai_scale=e; ee', { caiGrade: 'EE' }],
    ['cai_scale=EEA-PD', { caiGrade: 'EEA' }],
    ['mtb:scale=S2-S4 mtb:scale:uphill=3+', { mtbGrade: 4, mtbUphillGrade: 3 }],
    ['mtb:scale:imba=4', { mtbGrade: 4, isBikeTrail: true }],
    ['via_ferrata_scale=C/D', { isViaFerrata: true, viaFerrataGrade: 4 }],
    ['via_ferrata_scale=no', { isViaFerrata: false }],
    ['climbing:grade:uiaa=II-III', { uiaaGrade: 3 }],
    ['climbing:grade:uiaa:max=4+', { uiaaGrade: 4 }],
    ['highway=scramble', { sacGrade: 4 }],
    ['scramble=2', { sacGrade: 4 }],
    ['climbing=route', { sacGrade: 4 }],
    ['climbing:grade:french=4b', { uiaaGrade: 4 }],
    ['sport=climbing;via_ferrata', { isViaFerrata: true }],
    ['tidal=yes', { hasFord: true }],
    ['impassable=yes', { isAbandoned: true }],
    ['highway=unclassified smoothness=horrible', { surface: 'ground' }],
    ['highway=footway trail_visibility=bad', { isTrail: true }],
    ['highway=footway mtb:scale=3', { isTrail: true }],
    ['foot=designated bicycle=designated oneway=yes', { isTrail: false, footAccess: 'both' }],
    ['highway=bridleway designation=public_bridleway', { bikeAccess: 'both' }],
    ['access=private designation=public_footpath', { footAccess: 'both', bikeAccess: 'none' }],
    ['access=no designation=public_footpath', { footAccess: 'none' }],
    ['ladder=3 safety_rope=no', { hasLadder: true, hasRope: false }],
    ['trail_visibility=good;horrible', { visibility: 'pathless' }],
    ['trail_visibility=poor', { visibility: 'faint' }],
    ['surface=Asphalt; dirt', { surface: 'ground', isTrail: true }],
    ['surface=compacted', { surface: 'gravel', isTrail: false }],
    ['highway=footway', { isTrail: false, bikeAccess: 'none' }],
    ['highway=footway access=yes surface=rock', { isTrail: true, bikeAccess: 'none' }],
    ['highway=track tracktype=grade4', { surface: 'ground' }],
    ['highway=service', { surface: null }],
    ['highway=residential surface=lava', { surface: null }],
    ['highway=track vehicle=forestry;destination', { bikeAccess: 'both' }],
    ['access=Private foot=unknown', { footAccess: 'none' }],
    ['mtb=no', { bikeAccess: 'none' }],
    ['highway=primary motorroad=yes', { footAccess: 'none', bikeAccess: 'none' }],
    ['highway=residential oneway=yes', { footAccess: 'both', bikeAccess: 'forward' }],
    ['highway=residential oneway=yes cycleway:left=opposite_lane', { bikeAccess: 'both' }],
    ['highway=tertiary junction=roundabout', { kind: 'roundabout', bikeAccess: 'forward' }],
    ['oneway=yes oneway:foot=no', { footAccess: 'both', bikeAccess: 'forward' }],
    ['highway=footway oneway:foot=-1', { footAccess: 'backward' }],
    ['bridge=boardwalk tunnel=building_passage', { isBridge: true, isTunnel: false }],
  ])('reads %s as %j', (tagText, expected) => {
    expect(classifyTags(tagText)).toMatchObject(expected);
  });

  it('gives a trail the CAI grade of its route', () => {
    expect(classifyTags('sac_scale=T2', [createHikingRoute('EE')]).caiGrade).toBe('EE');
  });

  it('gives a street on that route no CAI grade', () => {
    expect(classifyTags('highway=residential', [createHikingRoute('EE')]).caiGrade).toBeNull();
  });

  it('gives a shared trail the grade of its easiest graded route', () => {
    expect(classifyTags('', ['EEA', undefined, 'E'].map(createHikingRoute)).caiGrade).toBe('E');
  });

  it('takes a footway on a route for experts for a trail', () => {
    expect(classifyTags('highway=footway', [createHikingRoute('EE')]).caiGrade).toBe('EE');
  });

  it('gives a sidewalk on that route no CAI grade', () => {
    const way = classifyTags('highway=footway footway=sidewalk', [createHikingRoute('EE')]);
    expect(way.caiGrade).toBeNull();
  });

  it.each([
    ['sac_scale=T2', null],
    ['', 'EE'],
    ['safety_rope=yes', 'EEA'],
    ['highway=via_ferrata', 'EEA'],
  ])('grades "%s" on an EEA route with a mapped via ferrata as %s', (tagText, expected) => {
    const route = { ...createHikingRoute('EEA'), hasViaFerrata: true };
    expect(classifyTags(tagText, [route]).caiGrade).toBe(expected);
  });

  it('grades every trail of an EEA route as EEA while its via ferrata is not mapped', () => {
    expect(classifyTags('sac_scale=T2', [createHikingRoute('EEA')]).caiGrade).toBe('EEA');
  });

  it('does not take a waymarked path for a bike trail', () => {
    expect(classifyTags('mtb:scale=3', [createHikingRoute()]).isBikeTrail).toBe(false);
  });

  it('tells a road tunnel from an underpass', () => {
    const traffics = [50, 500].map(
      (lengthM) => classifyTags('highway=secondary tunnel=yes', [], lengthM).traffic,
    );
    expect(traffics).toEqual(['moderate', 'dangerous']);
  });
});
