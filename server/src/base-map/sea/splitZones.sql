-- Splits each zone along the coastlines into faces, and inserts those that are water into `sea`.
-- Land lies left of a coastline, and water right. All distances are in Web Mercator units.

-- A cell has a bounded size and outline, so time is linear and memory does not follow a zone's size.
CREATE TEMPORARY VIEW cells AS
SELECT zone_id, cell.geom, (
  SELECT coalesce(ST_Collect(geom), 'SRID=3857;MULTILINESTRING EMPTY')
  FROM map_coastlines WHERE geom && cell.geom
) AS coast
FROM zones,
  ST_Subdivide(zones.geom, 256) piece,
  ST_SquareGrid(20000, piece) square,
  ST_Dump(ST_Intersection(piece, square.geom)) cell
WHERE ST_Area(cell.geom) > 0
OFFSET 0; -- Keeps the planner from collecting `coast` again for each use.

CREATE TEMPORARY TABLE face_pieces AS
SELECT zone_id, face_id, ST_Subdivide(geom, 256) AS geom
FROM (
  SELECT zone_id, row_number() OVER () AS face_id, face.geom
  FROM cells, ST_Dump(ST_Split(cells.geom, coast)) face
) faces;
CREATE INDEX ON face_pieces USING gist (geom);
ANALYZE face_pieces;

-- The faces on both sides of each stretch of coastline, and of each other segment of a cell's
-- outline. They are sampled 0.0001 from a segment's centre, a hundredth of OpenStreetMap's
-- resolution. Outside the zone, the face is NULL.
CREATE TEMPORARY TABLE edges AS
SELECT is_coast, face_ids[1] AS left_face_id, face_ids[2] AS right_face_id
FROM cells,
  LATERAL (
    SELECT true AS is_coast,
      (SELECT geom FROM ST_DumpSegments(stretch.geom) ORDER BY ST_Length(geom) DESC LIMIT 1)
    FROM ST_Dump(ST_Intersection(coast, cells.geom)) stretch
    UNION ALL
    SELECT false, geom FROM ST_DumpSegments(ST_Difference(ST_Boundary(cells.geom), coast))
    OFFSET 0
  ) segment,
  ST_Azimuth(ST_StartPoint(segment.geom), ST_EndPoint(segment.geom)) azimuth,
  LATERAL (
    SELECT array_agg((
      SELECT face_id FROM face_pieces
      WHERE zone_id = cells.zone_id AND ST_Intersects(geom, sample) LIMIT 1
    ) ORDER BY shift) AS face_ids
    FROM unnest(ARRAY[-0.0001, 0.0001]) shift,
      ST_Translate(ST_Centroid(segment.geom), shift * cos(azimuth), -shift * sin(azimuth)) sample
  ) sides
WHERE ST_Length(segment.geom) > 0.1;

CREATE TEMPORARY TABLE face_links AS
SELECT DISTINCT link.*
FROM edges,
  LATERAL (VALUES (left_face_id, right_face_id), (right_face_id, left_face_id)) link (face_id, next_face_id)
WHERE NOT is_coast AND left_face_id <> right_face_id;
CREATE INDEX ON face_links (face_id);
ANALYZE face_links;

-- A face gets its label from its coastlines, and passes it on to the adjacent cells. A gap, an open
-- end, a crossing or a reversed coastline gives some face both labels.
CREATE TEMPORARY TABLE face_labels AS
WITH RECURSIVE labels (face_id, is_water) AS (
  SELECT side.*
  FROM edges, LATERAL (VALUES (left_face_id, false), (right_face_id, true)) side
  WHERE is_coast
  UNION
  SELECT next_face_id, is_water FROM labels JOIN face_links USING (face_id)
)
SELECT face_id, bool_or(is_water) AS is_water, count(*) > 1 AS is_contradictory
FROM labels GROUP BY face_id;

-- A contradiction does not show which coastline is wrong, so it rejects the whole zone. A coast that
-- is reversed throughout has none, so most ways, of up to 100 in each piece, must also be on land.
CREATE TEMPORARY TABLE rejected_zones AS
SELECT zone_id
FROM face_pieces JOIN face_labels USING (face_id),
  LATERAL (
    SELECT count(*) AS way_count FROM (
      SELECT FROM map_ways way
      WHERE way.geom && face_pieces.geom AND ST_Intersects(face_pieces.geom, ST_StartPoint(way.geom))
      LIMIT 100
    ) ways
  ) sample
GROUP BY zone_id
HAVING bool_or(is_water)
  AND (bool_or(is_contradictory) OR sum(CASE WHEN is_water THEN -way_count ELSE way_count END) <= 0);

INSERT INTO sea
SELECT geom FROM face_pieces JOIN face_labels USING (face_id)
WHERE is_water AND zone_id NOT IN (TABLE rejected_zones);
DROP VIEW cells;
