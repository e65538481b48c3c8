DROP TABLE IF EXISTS merged_places;

-- One place is often several features: the ways of a path, a hut's node and building, a stop on
-- each side of the road. Distances are in Web Mercator units, which are 0.7 m in the Alps.
CREATE TABLE merged_places AS
SELECT row_number() OVER (ORDER BY ST_Centroid(shape), kind, name)::int4 AS id, kind, tags,
  CASE WHEN lift_start IS NULL THEN ele END AS ele,
  CASE
    WHEN lift_start IS NOT NULL THEN lift_start
    WHEN ST_Dimension(shape) = 1 THEN ST_ClosestPoint(shape, ST_Centroid(shape))
    WHEN ST_Dimension(shape) = 0 THEN ST_GeometryN(shape, 1)
    ELSE ST_Centroid(shape)
  END AS geom
FROM (
  SELECT kind, name, max(ele) AS ele,
    (array_agg(tags ORDER BY length(tags::text) DESC))[1] AS tags,
    ST_Collect(geom ORDER BY ele DESC NULLS LAST, geom) AS shape,
    -- A lift is drawn uphill, so this is its valley station.
    (array_agg(ST_StartPoint(geom) ORDER BY ST_Length(geom) DESC)
      FILTER (WHERE kind = 'lift' AND ST_Dimension(geom) = 1))[1] AS lift_start
  FROM (
    SELECT *, tags ->> 'name' AS name,
      ST_ClusterDBSCAN(geom, 400, 1) OVER (PARTITION BY kind, tags ->> 'name') AS cluster_index
    FROM place_features
  ) clustered
  GROUP BY kind, name, cluster_index
) merged;

ALTER TABLE merged_places ADD PRIMARY KEY (id);
CREATE INDEX ON merged_places USING gist (geom) WHERE kind IN ('city', 'town', 'village', 'hamlet');
ANALYZE merged_places;
