import { languageParameterSchema } from '@forcella/core/api/queryParameters';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { localizeTour, type TourRecord } from '@forcella/core/tours/tourRecord';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { openTerrain } from '@forcella/server/terrain/openTerrain';
import { createTileCache } from '@forcella/server/tiles/tileCache';
import { collectTourAttributes } from '@forcella/server/tours/description/collectTourAttributes';
import { nameSuggestedTour } from '@forcella/server/tours/description/tourNames';
import { createOsmTour } from '@forcella/server/tours/osm/createOsmTour';
import type { TourLandmark } from '@forcella/server/tours/osm/landmarks';
import type { Page } from 'playwright-core';
import { readSampleTiles } from '../fake-server/sampleTiles';
import { traceItinerary } from '../fake-server/traceItinerary';
import { PLACES, type PlaceId } from '../sample-region/network/places';
import { readSamplePlaces } from '../sample-region/readSamplePlaces';
import { SAMPLE_FILES } from '../sample-region/sampleFiles';

const VIA: PlaceId[] = ['stOswin', 'chapel', 'larchHut', 'oswinView', 'oswinSouth', 'stOswin'];

function createLandmark(id: PlaceId, kind: TourLandmark['kind']): TourLandmark {
  const { lat, lon } = readSamplePlaces()[id];
  return { id, kind, name: PLACES[id][3] ?? '', lat, lon, ele: null, areaM2: 0 };
}

/** Names and describes a loop through the sample region with the import's own functions. */
async function createSuggestedTour(): Promise<TourRecord> {
  const { line, ways } = await traceItinerary(await readSampleTiles(), VIA, 'hike');
  const segments = ways.map((attributes, index) => {
    const [from, to] = line.slice(index, index + 2);
    return { from, to, distanceM: getDistanceM(from, to), way: { attributes } };
  });
  const hut = createLandmark('larchHut', 'hut');
  const landmarks = [
    hut,
    createLandmark('stOswin', 'town'),
    createLandmark('oswinView', 'viewpoint'),
  ];
  const terrain = openTerrain(await indexGeoTiffs([SAMPLE_FILES.elevation]), createTileCache());
  const attributes = await collectTourAttributes(
    { activity: 'hiking', segments, landmarks },
    terrain.elevationModel,
  );
  if (!attributes)
    throw new Error(`VIA must lie within the elevation data, received ${VIA.join()}`);
  const name = nameSuggestedTour(attributes, hut, true);
  return createOsmTour({ id: 'suggestion', source: 'suggested', name }, attributes);
}

/** Replaces the sample catalog, whose tours are all editorial, with one suggested tour. */
export async function serveSuggestedTour(page: Page): Promise<void> {
  const record = await createSuggestedTour();
  await page.route(/\/tours[/?]/, (route) => {
    const { pathname, searchParams } = new URL(route.request().url());
    const tour = localizeTour(record, languageParameterSchema.parse(searchParams.get('lang')));
    const json = pathname.endsWith(record.id) ? tour : { tours: [tour], nextCursor: null };
    return route.fulfill({ json });
  });
}
