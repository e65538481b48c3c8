import { OSM_ATTRIBUTION } from '@forcella/core/map-style/sources';
import {
  createTourRecord,
  type TourRecord,
  type TourRecordInput,
} from '@forcella/core/tours/tourRecord';
import { describeTour } from '../description/describeTour';
import type { TourAttributes } from '../description/tourAttributes';
import { getOverallDifficulty } from './assessDifficulty';
import { isHighlight } from './landmarks';
import { getTourCategory } from './tourCategory';

export const OSM_TOUR_ID_PREFIX = 'osm-';

/** Creates the record of a mapped or a suggested tour. `id` is without the prefix. */
export function createOsmTour(
  { id, ...fields }: Pick<TourRecordInput, 'id' | 'source' | 'name' | 'routeNumber'>,
  attributes: TourAttributes,
): TourRecord {
  const landmarks = attributes.visits.map(({ landmark }) => landmark);
  const highlights = new Set(landmarks.filter(isHighlight).map(({ name }) => name));
  const keywords = new Set([
    ...attributes.pathNames,
    ...landmarks.flatMap(({ name, translations }) => [name, ...Object.values(translations ?? {})]),
  ]);
  return createTourRecord({
    ...fields,
    id: `${OSM_TOUR_ID_PREFIX}${id}`,
    category: getTourCategory(attributes),
    description: describeTour(attributes),
    activity: attributes.activity,
    difficulty: attributes.expertGrade ? 'hard' : getOverallDifficulty(attributes),
    hasUngradedSections: attributes.ungradedDistanceM > 0,
    startName: attributes.start?.name,
    highlights: [...highlights],
    keywords: [...keywords].filter((keyword) => !highlights.has(keyword)),
    attribution: OSM_ATTRIBUTION,
    track: attributes.track,
  });
}
