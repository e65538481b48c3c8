import { getRoutingProfile } from '@forcella/core/model/activity';
import { createTourRecord, type TourRecord } from '@forcella/core/tours/tourRecord';
import type { ElevationModel } from '@forcella/server/elevation/elevationModel';
import { addElevations } from '@forcella/server/elevation/addElevations';
import { getGrades, getWayDifficulty } from '@forcella/server/routing/wayRules';
import { PLACES, type PlaceId } from '../../sample-region/network/places';
import type { SampleGraph } from '../sampleGraph';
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
  graph: SampleGraph,
  elevationModel: ElevationModel,
): Promise<TourRecord[]> {
  return Promise.all(
    SAMPLE_TOURS.map(async ({ via, rating, ...tour }, index) => {
      const profile = getRoutingProfile(tour.activity);
      const { line, ways } = traceItinerary(graph, via, profile);
      return createTourRecord({
        ...tour,
        id: `t${index + 1}`,
        track: (await addElevations(line, elevationModel)) ?? line,
        hasUngradedSections: ways.some(
          (way) => getGrades(getWayDifficulty(way), profile).hasUngradedSections,
        ),
        ratingAvg: rating?.[0],
        ratingCount: rating?.[1],
        startName: PLACES[via[0]][3],
        highlights: listHighlights(via),
      });
    }),
  );
}
