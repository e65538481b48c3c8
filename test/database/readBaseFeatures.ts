import {
  convertLatToTileY,
  convertLonToTileX,
  getTileAddress,
} from '@forcella/core/geometry/tiles';
import type { SourceLayer } from '@forcella/core/map-style/tileSchema';
import { createBaseTileSource } from '@forcella/server/base-map/baseTileSource';
import type { Database } from '@forcella/server/database/database';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { createPoint, type LocalPoint } from '../builders/track';

/** Resolves to the features of one layer in the base tile that holds `point`. */
export async function readBaseFeatures(
  database: Database,
  layerName: SourceLayer,
  point: LocalPoint,
  zoom = 14,
) {
  const tile = await createBaseTileSource(database).getTile(
    getTileAddress(createPoint(point), zoom),
  );
  const layer = tile && new VectorTile(new Pbf(tile)).layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

/** Counts outer rings as 1 and holes as -1, by their winding, as a renderer does. */
function getWindingNumber(feature: VectorTileFeature, x: number, y: number): number {
  let windingNumber = 0;
  for (const ring of feature.loadGeometry()) {
    ring.slice(1).forEach((end, index) => {
      const start = ring[index];
      if (start.y > y === end.y > y) return;
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > x) windingNumber += Math.sign(end.y - start.y);
    });
  }
  return windingNumber;
}

/** Resolves to the kinds of the areas that cover `point`. */
export async function readAreaKinds(database: Database, point: LocalPoint, zoom = 14) {
  const { lat, lon } = createPoint(point);
  const [x, y] = [convertLonToTileX(lon, zoom) % 1, convertLatToTileY(lat, zoom) % 1];
  const areas = await readBaseFeatures(database, 'areas', point, zoom);
  return areas
    .filter((area) => getWindingNumber(area, x * area.extent, y * area.extent) > 0)
    .map(({ properties }) => properties.kind);
}

/** Returns a closed, counterclockwise ring. */
export function createSquare([eastM, northM]: LocalPoint, sideM: number): LocalPoint[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([east, north]) => [eastM + (east * sideM) / 2, northM + (north * sideM) / 2]);
}
