import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parsePoints } from '@forcella/test/builders/progress';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { createPoint } from '@forcella/test/builders/track';
import { importFixture } from '@forcella/test/database/importFixture';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { expect, it, onTestFinished } from 'vitest';
import { wayImportStep } from '../../ways/wayImportStep';
import { baseMapImportStep } from '../baseMapImportStep';

const FIXTURE = {
  nodes: [{ point: [20_000, 5000], tags: {} }],
  ways: [
    { points: parsePoints('-2000,-5000 -2000,0'), tags: { highway: 'path' } },
    // This coastline is reversed.
    { points: parsePoints('0,5000 0,-5000'), tags: { natural: 'coastline' } },
  ],
};

async function importSeaFile(text) {
  const seaPath = join(await createTemporaryDirectory(), 'water.geojson');
  await writeFile(seaPath, text);
  const region = await importFixture(FIXTURE, [wayImportStep, baseMapImportStep], [], seaPath);
  onTestFinished(region.removeStorage);
  return region.database;
}

function formatPolygon(...rings) {
  const coordinates = rings.map((ring) =>
    ring.map((point) => createPoint(point)).map(({ lat, lon }) => [lon, lat]),
  );
  return JSON.stringify({
    type: 'Feature',
    properties: { x: 1 },
    geometry: { type: 'Polygon', coordinates },
  });
}

it('draws exactly the polygons of the file, with no elevation and whatever the coastlines say', async () => {
  const database = await importSeaFile(
    formatPolygon(createSquare([50_000, 0], 100_000), createSquare([5000, 0], 100)),
  );
  const kinds = [-50, 50, 5000, 19_000].map((eastM) => readAreaKinds(database, [eastM, 0]));
  expect(await Promise.all(kinds)).toEqual([[], ['sea'], [], ['sea']]);
});

it('rejects land polygons', async () => {
  await expect(importSeaFile(formatPolygon(createSquare([-50_000, 0], 100_000)))).rejects.toThrow(
    '--sea must hold water polygons',
  );
});

it('rejects a file that GDAL cannot read', async () => {
  await expect(importSeaFile('<html>')).rejects.toThrow('Cannot read --sea');
});
