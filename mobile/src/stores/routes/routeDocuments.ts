import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { boundsSchema, coordinateSchema } from '@forcella/core/geometry/schemas';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { gradesSchema } from '@forcella/core/model/grades';
import { ROUTE_TYPES, type Route } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import { z } from 'zod';
import type { DocumentKey } from '../../storage/documentKey';
import { momentSchema } from '../../storage/momentSchema';
import { encodedTrackSchema, storedTrackSchema } from '../../storage/trackCodec';

export const ROUTES_PREFIX = 'routes/';
export const SUMMARY_PREFIX = `${ROUTES_PREFIX}summaries/`;
export const CONTENT_PREFIX = `${ROUTES_PREFIX}contents/`;

/** Written after the content whose revision it names, which commits a save. */
export const storedSummarySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  type: z.enum(ROUTE_TYPES),
  activity: z.enum(ACTIVITIES),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  durationSec: z.number().optional(),
  hasMeasuredTimes: z.literal(true).optional(),
  sourceTourId: z.string().optional(),
  bounds: boundsSchema,
  /** Decoded only for the rows on screen, which halves the time to load a long list. */
  encodedOutline: encodedTrackSchema,
  isVisibleOnMap: z.boolean(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
  contentRevision: z.number(),
  /** Equal for tracks with the same positions. It finds duplicates without reading a track. */
  trackHash: z.string(),
  /** Those of the moments. It finds orphaned photos without reading a track. */
  photoFileNames: z.array(z.string()),
});
export type StoredSummary = z.infer<typeof storedSummarySchema>;
export type StoredRoute = StoredSummary & Route;

const routeContentSchema = z.object({
  track: encodedTrackSchema,
  waypoints: z.array(
    coordinateSchema.extend({
      routed: z.boolean(),
      trackIndex: z.int(),
      grades: gradesSchema.optional(),
    }),
  ),
  moments: z.array(momentSchema),
});
export type RouteContent = z.infer<typeof routeContentSchema>;

export function getSummaryKey(routeId: string): DocumentKey<StoredSummary> {
  return { name: SUMMARY_PREFIX + routeId, schema: storedSummarySchema };
}

export function getContentKey({ id, contentRevision }: StoredSummary): DocumentKey<RouteContent> {
  return { name: `${CONTENT_PREFIX}${id}/${contentRevision}`, schema: routeContentSchema };
}

export function getContentRouteId(contentName: string): string {
  return contentName.slice(CONTENT_PREFIX.length, contentName.lastIndexOf('/'));
}

/** A damaged outline becomes a dot, so that it does not hide its route. */
export function decodeOutline({ encodedOutline, bounds }: StoredSummary): Track {
  const outline = storedTrackSchema.safeParse(encodedOutline).data;
  return outline?.length ? outline : [getBoundsCenter(bounds)];
}
