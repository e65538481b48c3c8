INSERT INTO map_lines (kind, min_zoom, geom)
SELECT 'shore', greatest(min_zoom, 11), (ST_Dump(ST_Boundary(geom))).geom
FROM map_areas
WHERE kind = 'water';

-- Geometries are split at 256 points, which bounds the cost of clipping one to a tile.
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
