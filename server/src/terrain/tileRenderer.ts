import type { TileAddress } from '@forcella/core/geometry/tiles';
import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import type { ElevationModel } from '../elevation/elevationModel';
import { renderContourTile } from './contourTile';
import { renderElevationTile } from './elevationTile';
import { encodeShadowImage } from './shadowImage';
import { computeTileShadow } from './shadowTile';
import { renderSlopeTile } from './slopeTile';
import { createSurfaceReader } from '../elevation/surfaceReader';

export type TerrainLayer =
  | { name: 'contours' | 'elevation' | 'heights' | 'slope' }
  | { name: 'shadow'; timestampMs: number };

export interface RenderRequest {
  layer: TerrainLayer;
  address: TileAddress;
}

/** Resolves to `null` for an empty tile. Overlays are never empty: they draw unknown terrain. */
type TileRenderer = (request: RenderRequest) => Promise<Uint8Array | null>;

/** Renders on the calling thread. */
export function createTileRenderer(
  model: ElevationModel,
  surfaceDirectory?: string,
  horizonDirectory?: string,
): TileRenderer {
  const surfaceReader = createSurfaceReader(model, surfaceDirectory);
  return async ({ layer, address }) => {
    switch (layer.name) {
      case 'contours':
        return renderContourTile(model, address);
      case 'elevation':
        return renderElevationTile(model, address);
      case 'slope':
        return renderSlopeTile(model, address);
      case 'shadow':
        return encodeShadowImage(
          await computeTileShadow(surfaceReader, address, layer.timestampMs, horizonDirectory),
        );
      case 'heights': {
        const tile = await surfaceReader.readTile(address);
        return tile ? encodeHeightTile(tile.heights) : null;
      }
    }
  };
}
