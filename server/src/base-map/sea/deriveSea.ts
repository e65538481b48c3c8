// All distances are in Web Mercator units.
import { getTileRange, listTiles, type TileAddress } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import { CELLS_PER_TILE, expandWindow, getPixelWindow } from '@forcella/core/terrain/grid';
import { contours } from 'd3-contour';
import type { Queryable } from '../../database/database';
import { projectBounds } from '../../database/webMercator';
import type { ElevationModel } from '../../elevation/elevationModel';
import { LINEAR_KERNEL } from '../../elevation/kernels';
import { getTileSize } from '../zoomLevels';

const ZOOM = 11;
const SAMPLE_SPACING = getTileSize(ZOOM) / CELLS_PER_TILE;
/** The largest offset between a coastline and the shore in the elevation model. */
const COAST_TOLERANCE = 400;
/** Buffers approximate their arcs, so the sea extends this far past a coastline before it is cut. */
const COAST_OVERLAP = 15;
/** A piece with a smaller part at 0 m is the land side of a coastline. */
const MIN_SEA_LEVEL_FRACTION = 0.25;
/** Each tile is computed with this margin, so that adjacent tiles agree at their border. */
const TILE_MARGIN = 5 * COAST_TOLERANCE;
const SIDE_SAMPLE_COUNT = 32;

const INDEX_COASTLINES = `
  CREATE TEMPORARY TABLE coast_segments AS
  SELECT segment.geom FROM map_coastlines, ST_DumpSegments(geom) segment
  WHERE ST_Length(segment.geom) > 0;
  CREATE INDEX ON coast_segments USING gist (geom);

  CREATE TEMPORARY TABLE coast_ends AS
  SELECT endpoint AS geom
  FROM map_coastlines, unnest(ARRAY[ST_StartPoint(geom), ST_EndPoint(geom)]) endpoint
  GROUP BY endpoint HAVING count(*) = 1;
  CREATE INDEX ON coast_ends USING gist (geom);

  ANALYZE coast_segments, coast_ends`;

/**
 * Whether `point` lies right of the nearest coastline, where the water is. NULL beyond an open end.
 * Of two segments that share the nearest vertex, the more perpendicular one gives the true side.
 */
const IS_ON_WATER_SIDE = `
  SELECT CASE WHEN NOT EXISTS (SELECT FROM coast_ends WHERE ST_DWithin(geom, closest, 0.01)) THEN side > 0 END
  FROM (SELECT geom, geom <-> point.geom AS distance FROM coast_segments ORDER BY 2 LIMIT 2) segment,
    ST_ClosestPoint(segment.geom, point.geom) closest,
    sin(ST_Azimuth(closest, point.geom) - ST_Azimuth(ST_StartPoint(segment.geom), ST_EndPoint(segment.geom))) side
  ORDER BY distance, abs(side) DESC LIMIT 1`;

function buildCollectionQuery(table: string): string {
  return `SELECT coalesce(ST_Collect(ST_ClipByBox2D(geom, box)), 'SRID=3857;POINT EMPTY') AS geom
    FROM ${table} WHERE geom && box`;
}

/** `gaps` is what a morphological closing adds between the sea level area and the coastlines. */
const INSERT_TILE = `
  WITH pieces AS MATERIALIZED (
    SELECT piece.geom, tile
    FROM ST_TileEnvelope(${ZOOM}, $5, $6) tile,
      ST_Expand(tile, ${TILE_MARGIN}) box,
      ST_MakeValid(ST_Simplify(ST_SetSRID(ST_GeomFromGeoJSON($7), 3857), 1)) sea_level,
      LATERAL (${buildCollectionQuery('map_coastlines')}) coast,
      LATERAL (${buildCollectionQuery('coast_ends')}) ends,
      ST_Buffer(coast.geom, ${COAST_TOLERANCE}) strip,
      ST_Intersection(strip, ST_Buffer(ST_Union(strip, ST_Buffer(sea_level, ${COAST_TOLERANCE})), ${COAST_OVERLAP - COAST_TOLERANCE})) gaps,
      ST_Union(ST_Buffer(coast.geom, 0.1, 'join=bevel'), ST_Buffer(ends.geom, ${COAST_TOLERANCE})) cuts,
      ST_Dump(ST_Difference(ST_Intersection(ST_Union(sea_level, gaps), box), cuts)) piece
    WHERE ST_Area(ST_Intersection(piece.geom, sea_level)) > ${MIN_SEA_LEVEL_FRACTION} * ST_Area(piece.geom)
  )
  INSERT INTO sea
  SELECT (ST_Dump(ST_Intersection(geom, ST_Intersection(tile, ST_MakeEnvelope($1, $2, $3, $4, 3857))))).geom
  FROM pieces
  WHERE (SELECT bool_and((${IS_ON_WATER_SIDE})) FROM ST_Dump(ST_GeneratePoints(pieces.geom, ${SIDE_SAMPLE_COUNT}, 1)) point)
    AND NOT EXISTS (
      SELECT FROM map_points
      WHERE kind IN ('hamlet', 'village', 'town', 'city') AND ST_Intersects(geom, pieces.geom)
    )`;

/** Removes areas at 0 m that no water connects to a coastline, such as a foreign polder. */
const DELETE_ENCLOSED_AREAS = `
  WITH pieces AS (
    SELECT ctid AS row_id, ST_ClusterDBSCAN(geom, 1, 1) OVER () AS cluster_id,
      EXISTS (SELECT FROM coast_segments segment WHERE ST_DWithin(segment.geom, sea.geom, 1)) AS is_on_coast
    FROM sea
  )
  DELETE FROM sea USING pieces
  WHERE sea.ctid = row_id AND cluster_id NOT IN (SELECT cluster_id FROM pieces WHERE is_on_coast)`;

/** Resolves to the area around `tile` whose elevation is exactly 0 m, as a GeoJSON geometry. */
async function traceSeaLevel(model: ElevationModel, tile: TileAddress) {
  const window = expandWindow(
    getPixelWindow(tile, CELLS_PER_TILE),
    Math.ceil(TILE_MARGIN / SAMPLE_SPACING),
  );
  const { left, top, width, height, values } = await model.readGrid(window, LINEAR_KERNEL);
  if (!values.includes(0)) return undefined;
  const mask = Array.from(values, (elevationM) => Number(elevationM === 0));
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
 * Fills the table `sea` where two independent sources agree: the area lies on the water side of the
 * extract's coastlines, and `model` is exactly 0 m there, as Copernicus and SRTM store the sea. The
 * first alone would cover foreign shores and the land behind a reversed or broken coastline.
 */
export async function deriveSea(
  transaction: Queryable,
  model: ElevationModel,
  bounds: Bounds,
): Promise<void> {
  await transaction.query(INDEX_COASTLINES);
  for (const tile of listTiles(getTileRange(bounds, ZOOM))) {
    const seaLevel = await traceSeaLevel(model, tile);
    if (seaLevel)
      await transaction.query(INSERT_TILE, [...projectBounds(bounds), tile.x, tile.y, seaLevel]);
  }
  await transaction.query(DELETE_ENCLOSED_AREAS);
}
