/**
 * Usage: SERVER_URL=... tsx dev/checks/checkPlaceRecall.ts REGION.osm.pbf
 *
 * Searches each named peak, saddle, hut and village of the extract by its name without accents, from
 * the centre of the region. osmium lists them, so that a place that the import lost counts as missed.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getPlacesPath, placeListSchema } from '@forcella/core/api/places';
import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { createHttpClient } from '@forcella/mobile/src/api/httpClient';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import type { FeatureCollection, MultiPolygon, Point } from 'geojson';

const MIN_RECALL = 0.95;
const RESULT_COUNT = 3;
const MAX_OFFSET_M = 300;
const FILTERS_BY_KIND = {
  peak: 'n/natural=peak',
  saddle: 'n/natural=saddle',
  hut: 'tourism=alpine_hut',
  village: 'n/place=village',
};

const osmPath = process.argv.at(2);
const serverUrl = process.env.SERVER_URL;
if (!osmPath || !serverUrl) throw new Error('SERVER_URL and the path of an extract are required');

function listNamedFeatures(path: string, filter: string) {
  const directory = mkdtempSync(join(tmpdir(), 'forcella-'));
  const filteredPath = join(directory, 'filtered.osm.pbf');
  execFileSync('osmium', ['tags-filter', '--remove-tags', '-o', filteredPath, path, filter]);
  const output = execFileSync(
    'osmium',
    ['export', '-f', 'geojson', '--geometry-types=point,polygon', filteredPath],
    { maxBuffer: Infinity },
  );
  rmSync(directory, { recursive: true });
  const { features } = JSON.parse(output.toString()) as FeatureCollection<
    Point | MultiPolygon,
    { name?: string }
  >;
  return features.flatMap(({ properties: { name }, geometry }) => {
    const [lon, lat] = geometry.coordinates.flat(3);
    return name === undefined ? [] : { name, lat, lon };
  });
}

const http = createHttpClient({ config: { ...createFakeServices().config, serverUrl }, fetch });
const near = getBoundsCenter((await http.getJson('/info', serverInfoSchema)).bounds);
let featureCount = 0;
let foundCount = 0;
for (const [kind, filter] of Object.entries(FILTERS_BY_KIND)) {
  for (const feature of listNamedFeatures(osmPath, filter)) {
    const text = feature.name
      .normalize('NFD')
      .replace(/\p{Mark}/gu, '')
      .replaceAll('ß', 'ss');
    const { places } = await http.getJson(
      getPlacesPath({ text, near, language: 'en' }),
      placeListSchema,
    );
    const isFound = places
      .slice(0, RESULT_COUNT)
      .some((place) => place.kind === kind && getDistanceM(place, feature) <= MAX_OFFSET_M);
    featureCount++;
    if (isFound) foundCount++;
    else console.log(`Missed the ${kind} ${feature.name} at ${feature.lat},${feature.lon}`);
  }
}
console.log(`${foundCount} of ${featureCount} places are among the first ${RESULT_COUNT} results`);
if (!(foundCount / featureCount >= MIN_RECALL)) process.exitCode = 1;
