import { convertTileYToLat, type TileAddress } from '@forcella/core/geometry/tiles';
import type { Coordinate } from '@forcella/core/model/track';
import {
  CELLS_PER_TILE,
  expandWindow,
  getCellSizeM,
  getPixelWindow,
  type Grid,
} from '@forcella/core/terrain/grid';
import { contours } from 'd3-contour';
import type { Queryable } from '../../database/database';
import type { ElevationModel } from '../../elevation/elevationModel';
import { LINEAR_KERNEL } from '../../elevation/kernels';
import { getTileSize } from '../zoomLevels';

const ZOOM = 11;
/** In Web Mercator units. */
const SAMPLE_SPACING = getTileSize(ZOOM) / CELLS_PER_TILE;
/** The largest offset between a coastline and the shore in the elevation model. */
const COAST_TOLERANCE_M = 300;
/** Reaches from ground beyond the tolerance back to the coastline. */
const MARGIN_M = 2 * COAST_TOLERANCE_M;

const SELECT_TILES = `
  SELECT DISTINCT ${ZOOM} AS z, ${2 ** (ZOOM - 1)} + i AS x, ${2 ** (ZOOM - 1) - 1} - j AS y
  FROM sea, ST_SquareGrid(${getTileSize(ZOOM)}, sea.geom)
  ORDER BY x, y`;

/**
 * $1 is the ground as GeoJSON, $2 the number of Web Mercator units per metre, and $3 to $5 the tile.
 * A coastline accounts only for the ground that it touches, so an islet counts at any distance.
 */
const INSERT_UNMAPPED_GROUND = `
  INSERT INTO unmapped_ground
  SELECT ST_Intersection(ST_MakePolygon(ST_ExteriorRing(ground.geom)), ST_Buffer(unmapped, ${MARGIN_M} * $2::float8, 2)),
    ST_PointOnSurface(unmapped), ST_Area(unmapped)
  FROM ST_Dump(ST_Simplify(ST_SetSRID(ST_GeomFromGeoJSON($1::text), 3857), 1)) ground,
    ST_TileEnvelope($3, $4, $5) tile,
    LATERAL (
      -- Rings are opened, because GEOS leaves holes in the buffer of a small one.
      SELECT ST_Union(ST_Buffer(ST_Simplify(ST_LineSubstring(geom, 0, 0.9999), 20), ${COAST_TOLERANCE_M} * $2::float8, 2)) AS geom
      FROM map_coastlines WHERE ST_Intersects(geom, ground.geom)
    ) coast,
    ST_CollectionExtract(ST_Intersection(coalesce(ST_Difference(ground.geom, coast.geom), ground.geom), tile), 3) remainder,
    LATERAL (
      SELECT ST_Collect(ST_CollectionExtract(ST_Intersection(geom, remainder), 3)) AS unmapped
      FROM sea WHERE ST_Intersects(geom, remainder)
    ) overlap
  WHERE ST_Area(unmapped) > 0`;

const SUBTRACT_UNMAPPED_GROUND = `
  CREATE INDEX ON unmapped_ground USING gist (geom);
  UPDATE sea SET geom = ST_Difference(geom, (
    SELECT ST_Union(ST_CollectionExtract(ground.geom, 3)) FROM unmapped_ground ground WHERE ground.geom && sea.geom
  ))
  WHERE EXISTS (SELECT FROM unmapped_ground ground WHERE ground.geom && sea.geom)`;

/** Copernicus and SRTM set the sea to exactly 0. Their voids and missing files can be land. */
function isSeaLevel(elevationM: number): boolean {
  return elevationM === 0;
}

/** Returns all but the sea level as a GeoJSON geometry in Web Mercator. */
function traceGround({ left, top, width, height, values }: Grid) {
  const mask = Array.from(values, (elevationM) => Number(!isSeaLevel(elevationM)));
  const { type, coordinates } = contours().size([width, height]).contour(mask, 0.5);
  const projectPosition = ([column, row]: number[]) => [
    (left - 0.5 + column) * SAMPLE_SPACING - getTileSize(1),
    getTileSize(1) - (top - 0.5 + row) * SAMPLE_SPACING,
  ];
  return {
    type,
    coordinates: coordinates.map((rings) => rings.map((ring) => ring.map(projectPosition))),
  };
}

/**
 * Keeps `sea` only where `model` confirms it, because an extract can omit an island's coastline.
 * Resolves to a position in the largest area that is removed, if there is any.
 */
export async function removeUnconfirmedSea(
  transaction: Queryable,
  model: ElevationModel,
): Promise<Coordinate | undefined> {
  await transaction.query(`
    CREATE INDEX ON sea USING gist (geom);
    ANALYZE sea;
    CREATE TEMPORARY TABLE unmapped_ground (geom geometry, point geometry, area float8)`);
  for (const tile of (await transaction.query<TileAddress>(SELECT_TILES)).rows) {
    const cellSizeM = getCellSizeM(convertTileYToLat(tile.y, ZOOM), ZOOM);
    const overlapCount = Math.ceil(MARGIN_M / cellSizeM);
    const window = expandWindow(getPixelWindow(tile, CELLS_PER_TILE), overlapCount);
    const grid = await model.readGrid(window, LINEAR_KERNEL);
    if (grid.values.every(isSeaLevel)) continue;
    const values = [traceGround(grid), SAMPLE_SPACING / cellSizeM, tile.z, tile.x, tile.y];
    await transaction.query(INSERT_UNMAPPED_GROUND, values);
  }
  await transaction.query(SUBTRACT_UNMAPPED_GROUND);
  const { rows } = await transaction.query<Coordinate>(`
    SELECT ST_Y(position) AS lat, ST_X(position) AS lon
    FROM unmapped_ground, ST_Transform(point, 4326) position ORDER BY area DESC LIMIT 1`);
  return rows.at(0);
}
