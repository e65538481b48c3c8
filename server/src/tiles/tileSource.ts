import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { Requester } from '../http/requester';

export const VECTOR_TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';

export interface TileSource {
  contentType: string;
  /** Set when `getTile` returns compressed bytes. Renderers leave that to the tile cache. */
  contentEncoding?: 'gzip';
  /** Resolves to `null` where the source has no data. */
  getTile: (address: TileAddress, requester?: Requester) => Promise<Uint8Array | null>;
}

/** The members of `TILE_SETS` that are served under `/tiles`. */
export const TILE_SOURCE_NAMES = [
  'base',
  'contours',
  'elevation',
  'heights',
  'junctions',
  'places',
] as const;
export type TileSourceName = (typeof TILE_SOURCE_NAMES)[number];
export type TileSources = Partial<Record<TileSourceName, TileSource>>;
