import type { Bounds } from '@forcella/core/model/bounds';
import type { Queryable } from '../../database/database';
import type { TourLandmark } from './landmarks';

/** Smaller waters are garden ponds and tanks. */
const MIN_LAKE_AREA_M2 = 1000;
/** About 40 m. */
const OUTLINE_SPACING_DEG = 0.0004;

/** Resolves to the landmarks that touch one of `boxes`, in an order that every import repeats. */
export async function readLandmarks(
  database: Queryable,
  boxes: readonly Bounds[],
): Promise<TourLandmark[]> {
  const { rows } = await database.query<TourLandmark>(
    `SELECT lower(osm_type) || osm_id AS id, kind, name, translations, ele,
       ST_Y(ST_Centroid(geom)) AS lat, ST_X(ST_Centroid(geom)) AS lon,
       ST_Area(geom::geography) AS "areaM2",
       CASE WHEN kind IN ('lake', 'gorge') THEN (
         SELECT json_agg(json_build_object('lat', ST_Y(point.geom), 'lon', ST_X(point.geom)))
         FROM ST_DumpPoints(ST_Segmentize(ST_Simplify(geom, $3::float8 / 4, true), $3)) point
       ) END AS outline
     FROM (
       SELECT DISTINCT ON (osm_id, osm_type) tour_landmarks.*
       FROM json_to_recordset($1) AS boxes (west float8, south float8, east float8, north float8)
       JOIN tour_landmarks ON geom && ST_MakeEnvelope(west, south, east, north, 4326)
     ) landmarks
     WHERE kind <> 'lake' OR ST_Area(geom::geography) >= $2
     ORDER BY osm_id, osm_type`,
    [
      JSON.stringify(boxes.map(([west, south, east, north]) => ({ west, south, east, north }))),
      MIN_LAKE_AREA_M2,
      OUTLINE_SPACING_DEG,
    ],
  );
  return rows;
}
