import { mkdir } from 'node:fs/promises';
import { createRandom } from '@forcella/dev/sample-region/random';
import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createPoint } from '@forcella/test/builders/track';
import { importCoast } from '@forcella/test/database/importCoast';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { indexGeoTiffs, writeElevationIndex } from '../../elevation/elevationIndex';
import { getElevationDirectory } from '../../elevation/importedElevation';

const RUNS = { seed: 1, numRuns: 8, endOnFailure: true };
const BOX_RADIUS_M = 20_000;
/** In Web Mercator units. It covers the rounding of coordinates to 7 decimals. */
const TOLERANCE = 0.03;

const createBox = (radiusM) => [-radiusM, radiusM].map((offsetM) => [offsetM, offsetM]);

/** Land and sea are both at 0 m. The real step would also compute the shadow tiles. */
const seaLevelStep = {
  title: 'Indexing elevation',
  async runStep({ directory }) {
    const outputDirectory = getElevationDirectory(directory);
    await mkdir(outputDirectory);
    const [southWest, northEast] = createBox(BOX_RADIUS_M);
    const options = { southWest, northEast, cellWidthArcSec: 10 };
    const demPath = await writeElevationFile(outputDirectory, () => 0, options);
    await writeElevationIndex(outputDirectory, await indexGeoTiffs([demPath]));
  },
};

/** Returns a closed, counterclockwise ring. With many vertices, it has long and narrow inlets. */
function createStar(random, [eastM, northM], minRadiusM, maxRadiusM, vertexCount) {
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + random(0, 0.9))) / vertexCount;
    const radiusM = random(minRadiusM, maxRadiusM);
    return [eastM + radiusM * Math.cos(angle), northM + radiusM * Math.sin(angle)];
  });
  return [...vertices, vertices[0]];
}

function splitIntoWays(ring, segmentCount) {
  return Array.from({ length: Math.ceil((ring.length - 1) / segmentCount) }, (_, index) =>
    ring.slice(index * segmentCount, (index + 1) * segmentCount + 1),
  );
}

/** A mainland in the west and islands in the east. Both reach beyond the country and the extract. */
function generateCoast(random) {
  const mainland = createStar(random, [-30_000, 0], 26_000, 32_000, 900);
  const islands = Array.from({ length: 60 }, (_, index) => {
    const centre = [5000 + 4000 * (index % 5), -22_000 + 4000 * Math.floor(index / 5)];
    return createStar(random, centre, 5, random(10, 1900), 12);
  }).filter(() => random(0, 1) < 0.4);
  const border = createStar(random, [0, 0], 12_000, 19_000, Math.floor(random(8, 600)));
  const land = [mainland, ...islands];
  return {
    land,
    border,
    coastlines: land.flatMap((ring) => splitIntoWays(ring, Math.floor(random(2, 9)))),
    countries: [{ borders: splitIntoWays(border, 50) }],
    pathStarts: [[-5000, 0]],
    box: createBox(BOX_RADIUS_M),
  };
}

function formatPolygons(rings) {
  const coordinates = rings.map((ring) => [
    ring.map(createPoint).map(({ lat, lon }) => [lon, lat]),
  ]);
  return JSON.stringify({ type: 'MultiPolygon', coordinates });
}

/** Compares whole areas, so the result holds for every point. */
async function measureErrors(coast) {
  const { database, removeStorage } = await importCoast(coast, [seaLevelStep]);
  const { rows } = await database
    .query(
      `SELECT ST_Area(ST_Intersection(ST_Buffer(land, -${TOLERANCE}), sea)) AS "landAsSeaArea",
         ST_Area(ST_Difference(ST_Buffer(ST_Difference(country, land), -${TOLERANCE}), ST_Buffer(sea, ${TOLERANCE}))) AS "missingSeaArea"
       FROM ST_Transform(ST_GeomFromGeoJSON($1::text), 3857) land,
         ST_Transform(ST_GeomFromGeoJSON($2::text), 3857) country,
         (SELECT coalesce(ST_Union(geom), 'SRID=3857;POLYGON EMPTY') AS sea FROM map_areas WHERE kind = 'sea') areas`,
      [formatPolygons(coast.land), formatPolygons([coast.border])],
    )
    .finally(removeStorage);
  return rows[0];
}

const randomArbitrary = fc.noBias(fc.nat()).map(createRandom);

it('draws all the water inside a complete boundary, and no land', async () => {
  const property = fc.asyncProperty(randomArbitrary, async (random) => {
    const errors = await measureErrors(generateCoast(random));
    expect(errors).toEqual({ landAsSeaArea: 0, missingSeaArea: 0 });
  });
  await fc.assert(property, RUNS);
});

it('draws no land as sea when coastlines are reversed or missing', async () => {
  const property = fc.asyncProperty(randomArbitrary, async (random) => {
    const coast = generateCoast(random);
    const isInCountry = (way) => way.some((point) => Math.hypot(...point) < 12_000);
    const candidates = coast.coastlines.filter(isInCountry);
    const faultyWay = candidates[Math.floor(random(0, candidates.length))];
    const replacement = random(0, 1) < 0.5 ? [faultyWay.toReversed()] : [];
    const coastlines = coast.coastlines.flatMap((way) => (way === faultyWay ? replacement : [way]));
    expect((await measureErrors({ ...coast, coastlines })).landAsSeaArea).toBe(0);
  });
  await fc.assert(property, RUNS);
});

it('draws no land as sea when the extract cuts a boundary that the tool completes', async () => {
  const property = fc.asyncProperty(randomArbitrary, async (random) => {
    const errors = await measureErrors({
      ...generateCoast(random),
      box: [createBox(BOX_RADIUS_M)[0], [random(3000, 12_000), BOX_RADIUS_M]],
      cutArguments: ['--set-bounds', '--strategy=smart', '--option=types=any'],
    });
    expect(errors.landAsSeaArea).toBe(0);
  });
  await fc.assert(property, { ...RUNS, numRuns: 4 });
});
