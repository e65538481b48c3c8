import { boundsSchema, coordinateSchema } from '@forcella/core/geometry/schemas';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { ROUTE_TYPES } from '@forcella/core/model/route';
import { z } from 'zod';
import type { DocumentKey } from '../../storage/documentKey';
import { encodedTrackSchema, storedTrackSchema } from '../../storage/trackCodec';

export const ROUTES_PREFIX = 'routes/';
export const SUMMARY_PREFIX = `${ROUTES_PREFIX}summaries/`;
export const CONTENT_PREFIX = `${ROUTES_PREFIX}contents/`;
export const DELETION_PREFIX = `${ROUTES_PREFIX}deletions/`;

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
  sourceTourId: z.string().optional(),
  bounds: boundsSchema,
  outline: storedTrackSchema,
  isVisibleOnMap: z.boolean(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
  contentRevision: z.number(),
  /** Equal for tracks with the same positions. It finds duplicates without reading a track. */
  trackHash: z.string(),
});
export type StoredSummary = z.infer<typeof storedSummarySchema>;

const routeContentSchema = z.object({
  track: encodedTrackSchema,
  waypoints: z.array(coordinateSchema.extend({ routed: z.boolean(), trackIndex: z.int() })),
  moments: z.array(
    coordinateSchema.extend({
      id: z.string(),
      timestampMs: z.number(),
      photoFileName: z.string().optional(),
      note: z.string(),
    }),
  ),
});
export type RouteContent = z.infer<typeof routeContentSchema>;

/** Exists while a route is deleted, so that the next launch can finish after a kill. */
export const deletionSchema = z.object({
  routeId: z.string(),
  photoFileNames: z.array(z.string()),
});
export type Deletion = z.infer<typeof deletionSchema>;

export function getSummaryKey(routeId: string): DocumentKey<StoredSummary> {
  return { name: SUMMARY_PREFIX + routeId, schema: storedSummarySchema };
}

export function getContentKey({ id, contentRevision }: StoredSummary): DocumentKey<RouteContent> {
  return { name: `${CONTENT_PREFIX}${id}/${contentRevision}`, schema: routeContentSchema };
}

export function getContentRouteId(contentName: string): string {
  return contentName.slice(CONTENT_PREFIX.length, contentName.lastIndexOf('/'));
}

export function getDeletionKey(routeId: string): DocumentKey<Deletion> {
  return { name: DELETION_PREFIX + routeId, schema: deletionSchema };
}
