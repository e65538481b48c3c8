import { z } from 'zod';
import type { Bounds } from '../geometry/bounds';
import { boundsSchema, latSchema, lonSchema } from '../geometry/schemas';
import { ACTIVITIES, type Activity } from '../model/activity';
import { LANGUAGES, type Language } from '../model/language';
import type { Coordinate } from '../model/track';
import { DIFFICULTIES, MAX_RATING, type Difficulty } from './tours';

export const MAX_SEARCH_TEXT_LENGTH = 100;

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

/** An optional parameter. An empty one counts as unset. */
function createParameterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** Accepts comma-separated values, or the array of a repeated parameter. */
function createListSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? value.split(',') : value), schema);
}

const numberSchema = z
  .string()
  .regex(/^-?\d{1,9}(\.\d+)?(e-\d{1,2})?$/, 'must be a number')
  .transform(Number);
const numberListSchema = createListSchema(z.array(numberSchema));
const limitSchema = createParameterSchema(numberSchema.pipe(z.number().min(0)));

export const languageParameterSchema = createParameterSchema(z.enum(LANGUAGES)).transform(
  (language) => language ?? 'en',
);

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
    near: createParameterSchema(numberListSchema.pipe(z.tuple([latSchema, lonSchema]))),
    bbox: createParameterSchema(
      numberListSchema
        .pipe(boundsSchema)
        .refine(([west, south, east, north]) => west <= east && south <= north, 'must be w,s,e,n'),
    ),
    q: createParameterSchema(z.string().max(MAX_SEARCH_TEXT_LENGTH)),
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
      near: parameters.near && { lat: parameters.near[0], lon: parameters.near[1] },
      bounds: parameters.bbox,
    },
    language: parameters.lang,
    cursor: parameters.cursor,
  }));

/** Returns the query string that `tourQuerySchema` parses, without the question mark. */
export function formatTourQuery({ filters, language, cursor }: TourQuery): string {
  const parameters = {
    activity: filters.activities?.join(),
    difficulty: filters.difficulties?.join(),
    distMin: filters.minDistanceM,
    distMax: filters.maxDistanceM,
    ascMin: filters.minAscentM,
    ascMax: filters.maxAscentM,
    durMax: filters.maxDurationMin,
    ratingMin: filters.minRating,
    near: filters.near && `${filters.near.lat},${filters.near.lon}`,
    bbox: filters.bounds?.join(),
    // encodeURIComponent throws on half a surrogate pair, which a length limit can leave.
    q: filters.text?.replace(/[\ud800-\udfff]/g, '').trim(),
    lang: language,
    cursor,
  };
  return Object.entries(parameters)
    .flatMap(([name, value = '']) => (value === '' ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
