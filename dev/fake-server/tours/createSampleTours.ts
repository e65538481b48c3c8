import { getRoutingProfile } from '@forcella/core/model/activity';
import { createTourRecord, type TourRecord } from '@forcella/core/tours/tourRecord';
import { isUngraded } from '@forcella/core/ways/difficulty';
import type { ElevationModel } from '@forcella/server/elevation/elevationModel';
import { addElevations } from '@forcella/server/elevation/addElevations';
import { PLACES, type PlaceId } from '../../sample-region/network/places';
import type { SampleTileSources } from '../../sample-region/sampleFiles';
import { traceItinerary } from '../traceItinerary';
import { ALPINE_TOURS } from './alpineTours';
import { BIKE_TOURS } from './bikeTours';
import { HIKING_TOURS } from './hikingTours';
import { VALLEY_TOURS } from './valleyTours';

export const SAMPLE_TOURS = [...HIKING_TOURS, ...BIKE_TOURS, ...ALPINE_TOURS, ...VALLEY_TOURS];

function listHighlights(via: PlaceId[]): string[] {
  return [...new Set(via)].flatMap((id) => {
    const [kind, , , name] = PLACES[id];
    return kind === 'peak' || kind === 'hut' ? name : [];
  });
}

export function createSampleTours(
  tileSources: Pick<SampleTileSources, 'junctions'>,
  elevationModel: ElevationModel,
): Promise<TourRecord[]> {
  return Promise.all(
    SAMPLE_TOURS.map(async ({ via, rating, ...tour }, index) => {
      const profile = getRoutingProfile(tour.activity);
      const { line, ways } = await traceItinerary(tileSources, via, profile);
      return createTourRecord({
        ...tour,
        id: `t${index + 1}`,
        source: 'editorial',
        track: (await addElevations(line, elevationModel)) ?? line,
        hasUngradedSections: ways.some((way) => isUngraded(way, profile)),
        ratingAvg: rating?.[0],
        ratingCount: rating?.[1],
        startName: PLACES[via[0]][3],
        highlights: listHighlights(via),
        keywords: [...new Set(ways.flatMap(({ name }) => name ?? []))],
      });
    }),
  );
}
