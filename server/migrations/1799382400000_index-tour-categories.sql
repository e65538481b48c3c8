-- A search with `near` reads one category at a time, so each category has its own spatial indexes.
-- The predicates are those of getCategoryCondition in searchStatements.ts.
DROP INDEX tour_search_start_point_idx;

DO $$
BEGIN
  FOR max_rank IN 0..300000 BY 100000 LOOP
    EXECUTE format(
      'CREATE INDEX ON tour_search USING gist (start_point) WHERE rank BETWEEN %1$s AND %2$s;
       CREATE INDEX ON tour_search (start_lon, start_lat, distance_m, ascent_m, duration_min, rating_avg)
         INCLUDE (activity, difficulty, id, rank, start_point) WHERE rank BETWEEN %1$s AND %2$s',
      max_rank - 100000, max_rank);
  END LOOP;
END $$;
