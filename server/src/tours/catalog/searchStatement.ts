import type { TourFilters, TourQuery } from '@forcella/core/api/tourQuery';
import { TOUR_PAGE_SIZE } from '@forcella/core/api/tours';
import { getTermSubstring } from '@forcella/core/tours/searchText';
import { parseCursor } from '@forcella/core/tours/tourOrder';
import type { QueryConfig } from 'pg';

/** Fills a page for filters that 1 tour in 50 passes. */
const ORDER_FIRST_ROW_COUNT = 1000;

/**
 * `orderFirst` filters the next `ORDER_FIRST_ROW_COUNT` tours of the result order, and may miss
 * later matches. `filterFirst` sorts every match. PostgreSQL cannot choose between them: distance,
 * ascent and duration are correlated, so it expects matches where there are none and scans all.
 */
export type SearchStrategy = 'orderFirst' | 'filterFirst';

/** Adds a parameter and returns its placeholder. */
type BindValue = (value: unknown) => string;

function getFilterConditions(filters: TourFilters, bindValue: BindValue): string[] {
  const [west, south, east, north] = filters.bounds ?? [];
  const limits = Object.entries({
    'distance_m >=': filters.minDistanceM,
    'distance_m <=': filters.maxDistanceM,
    'ascent_m >=': filters.minAscentM,
    'ascent_m <=': filters.maxAscentM,
    'duration_min <=': filters.maxDurationMin,
    'rating_avg >=': filters.minRating,
    'start_lon >=': west,
    'start_lon <=': east,
    'start_lat >=': south,
    'start_lat <=': north,
  });
  const selections = Object.entries({
    activity: filters.activities,
    difficulty: filters.difficulties,
  });
  return [
    ...limits
      .filter(([, limit]) => limit !== undefined)
      .map(([comparison, limit]) => `${comparison} ${bindValue(limit)}`),
    ...selections
      .filter(([, selection]) => selection?.length)
      .map(([column, selection]) => `${column} = ANY(${bindValue(selection)})`),
  ];
}

function getTextCondition(spellings: readonly string[], bindValue: BindValue): string {
  const patterns = spellings.map((spelling) => `%${getTermSubstring(spelling)}%`);
  return `search_text LIKE ANY(${bindValue(patterns)})`;
}

/** Selects a page and one more row. A tour must contain one spelling of each group. */
export function createSearchStatement(
  { filters, cursor }: TourQuery,
  spellingGroups: readonly string[][],
  strategy: SearchStrategy,
): QueryConfig {
  const values: unknown[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const { near } = filters;
  const sortKey = near
    ? `start_point <-> ST_MakePoint(${bindValue(near.lon)}, ${bindValue(near.lat)})::geography`
    : 'rank';
  const after = cursor ? parseCursor(cursor) : undefined;
  const cursorCondition = after
    ? `(${sortKey}, id) > (${bindValue(near ? after.sortKey : Math.round(after.sortKey))}, ${bindValue(after.id)})`
    : 'true';
  const filterCondition = [
    'true',
    ...getFilterConditions(filters, bindValue),
    ...spellingGroups.map((spellings) => getTextCondition(spellings, bindValue)),
  ].join(' AND ');

  const remaining = `SELECT *, ${sortKey} AS sort_key FROM tour_search WHERE ${cursorCondition}`;
  // OFFSET 0 keeps the planner from merging the subquery with the outer ORDER BY.
  const matches =
    strategy === 'orderFirst'
      ? `(${remaining} ORDER BY sort_key FETCH FIRST ${ORDER_FIRST_ROW_COUNT} ROWS WITH TIES) candidates
         WHERE ${filterCondition}`
      : `(${remaining} AND ${filterCondition} OFFSET 0) matches`;
  return {
    text: `SELECT id, sort_key AS "sortKey", summary
           FROM (SELECT id, sort_key FROM ${matches} ORDER BY sort_key, id LIMIT ${TOUR_PAGE_SIZE + 1}) page
           JOIN tours USING (id)
           ORDER BY sort_key, id`,
    values,
  };
}
