import type { Coordinate } from '@forcella/core/model/track';
import type { Queryable } from '../database/database';
import type { ElevationModel } from '../elevation/elevationModel';
import type { ImportContext } from '../import/importStep';
import { getTileSize } from './zoomLevels';

const CELL_SIZE = getTileSize(10);
/** A coastline that ends inside a cell does not divide it, so such a cell is kept small. */
const OPEN_END_CELL_SIZE = getTileSize(17);
/** In Web Mercator units. Land features and the elevation model can overlap the sea by this much. */
const COAST_TOLERANCE = 500;
/** In Web Mercator units. Bridges and tidal paths stay this close to a coast. */
const MAX_OFFSHORE_WAY_DISTANCE = 15_000;
const MAX_SEA_ELEVATION_M = 3;
/** In Web Mercator units. An extract is trusted to hold all land this close to its coastlines. */
const COASTAL_STRIP_WIDTH = 2000;
/** In Web Mercator units. */
const ELEVATION_SAMPLE_SPACING = 1000;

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

// `offshore` is the part of a face that can hold land which the extract lacks.
const CREATE_OFFSHORE_PARTS = `
  CREATE TEMPORARY TABLE offshore_parts AS
  SELECT id, coalesce(ST_Difference(face.geom, strip.geom), face.geom) AS offshore
  FROM sea_faces face, LATERAL (
    SELECT ST_Union(ST_Buffer(ST_Simplify(geom, ${COAST_TOLERANCE}, true), ${COASTAL_STRIP_WIDTH}, 4)) AS geom
    FROM map_coastlines WHERE geom && ST_Expand(face.geom, ${COASTAL_STRIP_WIDTH})
  ) strip;
  CREATE INDEX ON offshore_parts (id);
  CREATE INDEX ON sea_faces (id)`;

const SELECT_SAMPLES = `
  SELECT ST_Y(sample.geom) AS lat, ST_X(sample.geom) AS lon
  FROM offshore_parts, ST_Dump(offshore) polygon,
    ceil(ST_Area(polygon.geom) / ${ELEVATION_SAMPLE_SPACING ** 2}) sample_count,
    ST_Dump(ST_Transform(ST_GeneratePoints(polygon.geom, sample_count::int, 1), 4326)) sample
  WHERE id = $1`;

const REMOVE_OFFSHORE_PART = `
  UPDATE sea_faces face SET geom = ST_Difference(geom, ST_Buffer(offshore, 1, 'join=mitre'))
  FROM offshore_parts part WHERE face.id = $1 AND part.id = $1`;

/**
 * Reduces each face to its coastal strip, unless `model` shows sea level throughout the rest.
 * Resolves to the number of faces that were reduced only because their elevation is unknown.
 */
async function removeUnconfirmedSea(
  transaction: Queryable,
  model: ElevationModel | undefined,
): Promise<number> {
  await transaction.query(CREATE_OFFSHORE_PARTS);
  const { rows: parts } = await transaction.query<{ id: number }>(
    'SELECT id FROM offshore_parts WHERE NOT ST_IsEmpty(offshore) ORDER BY id',
  );
  let unknownCount = 0;
  for (const { id } of parts) {
    const { rows: coordinates } = await transaction.query<Coordinate>(SELECT_SAMPLES, [id]);
    const elevationsM = model ? await model.getElevations(coordinates) : [undefined];
    const hasLand = elevationsM.some((elevationM = 0) => elevationM > MAX_SEA_ELEVATION_M);
    const isUnknown = !hasLand && elevationsM.includes(undefined);
    if (hasLand || isUnknown) await transaction.query(REMOVE_OFFSHORE_PART, [id]);
    if (isUnknown) unknownCount++;
  }
  return unknownCount;
}

/**
 * Adds the sea within `bounds` to the areas. OpenStreetMap has only coastlines, with the water on
 * their right. They cut a grid into faces, and a face is sea if it lies right of its nearest
 * segment. That side is wrong where a coastline is reversed or missing from the extract, so a face
 * stays land if the map shows land in it, and beyond a strip along the coast it is sea only if the
 * elevation model confirms that.
 */
export async function buildSea(
  transaction: Queryable,
  { bounds, reportProgress }: ImportContext,
  elevationModel: ElevationModel | undefined,
): Promise<void> {
  await transaction.query(PREPARE_COAST);
  await transaction.query(CREATE_FACES, bounds);
  await transaction.query(`ANALYZE sea_faces; ${DELETE_MAPPED_LAND}`);
  const unknownCount = await removeUnconfirmedSea(transaction, elevationModel);
  if (unknownCount > 0) {
    reportProgress(
      `Warning: ${unknownCount} offshore areas have no elevation and are not drawn as sea. Let --dem cover ${bounds.join()}`,
    );
  }
  await transaction.query(`
    INSERT INTO map_areas (kind, min_zoom, geom) SELECT 'sea', 0, (ST_Dump(geom)).geom FROM sea_faces;
    DROP TABLE map_coastlines`);
}
