import { mkdir } from 'node:fs/promises';
import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { parsePoints } from '@forcella/test/builders/progress';
import { importFixture } from '@forcella/test/database/importFixture';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { afterAll, describe, expect, it } from 'vitest';
import { indexGeoTiffs, writeElevationIndex } from '../../elevation/elevationIndex';
import { getElevationDirectory } from '../../elevation/importedElevation';
import { wayImportStep } from '../../ways/wayImportStep';
import { baseMapImportStep } from '../baseMapImportStep';

const [SOUTH_WEST, NORTH_EAST] = parsePoints('-8000,-8000 30000,8000');

/** Resolves to a function that tells whether the map has sea at a point. */
async function importCoast(coastlines, relief, nodes = []) {
  // The real step would also compute the shadow tiles.
  const elevationStep = {
    title: 'Indexing elevation',
    async runStep({ directory }) {
      const outputDirectory = getElevationDirectory(directory);
      await mkdir(outputDirectory);
      const extent = { southWest: SOUTH_WEST, northEast: NORTH_EAST };
      const demPath = await writeElevationFile(outputDirectory, relief, extent);
      await writeElevationIndex(outputDirectory, await indexGeoTiffs([demPath]));
    },
  };
  const fixture = {
    nodes: [...[SOUTH_WEST, NORTH_EAST].map((point) => ({ point, tags: {} })), ...nodes],
    ways: coastlines.map((points) => ({ points, tags: { natural: 'coastline' } })),
  };
  const { database, removeStorage } = await importFixture(fixture, [
    elevationStep,
    wayImportStep,
    baseMapImportStep,
  ]);
  afterAll(removeStorage);
  return async (point, zoom) => (await readAreaKinds(database, point, zoom)).includes('sea');
}

/** Runs north, so the sea lies east of it. */
const COAST = parsePoints('0,-8000 0,8000');
const createCoastRelief = (landElevationM) => (eastM) => (eastM < 0 ? landElevationM : 0);

describe('a coast that is cut at both ends', async () => {
  const capeCoast = parsePoints('0,-5000 0,-200 3000,0 0,200 0,5000');
  const isSea = await importCoast([capeCoast, createSquare([6000, 3000], 60)], (eastM, northM) => {
    const isMainland = eastM < 80 || Math.abs(northM) < 200 - eastM / 15;
    if (isMainland) return 20;
    if (Math.hypot(eastM - 700, northM - 3000) < 100) return 1;
    if (eastM > 25_000 && northM > 2000) return eastM < 25_060 ? 1 : 0;
    return eastM > 25_000 ? -2 : 0;
  });

  describe.each([9, 14])('at zoom %i', (zoom) => {
    it.each([
      ['off the coast', [1000, -3000]],
      ['north-east of a sharp cape', [3500, 1500]],
      ['south-east of a sharp cape', [3500, -1500]],
      ['far from any coast', [22_000, 0]],
    ])('has sea %s', async (_description, point) => {
      expect(await isSea(point, zoom)).toBe(true);
    });
  });

  it('has sea up to the coastline where the elevation model ends further out', async () => {
    expect(await isSea([3, -3000])).toBe(true);
  });

  it.each([
    ['the shore', [-3, -3000]],
    ['a cape', [1000, 0]],
    ['an islet that the elevation model lacks', [6000, 3000]],
    ['a low islet that the extract lacks', [700, 3000]],
    ['a foreign polder below sea level', [25_050, 0]],
    ['a foreign polder at 0 m behind a dike', [27_000, 4000]],
    ['the shore beyond the end of the coastline', [-20, 5500]],
  ])('has no sea on %s', async (_description, point) => {
    expect(await isSea(point)).toBe(false);
  });
});

describe.each([
  ['a reversed coastline', [COAST.toReversed()], createCoastRelief(0.5)],
  ['a reversed coastline of a polder', [COAST.toReversed()], createCoastRelief(-3)],
  ['a reversed coastline with no elevation', [COAST.toReversed()], () => NaN],
  [
    'a reversed coastline of a village at 0 m',
    [COAST.toReversed()],
    () => 0,
    [{ point: [-60, 0], tags: { place: 'village', name: 'Inland' } }],
  ],
  [
    'a reversed coastline of an island',
    [createSquare([-50, 0], 300).toReversed()],
    (eastM, northM) => (Math.hypot(eastM + 50, northM) < 200 ? 2 : 0),
  ],
  ['a coastline with a gap at 0 m', ['0,-8000 0,-900', '0,900 0,8000'].map(parsePoints), () => 0],
])('%s', async (_description, coastlines, relief, nodes) => {
  const isSea = await importCoast(coastlines, relief, nodes);

  it('leaves the land free of sea', async () => {
    expect(await isSea([-50, 0])).toBe(false);
  });
});
