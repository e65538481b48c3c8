import { getDistanceM } from '@forcella/core/geometry/sphere';
import { readPlaceRecords } from '@forcella/dev/fake-server/memoryPlaceRepository';
import { SAMPLE_FILES } from '@forcella/dev/sample-region/sampleFiles';
import { parseTags } from '@forcella/test/builders/osm';
import { parsePoints } from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, expect, it } from 'vitest';
import { elevationImportStep } from '../elevation/elevationImportStep';
import { placeImportStep } from './placeImportStep';
import { createPlaceTileSource } from './placeTileSource';

const NODES = {
  '0,0': 'place=village name=Dorf',
  '900,0': 'place=hamlet name=Weiler',
  '500,10': 'highway=bus_stop name=Post',
  '530,-10': 'highway=bus_stop name=Post',
  '4000,0': 'highway=bus_stop name=Post',
  '0,3000': 'natural=peak name=Horn ele=2,345 m',
  '0,3500': 'natural=peak',
  '1010,1010': 'tourism=alpine_hut name=Haus',
};
const WAYS = {
  '1000,1000 1020,1000 1020,1020 1000,1020 1000,1000': 'tourism=alpine_hut name=Haus capacity=40',
  '0,100 0,1100': 'highway=path name=Steig',
  '0,1100 0,2100': 'highway=path name=Steig',
  '-500,0 -500,2000': 'aerialway=gondola name=Bahn',
  '0,-100 500,-100': 'highway=residential name=Gasse',
};
const { database, bounds, removeStorage } = await importFixture(
  {
    nodes: Object.entries(NODES).map(([point, tags]) => ({
      point: parsePoints(point)[0],
      tags: parseTags(tags),
    })),
    ways: Object.entries(WAYS).map(([points, tags]) => ({
      points: parsePoints(points),
      tags: parseTags(tags),
    })),
  },
  [elevationImportStep, placeImportStep],
  [SAMPLE_FILES.elevation],
);
afterAll(removeStorage);
const records = await readPlaceRecords(createPlaceTileSource(database), bounds);
const filterByName = (name) => records.filter((record) => record.name.local === name);

it('lists each named place once, and no street', () => {
  expect(
    records
      .map(({ name }) => name.local)
      .sort()
      .join(),
  ).toBe('Bahn,Dorf,Haus,Horn,Post,Post,Steig,Weiler');
});

it("keeps the details of a hut's building", () => {
  expect(filterByName('Haus')).toMatchObject([{ bedCount: 40, ele: expect.any(Number) }]);
});

it('gives a summit its mapped height and the nearest village', () => {
  expect(filterByName('Horn')).toMatchObject([{ ele: 2345, settlement: { local: 'Dorf' } }]);
});

it.each([
  ['Steig', 'its middle', [0, 1100]],
  ['Bahn', 'its valley station', [-500, 0]],
])('puts %s at %s', (name, _, point) => {
  expect(getDistanceM(filterByName(name)[0], createPoint(point))).toBeLessThan(5);
});
