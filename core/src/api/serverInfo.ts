import { z } from 'zod';
import { boundsSchema } from '../geometry/schemas';
import { PREMIUM_TILES_PATH } from './premiumHeaders';
import type { TileSet } from './tileSets';

export const PREMIUM_MAP_IDS = ['switzerland', 'austria', 'france', 'publisher'] as const;
export type PremiumMapId = (typeof PREMIUM_MAP_IDS)[number];

const MAX_TILE_ZOOM = 22;
const zoomSchema = z.int().min(0).max(MAX_TILE_ZOOM);

export const premiumMapSchema = z.object({
  id: z.enum(PREMIUM_MAP_IDS),
  name: z.string().min(1),
  attribution: z.string().min(1),
  bounds: boundsSchema,
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
});
export type PremiumMap = z.infer<typeof premiumMapSchema>;

/** The response of `GET /info`. */
export const serverInfoSchema = z.object({
  /** The area that the imported map data covers. */
  bounds: boundsSchema,
  elevationResolutionM: z.number().positive(),
  /** The credit that the elevation data's licence asks for. Empty when it asks for none. */
  elevationAttribution: z.string(),
  premiumMaps: z.array(premiumMapSchema),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export function getPremiumTileSet({ id, minZoom, maxZoom }: PremiumMap): TileSet {
  return { path: `${PREMIUM_TILES_PATH}/${id}/{z}/{x}/{y}`, minZoom, maxZoom };
}
