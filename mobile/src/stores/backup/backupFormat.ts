import { countTiles } from '@forcella/core/geometry/tiles';
import { createBaseName } from '@forcella/core/gpx/gpxExporter';
import { getDataTileRanges } from '@forcella/core/offline/regionDefinition';
import { MAX_REGION_TILE_COUNT } from '@forcella/core/offline/sizeEstimate';
import { z } from 'zod';
import { momentSchema } from '../../storage/momentSchema';
import { mapStateSchema } from '../map/mapStore';
import { poiSchema } from '../pois/poiStore';
import { offlineRegionSchema } from '../regions/offlineRegion';
import { routeContentSchema, storedSummarySchema } from '../routes/routeDocuments';
import { settingsSchema } from '../settings/settingsStore';
import { ratingSchema } from '../tours/ratingStore';
import { BackupError } from './backupError';

// The schemas derive from the stored ones, so a field that is added there is in the backup too.

export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'forcella-backup.json';
export const POIS_PER_ENTRY = 250;

/** Tracks and JSON are read into memory. A photo is streamed, and can have any size. */
const MAX_TRACK_BYTES = 64 * 2 ** 20;
const MAX_TOTAL_JSON_BYTES = 128 * 2 ** 20;

/** These become parts of storage keys and of file paths. */
const idSchema = z.string().regex(/^[^/\n\r\u2028\u2029]{1,200}$/);
const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}(?:\.\w{1,20})?$/);

/** Every launch lists the data tiles of each region, so their count must be within the limit. */
const regionSchema = offlineRegionSchema
  .omit({ state: true, progress: true, dataTiles: true })
  .extend({ id: idSchema })
  .refine(({ bounds }) =>
    getDataTileRanges(bounds).every(({ range }) => countTiles(range) <= MAX_REGION_TILE_COUNT),
  );

export const versionSchema = z.object({ version: z.int().positive() });

export const manifestSchema = versionSchema.extend({
  createdAtMs: z.number(),
  routeCount: z.int().nonnegative(),
  poiCount: z.int().nonnegative(),
  ratings: z.array(ratingSchema),
  // Each phone asks for its own permissions.
  settings: settingsSchema.omit({ hasRequestedBackgroundAccess: true }),
  // A backup of release 1.1.0 has none of the following fields.
  mapLayers: mapStateSchema.omit({ viewport: true }).optional(),
  regions: z.array(regionSchema).default([]),
  tourIds: z.array(idSchema).default([]),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** A route without its track, and without what only the storage needs. */
export const routeRecordSchema = z.object({
  summary: storedSummarySchema
    .omit({
      encodedOutline: true,
      contentRevision: true,
      photoFileNames: true,
      momentIds: true,
      possiblePhotoFileNames: true,
    })
    .extend({ id: idSchema }),
  content: routeContentSchema.omit({ track: true, moments: true }),
  moments: z.array(
    momentSchema.extend({ id: idSchema, photoFileName: photoFileNameSchema.optional() }),
  ),
  /** The photos of `moments` that are in the archive. */
  photoFileNames: z.array(photoFileNameSchema),
  pointCount: z.int(),
});
export type RouteRecord = z.infer<typeof routeRecordSchema>;

export const poiListSchema = z.array(poiSchema.extend({ id: idSchema })).max(POIS_PER_ENTRY);

const formatNumber = (index: number) => String(index + 1).padStart(4, '0');

export const getRouteRecordPath = (index: number) => `data/route-${formatNumber(index)}.json`;
export const getPoiListPath = (index: number) => `data/pois-${formatNumber(index)}.json`;
export const getTourPath = (tourId: string) => `data/tour-${tourId}.json`;
export const getPhotoPath = (fileName: string) => `photos/${fileName}`;

export function getTrackPath(index: number, routeName?: string): string {
  const label = routeName === undefined ? '' : ` ${createBaseName(routeName)}`;
  return `routes/${formatNumber(index)}${label}.gpx`;
}

/** Drops the route's name from a track's path, since other ZIP programs encode it differently. */
export function removeTrackLabel(path: string): string {
  return path.replace(/^(routes\/\d+) [^/]*\.gpx$/, '$1.gpx');
}

/** Whether a restore reads the entry into memory. `path` has no track label. */
export function isTextPath(path: string): boolean {
  return path === MANIFEST_PATH || /^(data\/.+\.json|routes\/\d+\.gpx)$/.test(path);
}

/** Writing and reading share this check, so that every backup that is written can be restored. */
export function createTextSizeCheck(): (path: string, sizeBytes: number) => void {
  let jsonBytes = 0;
  return (path, sizeBytes) => {
    if (path.endsWith('.json')) jsonBytes += sizeBytes;
    if (sizeBytes > MAX_TRACK_BYTES || jsonBytes > MAX_TOTAL_JSON_BYTES) {
      throw new BackupError('tooLarge', { path });
    }
  };
}
