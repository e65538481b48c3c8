import {
  createTourRecord,
  type TourRecord,
  type TourRecordInput,
} from '@forcella/core/tours/tourRecord';
import { describeTour } from '../description/describeTour';
import type { TourFacts } from '../description/tourFacts';
import { getOverallDifficulty } from './assessDifficulty';
import { isHighlight } from './landmarks';
import { getTourCategory } from './tourCategory';

export const OSM_TOUR_ID_PREFIX = 'osm-';

/** Creates the record of a mapped or a suggested tour. `id` is without the prefix. */
export function createOsmTour(
  { id, ...fields }: Pick<TourRecordInput, 'id' | 'source' | 'name' | 'routeNumber'>,
  facts: TourFacts,
): TourRecord {
  const landmarks = facts.visits.map(({ landmark }) => landmark);
  const highlights = new Set(landmarks.filter(isHighlight).map(({ name }) => name));
  const keywords = new Set([
    ...facts.pathNames,
    ...landmarks.flatMap(({ name, translations }) => [name, ...Object.values(translations ?? {})]),
  ]);
  return createTourRecord({
    ...fields,
    id: `${OSM_TOUR_ID_PREFIX}${id}`,
    category: getTourCategory(facts),
    description: describeTour(facts),
    activity: facts.activity,
    difficulty: facts.expertGrade ? 'hard' : getOverallDifficulty(facts),
    hasUngradedSections: facts.ungradedDistanceM > 0,
    startName: facts.start?.name,
    highlights: [...highlights],
    keywords: [...keywords].filter((keyword) => !highlights.has(keyword)),
    attribution: '© OpenStreetMap contributors',
    track: facts.track,
  });
}
