import { z } from 'zod';
import { coordinateSchema } from '../geometry/schemas';
import type { Language } from '../model/language';
import { PLACE_KINDS } from '../model/placeKind';
import type { Coordinate } from '../model/track';
import {
  coordinateParameterSchema,
  formatCoordinateParameter,
  formatQueryString,
  formatTextParameter,
  languageParameterSchema,
  textParameterSchema,
} from './queryParameters';

export const MAX_PLACE_COUNT = 20;

/** A value that is not known is absent. */
export const placeSchema = coordinateSchema.extend({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  /** Whole metres. */
  ele: z.number().optional(),
  /** The name of a nearby village or town. */
  settlement: z.string().optional(),
  phone: z.string().optional(),
  /** An `http` or `https` URL. */
  website: z
    .string()
    .regex(/^https?:\/\//)
    .optional(),
  /** The opening times as mapped, such as `Jun-Oct`. */
  season: z.string().optional(),
  bedCount: z.int().optional(),
  hasWinterRoom: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ places: z.array(placeSchema) });

export interface PlaceQuery {
  text: string;
  near?: Coordinate;
  language: Language;
}

/** Parses the query parameters of `GET /places`. */
export const placeQuerySchema = z
  .strictObject({
    q: textParameterSchema,
    near: coordinateParameterSchema,
    lang: languageParameterSchema,
  })
  .transform(({ q = '', near, lang }): PlaceQuery => ({ text: q, near, language: lang }));

export function getPlacesPath({ text, near, language }: PlaceQuery): string {
  const parameters = {
    q: formatTextParameter(text),
    near: formatCoordinateParameter(near),
    lang: language,
  };
  return `/places?${formatQueryString(parameters)}`;
}
