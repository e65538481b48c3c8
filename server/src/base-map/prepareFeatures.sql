-- A graded way shows from zoom 11. Level 7 is a via ferrata.
UPDATE map_ways
SET kind = CASE
    WHEN class.hike_level = 7 THEN 'viaFerrata'
    WHEN class.is_graded AND kind = 'footway' THEN 'path'
    ELSE kind
  END,
  min_zoom = CASE WHEN class.is_graded THEN least(min_zoom, 11) ELSE min_zoom END,
  sac_grade = nullif(class.hike_level, 7),
  mtb_grade = class.mtb_grade,
  is_tunnel = nullif(class.is_tunnel, false),
  is_walking_banned = nullif(class.is_walking_banned, false),
  is_cycling_banned = nullif(class.is_cycling_banned, false)
FROM (
  SELECT way_id, hike_level,
    (attributes -> 'mtbGrade')::int2 AS mtb_grade,
    hike_level IS NOT NULL OR attributes ? 'mtbGrade' AS is_graded,
    attributes @> '{"isTunnel": true}' AS is_tunnel,
    attributes @> '{"footAccess": "none"}' AS is_walking_banned,
    attributes @> '{"bikeAccess": "none"}' AS is_cycling_banned
  FROM way_classes
) class
WHERE class.way_id = map_ways.way_id
  AND (class.is_graded OR class.is_tunnel OR class.is_walking_banned OR class.is_cycling_banned);

-- A way shows the most important marked route of each activity, from that route's zoom.
UPDATE map_ways
SET hiking_rank = routes.hiking_rank,
  hiking_ref = routes.hiking_refs[1],
  cycling_rank = routes.cycling_rank,
  cycling_ref = routes.cycling_refs[1],
  min_zoom = least(min_zoom, CASE routes.rank WHEN 3 THEN 9 WHEN 2 THEN 10 ELSE 11 END)
FROM (
  SELECT way_id,
    max(rank) AS rank,
    max(rank) FILTER (WHERE activity = 'hiking') AS hiking_rank,
    max(rank) FILTER (WHERE activity <> 'hiking') AS cycling_rank,
    -- The local number comes first, because it is the one on the signposts.
    array_agg(ref ORDER BY ref IS NULL, rank, ref) FILTER (WHERE activity = 'hiking') AS hiking_refs,
    array_agg(ref ORDER BY ref IS NULL, rank, ref) FILTER (WHERE activity <> 'hiking') AS cycling_refs
  FROM way_route_members
  GROUP BY way_id
) routes
WHERE routes.way_id = map_ways.way_id;

-- These ways show only as part of a marked route.
DELETE FROM map_ways WHERE min_zoom > 14;

INSERT INTO map_lines (kind, min_zoom, geom)
SELECT 'shore', greatest(min_zoom, 11), (ST_Dump(ST_Boundary(geom))).geom
FROM map_areas
WHERE kind = 'water';

-- A tile should not have to clip a whole forest or border to get its small part.
WITH large_areas AS (DELETE FROM map_areas WHERE ST_NPoints(geom) > 256 RETURNING *)
INSERT INTO map_areas (kind, min_zoom, geom)
SELECT kind, min_zoom, (ST_Dump(ST_CollectionExtract(piece, 3))).geom
FROM large_areas, ST_Subdivide(geom, 256) piece;

WITH long_lines AS (
  DELETE FROM map_lines WHERE kind IN ('shore', 'border') AND ST_NPoints(geom) > 256 RETURNING *
)
INSERT INTO map_lines (kind, min_zoom, geom)
SELECT kind, min_zoom, (ST_Dump(ST_CollectionExtract(piece, 2))).geom
FROM long_lines, ST_Subdivide(geom, 256) piece;
