import { TOUR_CATEGORIES, TOUR_PAGE_SIZE, type TourPage, type TourSummary } from '../api/tours';
import { omitNearDuplicates } from './omitNearDuplicates';

/** A rating counts as if it had this many more votes of `PRIOR_RATING`. */
const PRIOR_RATING_COUNT = 5;
const PRIOR_RATING = 3;
const MAX_COUNTED_HIGHLIGHTS = 9;
/** What one category adds to a rank, or to a distance. Each exceeds every value within a category. */
export const CATEGORY_RANK_OFFSET = 100_000;
export const CATEGORY_DISTANCE_OFFSET_M = 100_000_000;

/** Results are ordered by ascending `sortKey`, then `id`. The key is a rank or a distance. */
export interface SortPosition {
  sortKey: number;
  id: string;
}

export function getCategoryIndex({ category = 'dayTour' }: Pick<TourSummary, 'category'>): number {
  return TOUR_CATEGORIES.indexOf(category);
}

/** Returns an integer that orders by category, then by best rating, then by most highlights. */
export function getTourRank(
  tour: Pick<TourSummary, 'category' | 'ratingAvg' | 'ratingCount' | 'highlights'>,
): number {
  const { ratingAvg, ratingCount, highlights } = tour;
  const weightedRating =
    (ratingAvg * ratingCount + PRIOR_RATING * PRIOR_RATING_COUNT) /
    (ratingCount + PRIOR_RATING_COUNT);
  const ratingScore = Math.round(weightedRating * 1000) * (MAX_COUNTED_HIGHLIGHTS + 1);
  const highlightScore = Math.min(highlights.length, MAX_COUNTED_HIGHLIGHTS);
  return getCategoryIndex(tour) * CATEGORY_RANK_OFFSET - ratingScore - highlightScore;
}

/** Reads a cursor that `tourQuerySchema` has accepted. */
export function parseCursor(cursor: string): SortPosition {
  const [sortKey, id] = cursor.split('~');
  return { sortKey: Number(sortKey), id };
}

/** Returns the first page of ordered `matches`. One match beyond it shows that more follow. */
export function createTourPage(
  matches: readonly (SortPosition & { tour: TourSummary })[],
  queryText?: string,
): TourPage {
  const pageTours = matches.slice(0, TOUR_PAGE_SIZE).map(({ tour }) => tour);
  const tours = omitNearDuplicates(pageTours, queryText);
  if (matches.length <= TOUR_PAGE_SIZE) return { tours, nextCursor: null };
  const { sortKey, id } = matches[TOUR_PAGE_SIZE - 1];
  return { tours, nextCursor: `${sortKey}~${id}` };
}
