import { createSquare, readBaseFeatures } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

const ELEVATION_CASES = [
  ['2599', 2599],
  ['990m', 990],
  ['1,234 m', 1234],
  ['1.234', 1234],
  ["2'345", 2345],
  ['1234,6', 1235],
  ['987.125', 987],
  ['1850;1852', 1850],
  ['4,000 ft', 1219],
  ['high', undefined],
  ['99999999999', undefined],
].map(([ele, expected], index) => ({ ele, expected, point: [index * 500, 0] }));

const SUMMIT = [0, 60_000];
const SIDE_PEAK = [200, 60_000];
const HUT = [0, 10_000];
const TOWN = [0, 20_000];
const PRIVATE_PARKING = [0, 30_000];

const region = await importFixture(
  {
    nodes: [
      ...ELEVATION_CASES.map(({ ele, point }) => ({
        point,
        tags: { natural: 'peak', name: ele, ele },
      })),
      { point: SUMMIT, tags: { natural: 'peak', name: 'Summit', ele: '3000' } },
      { point: SIDE_PEAK, tags: { natural: 'peak', name: 'Side peak', ele: '2990' } },
      {
        point: TOWN,
        tags: {
          place: 'town',
          name: 'Meran - Merano',
          'name:it': 'Merano',
          population: 'ca. 41.000',
        },
      },
      { point: PRIVATE_PARKING, tags: { amenity: 'parking', access: 'private' } },
    ],
    ways: [{ points: createSquare(HUT, 20), tags: { building: 'yes', tourism: 'alpine_hut' } }],
  },
  [wayImportStep, baseMapImportStep],
);
afterAll(region.removeStorage);

async function readPoints(point, zoom = 14) {
  const features = await readBaseFeatures(region.database, 'points', point, zoom);
  return features.map(({ properties }) => properties);
}

describe('points in base tiles', () => {
  it.each(ELEVATION_CASES)('reads ele=$ele as $expected', async ({ ele, expected, point }) => {
    expect((await readPoints(point)).find(({ name }) => name === ele).ele).toBe(expected);
  });

  it('shows a summit without its side peak at zoom 10', async () => {
    expect(await readPoints(SUMMIT, 10)).toMatchObject([{ name: 'Summit' }]);
  });

  it('shows a hut that is mapped as a building', async () => {
    expect(await readPoints(HUT)).toMatchObject([{ kind: 'hut' }]);
  });

  it('keeps the translations of a name', async () => {
    expect(await readPoints(TOWN)).toMatchObject([{ name: 'Meran - Merano', name_it: 'Merano' }]);
  });

  it('ranks a place by its population', async () => {
    expect(await readPoints(TOWN)).toMatchObject([{ rank: -41_000 }]);
  });

  it('leaves out private parking', async () => {
    expect(await readPoints(PRIVATE_PARKING)).toEqual([]);
  });
});
