import type { Bounds } from '@forcella/core/geometry/bounds';
import { withTransaction, type Database } from '../database/database';
import { getTileSize } from './zoomLevels';

const OPEN_SEA_CELL_SIZE = getTileSize(7);
const COASTAL_CELL_SIZE = getTileSize(10);
/** A coastline that ends inside a cell does not divide it, so such a cell is kept small. */
const OPEN_END_CELL_SIZE = getTileSize(17);

const PREPARE_COAST = `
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

// `cells` is a quadtree over the region: coarse on open sea, finer along the coast.
const INSERT_SEA = `
  WITH RECURSIVE region AS (
    SELECT ST_Transform(ST_MakeEnvelope($1, greatest($2, -85.0), $3, least($4, 85.0), 4326), 3857) AS geom
  ), cells AS (
    SELECT region.geom, ${2 * OPEN_SEA_CELL_SIZE}::float8 AS size, true AS is_split FROM region
    UNION ALL
    SELECT child.geom, cells.size / 2,
      cells.size / 2 > ${COASTAL_CELL_SIZE} AND EXISTS (SELECT FROM coast_segments WHERE geom && child.geom)
      OR cells.size / 2 > ${OPEN_END_CELL_SIZE} AND EXISTS (SELECT FROM coast_ends WHERE geom && child.geom)
    FROM cells, ST_SquareGrid(cells.size / 2, cells.geom) square,
      ST_Intersection(square.geom, cells.geom) child (geom)
    WHERE cells.is_split AND ST_Area(child.geom) > 1
  ), faces AS MATERIALIZED (
    SELECT face.geom, ST_PointOnSurface(face.geom) AS point
    FROM cells, LATERAL (
      SELECT ST_Union(line) AS lines FROM (
        SELECT geom FROM map_coastlines WHERE geom && cells.geom
        UNION ALL SELECT ST_Boundary(cells.geom)
      ) edges (line)
    ) noded, ST_Dump(ST_Polygonize(ARRAY[noded.lines])) face
    WHERE NOT cells.is_split AND ST_Contains(cells.geom, ST_PointOnSurface(face.geom))
  )
  INSERT INTO map_areas (kind, min_zoom, geom)
  SELECT 'sea', 0, faces.geom
  FROM faces, LATERAL (
    -- Of two segments that share the nearest vertex, the one seen more squarely gives the true side.
    SELECT * FROM (
      SELECT geom, geom <-> faces.point AS distance,
        sin(ST_Azimuth(ST_ClosestPoint(geom, faces.point), faces.point)
          - ST_Azimuth(ST_StartPoint(geom), ST_EndPoint(geom))) AS side
      FROM coast_segments ORDER BY geom <-> faces.point LIMIT 2
    ) segments ORDER BY distance, abs(side) DESC LIMIT 1
  ) nearest
  WHERE nearest.side > 0
    -- Beyond the end of a coastline, its side is unknown.
    AND NOT EXISTS (
      SELECT FROM coast_ends WHERE ST_DWithin(geom, ST_ClosestPoint(nearest.geom, faces.point), 0.01)
    )
    -- A reversed coastline must not flood the inhabited cells behind it.
    AND (EXISTS (SELECT FROM coast_segments WHERE geom && faces.geom) OR NOT EXISTS (
      SELECT FROM map_points WHERE geom && faces.geom AND kind IN ('village', 'town', 'city')
    ))`;

/**
 * Adds the sea within `bounds` to the areas. OpenStreetMap has only coastlines, with the water on
 * their right. They cut a grid into faces, and a face is sea if it lies right of its nearest
 * segment. That test is local, so a gap in the coastline cannot flood a continent.
 */
export async function buildSea(database: Database, bounds: Bounds): Promise<void> {
  await withTransaction(database, async (transaction) => {
    await transaction.query(PREPARE_COAST);
    await transaction.query(INSERT_SEA, bounds);
    await transaction.query('DROP TABLE map_coastlines');
  });
}
