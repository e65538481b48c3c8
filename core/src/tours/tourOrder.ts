import { TOUR_PAGE_SIZE, type TourPage, type TourSummary } from '../api/tours';

/** A rating counts as if it had this many more votes of `PRIOR_RATING`. */
const PRIOR_RATING_COUNT = 5;
const PRIOR_RATING = 3;
const MAX_COUNTED_HIGHLIGHTS = 9;

/** Results are ordered by ascending `sortKey`, then `id`. The key is a rank or a distance. */
export interface SortPosition {
  sortKey: number;
  id: string;
}

/** Returns an integer that is lowest for the best rated tour. More highlights break a tie. */
export function getTourRank(
  tour: Pick<TourSummary, 'ratingAvg' | 'ratingCount' | 'highlights'>,
): number {
  const { ratingAvg, ratingCount, highlights } = tour;
  const weightedRating =
    (ratingAvg * ratingCount + PRIOR_RATING * PRIOR_RATING_COUNT) /
    (ratingCount + PRIOR_RATING_COUNT);
  const ratingScore = Math.round(weightedRating * 1000) * (MAX_COUNTED_HIGHLIGHTS + 1);
  return -ratingScore - Math.min(highlights.length, MAX_COUNTED_HIGHLIGHTS);
}

/** Reads a cursor that `tourQuerySchema` has accepted. */
export function parseCursor(cursor: string): SortPosition {
  const [sortKey, id] = cursor.split('~');
  return { sortKey: Number(sortKey), id };
}

/** Returns the first page of ordered `matches`. One match beyond it shows that more follow. */
export function createTourPage(
  matches: readonly (SortPosition & { tour: TourSummary })[],
): TourPage {
  const tours = matches.slice(0, TOUR_PAGE_SIZE).map(({ tour }) => tour);
  if (matches.length <= TOUR_PAGE_SIZE) return { tours, nextCursor: null };
  const { sortKey, id } = matches[TOUR_PAGE_SIZE - 1];
  return { tours, nextCursor: `${sortKey}~${id}` };
}
