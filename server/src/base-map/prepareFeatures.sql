INSERT INTO map_lines (kind, min_zoom, geom)
SELECT 'shore', greatest(min_zoom, 11), (ST_Dump(ST_Boundary(geom))).geom
FROM map_areas
WHERE kind = 'water';

-- Geometries are split at 256 points, which bounds the cost of clipping one to a tile.
-- Unlike INSERT, CREATE TABLE AS can use parallel workers.
CREATE TEMPORARY TABLE area_pieces AS
SELECT area.ctid AS row_id, piece.ordinality, polygon.path, kind, min_zoom, polygon.geom
FROM map_areas area,
  ST_Subdivide(area.geom, 256) WITH ORDINALITY piece (geom),
  ST_Dump(ST_CollectionExtract(piece.geom, 3)) polygon
WHERE ST_NPoints(area.geom) > 256;
DELETE FROM map_areas WHERE ST_NPoints(geom) > 256;
INSERT INTO map_areas (kind, min_zoom, geom)
SELECT kind, min_zoom, geom FROM area_pieces ORDER BY row_id, ordinality, path;

WITH long_lines AS (
  DELETE FROM map_lines WHERE kind IN ('shore', 'border') AND ST_NPoints(geom) > 256 RETURNING *
)
INSERT INTO map_lines (kind, min_zoom, geom)
SELECT kind, min_zoom, (ST_Dump(ST_CollectionExtract(piece, 2))).geom
FROM long_lines, ST_Subdivide(geom, 256) piece;
