import { ELEVATION_COVERAGES } from '@forcella/core/elevation/elevationCoverage';
import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { boundsSchema, coordinateSchema } from '@forcella/core/geometry/schemas';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { gradeSchema } from '@forcella/core/model/grades';
import { ROUTE_TYPES, type Moment, type Route } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import { z } from 'zod';
import type { DocumentKey } from '../../storage/documentKey';
import { momentSchema } from '../../storage/momentSchema';
import { encodedTrackSchema, storedTrackSchema } from '../../storage/trackCodec';
import { getPhotoFileNames } from '../photos/photoFiles';

export const ROUTES_PREFIX = 'routes/';
export const SUMMARY_PREFIX = `${ROUTES_PREFIX}summaries/`;
export const CONTENT_PREFIX = `${ROUTES_PREFIX}contents/`;
export const MOMENT_PREFIX = `${ROUTES_PREFIX}moments/`;

/** The fields that only the summary holds, and that no other document implies. */
const placeholderDetailsSchema = z.object({ name: z.string(), activity: z.enum(ACTIVITIES) });
export type PlaceholderDetails = z.infer<typeof placeholderDetailsSchema>;

/** Written after the content whose revision it names, which commits a save. */
export const storedSummarySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  type: z.enum(ROUTE_TYPES),
  activity: z.enum(ACTIVITIES),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  /** Absent in format version 1. */
  elevationCoverage: z.enum(ELEVATION_COVERAGES).optional(),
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
  /** In the store, a new array after each change of a moment. Absent in format version 1. */
  momentIds: z.array(z.string()).optional(),
  /** In a rebuilt summary, the values that replace the lost ones until a restore has those. */
  placeholderDetails: placeholderDetailsSchema.optional(),
  /**
   * In a summary rebuilt with a corrupt moment, the photos that no route named at that time. That
   * moment's photo is among them.
   */
  possiblePhotoFileNames: z.array(z.string()).optional(),
});
export type StoredSummary = z.infer<typeof storedSummarySchema>;
type PartReferences = Pick<StoredSummary, 'id' | 'contentRevision' | 'momentIds'>;
export type StoredRoute = StoredSummary &
  Route & {
    /** Number of moments that `moments` lacks because they cannot be read. They stay in storage. */
    unreadableMomentCount: number;
  };

export const routeContentSchema = z.object({
  track: encodedTrackSchema,
  waypoints: z.array(
    coordinateSchema.extend({
      routed: z.boolean(),
      trackIndex: z.int(),
      isUnrouted: z.boolean().optional(),
    }),
  ),
  limit: gradeSchema.optional(),
  /** Only in format version 1. */
  moments: z.array(momentSchema).optional(),
});
export type RouteContent = z.infer<typeof routeContentSchema>;

export function getSummaryKey(routeId: string): DocumentKey<StoredSummary> {
  return { name: SUMMARY_PREFIX + routeId, schema: storedSummarySchema };
}

export function getContentKey({ id, contentRevision }: PartReferences): DocumentKey<RouteContent> {
  return { name: `${CONTENT_PREFIX}${id}/${contentRevision}`, schema: routeContentSchema };
}

export function getMomentKey(routeId: string, momentId: string): DocumentKey<Moment> {
  return { name: `${MOMENT_PREFIX}${routeId}/${momentId}`, schema: momentSchema };
}

/** Names the documents that a summary refers to. */
export function listPartNames(summary: PartReferences): string[] {
  const { id, momentIds = [] } = summary;
  const momentNames = momentIds.map((momentId) => getMomentKey(id, momentId).name);
  return [...momentNames, getContentKey(summary).name];
}

export function getPartRouteId(partName: string, prefix: string): string {
  return partName.slice(prefix.length, partName.lastIndexOf('/'));
}

/** Names the photos that must be kept while the route exists. */
export function listRetainedPhotos(summary: StoredSummary): string[] {
  return summary.photoFileNames.concat(summary.possiblePhotoFileNames ?? []);
}

export function sortMoments(moments: readonly Moment[]): Moment[] {
  return moments.slice().sort((first, second) => first.timestampMs - second.timestampMs);
}

export function summarizeMoments(moments: readonly Moment[]) {
  return { momentIds: moments.map(({ id }) => id), photoFileNames: getPhotoFileNames(moments) };
}

/** A corrupt outline becomes a dot, so that it does not hide its route. */
export function decodeOutline({ encodedOutline, bounds }: StoredSummary): Track {
  const outline = storedTrackSchema.safeParse(encodedOutline).data;
  return outline?.length ? outline : [getBoundsCenter(bounds)];
}
