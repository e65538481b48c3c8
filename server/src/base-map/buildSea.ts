import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { Queryable } from '../database/database';
import type { ElevationModel } from '../elevation/elevationModel';
import { getTileSize } from './zoomLevels';

const CELL_SIZE = getTileSize(10);
/** A coastline that ends inside a cell does not divide it, so such a cell is kept small. */
const OPEN_END_CELL_SIZE = getTileSize(17);
/** In Web Mercator units. Land features and the elevation model can overlap the sea by this much. */
const COAST_TOLERANCE = 500;
/** In Web Mercator units. Bridges and tidal paths stay this close to a coast. */
const MAX_OFFSHORE_WAY_DISTANCE = 15_000;
const MAX_SEA_ELEVATION_M = 20;
const ELEVATION_SAMPLES_PER_FACE = 16;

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

// `cells` is a grid over the region that is finer around the open ends of coastlines.
const CREATE_FACES = `
  CREATE TEMPORARY TABLE sea_faces AS
  WITH RECURSIVE region AS (
    SELECT ST_Transform(ST_MakeEnvelope($1, greatest($2, -85.0), $3, least($4, 85.0), 4326), 3857) AS geom
  ), cells AS (
    SELECT region.geom, ${2 * CELL_SIZE}::float8 AS size, true AS is_split FROM region
    WHERE EXISTS (SELECT FROM coast_segments)
    UNION ALL
    SELECT child.geom, cells.size / 2,
      cells.size / 2 > ${OPEN_END_CELL_SIZE} AND EXISTS (SELECT FROM coast_ends WHERE geom && child.geom)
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
  SELECT row_number() OVER ()::int AS id, faces.geom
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
    )`;

function buildOffshoreCondition(point: string, minDistance: number): string {
  return `ST_Intersects(face.geom, ${point})
    AND (SELECT coast.geom <-> ${point} FROM coast_segments coast ORDER BY 1 LIMIT 1) > ${minDistance}`;
}

const DELETE_MAPPED_LAND = `
  DELETE FROM sea_faces face
  WHERE EXISTS (
    SELECT FROM map_points point
    WHERE (kind IN ('hamlet', 'village', 'town', 'city') OR kind = 'peak' AND ele > ${MAX_SEA_ELEVATION_M})
      AND ${buildOffshoreCondition('point.geom', COAST_TOLERANCE)}
  ) OR EXISTS (
    SELECT FROM map_areas area
    WHERE area.geom && face.geom AND kind IN ('forest', 'farmland', 'orchard', 'vineyard')
      AND ${buildOffshoreCondition('ST_PointOnSurface(area.geom)', COAST_TOLERANCE)}
  ) OR EXISTS (
    SELECT FROM ways, ST_Transform(ST_StartPoint(geometry), 3857) start
    WHERE geometry && ST_Transform(face.geom, 4326) AND NOT attributes @> '{"isTunnel": true}'
      AND ${buildOffshoreCondition('start', MAX_OFFSHORE_WAY_DISTANCE)}
  )`;

const SELECT_SAMPLES = `
  SELECT id, json_agg(json_build_object('lat', ST_Y(coordinate), 'lon', ST_X(coordinate))) AS coordinates
  FROM sea_faces face,
    ST_Dump(ST_GeneratePoints(face.geom, ${ELEVATION_SAMPLES_PER_FACE}, 1)) sample,
    ST_Transform(sample.geom, 4326) coordinate
  WHERE ST_Area(face.geom) > ${COAST_TOLERANCE ** 2} AND ${buildOffshoreCondition('sample.geom', COAST_TOLERANCE)}
  GROUP BY id ORDER BY id`;

async function deleteElevatedFaces(transaction: Queryable, model: ElevationModel): Promise<void> {
  const { rows } = await transaction.query<{ id: number; coordinates: Coordinate[] }>(
    SELECT_SAMPLES,
  );
  const landIds: number[] = [];
  for (const { id, coordinates } of rows) {
    const elevationsM = await model.getElevations(coordinates);
    if (elevationsM.some((elevationM = 0) => elevationM > MAX_SEA_ELEVATION_M)) landIds.push(id);
  }
  await transaction.query('DELETE FROM sea_faces WHERE id = ANY ($1)', [landIds]);
}

/**
 * Adds the sea within `bounds` to the areas. OpenStreetMap has only coastlines, with the water on
 * their right. They cut a grid into faces, and a face is sea if it lies right of its nearest
 * segment. That side is wrong where a coastline is reversed or missing from the extract, so a face
 * stays land if the map or the elevation model shows land in it.
 */
export async function buildSea(
  transaction: Queryable,
  bounds: Bounds,
  elevationModel: ElevationModel | undefined,
): Promise<void> {
  await transaction.query(PREPARE_COAST);
  await transaction.query(CREATE_FACES, bounds);
  await transaction.query(`ANALYZE sea_faces; ${DELETE_MAPPED_LAND}`);
  if (elevationModel) await deleteElevatedFaces(transaction, elevationModel);
  await transaction.query(`
    INSERT INTO map_areas (kind, min_zoom, geom) SELECT 'sea', 0, geom FROM sea_faces;
    DROP TABLE map_coastlines`);
}
