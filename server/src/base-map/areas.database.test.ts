import { parsePoints } from '@forcella/test/builders/progress';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

const FOREST_TAGS = { landuse: 'forest' };
const MISSING_WAY_ID = 9999;
const LAKE_CENTER = [30_000, 0];
const PARCELS_CENTER = [61_000, 1000];

/** A lake of 5 km radius, with enough vertices to be stored in pieces. */
function createLake() {
  const points = Array.from({ length: 1000 }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / 1000;
    return [LAKE_CENTER[0] + 5000 * Math.cos(angleRad), 5000 * Math.sin(angleRad)];
  });
  return { points: [...points, points[0]], tags: { natural: 'water' } };
}

/** Adjacent parcels that are each smaller than a pixel at zoom 8. */
function createParcels() {
  return Array.from({ length: 400 }, (_, index) => ({
    points: createSquare([60_000 + (index % 20) * 100, Math.floor(index / 20) * 100], 100),
    tags: FOREST_TAGS,
  }));
}

const { database, removeStorage } = await importFixture(
  {
    ways: [
      // The south edge of a forest, around a bay of open land. The north edge is not in the file.
      {
        points: [
          [0, 2000],
          [0, 0],
          [800, 0],
          [1000, 900],
          [1200, 0],
          [2000, 0],
          [2000, 2000],
        ],
        tags: {},
      },
      ...[400, 1000, 1600].map((eastM) => ({ points: createSquare([eastM, 1500], 100), tags: {} })),
      createLake(),
      ...createParcels(),
      { points: parsePoints('0,5000 900,5900 900,5000 0,5900 0,5000'), tags: FOREST_TAGS },
    ],
    relations: [
      {
        members: [
          [1, 'outer'],
          [MISSING_WAY_ID, 'outer'],
          [2, 'inner'],
          [3, 'inner'],
          [4, 'inner'],
        ],
        tags: { type: 'multipolygon', ...FOREST_TAGS },
      },
    ],
  },
  [wayImportStep, baseMapImportStep],
);
afterAll(removeStorage);

describe('areas in base tiles', () => {
  it.each([4, 6, 8, 10, 12, 14])('draws a large lake at zoom %i', async (zoom) => {
    expect(await readAreaKinds(database, LAKE_CENTER, zoom)).toEqual(['water']);
  });

  it('dissolves small parcels into one forest at zoom 8', async () => {
    expect(await readAreaKinds(database, PARCELS_CENTER, 8)).toEqual(['forest']);
  });

  it('omits an area whose outline crosses itself', async () => {
    expect(await readAreaKinds(database, [100, 5450])).toEqual([]);
  });
});

describe('a forest that the extract cuts through', () => {
  it('is drawn on the side of its clearings', async () => {
    expect(await readAreaKinds(database, [300, 500])).toEqual(['forest']);
  });

  it('is not drawn on the other side of its edge', async () => {
    expect(await readAreaKinds(database, [1000, 200])).toEqual([]);
  });

  it('keeps its clearings', async () => {
    expect(await readAreaKinds(database, [1000, 1500])).toEqual([]);
  });
});
