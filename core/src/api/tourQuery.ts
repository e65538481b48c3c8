import { z } from 'zod';
import { boundsSchema } from '../geometry/schemas';
import { ACTIVITIES, type Activity } from '../model/activity';
import type { Bounds } from '../model/bounds';
import type { Language } from '../model/language';
import type { Coordinate } from '../model/track';
import {
  coordinateParameterSchema,
  createListSchema,
  createParameterSchema,
  formatCoordinateParameter,
  formatQueryString,
  formatTextParameter,
  languageParameterSchema,
  numberListSchema,
  numberSchema,
  textParameterSchema,
} from './queryParameters';
import { DIFFICULTIES, MAX_RATING, type Difficulty } from './tours';

export const DEFAULT_VIA_RADIUS_M = 150;
const MAX_VIA_RADIUS_M = 5000;

/** Limits are inclusive. An absent value or an empty list does not filter. */
export interface TourFilters {
  text?: string;
  activities?: readonly Activity[];
  difficulties?: readonly Difficulty[];
  minDistanceM?: number;
  maxDistanceM?: number;
  minAscentM?: number;
  maxAscentM?: number;
  maxDurationMin?: number;
  minRating?: number;
  /** Orders each category by the distance of the start. Excludes `bounds` and `via`. */
  near?: Coordinate;
  /** The area in which a tour must start. */
  bounds?: Bounds;
  /** A point that the tour must pass. */
  via?: Coordinate;
  /** How far the start may lie from `near`, or the line from `via`. */
  radiusM?: number;
}

export interface TourQuery {
  filters: TourFilters;
  language: Language;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
}

const limitSchema = createParameterSchema(numberSchema.pipe(z.number().min(0)));

/** Parses the query parameters of `GET /tours`. */
export const tourQuerySchema = z
  .strictObject({
    activity: createParameterSchema(createListSchema(z.array(z.enum(ACTIVITIES)))),
    difficulty: createParameterSchema(createListSchema(z.array(z.enum(DIFFICULTIES)))),
    distMin: limitSchema,
    distMax: limitSchema,
    ascMin: limitSchema,
    ascMax: limitSchema,
    durMax: limitSchema,
    ratingMin: createParameterSchema(numberSchema.pipe(z.number().min(0).max(MAX_RATING))),
    near: coordinateParameterSchema,
    via: coordinateParameterSchema,
    radius: limitSchema,
    bbox: createParameterSchema(
      numberListSchema
        .pipe(boundsSchema)
        .refine(([west, south, east, north]) => west <= east && south <= north, 'must be w,s,e,n'),
    ),
    q: textParameterSchema,
    lang: languageParameterSchema,
    cursor: createParameterSchema(
      z.string().regex(/^-?\d{1,9}(\.\d+)?(e-\d{1,2})?~[\w-]{1,64}$/, 'must be a nextCursor value'),
    ),
  })
  .refine(({ near, bbox }) => !near || !bbox, 'near and bbox must not be combined')
  .refine(({ near, via }) => !near || !via, 'near and via must not be combined')
  .refine(
    ({ near, via, radius }) => radius === undefined || near || via,
    'radius needs near or via',
  )
  .refine(
    ({ via, radius = 0 }) => !via || radius <= MAX_VIA_RADIUS_M,
    `radius must be at most ${MAX_VIA_RADIUS_M} with via`,
  )
  .transform((parameters): TourQuery => ({
    filters: {
      text: parameters.q,
      activities: parameters.activity,
      difficulties: parameters.difficulty,
      minDistanceM: parameters.distMin,
      maxDistanceM: parameters.distMax,
      minAscentM: parameters.ascMin,
      maxAscentM: parameters.ascMax,
      maxDurationMin: parameters.durMax,
      minRating: parameters.ratingMin,
      near: parameters.near,
      via: parameters.via,
      radiusM: parameters.radius,
      bounds: parameters.bbox,
    },
    language: parameters.lang,
    cursor: parameters.cursor,
  }));

/** Returns the query string that `tourQuerySchema` parses, without the question mark. */
export function formatTourQuery({ filters, language, cursor }: TourQuery): string {
  return formatQueryString({
    activity: filters.activities?.join(),
    difficulty: filters.difficulties?.join(),
    distMin: filters.minDistanceM,
    distMax: filters.maxDistanceM,
    ascMin: filters.minAscentM,
    ascMax: filters.maxAscentM,
    durMax: filters.maxDurationMin,
    ratingMin: filters.minRating,
    near: formatCoordinateParameter(filters.near),
    via: formatCoordinateParameter(filters.via),
    radius: filters.radiusM,
    bbox: filters.bounds?.join(),
    q: formatTextParameter(filters.text),
    lang: language,
    cursor,
  });
}
