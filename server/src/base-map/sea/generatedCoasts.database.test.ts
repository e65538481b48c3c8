import { createRandom } from '@forcella/dev/sample-region/random';
import { createPoint } from '@forcella/test/builders/track';
import { importCoast } from '@forcella/test/database/importCoast';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const SOUTH_WEST = [-20_000, -20_000];
const NORTH_EAST = [20_000, 20_000];
/** In Web Mercator units. It covers the rounding of coordinates to 7 decimals. */
const TOLERANCE = 0.03;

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
    box: [SOUTH_WEST, NORTH_EAST],
  };
}

function formatPolygons(rings) {
  const coordinates = rings.map((ring) => [
    ring.map(createPoint).map(({ lat, lon }) => [lon, lat]),
  ]);
  return JSON.stringify({ type: 'MultiPolygon', coordinates });
}

/** Compares whole areas, so the result holds for every point. */
async function measureErrors(storage, coast) {
  const { database } = await importCoast(storage, coast);
  const { rows } = await database
    .query(
      `SELECT ST_Area(ST_Intersection(ST_Buffer(land, -${TOLERANCE}), sea)) AS "landAsSeaArea",
         ST_Area(ST_Difference(ST_Buffer(ST_Difference(country, land), -${TOLERANCE}), ST_Buffer(sea, ${TOLERANCE}))) AS "missingSeaArea"
       FROM ST_Transform(ST_GeomFromGeoJSON($1::text), 3857) land,
         ST_Transform(ST_GeomFromGeoJSON($2::text), 3857) country,
         (SELECT coalesce(ST_Union(geom), 'SRID=3857;POLYGON EMPTY') AS sea FROM map_areas WHERE kind = 'sea') areas`,
      [formatPolygons(coast.land), formatPolygons([coast.border])],
    )
    .finally(() => database.end());
  return rows[0];
}

/** All runs import into one database, which saves setting up PostGIS for each. */
async function assertProperty(numRuns, checkRun) {
  const storage = await createTemporaryStorage();
  const property = fc.asyncProperty(fc.noBias(fc.nat()), (seed) =>
    checkRun(storage, createRandom(seed)),
  );
  await fc
    .assert(property, { seed: 1, numRuns, endOnFailure: true })
    .finally(storage.removeStorage);
}

it.concurrent('draws all the water inside a complete boundary, and no land', async () => {
  await assertProperty(8, async (storage, random) => {
    const errors = await measureErrors(storage, generateCoast(random));
    expect(errors).toEqual({ landAsSeaArea: 0, missingSeaArea: 0 });
  });
});

it.concurrent('draws no land as sea when coastlines are reversed or missing', async () => {
  await assertProperty(8, async (storage, random) => {
    const coast = generateCoast(random);
    const isInCountry = (way) => way.some((point) => Math.hypot(...point) < 12_000);
    const candidates = coast.coastlines.filter(isInCountry);
    const faultyWay = candidates[Math.floor(random(0, candidates.length))];
    const replacement = random(0, 1) < 0.5 ? [faultyWay.toReversed()] : [];
    const coastlines = coast.coastlines.flatMap((way) => (way === faultyWay ? replacement : [way]));
    expect((await measureErrors(storage, { ...coast, coastlines })).landAsSeaArea).toBe(0);
  });
});

it.concurrent('draws no land as sea when the cutting tool completes a boundary', async () => {
  await assertProperty(4, async (storage, random) => {
    const errors = await measureErrors(storage, {
      ...generateCoast(random),
      box: [SOUTH_WEST, [random(3000, 12_000), NORTH_EAST[1]]],
      cutArguments: ['--set-bounds', '--strategy=smart', '--option=types=any'],
    });
    expect(errors.landAsSeaArea).toBe(0);
  });
});
