import type { SampleTags } from '../osmData';

export interface WayType {
  tags: SampleTags;
  /** Rise per metre above which the way climbs in switchbacks. */
  maxSlope: number;
  /** How far a switchback reaches to each side of the direct line. */
  switchbackReachM: number;
}

const SAC_SCALES = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

function defineRoad(tags: SampleTags): WayType {
  return { tags: { surface: 'asphalt', ...tags }, maxSlope: 0.11, switchbackReachM: 190 };
}

export const MAIN_ROAD = defineRoad({ highway: 'secondary' });
export const SIDE_ROAD = defineRoad({ highway: 'unclassified' });
export const CYCLEWAY = defineRoad({ highway: 'cycleway', foot: 'designated' });
export const STREET: WayType = { ...defineRoad({ highway: 'residential' }), switchbackReachM: 0 };
export const FOREST_ROAD: WayType = {
  tags: {
    highway: 'track',
    tracktype: 'grade2',
    surface: 'gravel',
    sac_scale: 'hiking',
    'mtb:scale': '0',
  },
  maxSlope: 0.15,
  switchbackReachM: 150,
};
export const PROMENADE: WayType = {
  tags: { highway: 'footway', surface: 'compacted', sac_scale: 'hiking', bicycle: 'no' },
  maxSlope: 0.16,
  switchbackReachM: 40,
};
export const PRIVATE_ROAD: WayType = {
  ...FOREST_ROAD,
  tags: { highway: 'track', access: 'private' },
};
export const UNGRADED_PATH: WayType = {
  tags: { highway: 'path' },
  maxSlope: 0.3,
  switchbackReachM: 35,
};

export const WINTER_CLOSURE: SampleTags = { 'access:conditional': 'no @ (Dec 15-Apr 30)' };
export const SUMMER_PATH: WayType = {
  ...UNGRADED_PATH,
  tags: { highway: 'path', ...WINTER_CLOSURE },
};

export function definePath(sacGrade: number, tags: SampleTags = {}): WayType {
  return {
    tags: {
      highway: 'path',
      surface: sacGrade > 2 ? 'rock' : 'ground',
      sac_scale: SAC_SCALES[sacGrade - 1],
      ...tags,
    },
    maxSlope: 0.12 + 0.06 * sacGrade,
    switchbackReachM: 66 - 8 * sacGrade,
  };
}

export function defineFootpath(sacGrade: number): WayType {
  return definePath(sacGrade, { bicycle: 'no' });
}

export function defineSingletrack(mtbGrade: number): WayType {
  return definePath(Math.ceil(mtbGrade / 2), { 'mtb:scale': String(mtbGrade) });
}

export function defineViaFerrata(scale: number): WayType {
  return {
    tags: { highway: 'via_ferrata', via_ferrata_scale: String(scale) },
    maxSlope: 0.8,
    switchbackReachM: 15,
  };
}
