-- Each import owns the schema import_<id> and the directory imports/<id>.
CREATE TABLE imports (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- West, south, east, north.
  bounds double precision[],
  elevation_attribution text,
  -- The newest finished import is served.
  finished_at timestamptz
);
