import { DEFAULT_VIA_RADIUS_M, type TourFilters } from '@forcella/core/api/tourQuery';
import { TOUR_PAGE_SIZE } from '@forcella/core/api/tours';
import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { getTermSubstring } from '@forcella/core/tours/searchText';
import {
  CATEGORY_DISTANCE_OFFSET_M,
  CATEGORY_RANK_OFFSET,
  type SortPosition,
} from '@forcella/core/tours/tourOrder';
import type { QueryConfig } from 'pg';

/** Fills a page for filters that 1 tour in 25 passes. */
const ORDER_FIRST_ROW_COUNT = 500;
/** Radii, relative to the cursor's distance, within which the next nearest page is sought. */
const RADIUS_FACTORS = [1.05, 1.5];
/** Within a category, `getTourRank` counts down from a multiple of the offset. */
const CATEGORY_INDEX = `((rank + ${CATEGORY_RANK_OFFSET}) / ${CATEGORY_RANK_OFFSET})`;

interface TourSearch {
  filters: TourFilters;
  after?: SortPosition;
  /** A tour must contain one spelling of each group. */
  spellingGroups: readonly string[][];
}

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

/** Returns the box around a circle, or `undefined` if it holds a pole or the antimeridian. */
function getCircleBounds({ lat, lon }: Coordinate, radiusM: number): Bounds | undefined {
  const latRadiusDeg = radiusM / METERS_PER_DEGREE;
  const lonSine = Math.sin(latRadiusDeg * RADIANS_PER_DEGREE) / Math.cos(lat * RADIANS_PER_DEGREE);
  const lonRadiusDeg = Math.asin(lonSine) / RADIANS_PER_DEGREE;
  if (Math.abs(lat) + latRadiusDeg >= 90 || Math.abs(lon) + lonRadiusDeg > 180) return undefined;
  return [lon - lonRadiusDeg, lat - latRadiusDeg, lon + lonRadiusDeg, lat + latRadiusDeg];
}

function getViaConditions(filters: TourFilters, bindValue: BindValue): string[] {
  const { via, radiusM = DEFAULT_VIA_RADIUS_M } = filters;
  if (!via) return [];
  const isPassing = `ST_DWithin(line, ${bindPoint(via, bindValue)}, ${bindValue(radiusM)}, false)`;
  return [`id = ANY(ARRAY(SELECT id FROM tours WHERE ${isPassing}))`];
}

function bindPoint({ lat, lon }: Coordinate, bindValue: BindValue): string {
  return `ST_MakePoint(${bindValue(lon)}, ${bindValue(lat)})::geography`;
}

/** Splits the sort key of a search with `near`. A search with no cursor starts at 0. */
function splitSortKey(after?: SortPosition) {
  const sortKey = Math.max(0, after?.sortKey ?? 0);
  return {
    categoryIndex: Math.floor(sortKey / CATEGORY_DISTANCE_OFFSET_M),
    distanceM: sortKey % CATEGORY_DISTANCE_OFFSET_M,
  };
}

/** Selects the category of the cursor, by the predicate of its partial indexes. */
function getCategoryCondition({ after }: TourSearch): string {
  const maxRank = splitSortKey(after).categoryIndex * CATEGORY_RANK_OFFSET;
  return `rank BETWEEN ${maxRank - CATEGORY_RANK_OFFSET} AND ${maxRank}`;
}

function createClauses({ filters, after, spellingGroups }: TourSearch) {
  const values: unknown[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const { near, radiusM } = filters;
  const distance = near && `(start_point <-> ${bindPoint(near, bindValue)})`;
  const sortKey = near ? `${distance} + ${CATEGORY_INDEX} * ${CATEGORY_DISTANCE_OFFSET_M}` : 'rank';
  const afterKey = after && bindValue(near ? after.sortKey : Math.round(after.sortKey));
  const filterConditions = [
    ...getFilterConditions(filters, bindValue),
    ...getViaConditions(filters, bindValue),
    ...spellingGroups.map((spellings) => getTextCondition(spellings, bindValue)),
  ];
  if (near && radiusM !== undefined) {
    filterConditions.push(
      ...getFilterConditions({ bounds: getCircleBounds(near, radiusM) }, bindValue),
      `${distance} <= ${bindValue(radiusM)}`,
    );
  }
  return {
    values,
    bindValue,
    distance,
    sortKey,
    selectAll: `SELECT *, ${sortKey} AS sort_key FROM tour_search`,
    isAfterCursor: after ? `(${sortKey}, id) > (${afterKey}, ${bindValue(after.id)})` : 'true',
    isMatch: filterConditions.join(' AND ') || 'true',
  };
}

/** Selects a page of `matches` and one more row. */
function selectPage(matches: string, values: unknown[]): QueryConfig {
  const text = `
    SELECT id, sort_key AS "sortKey", summary
    FROM (SELECT id, sort_key FROM ${matches} ORDER BY sort_key, id LIMIT ${TOUR_PAGE_SIZE + 1}) page
    JOIN tours USING (id)
    ORDER BY sort_key, id`;
  return { text, values };
}

/** Filters the first tours of the result order. */
function createOrderFirstStatement(search: TourSearch): QueryConfig {
  const { values, distance, sortKey, selectAll, isAfterCursor, isMatch } = createClauses(search);
  // The first category has no offset. With the index's own order as key, the scan ends with the page.
  const nearestKey = splitSortKey(search.after).categoryIndex === 0 ? distance : sortKey;
  // A nearest-neighbour scan reads one category and cannot start at a cursor. Tours share starts.
  const candidates = search.filters.near
    ? `SELECT *, ${nearestKey} AS sort_key FROM tour_search WHERE ${getCategoryCondition(search)}
       ORDER BY ${distance} FETCH FIRST ${ORDER_FIRST_ROW_COUNT} ROWS WITH TIES`
    : `${selectAll} WHERE ${isAfterCursor} ORDER BY sort_key, id LIMIT ${ORDER_FIRST_ROW_COUNT}`;
  return selectPage(`(${candidates}) candidates WHERE ${isMatch} AND ${isAfterCursor}`, values);
}

/** Sorts every match, or only those of the cursor's category that are within `limits`. */
function createFilterFirstStatement(
  search: TourSearch,
  limits?: { bounds?: Bounds; maxSortKey: number },
): QueryConfig {
  // `limits` are at most `radiusM`, whose test would compute each distance a second time.
  const filters = limits
    ? { ...search.filters, bounds: limits.bounds, radiusM: undefined }
    : search.filters;
  const { values, bindValue, selectAll, isAfterCursor, isMatch } = createClauses({
    ...search,
    filters,
  });
  const isBelowMaxSortKey = limits ? `sort_key < ${bindValue(limits.maxSortKey)}` : 'true';
  const isInCategory = limits ? getCategoryCondition(search) : 'true';
  // OFFSET 0 keeps the planner from merging the subquery with the outer ORDER BY.
  const matches = `${selectAll} WHERE ${isInCategory} AND ${isMatch} AND ${isAfterCursor} OFFSET 0`;
  return selectPage(`(${matches}) matches WHERE ${isBelowMaxSortKey}`, values);
}

/**
 * Yields statements of growing cost. Each selects the start of the same page, and the last all of
 * it. PostgreSQL cannot choose among them: distance, ascent and duration are correlated, so it
 * expects matches where there are none, and scans the whole catalog in result order.
 */
export function* createSearchStatements(search: TourSearch): Generator<QueryConfig> {
  const { filters, after } = search;
  if (filters.near && after) {
    const { categoryIndex, distanceM } = splitSortKey(after);
    for (const factor of RADIUS_FACTORS) {
      const radiusM = Math.min(distanceM * factor, filters.radiusM ?? Infinity);
      const maxSortKey = categoryIndex * CATEGORY_DISTANCE_OFFSET_M + radiusM;
      const bounds = getCircleBounds(filters.near, radiusM);
      if (bounds) yield createFilterFirstStatement(search, { bounds, maxSortKey });
    }
  }
  if (!filters.via) yield createOrderFirstStatement(search);
  // With no radius or text, thousands can match, and one category needs fewer distances.
  if (filters.near && filters.radiusM === undefined && search.spellingGroups.length === 0)
    yield createFilterFirstStatement(search, { maxSortKey: Infinity });
  yield createFilterFirstStatement(search);
}
