import { z } from 'zod';
import { coordinateSchema, latSchema, lonSchema } from '../geometry/schemas';
import { ACTIVITIES } from '../model/activity';

/** In ascending order. */
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** In the order of the list. A `duplicate` is a mapped route that runs along another tour. */
export const TOUR_CATEGORIES = ['dayTour', 'route', 'segment', 'duplicate'] as const;
export type TourCategory = (typeof TOUR_CATEGORIES)[number];

export const MAX_RATING = 5;
export const TOUR_PAGE_SIZE = 20;

export const tourIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, hyphens or underscores');

export const tourSummarySchema = z.object({
  id: tourIdSchema,
  name: z.string().min(1),
  /** Only a download from format version 1 has none. */
  source: z.enum(['editorial', 'mapped', 'suggested']).optional(),
  /** A tour without one counts as a `dayTour`. */
  category: z.enum(TOUR_CATEGORIES).optional(),
  /** The ids of the tours with nearly the same line. */
  duplicateIds: z.array(tourIdSchema).optional(),
  /** The number on the signposts. */
  routeNumber: z.string().optional(),
  activity: z.enum(ACTIVITIES),
  difficulty: z.enum(DIFFICULTIES),
  /** When set, the tour may be harder than `difficulty` says. */
  hasUngradedSections: z.boolean(),
  distanceM: z.number().min(0),
  ascentM: z.number().min(0),
  descentM: z.number().min(0),
  durationMin: z.number().min(0),
  /** 0 when `ratingCount` is 0. */
  ratingAvg: z.number().min(0).max(MAX_RATING),
  ratingCount: z.int().min(0),
  startLat: latSchema,
  startLon: lonSchema,
  /** The village or landmark at the start. */
  startName: z.string().optional(),
  /** Names of the summits, huts, lakes and other sights on the way. */
  highlights: z.array(z.string()),
  /** What else finds the tour: its names in other languages, and the paths and places on it. */
  keywords: z.array(z.string()).optional(),
  outline: z.array(coordinateSchema).min(1),
});
export type TourSummary = z.infer<typeof tourSummarySchema>;

/** The response of `GET /tours`. */
export const tourPageSchema = z.object({
  tours: z.array(tourSummarySchema),
  /** `null` on the last page. */
  nextCursor: z.string().nullable(),
});
export type TourPage = z.infer<typeof tourPageSchema>;

/** The response of `GET /tours/{id}`. */
export const tourSchema = tourSummarySchema.extend({
  /** Plain text. A blank line separates paragraphs. */
  description: z.string(),
  /** GeoJSON. A position is longitude, latitude and, where known, elevation in metres. */
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(z.tuple([lonSchema, latSchema], z.number())).min(2),
  }),
  /** The credit for the text and the line. */
  attribution: z.string().optional(),
});
export type Tour = z.infer<typeof tourSchema>;
