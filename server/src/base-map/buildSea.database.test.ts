import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

function createCoastline(pointsKm) {
  return { points: pointsKm.map(convertToMeters), tags: { natural: 'coastline' } };
}

function convertToMeters([eastKm, northKm]) {
  return [eastKm * 1000, northKm * 1000];
}

// The coast runs north with the sea to its east, and ends 100 km before the region does.
const { database, remove } = await importFixture(
  {
    nodes: [
      [-500, 0],
      [600, 400],
    ].map((pointKm) => ({ point: convertToMeters(pointKm), tags: {} })),
    ways: [
      createCoastline([
        [0, 0],
        [0, 95],
        [60, 100],
      ]),
      createCoastline([
        [60, 100],
        [0, 105],
        [0, 195],
        [-60, 200],
        [0, 205],
        [0, 300],
      ]),
      createCoastline(createSquare([200, 150], 20)),
    ],
  },
  [wayImportStep, baseMapImportStep],
);
afterAll(remove);

describe('a reversed coastline', () => {
  it('does not flood a village far inland', async () => {
    const village = convertToMeters([-300, 50]);
    const region = await importFixture(
      {
        nodes: [{ point: village, tags: { place: 'village', name: 'Inland' } }],
        ways: [
          createCoastline([
            [0, 400],
            [0, -300],
          ]),
        ],
      },
      [wayImportStep, baseMapImportStep],
    );
    onTestFinished(region.remove);
    expect(await readAreaKinds(region.database, village)).toEqual([]);
  });
});

describe.each([4, 9, 14])('the sea at zoom %i', (zoom) => {
  it.each([
    ['off the coast', [5, 50]],
    ['in a fjord', [-10, 200]],
    ['north-east of a sharp cape', [70, 130]],
    ['south-east of a sharp cape', [70, 70]],
    ['far from any coast', [550, 150]],
    ['beside the last stretch of the coastline', [5, 285]],
  ])('lies %s', async (_description, pointKm) => {
    expect(await readAreaKinds(database, convertToMeters(pointKm), zoom)).toEqual(['sea']);
  });

  it.each([
    ['the shore', [-5, 50]],
    ['a cape', [10, 100]],
    ['an island', [200, 150]],
    ['the land behind a fjord', [-400, 260]],
    ['what lies beyond the end of the coastline', [20, 380]],
  ])('does not cover %s', async (_description, pointKm) => {
    expect(await readAreaKinds(database, convertToMeters(pointKm), zoom)).toEqual([]);
  });
});
