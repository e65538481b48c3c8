import { getBounds } from '@forcella/core/geometry/bounds';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import { createWay } from '@forcella/test/builders/junctionTiles';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { ACTIVITY_RULES } from './activityRules';
import { listCandidates, selectTours } from './suggestTours';

const VALLEY = [0, 0];
const SUMMIT = [0, 3000];

function createLandmark(id, kind, name, point) {
  return { id, kind, name, ele: null, areaM2: 0, ...createPoint(point) };
}

const SCENERY = [
  createLandmark('n1', 'peak', 'Schönberg', SUMMIT),
  createLandmark('n2', 'town', 'Malbun', VALLEY),
];
const STOP = createLandmark('n3', 'busStop', 'Post', VALLEY);

/** Creates a T2 path from the valley to the summit. Equal positions share a node. */
function createPath(name, middleEastM, attributes = {}) {
  const nodes = createTrack([VALLEY, [middleEastM, 1500], SUMMIT], 100).map((point) => ({
    ...point,
    id: Math.round(point.lat * 1e5) * 1e7 + Math.round(point.lon * 1e5),
  }));
  return { way: createWay({ name, sacGrade: 2, ...attributes }), nodes };
}

async function suggestOnSlope({
  eastPath = {},
  trailheads = [STOP],
  gradient = 0.2,
  ...input
} = {}) {
  const getElevations = async (line) =>
    line.map(({ lat }) => 1500 + (lat - ORIGIN.lat) * METERS_PER_DEGREE * gradient);
  const cell = {
    bounds: getBounds([createPoint([-5000, -5000]), createPoint([5000, 5000])]),
    ways: [createPath('West', -1200), createPath('East', 1000, eastPath)],
    landmarks: [...SCENERY, ...trailheads],
    publishedIds: new Set(),
    elevationModel: { getElevations },
    ...input,
  };
  // Candidates are copied between threads.
  return selectTours(structuredClone(await listCandidates(cell, ACTIVITY_RULES)), cell);
}

it('suggests one unrated loop from the stop over the summit', async () => {
  expect(await suggestOnSlope()).toMatchObject([
    {
      id: 'osm-hiking-n1-n3',
      source: 'suggested',
      category: 'dayTour',
      ratingCount: 0,
      name: {
        de: 'Schönberg-Runde ab Malbun',
        en: 'Schönberg loop from Malbun',
        it: 'Schönberg: anello da Malbun',
      },
      keywords: ['East', 'West', 'Malbun'],
    },
  ]);
});

it.each([
  { sacGrade: 4 },
  { sacGrade: null },
  { isViaFerrata: true },
  { footAccess: 'none' },
  { visibility: 'faint' },
  { isBikeTrail: true },
  { closures: [{ mode: 'foot', firstDay: '2026-01-01', lastDay: '2026-12-31', weekdays: null }] },
])('returns the same way rather than over a path with %j', async (eastPath) => {
  expect(await suggestOnSlope({ eastPath })).toMatchObject([
    { name: { en: 'Schönberg from Malbun' }, keywords: ['West', 'Malbun'] },
  ]);
});

it('lists a line that suits several activities once', async () => {
  const track = { kind: 'track', surface: 'gravel', sacGrade: null };
  const ways = [createPath('West', -1500, track), createPath('East', 1500, track)];
  expect(await suggestOnSlope({ ways, gradient: 0 })).toHaveLength(1);
});

it.each([
  [4000, []],
  [40_000, ['Weiher loop from Malbun']],
])(
  'with a lake of %i m² as the only highlight, suggests the hikes %j',
  async (areaM2, expectedNames) => {
    const lake = { ...createLandmark('w1', 'lake', 'Weiher', SUMMIT), areaM2 };
    const tours = await suggestOnSlope({ landmarks: [lake, SCENERY[1], STOP] });
    expect(tours.map(({ name }) => name.en)).toEqual(expectedNames);
  },
);

it('suggests no tour that ends with its main climb', async () => {
  expect(await suggestOnSlope({ gradient: -0.2 })).toEqual([]);
});

it('does not start at a small car park that no public road passes', async () => {
  const trailheads = [createLandmark('w1', 'parking', '', VALLEY)];
  expect(await suggestOnSlope({ trailheads })).toEqual([]);
});

it('leaves a destination in the margin to its own cell', async () => {
  const bounds = getBounds([createPoint([-5000, -5000]), createPoint([5000, 2000])]);
  expect(await suggestOnSlope({ bounds })).toEqual([]);
});

it.each([
  [[], 'osm-hiking-n1-w9'],
  [['osm-hiking-n1-n3'], 'osm-hiking-n1-n3'],
])('with a better trailhead and %j published, has the id %s', async (ids, expectedId) => {
  const parking = { ...createLandmark('w9', 'parking', 'Dorf', [20, 0]), areaM2: 5000 };
  const tours = await suggestOnSlope({ trailheads: [STOP, parking], publishedIds: new Set(ids) });
  expect(tours.map(({ id }) => id)).toEqual([expectedId]);
});
