-- Some extracts keep only the members of a multipolygon that lie inside them, which would lose whole
-- forests. The remaining lines are closed along their convex hull. A face with several holes is
-- part of the area, because inner rings lie nowhere else. Any other face is left out.
-- Unlike INSERT, CREATE TABLE AS can use parallel workers.
CREATE TEMPORARY TABLE faces AS
SELECT area.ctid AS row_id, face.path, kind, min_zoom, face.geom
FROM map_truncated_areas area,
  ST_ConvexHull(area.geom) hull,
  LATERAL (
    -- The lines end just outside the hull, so that rounding cannot leave a gap.
    SELECT array_agg(ST_ShortestLine(open_end.geom, outer_hull)) AS lines
    FROM ST_Dump(ST_Boundary(area.geom)) open_end,
      ST_Boundary(ST_Buffer(hull, 1, 1)) outer_hull
  ) closing,
  LATERAL (SELECT ST_Union(closing.lines || ARRAY[ST_Boundary(hull), area.geom]) AS lines) noded,
  ST_Dump(ST_Polygonize(ARRAY[noded.lines])) face
WHERE ST_NumInteriorRings(face.geom) >= 3;

INSERT INTO map_areas (kind, min_zoom, geom) SELECT kind, min_zoom, geom FROM faces ORDER BY row_id, path;
DROP TABLE map_truncated_areas;
