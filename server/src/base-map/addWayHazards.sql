-- Obstacles and closures come from the classified ways, so the map and the routers use the same data.
INSERT INTO map_points (kind, rank, min_zoom, geom)
SELECT obstacle.kind, 0, obstacle.min_zoom, ST_Transform(ST_LineInterpolatePoint(geometry, 0.5), 3857)
FROM ways
JOIN (VALUES
  ('ladder', 14, '{"hasLadder": true}'::jsonb),
  ('ford', 14, '{"hasFord": true}'),
  ('walkingBarrier', 15, '{"hasBarrier": true, "footAccess": "none"}'),
  ('walkingBarrier', 15, '{"hasBarrier": true, "closures": [{"mode": "foot"}]}'),
  ('cyclingBarrier', 15, '{"hasBarrier": true, "bikeAccess": "none"}'),
  ('cyclingBarrier', 15, '{"hasBarrier": true, "closures": [{"mode": "bike"}]}')
) obstacle (kind, min_zoom, pattern) ON attributes @> obstacle.pattern
WHERE attributes ?| '{hasLadder, hasFord, hasBarrier}' AND NOT attributes @> '{"kind": "driveway"}';

-- The name is the period, such as "15.12.–30.04.". A closure on some weekdays has none.
INSERT INTO map_lines (kind, name, min_zoom, geom)
SELECT CASE mode WHEN 'foot' THEN 'walkingClosure' ELSE 'cyclingClosure' END,
  periods, 12, ST_Transform(geometry, 3857)
FROM ways, LATERAL (
  SELECT mode,
    string_agg(
      DISTINCT regexp_replace("firstDay" || '–' || "lastDay", '(?:(\d{4})-)?(\d\d)-(\d\d)', '\3.\2.\1', 'g'),
      ', '
    ) FILTER (WHERE weekdays IS NULL) AS periods
  FROM jsonb_to_recordset(attributes -> 'closures')
    AS closure (mode text, "firstDay" text, "lastDay" text, weekdays jsonb)
  WHERE length("lastDay") = length('MM-DD') OR "lastDay" >= to_char(current_date, 'YYYY-MM-DD')
  GROUP BY mode
) closures
WHERE attributes ? 'closures';
