import { ROUTING_PROFILES } from '@forcella/core/model/activity';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createPoint } from '@forcella/test/builders/track';
import { createRules } from '@forcella/test/builders/travelRules';
import { importRouter } from '@forcella/test/database/importRouter';
import { expect, it } from 'vitest';

const CASE_SPACING_M = 1500;
const SHORTCUT_LENGTH_M = 200;
const DETOUR_REACH_M = 6000;

/**
 * Each way is a shortcut between two streets, which a long, paved detour also connects. Tags after
 * a slash belong to a node in its middle.
 */
const CASES = [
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
];

const getNorthM = (tagText) => CASES.findIndex(([text]) => text === tagText) * CASE_SPACING_M;

const parseTags = (text) => Object.fromEntries(text?.split(' ').map((tag) => tag.split('=')) ?? []);

function createCaseNode([tagText]) {
  const point = [0, getNorthM(tagText) + SHORTCUT_LENGTH_M / 2];
  return { point, tags: parseTags(tagText.split(' / ')[1]) };
}

function createCaseWays([tagText]) {
  const southM = getNorthM(tagText);
  const northM = southM + SHORTCUT_LENGTH_M;
  const tags = parseTags(tagText.split(' / ')[0]);
  const createStreet = (...points) => ({ points, tags: { highway: 'residential' } });
  return [
    { points: [[0, southM], createCaseNode([tagText]).point, [0, northM]], tags },
    createStreet([-200, southM], [0, southM], [DETOUR_REACH_M, southM]),
    createStreet([DETOUR_REACH_M, southM], [DETOUR_REACH_M, northM], [0, northM], [-200, northM]),
  ];
}

/** A main road of 1,000 m, and a path of 1,414 m between its ends. */
const BYPASS_WAYS = [
  {
    points: [
      [0, -3000],
      [1000, -3000],
    ],
    tags: { highway: 'secondary' },
  },
  {
    points: [
      [0, -3000],
      [500, -3500],
      [1000, -3000],
    ],
    tags: { highway: 'path' },
  },
];

const ways = [...CASES.flatMap(createCaseWays), ...BYPASS_WAYS];
const router = await importRouter({ ways, nodes: CASES.map(createCaseNode) });

function findLeg(tagText, profile, [goalEastM, goalNorthM] = [-100, SHORTCUT_LENGTH_M]) {
  const from = createPoint([-100, getNorthM(tagText)]);
  const to = createPoint([goalEastM, getNorthM(tagText) + goalNorthM]);
  return router.findLeg({ rules: createRules(profile), from, to });
}

it.each(CASES)('takes a way with %s for %j only', async (tagText, expectedProfiles) => {
  const legs = await Promise.all(ROUTING_PROFILES.map((profile) => findLeg(tagText, profile)));
  const isShortcutTaken = (_, index) =>
    getTrackStatistics(legs[index].line).distanceM < DETOUR_REACH_M;
  expect(ROUTING_PROFILES.filter(isShortcutTaken)).toEqual(expectedProfiles);
});

it.each([
  ['highway=service access=private', 'hike'],
  ['highway=path mtb:scale=1 bicycle=no', 'mtb'],
  ['highway=track', 'road'],
])(
  'does not end on a way with %s for %s, even when the goal lies on it',
  async (tagText, profile) => {
    const { line } = await findLeg(tagText, profile, [0, 80]);
    expect(getTrackStatistics(line).distanceM).toBeCloseTo(100, -1);
  },
);

it('prefers a longer path to a main road on foot', async () => {
  const [from, to] = BYPASS_WAYS[0].points.map(createPoint);
  const { line } = await router.findLeg({ rules: createRules('hike'), from, to });
  expect(getTrackStatistics(line).distanceM).toBeCloseTo(1414, -1);
});

it('gives the way of each segment', async () => {
  const { ways } = await findLeg('highway=residential bridge=yes', 'road');
  expect(ways.map(({ isBridge }) => isBridge)).toEqual([false, true, true, false]);
});

it('finds no path at the pole', async () => {
  const [from, to] = [180, -180].map((lon) => ({ lat: 90, lon }));
  expect((await router.findLeg({ rules: createRules('hike'), from, to })).status).toBe(
    'noPathNearby',
  );
});
