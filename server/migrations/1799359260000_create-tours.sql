-- What the API returns. summary and details together are a TourRecord.
CREATE TABLE tours (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('osm', 'editorial')),
  summary json NOT NULL,
  details json NOT NULL
);
-- A list reads summaries only, so they stay in the row while details move out of it.
ALTER TABLE tours ALTER summary SET STORAGE MAIN;

-- What a search reads, apart from the documents so that its rows are narrow.
CREATE TABLE tour_search (
  id text COLLATE "C" PRIMARY KEY REFERENCES tours ON DELETE CASCADE,
  rank integer NOT NULL,
  activity text COLLATE "C" NOT NULL,
  difficulty text COLLATE "C" NOT NULL,
  distance_m double precision NOT NULL,
  ascent_m double precision NOT NULL,
  duration_min double precision NOT NULL,
  rating_avg double precision NOT NULL,
  start_lat double precision NOT NULL,
  start_lon double precision NOT NULL,
  search_text text NOT NULL,
  start_point geography (Point) GENERATED ALWAYS AS (ST_MakePoint(start_lon, start_lat)) STORED
);

-- The two result orders.
CREATE INDEX ON tour_search (rank, id);
CREATE INDEX ON tour_search USING gist (start_point);

-- Each filter leads an index that covers all the others, so a combination with few or no matches
-- is answered by an index-only scan of its most selective filter.
CREATE INDEX ON tour_search (activity, difficulty, distance_m, ascent_m, duration_min, rating_avg, start_lat, start_lon)
  INCLUDE (id, rank, start_point);
CREATE INDEX ON tour_search (distance_m, ascent_m, duration_min, rating_avg, start_lat, start_lon)
  INCLUDE (activity, difficulty, id, rank, start_point);
CREATE INDEX ON tour_search (ascent_m, distance_m, duration_min, rating_avg, start_lat, start_lon)
  INCLUDE (activity, difficulty, id, rank, start_point);
CREATE INDEX ON tour_search (duration_min, distance_m, ascent_m, rating_avg, start_lat, start_lon)
  INCLUDE (activity, difficulty, id, rank, start_point);
CREATE INDEX ON tour_search (rating_avg, distance_m, ascent_m, duration_min, start_lat, start_lon)
  INCLUDE (activity, difficulty, id, rank, start_point);
CREATE INDEX ON tour_search (start_lon, start_lat, distance_m, ascent_m, duration_min, rating_avg)
  INCLUDE (activity, difficulty, id, rank, start_point);
CREATE INDEX ON tour_search USING gin (search_text gin_trgm_ops);

-- The distinct words of all search texts, each after a space, for correcting a typo.
CREATE TABLE tour_words (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX ON tour_words USING gin (word gin_trgm_ops);
