import { boundsSchema } from '@forcella/core/geometry/schemas';
import { EXTRA_LAYER_IDS } from '@forcella/core/map-style/offlineStyle';
import { MAX_REGION_ZOOM, MIN_REGION_ZOOM } from '@forcella/core/offline/regionDefinition';
import { z } from 'zod';

export const REGIONS_PREFIX = 'regions/';

export const offlineRegionSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  bounds: boundsSchema,
  layerIds: z.array(z.enum(EXTRA_LAYER_IDS)),
  maxZoom: z.int().min(MIN_REGION_ZOOM).max(MAX_REGION_ZOOM),
  createdAtMs: z.number(),
  state: z.enum(['queued', 'downloading', 'paused', 'complete', 'failed']),
  progress: z.number().min(0).max(1),
  tileCount: z.int(),
  /** The estimate, until the download is complete. */
  sizeBytes: z.number(),
  /** The junction and height tiles that are stored. A resumed download skips them. */
  dataTiles: z.object({ count: z.int(), sizeBytes: z.number() }),
});

export type OfflineRegion = z.infer<typeof offlineRegionSchema>;

export const NO_PROGRESS = { progress: 0, dataTiles: { count: 0, sizeBytes: 0 } };

export function getRegionKey(id: string) {
  return { name: REGIONS_PREFIX + id, schema: offlineRegionSchema };
}
