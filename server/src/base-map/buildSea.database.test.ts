import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeGeoTiff } from '@forcella/dev/terrain/writeGeoTiff';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { elevationImportStep } from '../elevation/elevationImportStep';
import { indexGeoTiffs, writeElevationIndex } from '../elevation/elevationIndex';
import { wayImportStep } from '../ways/wayImportStep';
import { baseMapImportStep } from './baseMapImportStep';

function createCoastline(pointsKm) {
  return { points: pointsKm.map(convertToMeters), tags: { natural: 'coastline' } };
}

function convertToMeters([eastKm, northKm]) {
  return [eastKm * 1000, northKm * 1000];
}

const demDirectory = await mkdtemp(join(tmpdir(), 'forcella-sea-'));
afterAll(() => rm(demDirectory, { recursive: true }));

/** Imports `fixture` on flat ground at `elevationM`, or with no elevation if that is undefined. */
async function importCoast(fixture, elevationM) {
  const mapSteps = [wayImportStep, baseMapImportStep];
  if (elevationM === undefined) return importFixture(fixture, mapSteps);
  const demPath = join(demDirectory, 'flat.tif');
  const geometry = {
    west: 0,
    north: 60,
    cellWidthDeg: 0.1,
    cellHeightDeg: 0.1,
    width: 250,
    height: 250,
  };
  await writeGeoTiff(demPath, geometry, new Float32Array(250 ** 2).fill(elevationM));
  // The real step would write 10,000 surface tiles for the largest fixture.
  const elevationIndexStep = {
    title: elevationImportStep.title,
    async runStep({ directory }) {
      await cp(demDirectory, join(directory, 'elevation'), { recursive: true });
      await writeElevationIndex(join(directory, 'elevation'), await indexGeoTiffs([demPath]));
    },
  };
  return importFixture(fixture, [elevationIndexStep, ...mapSteps], [demPath]);
}

// The coast runs north with the sea to its east, and ends 100 km before the region does.
const { database, remove } = await importCoast(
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
  0,
);
afterAll(remove);

describe('a reversed coastline', () => {
  it('does not flood a village far inland', async () => {
    const village = convertToMeters([-300, 50]);
    const region = await importCoast(
      {
        nodes: [{ point: village, tags: { place: 'village', name: 'Inland' } }],
        ways: [
          createCoastline([
            [0, 400],
            [0, -300],
          ]),
        ],
      },
      0,
    );
    onTestFinished(region.remove);
    expect(await readAreaKinds(region.database, village)).toEqual([]);
  });
});

describe('an extract with an island but no coastline of the mainland', () => {
  async function readMainlandKinds({ tags = {}, ways = [] }, elevationM) {
    const fixture = {
      nodes: [
        { point: [0, 0], tags },
        { point: [-2000, -2000], tags: {} },
      ],
      ways: [createCoastline(createSquare([60, 0], 2)), ...ways],
    };
    const region = await importCoast(fixture, elevationM);
    onTestFinished(region.remove);
    return readAreaKinds(region.database, [0, 0]);
  }
  const points = createSquare([300, 300], 100);

  it.each([
    ['a hamlet', { tags: { place: 'hamlet', name: 'Inland' } }],
    ['a forest', { ways: [{ points, tags: { landuse: 'forest' } }] }],
    ['a path', { ways: [{ points, tags: { highway: 'path' } }] }],
  ])('draws no sea around %s', async (_feature, mainland) => {
    expect(await readMainlandKinds(mainland, 0)).toEqual([]);
  });

  it('draws no sea on ground that has neither map data nor elevation', async () => {
    expect(await readMainlandKinds({})).toEqual([]);
  });

  it.each([
    [0, ['sea']],
    [8, []],
    [NaN, []],
  ])('draws unmapped ground at %d m as %j', async (elevationM, expectedKinds) => {
    expect(await readMainlandKinds({}, elevationM)).toEqual(expectedKinds);
  });
});

it('draws only a strip of sea along a coast that has no elevation', async () => {
  const nodes = [-20, 20].map((km) => ({ point: convertToMeters([km, km]), tags: {} }));
  const coastline = createCoastline([
    [0, -20],
    [0, 20],
  ]);
  const region = await importCoast({ nodes, ways: [coastline] });
  onTestFinished(region.remove);

  const kinds = [-500, 500, 4000].map((eastM) => readAreaKinds(region.database, [eastM, 0]));

  expect(await Promise.all(kinds)).toEqual([[], ['sea'], []]);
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
