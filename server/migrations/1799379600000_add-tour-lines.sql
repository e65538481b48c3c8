-- Finds the tours that pass a point. The tolerance of about 5 m keeps the column small.
ALTER TABLE tours ADD line geography GENERATED ALWAYS AS (
  ST_Simplify(ST_Force2D(ST_GeomFromGeoJSON(details ->> 'geometry')), 0.00005, true)
) STORED;
CREATE INDEX ON tours USING gist (line);
