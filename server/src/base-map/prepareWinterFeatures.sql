-- A member of a winter route keeps its own difficulty, and takes the route's name if it has none.
UPDATE map_winter_lines way SET name = route.name
FROM map_winter_lines route
WHERE way.name IS NULL AND route.is_from_relation AND route.kind = way.kind AND route.geom = way.geom;
DELETE FROM map_winter_lines route
USING map_winter_lines other
WHERE route.is_from_relation AND route.geom = other.geom
  AND (NOT other.is_from_relation OR other.ctid < route.ctid)
  AND (other.kind = route.kind OR (other.kind LIKE '%Piste' AND route.kind LIKE '%Piste'));

-- Keeps only the stations within 50 Web Mercator units of a cable car or a chair lift.
DELETE FROM map_points station
WHERE kind = 'liftStation' AND NOT EXISTS (
  SELECT FROM map_lines lift
  WHERE lift.kind IN ('cableCar', 'chairLift') AND ST_DWithin(lift.geom, station.geom, 50)
);
