import { z } from 'zod';
import type { Bounds } from '../geometry/bounds';
import { boundsSchema } from '../geometry/schemas';
import { ACTIVITIES, type Activity } from '../model/activity';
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
  /** Orders tours by the distance of their start, instead of by rank. Excludes `bounds`. */
  near?: Coordinate;
  /** The area in which a tour must start. */
  bounds?: Bounds;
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
    bbox: filters.bounds?.join(),
    q: formatTextParameter(filters.text),
    lang: language,
    cursor,
  });
}
