import type { TourFilters } from '../api/tourQuery';
import type { TourSummary } from '../api/tours';
import { containsCoordinate } from '../geometry/bounds';
import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import { findSpellings, getSearchTerms, matchesSpellings } from './searchText';
import { getTourRank, type SortPosition } from './tourOrder';

interface SearchableTour {
  tour: TourSummary;
  /** From `createSearchText`. */
  searchText: string;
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
    (!filters.bounds || containsCoordinate(filters.bounds, getTourStart(tour)))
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
    .filter(({ searchText }) => matchesSpellings(searchText, spellingGroups))
    .map(({ tour }) => ({
      tour,
      id: tour.id,
      sortKey: filters.near ? getDistanceM(filters.near, getTourStart(tour)) : getTourRank(tour),
    }))
    .filter((match) => !after || comparePositions(match, after) > 0)
    .sort(comparePositions);
}
