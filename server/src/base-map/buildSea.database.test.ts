import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { elevationImportStep } from '../elevation/elevationImportStep';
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

describe('an extract with an island but no coastline of the mainland', () => {
  async function readMainlandKinds({ tags = {}, ways = [] }, demPaths = []) {
    const fixture = {
      nodes: [
        { point: [0, 0], tags },
        { point: [-2000, -2000], tags: {} },
      ],
      ways: [createCoastline(createSquare([60, 0], 2)), ...ways],
    };
    const steps = [...demPaths.map(() => elevationImportStep), wayImportStep, baseMapImportStep];
    const region = await importFixture(fixture, steps, demPaths);
    onTestFinished(region.remove);
    return readAreaKinds(region.database, [0, 0]);
  }
  const points = createSquare([300, 300], 100);

  it.each([
    ['a hamlet', { tags: { place: 'hamlet', name: 'Inland' } }],
    ['a forest', { ways: [{ points, tags: { landuse: 'forest' } }] }],
    ['a path', { ways: [{ points, tags: { highway: 'path' } }] }],
  ])('draws no sea around %s', async (_feature, mainland) => {
    expect(await readMainlandKinds(mainland)).toEqual([]);
  });

  it.each([
    [0, ['sea']],
    [300, []],
  ])('draws unmapped ground at %i m as %j', async (elevationM, expectedKinds) => {
    const extent = { northEast: [30_000, 3000] };
    const demPath = await writeElevationFile(
      await createTemporaryDirectory(),
      () => elevationM,
      extent,
    );
    expect(await readMainlandKinds({}, [demPath])).toEqual(expectedKinds);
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
