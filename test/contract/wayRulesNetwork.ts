import { parseTags } from '../builders/osm';
import { parsePoints } from '../builders/progress';

const CASE_SPACING_M = 1500;
/** North of the relief. */
const FIRST_CASE_NORTH_M = 9000;
const RELIEF_RADIUS_M = 4000;
export const SHORTCUT_LENGTH_M = 200;
export const DETOUR_REACH_M = 3000;

/**
 * Each way is a shortcut between two streets, which a long, paved detour also connects. Tags after
 * a slash belong to a node in its middle. The list names the profiles that take it by default.
 */
export const ACCESS_CASES = [
  ['highway=residential', ['hike', 'mtb', 'road']],
  ['highway=cycleway', ['hike', 'mtb', 'road']],
  ['highway=track tracktype=grade1', ['hike', 'mtb', 'road']],
  ['highway=footway bicycle=yes surface=asphalt', ['hike', 'mtb', 'road']],
  ['highway=residential bridge=yes', ['hike', 'mtb', 'road']],
  ['highway=service service=a,b%é@', ['hike', 'mtb', 'road']],
  ['highway=unclassified surface=compacted', ['hike', 'mtb']],
  ['highway=track', ['hike', 'mtb']],
  ['highway=path', ['hike', 'mtb']],
  ['highway=path sac_scale=mountain_hiking mtb:scale=3', ['hike', 'mtb']],
  ['highway=path sac_scale=demanding_mountain_hiking', ['hike']],
  ['highway=path mtb:scale=4-', ['hike']],
  ['highway=path mtb:scale=6', ['hike']],
  ['highway=path mtb:scale=1 bicycle=no', ['hike']],
  ['highway=track vehicle=forestry', ['hike']],
  ['highway=footway surface=asphalt', ['hike']],
  ['highway=steps', ['hike']],
  ['highway=service service=driveway access=private foot=permissive', ['hike']],
  ['highway=residential bicycle=no oneway=-1 oneway:bicycle=no cycleway=opposite', ['hike']],
  ['highway=footway foot=no bicycle=yes', ['mtb']],
  ['highway=residential oneway=-1', ['hike']],
  ['highway=track access=private foot=yes', ['hike']],
  ['highway=path sac_scale=alpine_hiking', []],
  ['highway=path sac_scale=T3-T4', []],
  ['highway=path sac_scale=difficult_alpine_hiking mtb:scale=2 bicycle=yes', []],
  ['highway=path via_ferrata_scale=2 sac_scale=hiking', []],
  ['highway=via_ferrata foot=yes', []],
  ['highway=service access=private', []],
  ['highway=track access=permit', []],
  ['highway=path access=no', []],
  ['highway=motorway', []],
  ['highway=path oneway=-1', []],
  ['highway=path surface=asphalt oneway=-1', ['hike']],
  ['highway=cycleway oneway=-1', ['hike']],
  ['highway=pedestrian bicycle=yes oneway=-1', ['hike']],
  ['highway=residential oneway=-1 oneway:bicycle=no', ['hike', 'mtb', 'road']],
  ['highway=secondary tunnel=yes', ['mtb', 'road']],
  ['highway=secondary tunnel=yes sidewalk=left', ['hike', 'mtb', 'road']],
  ['highway=residential / barrier=gate', ['hike', 'mtb', 'road']],
  ['highway=residential / barrier=bollard', ['hike', 'mtb', 'road']],
  ['highway=residential / barrier=cycle_barrier', ['hike', 'mtb', 'road']],
  ['highway=track / barrier=lift_gate motor_vehicle=private', ['hike', 'mtb']],
  ['highway=track / barrier=lift_gate access=forestry', ['hike']],
  ['highway=track / barrier=gate access=private foot=yes bicycle=yes', ['hike', 'mtb']],
  ['highway=track / barrier=gate access=private foot=yes', ['hike']],
  ['highway=path / barrier=turnstile bicycle=no', ['hike']],
  ['highway=residential / barrier=gate access=private', []],
  ['highway=residential / barrier=gate access=no', []],
  ['highway=residential / barrier=gate locked=yes', []],
  ['highway=path / barrier=wall', []],
  ['highway=path / barrier=stile', ['hike']],
  ['highway=path / ladder=yes', ['hike']],
  ['highway=path ladder=yes mtb:scale=1', ['hike']],
  ['highway=track / ford=yes', ['hike', 'mtb']],
  ['highway=path cai_scale=EE', ['hike']],
  ['highway=path cai_scale=EEA:F', []],
  ['highway=path climbing:grade:uiaa=3', []],
  ['highway=path abandoned=yes', []],
  ['highway=path trail_visibility=no', []],
];

/** Shortcuts with a profile, the rules under which it takes them, and those under which it does not. */
export const CONDITIONAL_CASES = [
  ['highway=path sac_scale=T2', 'hike', { limit: 'T2' }, { limit: 'T1' }],
  ['highway=path sac_scale=T4', 'hike', { limit: 'T4' }, { limit: 'T3' }],
  ['highway=path sac_scale=T6', 'hike', { limit: 'T6' }, { limit: 'T5' }],
  ['highway=via_ferrata', 'hike', { limit: 'viaFerrata' }, { limit: 'T6' }],
  ['highway=path sac_scale=T1 / ladder=yes', 'hike', { limit: 'T3' }, { limit: 'T2' }],
  ['highway=path mtb:scale=1', 'mtb', { limit: 'S1' }, { limit: 'S0' }],
  ['highway=path cai_scale=E', 'mtb', { limit: 'S2' }, { limit: 'S1' }],
  ['highway=path mtb:scale=5', 'mtb', { limit: 'S5' }, { limit: 'S4' }],
  [
    'highway=path access:conditional=no @ (Nov 01-Mar 14)',
    'hike',
    { date: '2027-03-15' },
    { date: '2027-01-08' },
  ],
  [
    'highway=track bicycle:conditional=no @ (Sa,Su)',
    'mtb',
    { date: '2027-01-08' },
    { date: '2027-01-09' },
  ],
  [
    'highway=tertiary / barrier=lift_gate vehicle:conditional=no @ winter',
    'road',
    { date: '2027-07-01' },
    { date: '2027-02-01' },
  ],
];

/** A direct way of 1,000 m, and the one of 1,414 m that the profile prefers. */
export const PREFERENCE_CASES = [
  ['hike', 'highway=secondary', 'highway=path'],
  ['hike', 'highway=path', 'highway=path trailblazed=yes'],
  ['hike', 'highway=path mtb:scale=3', 'highway=path'],
  ['mtb', 'highway=primary', 'highway=track'],
  ['road', 'highway=trunk', 'highway=secondary'],
];

const SHORTCUT_TAG_TEXTS = [...ACCESS_CASES, ...CONDITIONAL_CASES].map(([tagText]) => tagText);

export const getShortcutNorthM = (tagText) =>
  FIRST_CASE_NORTH_M + SHORTCUT_TAG_TEXTS.indexOf(tagText) * CASE_SPACING_M;

export const getPreferenceEastM = (index) => 2 * RELIEF_RADIUS_M + index * CASE_SPACING_M;

/** A hill of 150 m lies under the direct way. The slopes rise by 14% and by 25%. */
export const RELIEF_EAST_M = { hill: -2500, gentleSlope: -1000, steepSlope: 1000 };

export function getElevationM(eastM, northM) {
  if (Math.hypot(eastM, northM) > RELIEF_RADIUS_M) return 1000;
  if (eastM > -1500) return 1000 + northM * (eastM < 500 ? 0.14 : 0.25);
  return 1000 + Math.max(0, 150 - Math.hypot(eastM - RELIEF_EAST_M.hill, northM - 500) / 2);
}

const createOsmWay = (points, tagText) => ({
  points: parsePoints(points),
  tags: parseTags(tagText),
});

function createShortcutNode(tagText) {
  const point = [0, getShortcutNorthM(tagText) + SHORTCUT_LENGTH_M / 2];
  return { point, tags: parseTags(tagText.split(' / ')[1]) };
}

function createShortcutWays(tagText) {
  const southM = getShortcutNorthM(tagText);
  const northM = southM + SHORTCUT_LENGTH_M;
  const createStreet = (points) => createOsmWay(points, 'highway=residential');
  return [
    createOsmWay(
      `0,${southM} ${createShortcutNode(tagText).point} 0,${northM}`,
      tagText.split(' / ')[0],
    ),
    createStreet(`-200,${southM} 0,${southM} ${DETOUR_REACH_M},${southM}`),
    createStreet(
      `${DETOUR_REACH_M},${southM} ${DETOUR_REACH_M},${northM} 0,${northM} -200,${northM}`,
    ),
  ];
}

/** A direct way that leads 1,000 m north, and a detour between its ends. */
function createAlternatives(eastM, detourReachM, directTagText, detourTagText) {
  return [
    createOsmWay(`${eastM},0 ${eastM},1000`, directTagText),
    createOsmWay(`${eastM},0 ${eastM + detourReachM},500 ${eastM},1000`, detourTagText),
  ];
}

/** A T2 path, then 100 m of T4, an easy ledge, and T4 to a summit. */
export const RIDGE_NORTH_M = -9000;
const RIDGE_WAYS = [
  [0, 2000, 'T2'],
  [2000, 2100, 'T4'],
  [2100, 2200, 'T2'],
  [2200, 2300, 'T4'],
].map(([fromM, toM, grade]) =>
  createOsmWay(
    `${fromM},${RIDGE_NORTH_M} ${toM},${RIDGE_NORTH_M}`,
    `highway=path sac_scale=${grade}`,
  ),
);

export const WAY_RULES_NETWORK = {
  nodes: SHORTCUT_TAG_TEXTS.map(createShortcutNode),
  ways: [
    ...SHORTCUT_TAG_TEXTS.flatMap(createShortcutWays),
    ...PREFERENCE_CASES.flatMap(([, direct, detour], index) =>
      createAlternatives(getPreferenceEastM(index), 500, direct, detour),
    ),
    ...createAlternatives(RELIEF_EAST_M.hill, 500, 'highway=residential', 'highway=residential'),
    ...createAlternatives(
      RELIEF_EAST_M.gentleSlope,
      866,
      'highway=unclassified',
      'highway=primary',
    ),
    ...createAlternatives(RELIEF_EAST_M.steepSlope, 1200, 'highway=path', 'highway=track'),
    ...RIDGE_WAYS,
  ],
};
