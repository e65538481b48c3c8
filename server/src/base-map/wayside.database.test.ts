import { importFixture } from '@forcella/test/database/importFixture';
import { createSquare, readBaseFeatures } from '@forcella/test/database/readBaseFeatures';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

const PATH = { highway: 'path' };
const PISTE = { 'piste:type': 'downhill' };
const closePath = (period) => ({ ...PATH, 'foot:conditional': `no @ (${period})` });

// A way's tags, the tags of its middle node, a source layer, and that layer's expected features.
const CASES = [
  [PATH, { information: 'guidepost', ele: '1200' }, 'points', [{ kind: 'guidepost', ele: 1200 }]],
  [
    PATH,
    { highway: 'emergency_access_point', ref: 'GAP-12' },
    'points',
    [{ kind: 'rescuePoint', name: 'GAP-12' }],
  ],
  [PATH, { highway: 'bus_stop' }, 'points', [{ kind: 'busStop', min_zoom: 13 }]],
  [PATH, { ladder: 'yes' }, 'points', [{ kind: 'ladder' }]],
  [{ ...PATH, ford: 'yes' }, {}, 'points', [{ kind: 'ford' }]],
  [PATH, { barrier: 'stile' }, 'points', [{ kind: 'cyclingBarrier' }]],
  [PATH, { barrier: 'gate' }, 'points', []],
  [{ aerialway: 'gondola' }, { aerialway: 'station' }, 'points', [{ kind: 'liftStation' }]],
  [{ aerialway: 'goods' }, { aerialway: 'station' }, 'points', []],
  [closePath('Dec 15-Apr 30'), {}, 'lines', [{ kind: 'walkingClosure', name: '15.12.–30.04.' }]],
  [closePath('2098 May 01-2099 Jun 30'), {}, 'lines', [{ name: '01.05.2098–30.06.2099' }]],
  [closePath('2018 May 01-2019 Jun 30'), {}, 'lines', []],
  [{ ...PISTE, 'piste:difficulty': 'advanced' }, {}, 'winter_lines', [{ kind: 'difficultPiste' }]],
  [
    { ...PISTE, 'piste:difficulty': 'easy', 'piste:grooming': 'backcountry' },
    {},
    'winter_lines',
    [{ kind: 'skiRoute' }],
  ],
  [PISTE, {}, 'winter_lines', [{ kind: 'ungradedPiste' }]],
  [{ 'piste:type': 'nordic;hike' }, {}, 'winter_lines', [{ kind: 'nordicTrail' }]],
].map(([wayTags, nodeTags, layerName, expected], index) => ({
  wayTags,
  nodeTags,
  layerName,
  expected,
  point: [0, index * 4000],
}));

const TOUR = [8000, 0];
const MEMBER_PISTE = [8000, 4000];
const PISTE_OUTLINE = [8000, 8000];
const SANCTUARY = [8000, 12_000];

const createLine = ([eastM, northM]) => [-20, 0, 20].map((offsetM) => [eastM + offsetM, northM]);

const region = await importFixture(
  {
    nodes: CASES.map(({ point, nodeTags }) => ({ point, tags: nodeTags })),
    ways: [
      { points: createLine(TOUR), tags: PATH },
      { points: createLine(MEMBER_PISTE), tags: { ...PISTE, 'piste:difficulty': 'advanced' } },
      { points: createSquare(PISTE_OUTLINE, 40), tags: PISTE },
      {
        points: createSquare(SANCTUARY, 40),
        tags: { boundary: 'protected_area', name: 'Wildruhezone' },
      },
      ...CASES.map(({ point, wayTags }) => ({ points: createLine(point), tags: wayTags })),
    ],
    relations: [
      { members: [[1, '']], tags: { type: 'route', 'piste:type': 'skitour', name: 'Tour' } },
      { members: [[2, '']], tags: { type: 'route', ...PISTE, 'piste:difficulty': 'easy' } },
    ],
  },
  [wayImportStep, baseMapImportStep],
);
afterAll(region.removeStorage);

async function readProperties(layerName, point) {
  const features = await readBaseFeatures(region.database, layerName, point);
  return features.map(({ properties }) => properties);
}

it.each(CASES)(
  'draws $nodeTags on $wayTags as $expected',
  async ({ layerName, point, expected }) => {
    expect(await readProperties(layerName, point)).toMatchObject(expected);
  },
);

describe('the winter layer', () => {
  it('has a ski tour that only a relation describes', async () => {
    expect(await readProperties('winter_lines', TOUR)).toEqual([
      { kind: 'skiRoute', name: 'Tour' },
    ]);
  });

  it("prefers a piste's own difficulty to that of its relation", async () => {
    expect(await readProperties('winter_lines', MEMBER_PISTE)).toEqual([
      { kind: 'difficultPiste' },
    ]);
  });

  it('has no line for the outline of a piste', async () => {
    expect(await readProperties('winter_lines', PISTE_OUTLINE)).toEqual([]);
  });

  it('has the area and the name of a sanctuary', async () => {
    expect(await readProperties('sanctuaries', SANCTUARY)).toHaveLength(1);
    expect(await readProperties('points', SANCTUARY)).toMatchObject([
      { kind: 'sanctuary', name: 'Wildruhezone' },
    ]);
  });
});
