import { readBaseFeatures } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

/** More than a tile at zoom 13, so that each way has a tile to itself. */
const SPACING_M = 4000;

const TAG_CASES = [
  [{}, { kind: 'path' }],
  [{ sac_scale: 'hiking' }, { kind: 'path', sac_grade: 1 }],
  [{ sac_scale: 'difficult_alpine_hiking' }, { kind: 'path', sac_grade: 6 }],
  [{ sac_scale: 'mountain_hiking; alpine_hiking' }, { kind: 'path', sac_grade: 4 }],
  [{ sac_scale: 'Demanding mountain hiking' }, { kind: 'path', sac_grade: 3 }],
  [{ sac_scale: 'T2-T3' }, { kind: 'path', sac_grade: 3 }],
  [
    { sac_scale: 'hiking', cai_scale: 'EE' },
    { kind: 'path', sac_grade: 3 },
  ],
  [{ sac_scale: 'yes' }, { kind: 'path' }],
  [{ 'mtb:scale': '0' }, { kind: 'path', mtb_grade: 0 }],
  [{ 'mtb:scale': '2+' }, { kind: 'path', mtb_grade: 2 }],
  [{ 'mtb:scale': 'S1-S3' }, { kind: 'path', mtb_grade: 3 }],
  [{ 'mtb:scale': '10' }, { kind: 'path' }],
  [{ via_ferrata_scale: '0' }, { kind: 'viaFerrata' }],
  [{ highway: 'via_ferrata' }, { kind: 'viaFerrata', is_cycling_banned: true }],
  [
    { bicycle: 'no', 'mtb:scale': '1' },
    { kind: 'path', mtb_grade: 1, is_cycling_banned: true },
  ],
  [{ highway: 'footway' }, { kind: 'footway', is_cycling_banned: true }],
  [{ highway: 'footway', bicycle: 'yes' }, { kind: 'footway' }],
  [{ access: 'private' }, { kind: 'path', is_walking_banned: true, is_cycling_banned: true }],
  [{ access: 'no', foot: 'yes', bicycle: 'designated' }, { kind: 'path' }],
  [
    { highway: 'track', access: 'forestry' },
    { kind: 'track', is_cycling_banned: true },
  ],
  [
    { highway: 'primary', tunnel: 'yes' },
    { kind: 'mainRoad', is_tunnel: true },
  ],
].map(([tags, expected], index) => ({ tags, expected, start: [(index + 1) * SPACING_M, 0] }));

const ROUTE_START = [-40_000, 0];
const LONG_REF_START = [-40_000, SPACING_M];
const SIDEWALK_START = [-40_000, 2 * SPACING_M];

function createWay([eastM, northM], tags = {}) {
  return {
    points: [
      [eastM, northM],
      [eastM + 300, northM],
    ],
    tags: { highway: 'path', ...tags },
  };
}

function createRoute(wayId, tags) {
  return { members: [wayId], tags: { type: 'route', route: 'hiking', ...tags } };
}

const region = await importFixture(
  {
    ways: [
      createWay(ROUTE_START),
      createWay(LONG_REF_START),
      createWay(SIDEWALK_START, { highway: 'footway', footway: 'sidewalk' }),
      ...TAG_CASES.map(({ start, tags }) => createWay(start, tags)),
    ],
    relations: [
      createRoute(1, { network: 'iwn', ref: 'E5' }),
      createRoute(1, { network: 'lwn', ref: '626;627' }),
      createRoute(1, { route: 'mtb', ref: '7' }),
      createRoute(2, { ref: 'Panoramaweg' }),
    ],
  },
  [wayImportStep, baseMapImportStep],
);
afterAll(region.removeStorage);

async function readWays(point, zoom = 14) {
  const features = await readBaseFeatures(region.database, 'ways', point, zoom);
  return features.map(({ properties }) => properties);
}

describe('ways in base tiles', () => {
  it.each(TAG_CASES)('reads $tags as $expected', async ({ start, expected }) => {
    expect(await readWays(start)).toEqual([expected]);
  });

  it('gives a way the rank of its longest route and the number of its local one', async () => {
    expect(await readWays(ROUTE_START)).toMatchObject([{ hiking_rank: 3, hiking_ref: '626' }]);
  });

  it('keeps cycling routes apart from hiking routes', async () => {
    expect(await readWays(ROUTE_START)).toMatchObject([{ cycling_rank: 1, cycling_ref: '7' }]);
  });

  it('drops a route number that fits no shield', async () => {
    expect(await readWays(LONG_REF_START)).toEqual([{ kind: 'path', hiking_rank: 1 }]);
  });

  it('shows only long-distance paths at zoom 9', async () => {
    const paths = (await readWays(ROUTE_START, 9)).filter(({ kind }) => kind === 'path');
    expect(paths).toMatchObject([{ hiking_rank: 3 }]);
  });

  it('leaves out sidewalks', async () => {
    expect(await readWays(SIDEWALK_START)).toEqual([]);
  });
});
