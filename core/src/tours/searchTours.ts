import { DEFAULT_VIA_RADIUS_M, type TourFilters } from '../api/tourQuery';
import type { TourSummary } from '../api/tours';
import { containsCoordinate } from '../geometry/bounds';
import { createSegmentProjector } from '../geometry/segmentProjector';
import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import { findSpellings, getSearchTerms, matchesSpellings } from './searchText';
import {
  CATEGORY_DISTANCE_OFFSET_M,
  getCategoryIndex,
  getTourRank,
  type SortPosition,
} from './tourOrder';

interface SearchableTour {
  tour: TourSummary;
  /** From `createSearchText`. */
  searchText: string;
  /** The exact line. Without it, `via` is checked against the outline. */
  line?: readonly Coordinate[];
}

export function getTourStart({ startLat, startLon }: TourSummary): Coordinate {
  return { lat: startLat, lon: startLon };
}

function isInRange(value: number, min = 0, max = Infinity): boolean {
  return value >= min && value <= max;
}

function isSelected<Value>(value: Value, selection: readonly Value[] = []): boolean {
  return selection.length === 0 || selection.includes(value);
}

function matchesFilters(tour: TourSummary, filters: TourFilters): boolean {
  return (
    isSelected(tour.activity, filters.activities) &&
    isSelected(tour.difficulty, filters.difficulties) &&
    isInRange(tour.distanceM, filters.minDistanceM, filters.maxDistanceM) &&
    isInRange(tour.ascentM, filters.minAscentM, filters.maxAscentM) &&
    isInRange(tour.durationMin, 0, filters.maxDurationMin) &&
    isInRange(tour.ratingAvg, filters.minRating) &&
    (!filters.near ||
      isInRange(getDistanceM(filters.near, getTourStart(tour)), 0, filters.radiusM)) &&
    (!filters.bounds || containsCoordinate(filters.bounds, getTourStart(tour)))
  );
}

function matchesVia(line: readonly Coordinate[], filters: TourFilters): boolean {
  const { via, radiusM = DEFAULT_VIA_RADIUS_M } = filters;
  if (!via) return true;
  const project = createSegmentProjector(via);
  return line.some(
    (point, index) => index > 0 && project(line[index - 1], point).offsetM <= radiusM,
  );
}

function getSortKey(tour: TourSummary, { near }: TourFilters): number {
  if (!near) return getTourRank(tour);
  return (
    getCategoryIndex(tour) * CATEGORY_DISTANCE_OFFSET_M + getDistanceM(near, getTourStart(tour))
  );
}

function comparePositions(first: SortPosition, second: SortPosition): number {
  if (first.sortKey !== second.sortKey) return first.sortKey - second.sortKey;
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** Filters and orders tours in memory, with the same result as the server's catalog. */
export function searchTours(
  candidates: readonly SearchableTour[],
  filters: TourFilters,
  after?: SortPosition,
): (SortPosition & { tour: TourSummary })[] {
  const allSearchText = candidates.map(({ searchText }) => searchText).join('');
  const spellingGroups = getSearchTerms(filters.text).map((term) =>
    findSpellings(term, allSearchText),
  );
  return candidates
    .filter(({ tour }) => matchesFilters(tour, filters))
    .filter(({ tour, line = tour.outline }) => matchesVia(line, filters))
    .filter(({ searchText }) => matchesSpellings(searchText, spellingGroups))
    .map(({ tour }) => ({
      tour,
      id: tour.id,
      sortKey: getSortKey(tour, filters),
    }))
    .filter((match) => !after || comparePositions(match, after) > 0)
    .sort(comparePositions);
}
