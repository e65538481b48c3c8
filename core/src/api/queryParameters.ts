import { z } from 'zod';
import { latSchema, lonSchema } from '../geometry/schemas';
import { LANGUAGES } from '../model/language';
import type { Coordinate } from '../model/track';

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** An optional parameter. An empty one counts as unset. */
export function createParameterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** Accepts comma-separated values, or the array of a repeated parameter. */
export function createListSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? value.split(',') : value), schema);
}

export const numberSchema = z
  .string()
  .regex(/^-?\d{1,9}(\.\d+)?(e-\d{1,2})?$/, 'must be a number')
  .transform(Number);
export const numberListSchema = createListSchema(z.array(numberSchema));

export const languageParameterSchema = createParameterSchema(z.enum(LANGUAGES)).transform(
  (language) => language ?? 'en',
);

export const textParameterSchema = createParameterSchema(z.string().max(MAX_SEARCH_TEXT_LENGTH));
export const coordinateParameterSchema = createParameterSchema(
  numberListSchema.pipe(z.tuple([latSchema, lonSchema])).transform(([lat, lon]) => ({ lat, lon })),
);

export function formatCoordinateParameter(coordinate?: Coordinate): string | undefined {
  return coordinate && `${coordinate.lat},${coordinate.lon}`;
}

/** encodeURIComponent throws on half a surrogate pair, which a length limit can leave. */
export function formatTextParameter(text?: string): string | undefined {
  return text?.replace(/[\ud800-\udfff]/g, '').trim();
}

/** Omits empty values and the question mark. */
export function formatQueryString(parameters: Record<string, string | number | undefined>): string {
  return Object.entries(parameters)
    .flatMap(([name, value = '']) => (value === '' ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
